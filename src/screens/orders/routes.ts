import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {OrderScreen} from './OrderScreen';
import {OrdersScreen} from './OrdersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Orders: undefined;
      Order: {orderId: string};
    }
  }
}

export const orderScreens: ScreenDefinition[] = [
  {name: 'Orders', component: OrdersScreen, permission: 'sales.manage'},
  {name: 'Order', component: OrderScreen, permission: 'sales.manage'},
];
