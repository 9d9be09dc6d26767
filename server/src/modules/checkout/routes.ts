import {z} from 'zod';
import {createBusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {createLinkNotFoundPage, createRedirect} from '../../http/publicPage.ts';
import {definePublicRoute, type CustomResponse} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {receiveWebhook} from './events.ts';
import {gatewaySyncJob} from './gatewaySync.ts';
import {createPaymentPage} from './page.ts';
import {paymentPageQuerySchema} from './schemas.ts';
import {createCheckout, findPaymentLink, type PaymentLink} from './service.ts';

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

async function redirectToCheckout(link: PaymentLink): Promise<CustomResponse> {
  if (!link.isPayable || !link.hasCheckout) {
    return createRedirect(link.request.link);
  }
  try {
    return createRedirect(await createCheckout(link));
  } catch (error) {
    if (error instanceof ConnectionError) {
      return createPaymentPage(link, 'unavailable');
    }
    throw error;
  }
}

export const checkoutModule: ServerModule = {
  jobHandlers: [gatewaySyncJob],
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/pay/:token',
      operationId: 'getPaymentPage',
      summary: "Show a payment request's page to the customer",
      rateLimit: 'publicLink',
      query: paymentPageQuerySchema,
      response: 'text/html',
      handle(runtime, {params, query}) {
        const link = findPaymentLink(runtime, params.token);
        return link ? createPaymentPage(link, query.checkout ? 'returned' : 'none') : createLinkNotFoundPage();
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/pay/:token',
      operationId: 'startCheckout',
      summary: "Create a checkout and redirect to the gateway's page",
      status: 303,
      rateLimit: 'publicLink',
      bodyEncoding: 'form',
      response: 'text/html',
      handle(runtime, {params}) {
        const link = findPaymentLink(runtime, params.token);
        return link ? redirectToCheckout(link) : createLinkNotFoundPage();
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/webhooks/payments/:businessId',
      operationId: 'receivePaymentEvent',
      summary: 'Receive a signed payment.succeeded or payment.failed event',
      bodyEncoding: 'raw',
      response: z.object({received: z.boolean()}),
      handle(runtime, {params, request}) {
        receiveWebhook(createBusinessContext(runtime, params.businessId), {
          rawBody: String(request.body ?? ''),
          headers: Object.fromEntries(SIGNATURE_HEADERS.map(name => [name, request.get(name) ?? ''])),
        });
        return {received: true};
      },
    }),
  ],
};
