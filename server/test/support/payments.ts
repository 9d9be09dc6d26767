import {randomUUID} from 'node:crypto';
import {Webhook} from 'standardwebhooks';
import {createOrderFixture} from './business.ts';

export function signEvent(secret, body, time = new Date()) {
  const id = randomUUID();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(time.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, time, body),
  };
}

export function buildEventBody(type, request, fields = {}) {
  const data = {paymentRequestId: request.id, providerRef: `ref-${request.id}`, amount: request.amount, ...fields};
  return JSON.stringify({type, data});
}

/** A $972 order in a business with a payment connection. */
export async function createPaymentFixture({gatewayUrl = undefined, ...options} = {}) {
  const fixture = await createOrderFixture(options);
  const {server, adminClient, salesClient, order} = fixture;
  const {body: connection} = await adminClient.put('/integrations/payment', {url: gatewayUrl});
  const postWebhook = (body, headers = signEvent(connection.webhookSecret, body)) =>
    server.publicClient.post(new URL(connection.webhookUrl).pathname).set(headers).send(body);
  return {
    ...fixture,
    connection,
    postWebhook,
    sendEvent: (type, request, fields) => postWebhook(buildEventBody(type, request, fields)),
    requestPayment: (amount, orderId = order.id) =>
      salesClient.create(`/orders/${orderId}/payment-requests`, {amount, channel: 'email'}),
    getOrder: async (orderId = order.id) => (await salesClient.get(`/orders/${orderId}`)).body,
    getConnection: async () => (await adminClient.get('/integrations')).body.items.find(({kind}) => kind === 'payment'),
    listLog: async status => (await adminClient.get(`/integrations/payment/log?status=${status}`)).body.items,
    openLink: request => server.publicClient.get(new URL(request.link).pathname),
    submitPayNow: request => server.publicClient.post(new URL(request.link).pathname),
  };
}
