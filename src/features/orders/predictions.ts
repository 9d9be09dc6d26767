import {subtractDecimals, sumDecimals} from '../../../server/src/domain/decimal';
import {priceContent, type DraftContent} from '../../../server/src/domain/documentContent';
import {hasUndeliveredGoods, sumLineQuantities, type LineQuantity} from '../../../server/src/domain/fulfillment';
import {applyFulfillmentEvent, createUnfulfilledLine} from '../../../server/src/domain/orders';
import {summarizePayments} from '../../../server/src/domain/payments';
import {calculateReturnValue, listReturnableLots} from '../../../server/src/domain/returns';
import type {ChangeOrder, Order, OrderReturn, Payment, PickList} from '../../services/api.generated';
import type {CommandMeta} from '../../sync/command';

/** What picking and delivery need of an order or of its pick list. */
export type OrderGoods = Pick<PickList, 'id' | 'locationId' | 'fulfillment' | 'timeline' | 'deliveries' | 'lines'>;
export type GoodsLine = OrderGoods['lines'][number];

export interface PickedLine extends LineQuantity {
  basePickedQty: number;
}

export interface ReturnDetails extends Pick<OrderReturn, 'id' | 'lines' | 'restock' | 'restockingFee' | 'reason'> {
  locationId: string;
}

export interface ChangeDetails extends Pick<ChangeOrder, 'reason' | 'signature'> {
  content: DraftContent;
  baseChangeOrderCount: number;
}

function advanceFulfillment<Goods extends OrderGoods>(
  goods: Goods,
  fulfillment: Goods['fulfillment'],
  meta: CommandMeta,
) {
  return applyFulfillmentEvent(goods, {fulfillment, at: meta.occurredAt, by: meta.userId});
}

function refreshPaymentSummary(order: Order, {occurredAt}: CommandMeta): Order {
  return {...order, ...summarizePayments(order, occurredAt)};
}

export function predictPick<Goods extends OrderGoods>(goods: Goods, picks: PickedLine[], meta: CommandMeta): Goods {
  const lines = goods.lines.map(line => {
    const pick = picks.find(({lineId}) => lineId === line.id);
    return pick ? {...line, pickedQty: Math.max(line.pickedQty, sumDecimals([pick.basePickedQty, pick.qty]))} : line;
  });
  return advanceFulfillment({...goods, lines}, 'picked', meta);
}

/** The server chooses the lots. */
export function predictDelivery<Goods extends OrderGoods>(
  goods: Goods,
  delivery: {id: string; lines: LineQuantity[]},
  meta: CommandMeta,
): Goods {
  if (delivery.lines.length === 0) {
    return advanceFulfillment(goods, 'delivered', meta);
  }
  if (goods.deliveries.some(({id}) => id === delivery.id)) {
    return goods;
  }
  const lines = goods.lines.map(line => {
    const qty = sumLineQuantities(delivery.lines, line.id);
    const deliveredQty = sumDecimals([line.deliveredQty, qty]);
    const reservedQty = Math.max(0, subtractDecimals(line.reservedQty, qty));
    return {...line, deliveredQty, reservedQty, pickedQty: Math.max(line.pickedQty, deliveredQty)};
  });
  const deliveredLines = delivery.lines.map(({lineId, qty}) => ({lineId, qty, lot: null}));
  const deliveries = [
    ...goods.deliveries,
    {id: delivery.id, at: meta.occurredAt, by: meta.userId, lines: deliveredLines},
  ];
  return advanceFulfillment({...goods, lines, deliveries}, hasUndeliveredGoods(lines) ? 'picked' : 'delivered', meta);
}

export function predictPayment(
  order: Order,
  {id, method, amount, note}: Pick<Payment, 'id' | 'method' | 'amount' | 'note'>,
  meta: CommandMeta,
): Order {
  if (order.payments.some(payment => payment.id === id)) {
    return order;
  }
  const payment = {id, method, amount, note, paymentRequestId: null, providerRef: null};
  return refreshPaymentSummary(
    {...order, payments: [...order.payments, {...payment, at: meta.occurredAt, by: meta.userId}]},
    meta,
  );
}

function addCredit(order: Order, credit: Omit<OrderReturn, 'at' | 'by'>, meta: CommandMeta): Order {
  const lines = order.lines.map(line => ({
    ...line,
    returnedQty: sumDecimals([line.returnedQty, sumLineQuantities(credit.lines, line.id)]),
  }));
  const returns = [...order.returns, {...credit, at: meta.occurredAt, by: meta.userId}];
  return refreshPaymentSummary({...order, lines, returns}, meta);
}

export function predictReturn(order: Order, details: ReturnDetails, meta: CommandMeta): Order {
  if (order.returns.some(({id}) => id === details.id)) {
    return order;
  }
  const credit = subtractDecimals(calculateReturnValue(order, details.lines), details.restockingFee);
  return addCredit(order, {...details, kind: 'return', credit}, meta);
}

export function predictCancellation(
  order: Order,
  {restock, reason}: Pick<OrderReturn, 'restock' | 'reason'>,
  meta: CommandMeta,
): Order {
  if (order.fulfillment === 'cancelled') {
    return order;
  }
  const releasedOrder: Order = {
    ...order,
    lines: order.lines.map(line => ({...line, reservations: [], reservedQty: 0, pickedQty: line.deliveredQty})),
    paymentRequests: order.paymentRequests.map(request =>
      request.status === 'pending' ? {...request, status: 'expired'} : request,
    ),
  };
  const lines = order.lines.flatMap(line => listReturnableLots(order, line.id));
  const credit = {id: order.id, lines, restock, reason, credit: order.amountOwed, restockingFee: 0};
  return advanceFulfillment(addCredit(releasedOrder, {...credit, kind: 'cancellation'}, meta), 'cancelled', meta);
}

export function predictChangeOrder(order: Order, details: ChangeDetails, meta: CommandMeta): Order {
  if (order.changeOrders.length > details.baseChangeOrderCount) {
    return order;
  }
  const content = priceContent(details.content);
  const lines = content.lines.map(line => {
    const {reservations, reservedQty, pickedQty, deliveredQty, returnedQty} =
      order.lines.find(({id}) => id === line.id) ?? createUnfulfilledLine(line);
    return {
      ...line,
      reservations,
      deliveredQty,
      returnedQty,
      reservedQty: Math.min(reservedQty, subtractDecimals(line.qty, deliveredQty)),
      pickedQty: Math.min(pickedQty, line.qty),
    };
  });
  const changeOrder = {
    number: order.changeOrders.length + 1,
    reason: details.reason,
    signature: details.signature,
    total: content.total,
    difference: subtractDecimals(content.total, order.total),
    at: meta.occurredAt,
    by: meta.userId,
  };
  return refreshPaymentSummary({...order, ...content, lines, changeOrders: [...order.changeOrders, changeOrder]}, meta);
}
