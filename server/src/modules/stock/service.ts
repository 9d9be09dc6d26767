import type {BusinessContext, RequestContext} from '../../context.ts';
import {subtractDecimals} from '../../domain/decimal.ts';
import {getStockId, type Shortage} from '../../domain/stock.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {getAssignedLocation} from '../locations/service.ts';
import type {Product} from '../products/schemas.ts';
import {getProduct} from '../products/service.ts';
import {postMovement} from './ledger.ts';
import {getOnHandAtTime, insertCount, listLaterCounts} from './movementQueries.ts';
import {saveReorderPoint, recordStockLevelChange, type StockKey} from './queries.ts';
import type {AdjustStockInput, CountStockInput, SetReorderPointInput} from './schemas.ts';

/** Returns a product that can have stock: 422 for a service. */
export function getStockProduct(context: BusinessContext, productId: string): Product {
  const product = getProduct(context, productId);
  if (product.kind === 'service') {
    throw createFieldError('productId', `sku=${product.sku} is a service and has no stock`);
  }
  return product;
}

export function createShortageError(shortages: Shortage[]): ApiError {
  const details = shortages.map(
    ({productId, requiredQty, available}) =>
      `requiredQty=${requiredQty} exceeds available=${available} for productId=${productId}`,
  );
  return new ApiError(409, 'insufficient_stock', details.join('; '), {shortages});
}

function assertCanManageStock(context: RequestContext, key: StockKey): void {
  getAssignedLocation(context, key.locationId);
  getStockProduct(context, key.productId);
}

export function adjustStock(context: RequestContext, {occurredAt, ...input}: AdjustStockInput): string {
  assertCanManageStock(context, input);
  return postMovement(context, {...input, reason: 'adjust', at: clampOccurredAt(occurredAt, context.now)});
}

/** Posts the difference from the stock at `occurredAt`. A count older than another of the same stock changes nothing. */
export function countStock(context: RequestContext, input: CountStockInput): string {
  assertCanManageStock(context, input);
  const {productId, locationId, lot = null, qty, note} = input;
  const scope = {productId, locationId, lot, at: clampOccurredAt(input.occurredAt, context.now)};
  const isSuperseded = listLaterCounts(context, scope, scope.at).some(
    count => lot === null || count.lot === null || count.lot === lot,
  );
  recordStockLevelChange(context, scope);
  if (!isSuperseded) {
    const delta = subtractDecimals(qty, getOnHandAtTime(context, scope));
    insertCount(context, scope, qty);
    if (delta !== 0) {
      postMovement(context, {...scope, delta, note, reason: 'adjust'});
    }
  }
  return getStockId(productId, locationId);
}

export function setReorderPoint(context: RequestContext, {reorderPoint, ...key}: SetReorderPointInput): string {
  assertCanManageStock(context, key);
  saveReorderPoint(context, key, reorderPoint);
  return getStockId(key.productId, key.locationId);
}
