import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {ProfileScreen} from './ProfileScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Profile: undefined;
    }
  }
}

export const accountScreens: ScreenDefinition[] = [
  {name: 'Profile', component: ProfileScreen, permission: 'account.use'},
];
