import {describe, expect, test} from 'vitest';
import {createOrderFixture} from './support/business.ts';
import {createJobFixture} from './support/jobs.ts';
import {createQuoteFixture, createSentQuoteFixture, SIGNATURE} from './support/quotes.ts';
import {startTestServer} from './support/testServer.ts';

async function listNotifications(client) {
  return (await client.get('/notifications')).body.items;
}

async function listKinds(client) {
  return (await listNotifications(client)).map(notification => notification.kind);
}

describe('quotes', () => {
  test('tells the salesperson once that the customer viewed and accepted', async () => {
    const {salesClient, submitForm} = await createSentQuoteFixture();

    await submitForm('view');
    await submitForm('accept', SIGNATURE);
    await submitForm('view');

    expect(await listKinds(salesClient)).toEqual(['quoteAccepted', 'quoteViewed']);
  });

  test('gives the reason of a decline', async () => {
    const {salesClient, quote, submitForm} = await createSentQuoteFixture();

    await submitForm('decline', {reason: 'Over budget'});

    expect(await listNotifications(salesClient)).toMatchObject([
      {kind: 'quoteDeclined', recordId: quote.id, details: {name: 'Maya Okafor', text: 'Over budget'}},
    ]);
  });

  test('does not notify the user who took the signature', async () => {
    const {salesClient, quotePath} = await createQuoteFixture();

    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE});

    expect(await listKinds(salesClient)).toEqual([]);
  });

  test('tells the author of a revision when someone else saves the next one', async () => {
    const {salesClient, adminClient, quotePath, revisionInput} = await createQuoteFixture();

    await adminClient.create(`${quotePath}/revisions`, revisionInput);

    expect(await listKinds(salesClient)).toEqual(['quoteRevised']);
  });

  test('tells the author of a superseded revision', async () => {
    const {salesClient, adminClient, quotePath, revisionInput} = await createQuoteFixture();
    await adminClient.create(`${quotePath}/revisions`, revisionInput);

    await salesClient.create(`${quotePath}/accept`, {signature: SIGNATURE, revision: 1});

    expect(await listKinds(adminClient)).toEqual(['quoteSuperseded']);
  });

  test('tells the sender when a message finally fails', async () => {
    const server = await startTestServer({smsGateway: {sendSms: () => Promise.reject(new Error('status=500'))}});
    const {salesClient, quotePath} = await createQuoteFixture({server});
    await salesClient.create(`${quotePath}/send`, {channel: 'sms'});

    for (const hour of [16, 17, 18, 19, 20]) {
      server.setTime(`2027-02-20T${hour}:00:00Z`);
      await server.runDueJobs();
    }

    expect(await listKinds(salesClient)).toEqual(['messageFailed']);
  });
});

describe('jobs', () => {
  test('tells the installer that a job was assigned, moved and cancelled', async () => {
    const {salesClient, installerClient, job} = await createJobFixture();

    await salesClient.patch(`/appointments/${job.id}`, {start: '2027-03-15T14:00:00Z'});
    await salesClient.create(`/appointments/${job.id}/cancel`);

    expect(await listKinds(installerClient)).toEqual(['jobCancelled', 'jobMoved', 'jobAssigned']);
  });

  test('leaves a former assignee no link to the job', async () => {
    const {salesClient, installerClient, job} = await createJobFixture();

    await salesClient.patch(`/appointments/${job.id}`, {assigneeIds: []});

    expect(await listNotifications(installerClient)).toMatchObject([{kind: 'jobUnassigned', recordId: null}]);
  });

  test('reports a problem to the salesperson and the admin', async () => {
    const {salesClient, adminClient, installerClient, job} = await createJobFixture();

    await installerClient.create(`/appointments/${job.id}/problem`, {reason: 'Wet subfloor'});

    expect([await listKinds(salesClient), await listKinds(adminClient)]).toEqual([['jobProblem'], ['jobProblem']]);
  });
});

