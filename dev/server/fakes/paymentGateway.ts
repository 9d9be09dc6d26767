import {randomUUID} from 'node:crypto';
import express, {Router} from 'express';
import {createBusinessContext, type Runtime} from '../../../server/src/context.ts';
import {formatMoney} from '../../../server/src/domain/formatting.ts';
import {html} from '../../../server/src/domain/html.ts';
import {createSignatureHeaders, findPaymentConnection} from '../../../server/src/modules/integrations/connections.ts';
import type {FakeService} from './fakeService.ts';

interface Checkout {
  paymentRequestId: string;
  amount: number;
  currency: string;
  description: string;
  returnUrl: string;
}

/** Posts a signed event to this server's webhook, and returns its HTTP status. The fake reads the secret from the database. */
async function postEvent(
  runtime: Runtime,
  type: 'payment.succeeded' | 'payment.failed',
  paymentRequestId: string,
  providerRef: string,
): Promise<number> {
  const request = runtime.database.findRow<{businessId: string; amount: number}>(
    'SELECT business_id AS businessId, amount / 1e4 AS amount FROM payment_requests WHERE id = ?',
    [paymentRequestId],
  );
  if (!request) {
    return 404;
  }
  const connection = findPaymentConnection(createBusinessContext(runtime, request.businessId));
  if (!connection) {
    return 409;
  }
  const body = JSON.stringify({type, data: {paymentRequestId, providerRef, amount: request.amount}});
  const headers = createSignatureHeaders(connection.webhookSecret, randomUUID(), body);
  const response = await fetch(connection.webhookUrl, {
    method: 'POST',
    headers: {...headers, 'content-type': 'application/json'},
    body,
  });
  return response.status;
}

function renderCheckoutPage({amount, currency, description}: Checkout): string {
  const amountText = formatMoney(amount, currency);
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      body {
        max-width: 420px;
        margin: 48px auto;
        padding: 0 20px;
        color: #0f172a;
        font: 16px/24px sans-serif;
      }
      button {
        width: 100%;
        margin-top: 12px;
        padding: 14px;
        border: 1px solid;
        border-radius: 10px;
        background: none;
        font: inherit;
      }
      button[value='pay'] {
        background: #0f172a;
        color: #fff;
      }
    </style>
    <p>Test checkout. No money moves.</p>
    <h1>${amountText}</h1>
    <p>${description}</p>
    <form method="post">
      <button name="outcome" value="pay">Pay ${amountText}</button>
      <button name="outcome" value="decline">Decline the card</button>
    </form>`.markup;
}

/** Connect it with the URL `/dev/gateway`. Its checkouts last until the server stops. */
export const paymentGateway: FakeService = runtime => {
  const checkoutsByRef = new Map<string, Checkout>();
  return Router()
    .post('/dev/gateway', express.json(), (request, response) => {
      if (request.body?.type === 'ping') {
        response.json({});
        return;
      }
      const providerRef = randomUUID();
      checkoutsByRef.set(providerRef, request.body);
      response.json({providerRef, checkoutUrl: `${runtime.settings.publicUrl}/dev/gateway/checkouts/${providerRef}`});
    })
    .get('/dev/gateway/checkouts/:providerRef', (request, response) => {
      const checkout = checkoutsByRef.get(request.params.providerRef);
      response.status(checkout ? 200 : 404).send(checkout ? renderCheckoutPage(checkout) : 'No such checkout');
    })
    .post('/dev/gateway/checkouts/:providerRef', express.urlencoded(), async (request, response) => {
      const {providerRef} = request.params;
      const checkout = checkoutsByRef.get(providerRef);
      if (!checkout) {
        response.sendStatus(404);
        return;
      }
      const type = request.body?.outcome === 'pay' ? 'payment.succeeded' : 'payment.failed';
      await postEvent(runtime, type, checkout.paymentRequestId, providerRef);
      response.redirect(303, checkout.returnUrl);
    })
    .post('/dev/payment-requests/:id/:outcome', async (request, response) => {
      const {id, outcome} = request.params;
      const type = outcome === 'paid' ? 'payment.succeeded' : 'payment.failed';
      const isKnownOutcome = outcome === 'paid' || outcome === 'failed';
      response.status(isKnownOutcome ? await postEvent(runtime, type, id, `simulated-${id}`) : 404).json({});
    });
};
