import type {BusinessContext} from '../../context.ts';
import {isLowStock} from '../../domain/stock.ts';
import {getProduct} from '../products/service.ts';
import {parseStockId} from '../stock/queries.ts';
import {findStockAvailability} from './queries.ts';
import {hasEnteredState, notifyUsers} from './service.ts';

/** Notifies when the stock falls to its reorder point, and again only after it has been above it. */
export function notifyLowStock(context: BusinessContext, stockId: string): void {
  const {productId, locationId} = parseStockId(stockId);
  const isLow = isLowStock(findStockAvailability(context, {productId, locationId}));
  if (hasEnteredState(context, stockId, 'lowStock', isLow ? 'low' : null)) {
    const details = {name: getProduct(context, productId).name};
    notifyUsers(context, {kind: 'lowStock', locationId, recordId: productId, details}, () => true);
  }
}
