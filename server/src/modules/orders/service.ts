import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {isStockLine} from '../../domain/documentContent.ts';
import {canAdvanceFulfillment, type Fulfillment} from '../../domain/fulfillment.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {ApiError, createFieldError, requireRecord} from '../../http/apiError.ts';
import {insertContent} from '../documents/queries.ts';
import type {SalesDocumentInput} from '../documents/schemas.ts';
import {buildNewDocumentContent} from '../documents/service.ts';
import {getPostingTime} from '../reports/closing.ts';
import {findOrder} from './collection.ts';
import {findOrderHeader, insertOrder, updateFulfillment, type OrderHeader} from './queries.ts';
import type {Order, OrderLine} from './schemas.ts';

export function getOrder(context: BusinessContext, id: string): Order {
  return requireRecord(findOrder(context, id), 'orders', id);
}

export function getOrderHeader(context: BusinessContext, id: string): OrderHeader {
  return requireRecord(findOrderHeader(context, id), 'orders', id);
}

/** Returns an order at one of the caller's locations. */
export function getAssignedOrder(context: RequestContext, id: string): Order {
  const order = getOrder(context, id);
  assertLocationAccess(context.user, order.locationId);
  return order;
}

export function getStockLine(order: Order, lineId: string): OrderLine & {productId: string} {
  const line = order.lines.filter(isStockLine).find(({id}) => id === lineId);
  if (!line) {
    throw createFieldError('lines', `number=${order.number} has no stock line with lineId=${lineId}`, 'unknown_line');
  }
  return line;
}

export function assertNotCancelled(order: Order): void {
  if (order.fulfillment === 'cancelled') {
    throw new ApiError(409, 'invalid_transition', `number=${order.number} has fulfillment=cancelled`);
  }
}

/** Moves the order to `fulfillment` unless it has already reached or passed that step. */
export function advanceFulfillment(
  context: RequestContext,
  order: Order,
  fulfillment: Fulfillment,
  at = context.now,
): void {
  if (canAdvanceFulfillment(order.fulfillment, fulfillment)) {
    updateFulfillment(context, order.id, {fulfillment, at, by: context.user.id});
  }
}

export function createOrder(context: RequestContext, input: SalesDocumentInput): string {
  const content = buildNewDocumentContent(context, input);
  const {id = createId(), customerId, locationId} = input;
  insertOrder(context, {
    id,
    customerId,
    locationId,
    quoteId: null,
    salespersonId: context.user.id,
    contentId: insertContent(context, content),
    createdAt: getPostingTime(context, locationId, input.occurredAt),
  });
  return id;
}

/** Only a delivered order becomes `installed`. */
export function markOrderInstalled(context: BusinessContext, orderId: string, at = context.now): void {
  const order = getOrderHeader(context, orderId);
  if (order.fulfillment === 'delivered') {
    updateFulfillment(context, orderId, {fulfillment: 'installed', at, by: context.user?.id ?? order.salespersonId});
  }
}
