import type {BusinessContext} from '../../context.ts';
import {findLocation} from '../locations/queries.ts';
import {findProduct} from '../products/queries.ts';
import {findStockLevel, parseStockId} from '../stock/queries.ts';
import type {SyncItem} from './syncQueries.ts';

export function buildProductItems(context: BusinessContext, productId: string): SyncItem[] {
  const product = findProduct(context, productId);
  if (!product) {
    return [];
  }
  const {id, sku, name, manufacturer, category, unit, price, coveragePerBox, taxable, barcode, archived} = product;
  const payload = {id, sku, name, manufacturer, category, unit, price, coveragePerBox, taxable, barcode, archived};
  return [{resource: 'products', label: `${sku} · ${name}`, payload}];
}

export function buildStockItems(context: BusinessContext, stockId: string): SyncItem[] {
  const level = findStockLevel(context, parseStockId(stockId));
  const product = level && findProduct(context, level.productId);
  const location = level && findLocation(context, level.locationId);
  if (!level || !product || !location) {
    return [];
  }
  const {id, productId, locationId, onHand, available} = level;
  const payload = {id, productId, locationId, locationName: location.name, onHand, available};
  return [{resource: 'stock', label: `${product.sku} · ${location.name}`, payload}];
}
