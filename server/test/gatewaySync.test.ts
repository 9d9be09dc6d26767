import {describe, expect, test} from 'vitest';
import {createGatewayFixture} from './support/gateway.ts';
import {buildEventBody} from './support/payments.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function buildEvent(type, request, fields = {}) {
  return {id: `${type}-${request.id}`, ...JSON.parse(buildEventBody(type, request, fields))};
}

/** The customer paid $200 at the gateway, and the webhook never arrived. */
async function createLostPaymentFixture() {
  const fixture = await createGatewayFixture();
  const {server, request, events, submitPayNow} = fixture;
  await submitPayNow(request);
  events.push(buildEvent('payment.succeeded', request));
  return {
    ...fixture,
    async runJobsAfter(delayMs) {
      server.setTime(new Date(server.app.runtime.clock.now().getTime() + delayMs).toISOString());
      await server.runDueJobs();
    },
    countPayments: () => server.database.listRows('SELECT 1 FROM payments').length,
  };
}

describe('a lost webhook', () => {
  test('is recovered by Sync now', async () => {
    const {syncNow, getOrder} = await createLostPaymentFixture();

    await syncNow();

    expect(await getOrder()).toMatchObject({paid: 200, paymentStatus: 'partial'});
  });

  test('is recovered within 5 minutes without Sync now', async () => {
    const {runJobsAfter, getOrder} = await createLostPaymentFixture();

    await runJobsAfter(5 * MINUTE_MS);

    expect((await getOrder()).paid).toBe(200);
  });

  test('counts once when the lookup repeats and the webhook arrives late under another id', async () => {
    const {syncNow, sendEvent, request, getOrder} = await createLostPaymentFixture();

    await syncNow();
    await syncNow();
    await sendEvent('payment.succeeded', request);

    expect((await getOrder()).paid).toBe(200);
  });

  test('is recovered after an outage that is longer than the lookup window', async () => {
    const {setFault, runJobsAfter, countPayments} = await createLostPaymentFixture();
    setFault('serverError');
    await runJobsAfter(30 * DAY_MS);

    setFault(null);
    await runJobsAfter(DAY_MS);

    expect(countPayments()).toBe(1);
  });

  test('is recovered although an invalid event comes before it', async () => {
    const {events, request, syncNow, getOrder} = await createLostPaymentFixture();
    events.unshift({...buildEvent('payment.succeeded', request, {amount: 'all'}), id: 'invalid'});

    await syncNow();

    expect((await getOrder()).paid).toBe(200);
  });
});

describe('Sync now', () => {
  test.each([
    ['timeout', 'timeout'],
    ['serverError', 'server_error'],
    ['rateLimit', 'rate_limited'],
    ['malformedResponse', 'malformed_response'],
    ['emptyObject', 'malformed_response'],
  ])('shows the fault %s as %s', async (fault, lastErrorCode) => {
    const {setFault, syncNow, getConnection} = await createLostPaymentFixture();
    setFault(fault);

    await syncNow();

    expect(await getConnection()).toMatchObject({status: 'error', lastErrorCode});
  });

  test('sets the last sync when there is no checkout to look up', async () => {
    const {syncNow, getConnection} = await createGatewayFixture();

    await syncNow();

    expect((await getConnection()).lastSyncAt).not.toBeNull();
  });

  test('applies a declined event only once', async () => {
    const {server, request, events, submitPayNow, syncNow, getOrder} = await createGatewayFixture();
    await submitPayNow(request);
    events.push(buildEvent('payment.failed', request));
    await syncNow();
    server.database.run(`UPDATE payment_requests SET status = 'pending'`);

    await syncNow();

    expect((await getOrder()).paymentRequests).toMatchObject([{status: 'pending'}]);
  });

  test('stops asking about a checkout after 14 days', async () => {
    const {runJobsAfter, calls} = await createLostPaymentFixture();
    await runJobsAfter(15 * DAY_MS);

    await runJobsAfter(5 * MINUTE_MS);

    expect(JSON.parse(calls.at(-1).body)).toEqual({type: 'ping'});
  });
});

describe('Retry', () => {
  async function createFailedCheckoutFixture() {
    const fixture = await createGatewayFixture();
    fixture.setFault('serverError');
    await fixture.submitPayNow(fixture.request);
    return fixture;
  }

  test('creates a failed checkout again', async () => {
    const {setFault, retryFailedEntries, getConnection} = await createFailedCheckoutFixture();
    setFault(null);

    await retryFailedEntries();

    expect(await getConnection()).toMatchObject({status: 'connected', syncedCount: 1, failedCount: 0});
  });

  test('keeps the checkout queued while the gateway is down', async () => {
    const {retryFailedEntries, listLog} = await createFailedCheckoutFixture();

    await retryFailedEntries();

    expect(await listLog('pending')).toMatchObject([{resource: 'checkouts', errorCode: null}]);
  });

  test('creates no checkout for a link that was withdrawn', async () => {
    const {salesClient, request, calls, setFault, retryFailedEntries} = await createFailedCheckoutFixture();
    await salesClient.create(`/payment-requests/${request.id}/withdraw`);
    setFault(null);

    await retryFailedEntries();

    expect(calls.slice(1).map(call => JSON.parse(call.body).type)).toEqual(['payment.lookup']);
  });

  test('keeps an event that is still invalid in the failed log', async () => {
    const {request, sendEvent, retryFailedEntries, listLog} = await createGatewayFixture();
    await sendEvent('payment.succeeded', request, {amount: 'all'});

    await retryFailedEntries();

    expect(await listLog('failed')).toMatchObject([{resource: 'events', error: expect.stringContaining('amount')}]);
  });
});
