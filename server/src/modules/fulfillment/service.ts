import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {subtractDecimals, sumDecimals} from '../../domain/decimal.ts';
import {
  getPickableQty,
  getUndeliveredQty,
  getUnpickedQty,
  hasUndeliveredGoods,
  listLineQuantities,
  type LineQuantity,
} from '../../domain/fulfillment.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {ApiError} from '../../http/apiError.ts';
import type {Order, OrderLine} from '../orders/schemas.ts';
import {advanceFulfillment, assertNotCancelled, getAssignedOrder, getOrder, getStockLine} from '../orders/service.ts';
import {releaseLineReservations} from '../reservations/ledger.ts';
import {reserveOrder} from '../reservations/service.ts';
import {postMovement} from '../stock/ledger.ts';
import {insertDelivery, savePickedQty} from './queries.ts';
import type {DeliverOrderInput, LotQuantity, PickOrderInput, ReservationOptions} from './schemas.ts';

/** Runs the reservation check unless `getReservedQty` already covers `quantities`. Returns the updated order. */
function ensureReserved(
  context: RequestContext,
  order: Order,
  quantities: LineQuantity[],
  getReservedQty: (line: OrderLine) => number,
  options: ReservationOptions,
): Order {
  const isCovered = (candidate: Order) =>
    quantities.every(({lineId, qty}) => qty <= getReservedQty(getStockLine(candidate, lineId)));
  if (isCovered(order)) {
    return order;
  }
  // A shortage of goods that this step does not include must not block it.
  reserveOrder(context, order.id, {...options, allowPartial: true});
  if (!isCovered(getOrder(context, order.id))) {
    // Throws insufficient_stock, which also rolls back the partial reservation.
    reserveOrder(context, order.id, options);
  }
  return getOrder(context, order.id);
}

/** Picking moves no stock, so a quantity that another device already picked is dropped instead of rejected. */
function dropPickedQty(
  order: Order,
  {lineId, qty, basePickedQty}: LineQuantity & {basePickedQty?: number},
): LineQuantity {
  const line = getStockLine(order, lineId);
  const targetQty = Math.min(line.qty, sumDecimals([basePickedQty ?? line.pickedQty, qty]));
  return {lineId, qty: Math.max(0, subtractDecimals(targetQty, line.pickedQty))};
}

export function pickOrder(context: RequestContext, orderId: string, input: PickOrderInput): string {
  const {lines, occurredAt, ...options} = input;
  const order = getAssignedOrder(context, orderId);
  assertNotCancelled(order);
  const quantities = lines?.map(line => dropPickedQty(order, line)) ?? listLineQuantities(order.lines, getUnpickedQty);
  const reservedOrder = ensureReserved(context, order, quantities, getPickableQty, options);
  for (const {lineId, qty} of quantities) {
    savePickedQty(context, orderId, {lineId, qty: sumDecimals([getStockLine(order, lineId).pickedQty, qty])});
  }
  advanceFulfillment(context, reservedOrder, 'picked', clampOccurredAt(occurredAt, context.now));
  return orderId;
}

function assertDeliveryIsCurrent(order: Order, lines: DeliverOrderInput['lines'] = []): void {
  for (const {lineId, baseDeliveredQty} of lines) {
    const {deliveredQty} = getStockLine(order, lineId);
    if (baseDeliveredQty !== undefined && (baseDeliveredQty !== deliveredQty || order.fulfillment === 'cancelled')) {
      throw new ApiError(
        409,
        'delivery_changed',
        `lineId=${lineId} has deliveredQty=${deliveredQty} and fulfillment=${order.fulfillment}; baseDeliveredQty=${baseDeliveredQty}`,
      );
    }
  }
  assertNotCancelled(order);
}

function assertWithinUndelivered(order: Order, quantities: LineQuantity[]): void {
  for (const {lineId, qty} of quantities) {
    const undeliveredQty = getUndeliveredQty(getStockLine(order, lineId));
    if (qty > undeliveredQty) {
      throw new ApiError(
        409,
        'over_delivery',
        `qty=${qty} exceeds undeliveredQty=${undeliveredQty} for lineId=${lineId}`,
      );
    }
  }
}

/** Releases the reservations that the delivery consumes and returns its quantities by lot. */
function consumeReservations(
  context: RequestContext,
  order: Order,
  quantities: LineQuantity[],
  options: ReservationOptions,
): LotQuantity[] {
  if (order.fulfillment === 'cancelled') {
    // The goods left before the device learned of the cancellation, which released their reservations.
    return quantities.map(({lineId, qty}) => ({lineId, qty, lot: null}));
  }
  ensureReserved(context, order, quantities, line => line.reservedQty, options);
  return quantities.flatMap(({lineId, qty}) =>
    releaseLineReservations(context, order.id, lineId, qty).map(release => ({...release, lineId})),
  );
}

export function deliverOrder(context: RequestContext, orderId: string, input: DeliverOrderInput): string {
  const {id = createId(), lines, occurredAt, allowChanged, ...options} = input;
  const order = getAssignedOrder(context, orderId);
  if (!allowChanged || !lines) {
    assertDeliveryIsCurrent(order, lines);
  }
  const quantities = lines ?? listLineQuantities(order.lines, getUndeliveredQty);
  assertWithinUndelivered(order, quantities);

  const at = clampOccurredAt(occurredAt, context.now);
  const deliveredLots = consumeReservations(context, order, quantities, options);
  for (const {lineId, lot, qty} of deliveredLots) {
    const {productId} = getStockLine(order, lineId);
    postMovement(context, {
      productId,
      locationId: order.locationId,
      delta: -qty,
      reason: 'sale',
      refId: orderId,
      lot,
      at,
    });
  }
  if (deliveredLots.length > 0) {
    insertDelivery(context, orderId, {id, at, by: context.user.id, lines: deliveredLots});
  }
  const deliveredOrder = getOrder(context, orderId);
  advanceFulfillment(context, deliveredOrder, hasUndeliveredGoods(deliveredOrder.lines) ? 'picked' : 'delivered', at);
  return orderId;
}