test('tells the salesperson once about a payment that a colleague recorded', async () => {
  const {salesClient, adminClient, order} = await createOrderFixture();

  await adminClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});
  await adminClient.create(`/orders/${order.id}/cancel`);

  expect(await listNotifications(salesClient)).toMatchObject([{kind: 'paymentReceived', details: {amount: 200}}]);
});

describe('stock', () => {
  test('tells the salesperson that goods for an order arrived from the vendor', async () => {
    const {salesClient, adminClient, locationId, product, order} = await createOrderFixture();
    const vendor = await adminClient.create('/vendors', {name: 'Mill'});
    const lines = [{productId: product.id, qtyOrdered: 200}];
    const purchaseOrder = await adminClient.create('/purchase-orders', {
      vendorId: vendor.id,
      locationId,
      orderId: order.id,
      lines,
    });
    await adminClient.create(`/purchase-orders/${purchaseOrder.id}/send`);

    await adminClient.create(`/purchase-orders/${purchaseOrder.id}/receive`, {
      lines: [{lineId: purchaseOrder.lines[0].id, qty: 30}],
    });

    expect(await listKinds(salesClient)).toEqual(['purchaseOrderArrived']);
  });

  test('tells whoever requested a transfer that it arrived', async () => {
    const {salesClient, adminClient, addLocation, addStock, locationId, product, order} = await createOrderFixture();
    const warehouse = await addLocation();
    await addStock(product.id, 200, {locationId: warehouse.id});
    const lines = [{productId: product.id, qty: 200}];
    const transfer = await salesClient.create('/transfers', {
      fromLocationId: warehouse.id,
      toLocationId: locationId,
      orderId: order.id,
      lines,
    });
    await adminClient.create(`/transfers/${transfer.id}/send`);

    await adminClient.create(`/transfers/${transfer.id}/receive`);

    expect(await listKinds(salesClient)).toEqual(['transferArrived']);
  });

  test('reports low stock once while it stays low', async () => {
    const {salesClient, addUser, addStock, product, order} = await createOrderFixture({onHand: 200});
    const inventoryClient = await addUser('inventory');

    await salesClient.create(`/orders/${order.id}/reserve`);
    await addStock(product.id, -1);

    expect(await listKinds(inventoryClient)).toEqual(['lowStock']);
  });
});

describe('reading', () => {
  async function createTwoNotifications() {
    const fixture = await createSentQuoteFixture();
    await fixture.submitForm('view');
    await fixture.submitForm('accept', SIGNATURE);
    const [latestNotification] = await listNotifications(fixture.salesClient);
    return {...fixture, readPath: `/notifications/${latestNotification.id}/read`};
  }

  test.each([
    [false, 1],
    [true, 0],
  ])('with includesEarlier=%s leaves %i of 2 unread', async (includesEarlier, expectedUnreadCount) => {
    const {salesClient, readPath} = await createTwoNotifications();

    await salesClient.create(readPath, {includesEarlier});

    expect((await listNotifications(salesClient)).filter(({readAt}) => !readAt)).toHaveLength(expectedUnreadCount);
  });

  test("answers 404 for another user's notification", async () => {
    const {adminClient, readPath} = await createTwoNotifications();

    expect((await adminClient.post(readPath)).status).toBe(404);
  });

  test('keeps notifications out of the change feed of other users', async () => {
    const {adminClient} = await createTwoNotifications();

    const {changes} = await adminClient.create('/sync/pull', {cursors: {}});

    expect(changes.notifications.records).toEqual([]);
  });
});

test('moves a push token to the user who registered it last', async () => {
  const {server, salesClient, adminClient} = await createQuoteFixture();
  await adminClient.put('/push-token', {pushToken: 'tablet-1'});

  await salesClient.put('/push-token', {pushToken: 'tablet-1'});

  expect(server.database.listRows(`SELECT id FROM users WHERE push_token = 'tablet-1'`)).toEqual([
    {id: salesClient.user.id},
  ]);
});
