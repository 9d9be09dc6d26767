import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {getConvertedOrderId} from '../server/src/domain/quotes.ts';
import {addJobNote, addJobPhoto} from '../src/features/appointments/commands.ts';
import {createOrder} from '../src/features/orders/commands.ts';
import {acceptQuote, convertQuote, createQuote} from '../src/features/quotes/commands.ts';
import {
  buildCashPayment,
  buildCustomerEdit,
  buildDocument,
  buildNewCustomer,
  buildNote,
  createDeviceFixture,
} from './support/dealer.ts';
import {FAULTS} from './support/networkLink.ts';

const HOUR_MS = 3_600_000;

function buildConversion(quote) {
  return convertQuote({quoteId: quote.id, revisionId: quote.id});
}

test('creates one $972 order when the response is lost after the commit', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const order = buildDocument(dealer);
  device.link.setFaultOnce(/orders/, FAULTS.loseResponse);

  await device.submit(createOrder(order));
  await device.synchronize();

  const savedOrders = await dealer.listItems('/orders');
  assert.deepEqual(
    savedOrders.map(({total}) => total),
    [972],
  );
  assert.equal(device.findRecord('orders', order.id).number, savedOrders[0].number);
  assert.deepEqual(device.listEntryStatuses(), []);
});

test('saves three notes once each and in order after a lost response and an expired token', async testContext => {
  const {device, server, customer} = await createDeviceFixture(testContext);
  device.link.setFaultOnce(/comm-entries/, FAULTS.loseResponse, FAULTS.dropRequest);
  await device.submit(...['First', 'Second', 'Third'].map(summary => buildNote(customer.id, summary)));
  server.advanceClock(HOUR_MS);

  await device.goOnline();

  const notes = device.listRecords('commEntries').toSorted((left, right) => left.version - right.version);
  assert.deepEqual(
    notes.map(note => note.summary),
    ['First', 'Second', 'Third'],
  );
  assert.deepEqual(device.listEntryStatuses(), []);
});

test('never shows a $200 payment twice when its response is lost and a pull is requested', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const order = buildDocument(dealer);
  await device.submit(createOrder(order));
  device.link.setFaultOnce(/payments/, FAULTS.loseResponse);
  const shownAmounts = new Set();
  device.workspace.store.subscribe(() => shownAmounts.add(device.findRecord('orders', order.id).paid));

  await device.submit(buildCashPayment(order.id, 200));
  await device.synchronize();

  assert.deepEqual([...shownAmounts], [200]);
  assert.deepEqual(device.listEntryStatuses(), []);
});

test('shows a new record without a gap while the server replaces the predicted one', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const quote = buildDocument(dealer);
  const shownTotals = new Set();
  device.workspace.store.subscribe(() => shownTotals.add(device.findRecord('quotes', quote.id)?.total));

  await device.submit(createQuote(quote));

  assert.deepEqual([...shownTotals], [972]);
});

test('creates one order with the payment when two offline tablets convert one quote', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const quote = buildDocument(dealer);
  await device.submit(createQuote(quote));
  const secondDevice = await dealer.openDevice('otherSales');
  device.goOffline();
  secondDevice.goOffline();
  await device.submit(buildConversion(quote));
  await secondDevice.submit(buildConversion(quote), buildCashPayment(getConvertedOrderId(quote.id), 200));

  await device.goOnline();
  await secondDevice.goOnline();

  assert.deepEqual(
    (await dealer.listItems('/orders')).map(order => order.paid),
    [200],
  );
  assert.deepEqual(secondDevice.listEntryStatuses(), []);
});

test('orders the revision that was signed offline although the office saved a later one', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const quote = buildDocument(dealer);
  const signature = {signerName: 'Maya Okafor', path: 'M10 10L90 40'};
  await device.submit(createQuote(quote));
  device.goOffline();
  await device.submit(acceptQuote({quoteId: quote.id, revisionId: quote.id, signature}), buildConversion(quote));
  const lines = [{productId: dealer.product.id, requestedQty: 260}];
  await dealer.sendAsAdmin('POST', `/quotes/${quote.id}/revisions`, {lines, taxRate: 0});

  await device.goOnline();

  assert.deepEqual(
    (await dealer.listItems('/orders')).map(order => order.total),
    [972],
  );
});

