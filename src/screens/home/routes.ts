import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {HomeScreen} from './HomeScreen';
import {LowStockScreen} from './LowStockScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      LowStock: undefined;
    }
  }
}

export const homeScreens: ScreenDefinition[] = [
  {name: 'Home', component: HomeScreen, permission: 'catalog.read'},
  {name: 'LowStock', component: LowStockScreen, permission: 'catalog.read'},
];
