import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {InventoryScreen, type InventorySection} from './InventoryScreen';
import {ProductStockScreen} from './ProductStockScreen';
import {PurchaseOrderScreen} from './PurchaseOrderScreen';
import {TransferScreen} from './TransferScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inventory: {section?: InventorySection; isLowOnly?: boolean} | undefined;
      ProductStock: {productId: string};
      Transfer: {transferId: string};
      PurchaseOrder: {purchaseOrderId: string};
    }
  }
}

export const inventoryScreens: ScreenDefinition[] = [
  {name: 'Inventory', component: InventoryScreen, permission: 'stock.manage'},
  {name: 'ProductStock', component: ProductStockScreen, permission: 'stock.manage'},
  {name: 'Transfer', component: TransferScreen, permission: 'supply.request'},
  {name: 'PurchaseOrder', component: PurchaseOrderScreen, permission: 'supply.request'},
];
