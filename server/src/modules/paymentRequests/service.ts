import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {formatDate, formatMoney} from '../../domain/formatting.ts';
import {getBalanceDue, isRequestOpen, listExcessRequests, PAYMENT_LINK_DAYS} from '../../domain/payments.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getCustomer} from '../customers/service.ts';
import {getLocation} from '../locations/service.ts';
import type {MessageChannel} from '../messages/schemas.ts';
import {sendCustomerMessage} from '../messages/service.ts';
import type {Order} from '../orders/schemas.ts';
import {getAssignedOrder, getOrder} from '../orders/service.ts';
import {assertWithinBalance} from '../payments/service.ts';
import {
  findPaymentRequest,
  getPaymentLink,
  insertPaymentRequest,
  listOrderPaymentRequests,
  savePaymentRequest,
} from './queries.ts';
import type {CreatePaymentRequestInput, PaymentRequest} from './schemas.ts';

export function getPaymentRequest(context: BusinessContext, id: string): PaymentRequest {
  return requireRecord(findPaymentRequest(context, id), 'paymentRequests', id);
}

/** Sends the link and returns the fields that sending sets. Each sending starts a new validity period. */
function sendPaymentLink(
  context: RequestContext,
  order: Order,
  {id, amount, channel}: Pick<PaymentRequest, 'id' | 'amount' | 'channel'>,
) {
  const expiresAt = addDaysToTime(context.now, PAYMENT_LINK_DAYS);
  const amountText = formatMoney(amount, getBusiness(context).currency);
  const expiryDate = formatDate(expiresAt, getLocation(context, order.locationId).timeZone);
  const deliveryStatus = sendCustomerMessage(context, getCustomer(context, order.customerId), channel, {
    subject: `Payment request: ${amountText} for order ${order.number}`,
    paragraphs: [`Please pay ${amountText} for order ${order.number}. This link works until ${expiryDate}.`],
    link: {label: 'View and pay', url: getPaymentLink(context, id)},
  });
  return {channel, deliveryStatus, expiresAt, sentAt: context.now, status: 'pending' as const};
}

export function createPaymentRequest(
  context: RequestContext,
  orderId: string,
  {id = createId(), amount, channel}: CreatePaymentRequestInput,
): string {
  const order = getAssignedOrder(context, orderId);
  assertWithinBalance(order, amount);
  insertPaymentRequest(context, {
    ...sendPaymentLink(context, order, {id, amount, channel}),
    id,
    orderId,
    amount,
    providerRef: null,
    createdAt: context.now,
    by: context.user.id,
  });
  return id;
}

function createClosedRequestError({id, status}: PaymentRequest): ApiError {
  return new ApiError(409, 'payment_request_closed', `paymentRequestId=${id} has status=${status}`);
}

export function resendPaymentRequest(context: RequestContext, id: string, channel?: MessageChannel): string {
  const request = getPaymentRequest(context, id);
  const order = getAssignedOrder(context, request.orderId);
  if (!isRequestOpen(request)) {
    throw createClosedRequestError(request);
  }
  assertWithinBalance(order, request.amount);
  savePaymentRequest(context, {
    ...request,
    ...sendPaymentLink(context, order, {...request, channel: channel ?? request.channel}),
  });
  return id;
}

export function withdrawPaymentRequest(context: RequestContext, id: string): string {
  const request = getPaymentRequest(context, id);
  getAssignedOrder(context, request.orderId);
  if (request.status === 'paid') {
    throw createClosedRequestError(request);
  }
  savePaymentRequest(context, {...request, status: 'expired'});
  return id;
}

/** Runs after every change of an order: a payment, a credit or a new request can each cause an excess. */
export function expireExcessRequests(context: BusinessContext, orderId: string): void {
  const requests = listOrderPaymentRequests(context, orderId);
  if (!requests.some(request => request.status === 'pending')) {
    return;
  }
  for (const request of listExcessRequests(requests, getBalanceDue(getOrder(context, orderId)))) {
    savePaymentRequest(context, {...request, status: 'expired'});
  }
}
