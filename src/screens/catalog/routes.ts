import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {CatalogScreen} from './CatalogScreen';
import {ProductScreen} from './ProductScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Catalog: undefined;
      Product: {productId: string};
    }
  }
}

export const catalogScreens: ScreenDefinition[] = [
  {name: 'Catalog', component: CatalogScreen, permission: 'catalog.read'},
  {name: 'Product', component: ProductScreen, permission: 'catalog.read'},
];
