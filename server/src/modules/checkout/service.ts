import {v7 as createId} from 'uuid';
import {createBusinessContext, type BusinessContext, type Runtime} from '../../context.ts';
import {formatMoney} from '../../domain/formatting.ts';
import {getBalanceDue, isRequestOpen} from '../../domain/payments.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {runTransaction} from '../../transaction.ts';
import {getBusiness} from '../businesses/queries.ts';
import {callConnection, findPaymentConnection, getWebhookUrl} from '../integrations/connections.ts';
import {logGatewayFailure, logGatewaySuccess, type GatewayLogEntry} from '../integrations/gatewayLog.ts';
import type {Order} from '../orders/schemas.ts';
import {getOrder} from '../orders/service.ts';
import {findLinkTarget, savePaymentRequest} from '../paymentRequests/queries.ts';
import type {PaymentRequest} from '../paymentRequests/schemas.ts';
import {getPaymentRequest} from '../paymentRequests/service.ts';
import {checkoutResponseSchema} from './schemas.ts';

export interface PaymentLink {
  context: BusinessContext;
  request: PaymentRequest;
  order: Order;
  isPayable: boolean;
  hasCheckout: boolean;
}

export function getPaymentLinkById(context: BusinessContext, requestId: string): PaymentLink {
  const request = getPaymentRequest(context, requestId);
  const order = getOrder(context, request.orderId);
  return {
    context,
    request,
    order,
    isPayable: isRequestOpen(request) && request.expiresAt > context.now && request.amount <= getBalanceDue(order),
    hasCheckout: Boolean(findPaymentConnection(context)?.url),
  };
}

export function findPaymentLink(runtime: Runtime, token: string): PaymentLink | undefined {
  const target = findLinkTarget(runtime.database, token);
  return target && getPaymentLinkById(createBusinessContext(runtime, target.businessId), target.id);
}

/** Names an amount of an order in the connection's log. */
export function formatLogLabel(context: BusinessContext, orderId: string, amount: number): string {
  return `${formatMoney(amount, getBusiness(context).currency)} for order ${getOrder(context, orderId).number}`;
}

function requestCheckout({context, request, order}: PaymentLink) {
  const business = getBusiness(context);
  return callConnection(context, 'payment', {
    idempotencyKey: createId(),
    responseSchema: checkoutResponseSchema,
    body: {
      paymentRequestId: request.id,
      amount: request.amount,
      currency: business.currency,
      description: `${business.name}, order ${order.number}`,
      returnUrl: `${request.link}?checkout=returned`,
      webhookUrl: getWebhookUrl(context),
    },
  });
}

/** Returns the URL of the gateway's checkout page. Throws a `ConnectionError` when the gateway fails. */
export async function createCheckout(link: PaymentLink): Promise<string> {
  const {context, request} = link;
  const label = formatLogLabel(context, request.orderId, request.amount);
  const logEntry: GatewayLogEntry = {resource: 'checkouts', recordId: request.id, label};
  try {
    const {checkoutUrl, providerRef} = await requestCheckout(link);
    runTransaction(context, () => {
      logGatewaySuccess(context, logEntry);
      // A webhook may have changed the request during the call.
      const currentRequest = getPaymentRequest(context, request.id);
      if (isRequestOpen(currentRequest)) {
        savePaymentRequest(context, {...currentRequest, providerRef});
      }
    });
    return checkoutUrl;
  } catch (error) {
    if (error instanceof ConnectionError) {
      logGatewayFailure(context, logEntry, error);
    }
    throw error;
  }
}
