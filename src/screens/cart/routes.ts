import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {CartScreen} from './CartScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Cart: undefined;
    }
  }
}

export const cartScreens: ScreenDefinition[] = [{name: 'Cart', component: CartScreen, permission: 'sales.manage'}];
