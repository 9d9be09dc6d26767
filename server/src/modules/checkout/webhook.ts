import {Webhook} from 'standardwebhooks';
import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {ApiError} from '../../http/apiError.ts';
import {parseInput} from '../../http/mountRoutes.ts';
import {runTransaction} from '../../transaction.ts';
import {findPaymentConnection} from '../integrations/connections.ts';
import {savePaymentRequest} from '../paymentRequests/queries.ts';
import {getPaymentRequest} from '../paymentRequests/service.ts';
import {hasProviderPayment, insertPayment} from '../payments/queries.ts';
import {sendReceiptIfPossible} from '../payments/receipts.ts';
import {eventEnvelopeSchema, failedEventSchema, succeededEventSchema, type SucceededPayment} from './schemas.ts';

export interface WebhookDelivery {
  rawBody: string;
  headers: Record<string, string>;
}

/** The library checks the signature on the raw body, and that the timestamp is within 5 minutes of the wall clock. */
function verifyEvent(context: BusinessContext, {rawBody, headers}: WebhookDelivery): unknown {
  const connection = findPaymentConnection(context);
  if (!connection) {
    throw new ApiError(401, 'invalid_signature', `businessId=${context.businessId} has no payment connection`);
  }
  try {
    return new Webhook(connection.webhookSecret).verify(rawBody, headers);
  } catch (error) {
    throw error instanceof SyntaxError
      ? new ApiError(422, 'validation_failed', 'body: Expected JSON')
      : new ApiError(401, 'invalid_signature', 'webhook-signature or webhook-timestamp is missing, invalid or stale');
  }
}

/** Money that arrived is recorded whatever the state of its request or order, once per `providerRef`. */
function recordSucceededPayment(context: BusinessContext, succeededPayment: SucceededPayment): void {
  const request = getPaymentRequest(context, succeededPayment.paymentRequestId);
  if (hasProviderPayment(context, succeededPayment.providerRef)) {
    return;
  }
  const payment = {...succeededPayment, id: createId(), method: 'link' as const, note: '', at: context.now, by: null};
  insertPayment(context, request.orderId, payment);
  savePaymentRequest(context, {...request, status: 'paid', providerRef: payment.providerRef});
  sendReceiptIfPossible(context, request.orderId, payment);
}

/** A failure that arrives after the payment or the expiry changes nothing. */
function recordFailedPayment(context: BusinessContext, paymentRequestId: string): void {
  const request = getPaymentRequest(context, paymentRequestId);
  if (request.status === 'pending') {
    savePaymentRequest(context, {...request, status: 'failed'});
  }
}

/** Ignores other event types, so that the gateway does not retry them. */
export function receivePaymentEvent(context: BusinessContext, delivery: WebhookDelivery): void {
  const event = verifyEvent(context, delivery);
  const {type} = parseInput(eventEnvelopeSchema, event);
  if (type === 'payment.succeeded') {
    const {data} = parseInput(succeededEventSchema, event);
    runTransaction(context, () => recordSucceededPayment(context, data));
  } else if (type === 'payment.failed') {
    const {data} = parseInput(failedEventSchema, event);
    runTransaction(context, () => recordFailedPayment(context, data.paymentRequestId));
  }
}
