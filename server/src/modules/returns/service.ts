import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {subtractDecimals, sumDecimals} from '../../domain/decimal.ts';
import {calculateReturnValue, isWholeBoxes, listReturnableLots} from '../../domain/returns.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {savePickedQty} from '../fulfillment/queries.ts';
import type {LotQuantity} from '../fulfillment/schemas.ts';
import type {Order} from '../orders/schemas.ts';
import {advanceFulfillment, getAssignedOrder, getStockLine} from '../orders/service.ts';
import {getPostingTime} from '../reports/closing.ts';
import {releaseOrderReservations} from '../reservations/ledger.ts';
import {postMovement} from '../stock/ledger.ts';
import {insertReturn} from './queries.ts';
import type {CancelOrderInput, OrderReturn, ReturnGoodsInput} from './schemas.ts';

type ReturnLine = ReturnGoodsInput['lines'][number];

/** Takes the quantity from the named lot. Without one it takes goods that have no lot first, then lots by delivery order. */
function allocateToLots(order: Order, {lineId, qty, lot}: ReturnLine, allocated: LotQuantity[]): LotQuantity[] {
  const line = getStockLine(order, lineId);
  const history = {deliveries: order.deliveries, returns: [...order.returns, {lines: allocated}]};
  const lots = listReturnableLots(history, lineId)
    .filter(candidate => !lot || candidate.lot === lot)
    .sort((left, right) => Number(right.lot === null) - Number(left.lot === null));
  const returnableQty = sumDecimals(lots.map(candidate => candidate.qty));
  if (qty > returnableQty) {
    throw new ApiError(409, 'over_return', `qty=${qty} exceeds returnableQty=${returnableQty} for lineId=${lineId}`);
  }
  if (qty !== returnableQty && !isWholeBoxes(qty, line.coveragePerBox)) {
    throw createFieldError('lines', `qty=${qty} is not a multiple of coveragePerBox=${line.coveragePerBox}`);
  }
  let remainingQty = qty;
  return lots
    .map(candidate => {
      const allocatedQty = Math.min(candidate.qty, remainingQty);
      remainingQty = subtractDecimals(remainingQty, allocatedQty);
      return {...candidate, qty: allocatedQty};
    })
    .filter(allocation => allocation.qty > 0);
}

/** A write-off posts no movement: the goods left stock with their delivery. A closed period defers only the credit. */
function postReturn(context: RequestContext, order: Order, orderReturn: OrderReturn): void {
  insertReturn(context, order.id, {...orderReturn, at: getPostingTime(context, order.locationId, orderReturn.at)});
  if (!orderReturn.restock) {
    return;
  }
  for (const {lineId, lot, qty} of orderReturn.lines) {
    postMovement(context, {
      productId: getStockLine(order, lineId).productId,
      locationId: order.locationId,
      delta: qty,
      reason: 'return',
      refId: order.id,
      lot,
      at: orderReturn.at,
    });
  }
}

export function returnGoods(context: RequestContext, orderId: string, input: ReturnGoodsInput): string {
  const {id = createId(), restock = true, restockingFee = 0, reason = ''} = input;
  const order = getAssignedOrder(context, orderId);
  const lines: LotQuantity[] = [];
  for (const line of input.lines) {
    lines.push(...allocateToLots(order, line, lines));
  }
  const returnValue = calculateReturnValue(order, lines);
  if (restockingFee > returnValue) {
    throw createFieldError('restockingFee', `restockingFee=${restockingFee} exceeds returnValue=${returnValue}`);
  }
  const credit = subtractDecimals(returnValue, restockingFee);
  const at = clampOccurredAt(input.occurredAt, context.now);
  postReturn(context, order, {
    id,
    kind: 'return',
    lines,
    restock,
    credit,
    restockingFee,
    reason,
    at,
    by: context.user.id,
  });
  return orderId;
}

/** A second cancellation changes nothing. The credit leaves no balance, which expires the payment links. */
export function cancelOrder(context: RequestContext, orderId: string, input: CancelOrderInput): string {
  const {restock = true, reason = '', baseDeliveryCount} = input;
  const order = getAssignedOrder(context, orderId);
  if (order.fulfillment === 'cancelled') {
    return orderId;
  }
  if (baseDeliveryCount !== undefined && baseDeliveryCount !== order.deliveries.length) {
    const detail = `baseDeliveryCount=${baseDeliveryCount} differs from deliveryCount=${order.deliveries.length}`;
    throw new ApiError(409, 'order_changed', detail);
  }
  const at = clampOccurredAt(input.occurredAt, context.now);
  releaseOrderReservations(context, orderId);
  for (const line of order.lines) {
    savePickedQty(context, orderId, {lineId: line.id, qty: line.deliveredQty});
  }
  postReturn(context, order, {
    id: createId(),
    kind: 'cancellation',
    lines: order.lines.flatMap(line => listReturnableLots(order, line.id)),
    restock,
    credit: order.amountOwed,
    restockingFee: 0,
    reason,
    at,
    by: context.user.id,
  });
  advanceFulfillment(context, order, 'cancelled', at);
  return orderId;
}
