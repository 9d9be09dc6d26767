import fc from 'fast-check';
import {Webhook} from 'standardwebhooks';
import {describe, expect, test} from 'vitest';
import {CHECKOUT, createGatewayFixture} from './support/gateway.ts';
import {buildEventBody, createPaymentFixture, signEvent} from './support/payments.ts';
import {startTestServer} from './support/testServer.ts';

describe('payment page', () => {
  test("shows the business's payment instructions when no gateway is connected", async () => {
    const {server, requestPayment, openLink} = await createPaymentFixture();
    server.database.run(`UPDATE businesses SET payment_instructions = 'Mail a check'`);

    const page = await openLink(await requestPayment(200));

    expect(page.text).toContain('Mail a check');
    expect(page.text).not.toContain('Pay now');
  });

  test('answers 404 for an unknown token', async () => {
    const {publicClient} = await startTestServer();

    expect((await publicClient.get('/pay/unknown')).status).toBe(404);
  });

  test("redirects Pay now to the gateway's checkout", async () => {
    const {request, submitPayNow} = await createGatewayFixture();

    expect((await submitPayNow(request)).headers.location).toBe(CHECKOUT.checkoutUrl);
  });

  test('signs the checkout call', async () => {
    const {request, submitPayNow, calls, connection} = await createGatewayFixture();

    await submitPayNow(request);

    expect(new Webhook(connection.webhookSecret).verify(calls[0].body, calls[0].headers)).toMatchObject({
      paymentRequestId: request.id,
      amount: 200,
      currency: 'USD',
      webhookUrl: connection.webhookUrl,
    });
  });

  test('creates no checkout for a withdrawn link', async () => {
    const {salesClient, request, submitPayNow, calls} = await createGatewayFixture();
    await salesClient.create(`/payment-requests/${request.id}/withdraw`);

    await submitPayNow(request);

    expect(calls).toEqual([]);
  });

  test('offers another attempt after a failed payment', async () => {
    const {request, sendEvent, openLink} = await createGatewayFixture();

    await sendEvent('payment.failed', request);

    expect((await openLink(request)).text).toContain('Pay now');
  });

  test.each(['serverError', 'rateLimit', 'malformedResponse', 'emptyObject', 'timeout'])(
    'tells the customer to try again after the fault %s',
    async fault => {
      const {request, submitPayNow, setFault} = await createGatewayFixture();
      setFault(fault);

      expect((await submitPayNow(request)).text).toContain('We couldn’t open the checkout');
    },
  );
});

describe('webhook', () => {
  test('counts a $200 event once when it arrives three times, once under a new event id', async () => {
    const {connection, requestPayment, postWebhook, getOrder} = await createPaymentFixture();
    const body = buildEventBody('payment.succeeded', await requestPayment(200));
    const headers = signEvent(connection.webhookSecret, body);

    await postWebhook(body, headers);
    await postWebhook(body, headers);
    await postWebhook(body);

    expect(await getOrder()).toMatchObject({paid: 200, paymentStatus: 'partial'});
  });

  test('records both $600 payments although the first link had expired', async () => {
    const {requestPayment, sendEvent, getOrder} = await createPaymentFixture();
    const requests = [await requestPayment(600), await requestPayment(600)];

    await Promise.all(requests.map(request => sendEvent('payment.succeeded', request)));

    const order = await getOrder();
    expect([order.paid, order.paid - order.amountOwed]).toEqual([1200, 228]);
  });

  test('marks the order as failed after a failed event', async () => {
    const {requestPayment, sendEvent, getOrder} = await createPaymentFixture();

    await sendEvent('payment.failed', await requestPayment(200));

    expect((await getOrder()).paymentStatus).toBe('failed');
  });

  test('keeps a request paid when a failed event arrives late', async () => {
    const {requestPayment, sendEvent, getOrder} = await createPaymentFixture();
    const request = await requestPayment(200);

    await sendEvent('payment.succeeded', request);
    await sendEvent('payment.failed', request);

    expect((await getOrder()).paymentRequests).toMatchObject([{status: 'paid'}]);
  });

  test.each([
    ['no signature', () => ({'content-type': 'application/json'})],
    ['another secret', (_, body) => signEvent(`whsec_${btoa('another-secret-of-24-byte')}`, body)],
    ['the signature of another body', (secret, body) => signEvent(secret, body.replace('"amount":200', '"amount":2'))],
    ['a stale timestamp', (secret, body) => signEvent(secret, body, new Date(Date.now() - 600_000))],
  ])('rejects an event with %s', async (_, buildHeaders) => {
    const {connection, requestPayment, postWebhook, getOrder} = await createPaymentFixture();
    const body = buildEventBody('payment.succeeded', await requestPayment(200));

    const response = await postWebhook(body, buildHeaders(connection.webhookSecret, body));

    expect([response.status, (await getOrder()).paid]).toEqual([401, 0]);
  });

  test("rejects an event for another business's request", async () => {
    const {server, requestPayment} = await createPaymentFixture();
    const otherBusiness = await createPaymentFixture({server});

    expect((await otherBusiness.sendEvent('payment.succeeded', await requestPayment(200))).status).toBe(404);
  });

  test('keeps paid equal to the ledger under any order and repetition of events', async () => {
    const {salesClient, documentInput, requestPayment, sendEvent, getOrder} = await createPaymentFixture();
    const amounts = [200.25, 600, 600];
    const eventArbitrary = fc.record({
      type: fc.constantFrom('payment.succeeded', 'payment.failed'),
      requestIndex: fc.nat(amounts.length - 1),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(eventArbitrary, {maxLength: 10}), async events => {
        const {id} = await salesClient.create('/orders', documentInput);
        const requests = await Promise.all(amounts.map(amount => requestPayment(amount, id)));
        for (const {type, requestIndex} of events) {
          await sendEvent(type, requests[requestIndex]);
        }
        const succeededEvents = events.filter(({type}) => type === 'payment.succeeded');
        const paidIndexes = [...new Set(succeededEvents.map(({requestIndex}) => requestIndex))];
        const expectedAmounts = paidIndexes.map(index => amounts[index]);

        const order = await getOrder(id);

        expect(order.payments.map(payment => payment.amount)).toEqual(expectedAmounts);
        expect(order.paid).toBe(expectedAmounts.reduce((sum, amount) => sum + amount, 0));
      }),
      {numRuns: 25},
    );
  });
});

