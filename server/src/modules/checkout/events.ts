import {Webhook} from 'standardwebhooks';
import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {ApiError} from '../../http/apiError.ts';
import {parseInput} from '../../http/router.ts';
import {runTransaction} from '../../transaction.ts';
import {findPaymentConnection} from '../integrations/connections.ts';
import {logGatewayFailure, logGatewaySuccess} from '../integrations/gatewayLog.ts';
import {savePaymentRequest} from '../paymentRequests/queries.ts';
import type {PaymentRequest} from '../paymentRequests/schemas.ts';
import {getPaymentRequest} from '../paymentRequests/service.ts';
import {hasProviderPayment, insertPayment} from '../payments/queries.ts';
import {sendReceiptIfPossible} from '../payments/receipts.ts';
import {eventEnvelopeSchema, failedEventSchema, succeededEventSchema, type SucceededPayment} from './schemas.ts';
import {formatLogLabel} from './service.ts';

export interface WebhookDelivery {
  rawBody: string;
  headers: Record<string, string>;
}

/** The library checks the signature on the raw body, and that the timestamp is within 5 minutes of the wall clock. */
function verifyEvent(webhookSecret: string, {rawBody, headers}: WebhookDelivery): unknown {
  try {
    return new Webhook(webhookSecret).verify(rawBody, headers);
  } catch (error) {
    if (error instanceof SyntaxError) {
      // The signature is valid and the body is not JSON, which `processEvent` logs and refuses.
      return rawBody;
    }
    throw new ApiError(401, 'invalid_signature', 'webhook-signature or webhook-timestamp is missing, invalid or stale');
  }
}

/** Money that arrived is recorded whatever the state of its request or order, once per `providerRef`. */
function recordSucceededPayment(
  context: BusinessContext,
  request: PaymentRequest,
  succeededPayment: SucceededPayment,
): void {
  if (hasProviderPayment(context, succeededPayment.providerRef)) {
    return;
  }
  const payment = {...succeededPayment, id: createId(), method: 'link' as const, note: '', at: context.now, by: null};
  insertPayment(context, request.orderId, payment);
  savePaymentRequest(context, {...request, status: 'paid', providerRef: payment.providerRef});
  sendReceiptIfPossible(context, request.orderId, payment);
}

/** A failure that arrives after the payment or the expiry changes nothing. */
function recordFailedPayment(context: BusinessContext, request: PaymentRequest): void {
  if (request.status === 'pending') {
    savePaymentRequest(context, {...request, status: 'failed'});
  }
}

/** Returns the event's log label. Ignores other event types, so that the gateway does not retry them. */
function applyEvent(context: BusinessContext, event: unknown): string | undefined {
  const {type} = parseInput(eventEnvelopeSchema, event);
  if (type === 'payment.succeeded') {
    const {data} = parseInput(succeededEventSchema, event);
    const request = getPaymentRequest(context, data.paymentRequestId);
    recordSucceededPayment(context, request, data);
    return `Paid: ${formatLogLabel(context, request.orderId, data.amount)}`;
  }
  if (type === 'payment.failed') {
    const request = getPaymentRequest(context, parseInput(failedEventSchema, event).data.paymentRequestId);
    recordFailedPayment(context, request);
    return `Declined: ${formatLogLabel(context, request.orderId, request.amount)}`;
  }
  return undefined;
}

/** Applies and logs an event that came from the gateway. Throws an `ApiError` after logging an invalid one. */
export function processEvent(context: BusinessContext, eventId: string, event: unknown): void {
  try {
    runTransaction(context, () => {
      const label = applyEvent(context, event);
      if (label) {
        logGatewaySuccess(context, {resource: 'events', recordId: eventId, label});
      }
    });
  } catch (error) {
    if (error instanceof ApiError) {
      const entry = {resource: 'events', recordId: eventId, label: 'Unrecognized notice', payload: event} as const;
      logGatewayFailure(context, entry, new ConnectionError('invalid_event', error.message));
    }
    throw error;
  }
}

/** Anyone can send a request without a valid signature, so it changes nothing, not even the log. */
export function receiveWebhook(context: BusinessContext, delivery: WebhookDelivery): void {
  const connection = findPaymentConnection(context);
  if (!connection) {
    throw new ApiError(401, 'invalid_signature', `businessId=${context.businessId} has no payment connection`);
  }
  processEvent(context, delivery.headers['webhook-id'] ?? '', verifyEvent(connection.webhookSecret, delivery));
}
