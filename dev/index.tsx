/// <reference lib="dom" />
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {createPreviewDevice} from './device/previewDevice';

declare global {
  /** Set by the preview page. */
  var previewServerUrl: string;
}

const device = createPreviewDevice(globalThis.previewServerUrl);

AppRegistry.registerComponent('Floorwright', () => () => <App device={device} />);
AppRegistry.runApplication('Floorwright', {rootTag: document.getElementById('root')});
