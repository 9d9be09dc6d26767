import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {SyncScreen} from './SyncScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
    }
  }
}

export const syncScreens: ScreenDefinition[] = [{name: 'Sync', component: SyncScreen, permission: 'account.use'}];
