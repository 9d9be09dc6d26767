import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {PipelineScreen} from './PipelineScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Pipeline: undefined;
    }
  }
}

export const pipelineScreens: ScreenDefinition[] = [
  {name: 'Pipeline', component: PipelineScreen, permission: 'sales.manage'},
];
