import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {NotificationsScreen} from './NotificationsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
    }
  }
}

export const notificationScreens: ScreenDefinition[] = [
  {name: 'Notifications', component: NotificationsScreen, permission: 'account.use'},
];