test('assigns 20 distinct numbers to the quotes of two offline tablets', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const devices = [device, await dealer.openDevice('otherSales')];
  for (const tablet of devices) {
    tablet.goOffline();
    await tablet.submit(...Array.from({length: 10}, () => createQuote(buildDocument(dealer))));
  }

  await Promise.all(devices.map(tablet => tablet.goOnline()));

  assert.equal(new Set((await dealer.listItems('/quotes')).map(quote => quote.number)).size, 20);
});

test('keeps the price of an offline sale when the product was repriced and archived', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  device.goOffline();
  await device.submit(createOrder(buildDocument(dealer)));
  await dealer.sendAsAdmin('PATCH', `/products/${dealer.product.id}`, {price: 9, archived: true});

  await device.goOnline();

  assert.deepEqual(
    (await dealer.listItems('/orders')).map(order => order.total),
    [972],
  );
});

test('sends an offline sale although an earlier edit of its customer is in conflict', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  device.goOffline();
  await device.submit(buildCustomerEdit(dealer.customer, {phone: '555-0101'}), createOrder(buildDocument(dealer)));
  await dealer.sendAsAdmin('PATCH', `/customers/${dealer.customer.id}`, {phone: '555-0102', taxExempt: true});

  await device.goOnline();

  assert.deepEqual(
    (await dealer.listItems('/orders')).map(order => order.total),
    [972],
  );
  assert.deepEqual(device.listEntryStatuses(), ['rejected']);
});

test("dates an offline edit by the server's clock when the device's is a year behind", async testContext => {
  const {device, server, ...dealer} = await createDeviceFixture(testContext);
  device.clockErrorMs = -365 * 24 * HOUR_MS;
  await device.synchronize();
  device.goOffline();
  await device.restartApp();
  const expectedTime = new Date(server.getTimeMs()).toISOString();
  await device.submit(buildNewCustomer({name: 'Joon Park'}));
  server.advanceClock(HOUR_MS);

  await device.goOnline();

  assert.equal((await dealer.listItems('/customers')).find(({name}) => name === 'Joon Park').createdAt, expectedTime);
});

test('saves the note and photo of an installer whose job was reassigned, and removes the job', async testContext => {
  const {device, job, ...dealer} = await createDeviceFixture(testContext, 'installer');
  device.goOffline();
  await device.submit(
    addJobNote({id: randomUUID(), appointmentId: job.id, text: 'Subfloor is level'}),
    addJobPhoto({id: randomUUID(), appointmentId: job.id, photoPath: await device.takePhoto()}),
  );
  await dealer.sendAsAdmin('PATCH', `/appointments/${job.id}`, {assigneeIds: [dealer.userIds.sales]});

  await device.goOnline();

  const savedJob = await dealer.sendAsAdmin('GET', `/appointments/${job.id}`);
  assert.deepEqual([savedJob.events.map(event => event.text), savedJob.photos.length], [['Subfloor is level'], 1]);
  assert.equal(device.findRecord('appointments', job.id), undefined);
});

test('sends an order while an earlier photo upload is stalled', async testContext => {
  const {device, job, ...dealer} = await createDeviceFixture(testContext);
  const {engine} = device.workspace;
  device.link.selectFault = ({url}) => (url.endsWith('/photos') ? FAULTS.neverAnswer : FAULTS.none);

  await engine.submitCommand(
    addJobPhoto({id: randomUUID(), appointmentId: job.id, photoPath: await device.takePhoto()}),
  );
  await engine.submitCommand(createOrder(buildDocument(dealer)));
  await engine.synchronize();

  assert.equal((await dealer.listItems('/orders')).length, 1);
  assert.deepEqual(device.listEntryStatuses(), ['pending']);
});

test('uploads a photo that was queued before a restart, then removes its file', async testContext => {
  const {device, job} = await createDeviceFixture(testContext);
  const photoPath = await device.takePhoto();
  device.goOffline();
  await device.submit(addJobPhoto({id: randomUUID(), appointmentId: job.id, photoPath}));
  await device.restartApp();

  await device.goOnline();

  assert.match(device.findRecord('appointments', job.id).photoUrls.join(), /^\/images\/[^,]+$/);
  assert.equal(await device.storage.fileStorage.readBase64(photoPath), null);
});
