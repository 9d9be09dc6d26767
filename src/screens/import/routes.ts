import type {ImportKind} from '../../../server/src/domain/imports';
import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {ImportScreen} from './ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: {kind: ImportKind} | undefined;
    }
  }
}

export const importScreens: ScreenDefinition[] = [
  {name: 'Import', component: ImportScreen, permission: 'business.manage'},
];