describe('connection log', () => {
  test('logs a checkout and sets the last sync', async () => {
    const {order, request, submitPayNow, listLog, getConnection} = await createGatewayFixture();

    await submitPayNow(request);

    expect(await listLog('synced')).toMatchObject([
      {resource: 'checkouts', label: `$200.00 for order ${order.number}`},
    ]);
    expect((await getConnection()).lastSyncAt).not.toBeNull();
  });

  test('logs a failed checkout with its cause and sets the last error', async () => {
    const {request, submitPayNow, listLog, getConnection, setFault} = await createGatewayFixture();
    setFault('serverError');

    await submitPayNow(request);

    expect(await listLog('failed')).toMatchObject([{resource: 'checkouts', errorCode: 'server_error'}]);
    expect(await getConnection()).toMatchObject({status: 'error', lastErrorCode: 'server_error', lastSyncAt: null});
  });

  test('replaces a failed checkout when the next attempt succeeds', async () => {
    const {request, submitPayNow, getConnection, setFault} = await createGatewayFixture();
    setFault('serverError');
    await submitPayNow(request);
    setFault(null);

    await submitPayNow(request);

    expect(await getConnection()).toMatchObject({status: 'connected', syncedCount: 1, failedCount: 0});
  });

  test.each([
    ['payment.succeeded', 'Paid'],
    ['payment.failed', 'Declined'],
  ])('logs a repeated %s event once and sets the last sync', async (type, outcome) => {
    const {order, connection, requestPayment, postWebhook, listLog, getConnection} = await createPaymentFixture();
    const body = buildEventBody(type, await requestPayment(200));
    const headers = signEvent(connection.webhookSecret, body);

    await postWebhook(body, headers);
    await postWebhook(body, headers);

    expect(await listLog('synced')).toMatchObject([
      {resource: 'events', label: `${outcome}: $200.00 for order ${order.number}`},
    ]);
    expect((await getConnection()).lastSyncAt).not.toBeNull();
  });

  test('logs a malformed event with its cause and sets the last error', async () => {
    const {requestPayment, sendEvent, listLog, getConnection} = await createPaymentFixture();

    await sendEvent('payment.succeeded', await requestPayment(200), {amount: 'all'});

    expect(await listLog('failed')).toMatchObject([
      {errorCode: 'invalid_event', error: expect.stringContaining('amount')},
    ]);
    expect((await getConnection()).lastErrorCode).toBe('invalid_event');
  });

  test('logs nothing for an event with an invalid signature', async () => {
    const {postWebhook, listLog} = await createPaymentFixture();
    const otherSecret = `whsec_${btoa('another-secret-of-24-byte')}`;

    await postWebhook('{}', signEvent(otherSecret, '{}'));

    expect(await listLog('failed')).toEqual([]);
  });
});
