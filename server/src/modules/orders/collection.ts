import type {BusinessContext} from '../../context.ts';
import {sumDecimals} from '../../domain/decimal.ts';
import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {getContent} from '../documents/queries.ts';
import {listOrderReservations} from '../reservations/queries.ts';
import {findOrderHeader, listOrderEvents} from './queries.ts';
import {orderSchema, orderWithoutCostSchema, type Order} from './schemas.ts';

export function findOrder(context: BusinessContext, id: string): Order | undefined {
  const header = findOrderHeader(context, id);
  if (!header) {
    return undefined;
  }
  const content = getContent(context, header.contentId);
  const orderReservations = listOrderReservations(context, id);
  const lines = content.lines.map(line => {
    const reservations = orderReservations.filter(reservation => reservation.lineId === line.id);
    return {...line, reservations, reservedQty: sumDecimals(reservations.map(({qty}) => qty)), deliveredQty: 0};
  });
  const placedEvent = {fulfillment: 'new' as const, at: header.createdAt, by: header.salespersonId};
  return {...header, ...content, lines, timeline: [placedEvent, ...listOrderEvents(context, id)]};
}

export const orderCollection: Collection<Order> = {
  name: 'orders',
  schema: orderSchema,
  views: {admin: orderSchema, sales: orderWithoutCostSchema},
  findRecord: findOrder,
  isVisible: isAtUserLocation,
  openCondition: `EXISTS (SELECT 1 FROM orders WHERE id = record_id AND fulfillment IN ('new', 'reserved', 'picked'))`,
};
