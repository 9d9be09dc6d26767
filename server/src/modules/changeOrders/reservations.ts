import type {RequestContext} from '../../context.ts';
import {subtractDecimals, sumDecimals} from '../../domain/decimal.ts';
import {isStockLine} from '../../domain/documentContent.ts';
import {findCoveringLot} from '../../domain/lots.ts';
import {getUnreservedQty} from '../../domain/stock.ts';
import type {StoredContent} from '../documents/queries.ts';
import {savePickedQty} from '../fulfillment/queries.ts';
import type {Order, OrderLine} from '../orders/schemas.ts';
import {addReservation, releaseLineReservations} from '../reservations/ledger.ts';
import {getAvailableQty} from '../stock/ledger.ts';
import {listStockLots} from '../stock/queries.ts';

export function releaseExcessGoods(context: RequestContext, order: Order, content: StoredContent): void {
  for (const line of order.lines) {
    const qty = content.lines.find(({id}) => id === line.id)?.qty ?? 0;
    const excessQty = subtractDecimals(sumDecimals([line.reservedQty, line.deliveredQty]), qty);
    if (excessQty > 0) {
      releaseLineReservations(context, order.id, line.id, excessQty);
      savePickedQty(context, order.id, {lineId: line.id, qty: Math.min(line.pickedQty, qty)});
    }
  }
}

/** Reserves all of the line's unreserved quantity from one lot that it already uses, or nothing. */
function reserveMatchingLot(context: RequestContext, order: Order, line: OrderLine & {productId: string}): void {
  const stockKey = {productId: line.productId, locationId: order.locationId};
  const qty = getUnreservedQty(line);
  const deliveredLots = order.deliveries.flatMap(({lines}) => lines).filter(({lineId}) => lineId === line.id);
  const usedLots = [...line.reservations, ...deliveredLots].map(({lot}) => lot);
  const matchingLots = listStockLots(context, stockKey).filter(
    ({lot}) => usedLots.length === 0 || usedLots.includes(lot),
  );
  const coveringLot = findCoveringLot(matchingLots, qty);
  if (coveringLot && getAvailableQty(context, stockKey) >= qty) {
    addReservation(context, {...stockKey, orderId: order.id, lineId: line.id, lot: coveringLot.lot, qty});
  }
}

/**
 * Reserves added goods once reserving has begun on the order. A shortage, a second dye lot and a line that was already
 * short each need a user's decision, so those goods stay unreserved.
 */
export function reserveAddedGoods(context: RequestContext, previousOrder: Order, order: Order): void {
  if (previousOrder.fulfillment === 'new') {
    return;
  }
  const shortLineIds = previousOrder.lines.filter(line => getUnreservedQty(line) > 0).map(({id}) => id);
  for (const line of order.lines.filter(isStockLine)) {
    if (getUnreservedQty(line) > 0 && !shortLineIds.includes(line.id)) {
      reserveMatchingLot(context, order, line);
    }
  }
}
