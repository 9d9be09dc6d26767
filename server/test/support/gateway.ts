import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';
import {sendFault, sendJson} from '../../../dev/server/fakes/faults.ts';
import {createPaymentFixture} from './payments.ts';
import {startTestServer} from './testServer.ts';

export const CHECKOUT = {checkoutUrl: 'https://gateway.example/checkout/1', providerRef: 'checkout-1'};

/** Connects a loopback gateway and requests $200. A lookup answers with those of `events` that it asks about. */
export async function createGatewayFixture() {
  const calls = [];
  const events = [];
  const outboundOptions = {timeoutMs: 10_000};
  let fault = null;
  const gateway = createServer(async (request, response) => {
    const body = await text(request);
    calls.push({headers: request.headers, body});
    const {type, paymentRequestIds} = JSON.parse(body);
    if (fault === 'emptyObject') {
      sendJson(response, 200, {});
    } else if (fault) {
      sendFault(response, fault);
    } else if (type === 'payment.lookup') {
      sendJson(response, 200, {events: events.filter(({data}) => paymentRequestIds.includes(data.paymentRequestId))});
    } else {
      sendJson(response, 200, CHECKOUT);
    }
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  const server = await startTestServer({settings: {allowedPrivateHosts: ['127.0.0.1']}, outboundOptions});
  const fixture = await createPaymentFixture({server, gatewayUrl: `http://127.0.0.1:${gateway.address().port}`});
  return {
    ...fixture,
    calls,
    events,
    request: await fixture.requestPayment(200),
    setFault(newFault) {
      fault = newFault;
      outboundOptions.timeoutMs = fault === 'timeout' ? 50 : 10_000;
    },
    async syncNow() {
      await fixture.adminClient.create('/integrations/payment/sync');
      await server.runDueJobs();
    },
    async retryFailedEntries() {
      await fixture.adminClient.create('/integrations/payment/retry');
      await server.runDueJobs();
    },
  };
}
