import Big from 'big.js';
import type {RequestContext} from '../../context.ts';
import {sumDecimals} from '../../domain/decimal.ts';
import {isStockLine} from '../../domain/documentContent.ts';
import {getUnreservedQty} from '../../domain/stock.ts';
import {assertPermission} from '../../http/access.ts';
import {ApiError} from '../../http/apiError.ts';
import type {Order, OrderLine} from '../orders/schemas.ts';
import {advanceFulfillment, assertNotCancelled, getAssignedOrder} from '../orders/service.ts';
import {getAvailableQty} from '../stock/ledger.ts';
import {addReservation} from './ledger.ts';
import type {ReserveOrderInput, Shortage} from './schemas.ts';

type StockLine = OrderLine & {productId: string};

function listShortages(context: RequestContext, order: Order, lines: StockLine[]): Shortage[] {
  return [...new Set(lines.map(line => line.productId))]
    .map(productId => ({
      productId,
      requiredQty: sumDecimals(lines.filter(line => line.productId === productId).map(getUnreservedQty)),
      available: getAvailableQty(context, {productId, locationId: order.locationId}),
    }))
    .filter(shortage => shortage.requiredQty > shortage.available);
}

function createShortageError(shortages: Shortage[]): ApiError {
  const detail = shortages
    .map(
      ({productId, requiredQty, available}) =>
        `requiredQty=${requiredQty} exceeds available=${available} for productId=${productId}`,
    )
    .join('; ');
  return new ApiError(409, 'insufficient_stock', detail, {shortages});
}

/** The part of the line that available stock covers, in whole boxes for boxed goods. */
function getCoveredQty(context: RequestContext, order: Order, line: StockLine): number {
  const available = Math.max(0, getAvailableQty(context, {productId: line.productId, locationId: order.locationId}));
  const requiredQty = getUnreservedQty(line);
  if (available >= requiredQty) {
    return requiredQty;
  }
  return line.coveragePerBox === null
    ? available
    : new Big(available).minus(new Big(available).mod(line.coveragePerBox)).toNumber();
}

export function reserveOrder(context: RequestContext, orderId: string, input: ReserveOrderInput): string {
  const order = getAssignedOrder(context, orderId);
  assertNotCancelled(order);
  if (input.allowNegative) {
    assertPermission(context.user, 'stock.oversell');
  }
  const lines = order.lines.filter(isStockLine).filter(line => getUnreservedQty(line) > 0);
  const shortages = listShortages(context, order, lines);
  if (shortages.length > 0 && !input.allowPartial && !input.allowNegative) {
    throw createShortageError(shortages);
  }
  let hasReserved = false;
  for (const line of lines) {
    const qty = input.allowNegative ? getUnreservedQty(line) : getCoveredQty(context, order, line);
    if (qty > 0) {
      addReservation(context, {
        orderId,
        lineId: line.id,
        productId: line.productId,
        locationId: order.locationId,
        lot: null,
        qty,
      });
      hasReserved = true;
    }
  }
  if (hasReserved) {
    advanceFulfillment(context, order, 'reserved');
  } else if (shortages.length > 0) {
    throw createShortageError(shortages);
  }
  return orderId;
}
