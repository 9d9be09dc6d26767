import {randomUUID} from 'node:crypto';
import express, {Router} from 'express';
import {createBusinessContext, type Runtime} from '../../../server/src/context.ts';
import {createSignatureHeaders, findPaymentConnection} from '../../../server/src/modules/integrations/connections.ts';
import type {FakeService} from './fakeService.ts';
import {parseFault, sendFault, type Fault} from './faults.ts';
import {renderCheckoutPage, renderControlPage, type Checkout} from './paymentGatewayPages.ts';

const PATH = '/dev/gateway';

interface PaymentEvent {
  id: string;
  type: 'payment.succeeded' | 'payment.failed';
  data: {paymentRequestId: string; providerRef: string; amount: number};
}

function findRequest(runtime: Runtime, paymentRequestId: string) {
  return runtime.database.findRow<{businessId: string; amount: number}>(
    'SELECT business_id AS businessId, amount / 1e4 AS amount FROM payment_requests WHERE id = ?',
    [paymentRequestId],
  );
}

/** Posts a signed event to this server's webhook, and returns its HTTP status. The fake reads the secret from the database. */
async function postEvent(runtime: Runtime, {id, type, data}: PaymentEvent): Promise<number> {
  const request = findRequest(runtime, data.paymentRequestId);
  const connection = request && findPaymentConnection(createBusinessContext(runtime, request.businessId));
  if (!connection) {
    return 409;
  }
  const body = JSON.stringify({type, data});
  const headers = {...createSignatureHeaders(connection.webhookSecret, id, body), 'content-type': 'application/json'};
  return (await fetch(connection.webhookUrl, {method: 'POST', headers, body})).status;
}

/** Implements the contract in docs/connections.md at `/dev/gateway`. Its checkouts last until the server stops. */
export const paymentGateway: FakeService = runtime => {
  const url = runtime.settings.publicUrl + PATH;
  const checkoutsByRef = new Map<string, Checkout>();
  const events: PaymentEvent[] = [];
  let fault: Fault | null = null;

  function addEvent(isPaid: boolean, data: PaymentEvent['data']): PaymentEvent {
    const event: PaymentEvent = {id: randomUUID(), type: isPaid ? 'payment.succeeded' : 'payment.failed', data};
    events.push(event);
    return event;
  }

  function answerCall(body: Checkout & {type?: string; paymentRequestIds?: string[]}): object {
    if (body.type === 'ping') {
      return {};
    }
    if (body.type === 'payment.lookup') {
      return {events: events.filter(({data}) => body.paymentRequestIds?.includes(data.paymentRequestId))};
    }
    const providerRef = randomUUID();
    checkoutsByRef.set(providerRef, body);
    return {providerRef, checkoutUrl: `${url}/checkouts/${providerRef}`};
  }

  // The database may have been seeded by a server on another port.
  runtime.database.run(`UPDATE integrations SET url = ? WHERE kind = 'payment' AND url LIKE ?`, [url, `%${PATH}`]);

  return Router()
    .get(PATH, (_request, response) => void response.send(renderControlPage(fault, url)))
    .post(PATH, express.json(), (request, response) =>
      fault ? sendFault(response, fault) : void response.json(answerCall(request.body)),
    )
    .post(`${PATH}/controls/fault`, express.urlencoded(), (request, response) => {
      fault = parseFault(request.body?.fault);
      response.redirect(303, PATH);
    })
    .get(`${PATH}/checkouts/:providerRef`, (request, response) => {
      const checkout = checkoutsByRef.get(request.params.providerRef);
      response.status(checkout ? 200 : 404).send(checkout ? renderCheckoutPage(checkout) : 'No such checkout');
    })
    .post(`${PATH}/checkouts/:providerRef`, express.urlencoded(), async (request, response) => {
      const {providerRef} = request.params;
      const checkout = checkoutsByRef.get(providerRef);
      if (!checkout) {
        response.sendStatus(404);
        return;
      }
      const {paymentRequestId, amount, returnUrl} = checkout;
      const outcome = request.body?.outcome;
      const event = addEvent(outcome !== 'decline', {paymentRequestId, providerRef, amount});
      if (outcome !== 'payWithoutWebhook') {
        await postEvent(runtime, event);
      }
      response.redirect(303, returnUrl);
    })
    .post('/dev/payment-requests/:id/:outcome', async (request, response) => {
      const {id, outcome} = request.params;
      const amount = findRequest(runtime, id)?.amount;
      if (amount === undefined || !['paid', 'failed'].includes(outcome)) {
        response.status(404).json({});
        return;
      }
      const event = addEvent(outcome === 'paid', {paymentRequestId: id, providerRef: `simulated-${id}`, amount});
      response.status(await postEvent(runtime, event)).json({});
    });
};
