import type {BusinessContext} from '../../context.ts';
import {sumDecimals} from '../../domain/decimal.ts';
import {sumLineQuantities} from '../../domain/fulfillment.ts';
import {summarizePayments} from '../../domain/payments.ts';
import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {listChangeOrders} from '../changeOrders/queries.ts';
import {getContent} from '../documents/queries.ts';
import {listDeliveries, listPickedLines} from '../fulfillment/queries.ts';
import {listOrderPaymentRequests} from '../paymentRequests/queries.ts';
import {listOrderPayments} from '../payments/queries.ts';
import {listOrderReservations} from '../reservations/queries.ts';
import {listReturns} from '../returns/queries.ts';
import {findOrderHeader, listOrderEvents, OPEN_ORDER_CONDITION} from './queries.ts';
import {orderSchema, orderWithoutCostSchema, type Order} from './schemas.ts';

export function findOrder(context: BusinessContext, id: string): Order | undefined {
  const header = findOrderHeader(context, id);
  if (!header) {
    return undefined;
  }
  const content = getContent(context, header.contentId);
  const orderReservations = listOrderReservations(context, id);
  const pickedLines = listPickedLines(context, id);
  const deliveries = listDeliveries(context, id);
  const returns = listReturns(context, id);
  const deliveredLines = deliveries.flatMap(delivery => delivery.lines);
  const returnedLines = returns.flatMap(orderReturn => orderReturn.lines);

  const lines = content.lines.map(line => {
    const reservations = orderReservations.filter(reservation => reservation.lineId === line.id);
    const deliveredQty = sumLineQuantities(deliveredLines, line.id);
    return {
      ...line,
      reservations,
      reservedQty: sumDecimals(reservations.map(({qty}) => qty)),
      pickedQty: Math.max(deliveredQty, sumLineQuantities(pickedLines, line.id)),
      deliveredQty,
      returnedQty: sumLineQuantities(returnedLines, line.id),
    };
  });
  const payments = listOrderPayments(context, id);
  const paymentRequests = listOrderPaymentRequests(context, id);
  const placedEvent = {fulfillment: 'new' as const, at: header.createdAt, by: header.salespersonId};
  return {
    ...header,
    ...content,
    ...summarizePayments({total: content.total, payments, returns, paymentRequests}, context.now),
    lines,
    timeline: [placedEvent, ...listOrderEvents(context, id)],
    payments,
    deliveries,
    returns,
    changeOrders: listChangeOrders(context, id),
  };
}

export const orderCollection: Collection<Order> = {
  name: 'orders',
  schema: orderSchema,
  views: {admin: orderSchema, sales: orderWithoutCostSchema},
  findRecord: findOrder,
  isVisible: isAtUserLocation,
  isCacheable: order => order.paymentRequests.every(request => request.status !== 'pending'),
  openCondition: OPEN_ORDER_CONDITION,
};
