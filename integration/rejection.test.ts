import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {addJobPhoto} from '../src/features/appointments/commands.ts';
import {createOrder} from '../src/features/orders/commands.ts';
import {createChangeOrder} from '../src/features/orders/fulfillmentCommands.ts';
import {createQuote} from '../src/features/quotes/commands.ts';
import {adjustStock} from '../src/features/stock/commands.ts';
import {correctFields, listFieldConflicts, resolveConflicts} from '../src/features/sync/corrections.ts';
import {selectDiscardImpact, selectRejectedEntries} from '../src/features/sync/selectors.ts';
import {
  buildCashPayment,
  buildCustomerEdit,
  buildDocument,
  buildNewCustomer,
  buildNote,
  createDeviceFixture,
} from './support/dealer.ts';
import {createProblemFault, FAULTS} from './support/networkLink.ts';

function getRejectedEntry(device) {
  return selectRejectedEntries(device.getState())[0];
}

async function synchronizeRepeatedly(device, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await device.synchronize();
  }
}

/** The device changed phone and notes offline while the Admin changed the phone. */
async function createConflictFixture(testContext) {
  const fixture = await createDeviceFixture(testContext);
  const {device, customer, sendAsAdmin} = fixture;
  device.goOffline();
  await device.submit(buildCustomerEdit(customer, {phone: '555-0101', notes: 'Two dogs'}));
  await sendAsAdmin('PATCH', `/customers/${customer.id}`, {phone: '555-0102'});
  await device.goOnline();
  return {...fixture, entry: getRejectedEntry(device)};
}

/** A customer that the server refuses, a quote for that customer, and a note for another. */
async function createInvalidCustomerFixture(testContext) {
  const fixture = await createDeviceFixture(testContext);
  const command = buildNewCustomer({email: 'joon@'});
  const quote = buildDocument({...fixture, customer: command.payload});
  await fixture.device.submit(command, createQuote(quote), buildNote(fixture.customer.id));
  return {...fixture, quote, entry: getRejectedEntry(fixture.device)};
}

test('keeps an edit that was refused with 403, with the reason', async testContext => {
  const {device, product, locationId} = await createDeviceFixture(testContext);

  await device.submit(
    adjustStock({id: randomUUID(), productId: product.id, locationId, delta: 5, lot: null, note: 'Found'}),
  );

  assert.equal(getRejectedEntry(device).problem.code, 'forbidden');
  assert.ok(device.isSignedIn());
});

test('holds what depends on an edit that was refused with 422, and sends the rest', async testContext => {
  const {device, entry, listItems, customer} = await createInvalidCustomerFixture(testContext);

  assert.deepEqual(Object.keys(entry.problem.errors), ['email']);
  assert.deepEqual(device.listEntryStatuses(), ['rejected', 'pending']);
  assert.equal((await listItems(`/customers/${customer.id}/comm-entries`)).length, 1);
});

test('sends the dependent quote after the refused customer is corrected', async testContext => {
  const {device, entry, listItems} = await createInvalidCustomerFixture(testContext);

  await device.workspace.engine.retryEntry(entry, correctFields(entry, {email: 'joon@example.com'}));
  await device.synchronize();

  assert.equal((await listItems('/quotes')).length, 1);
});

test('discards the quote of a discarded customer with it', async testContext => {
  const {device, entry, quote} = await createInvalidCustomerFixture(testContext);
  const {discardedEntries} = selectDiscardImpact(device.getState(), entry);

  await device.workspace.engine.discardEntries([entry, ...discardedEntries]);
  await device.restartApp();

  assert.deepEqual(
    discardedEntries.map(({type}) => type),
    ['quote.create'],
  );
  assert.equal(device.findRecord('quotes', quote.id), undefined);
});

test('keeps a payment that only waited for a discarded change of its order', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  const order = buildDocument(dealer);
  await device.submit(createOrder(order));
  device.link.setFaultOnce(/change-orders/, createProblemFault(409, 'invalid_transition'));
  await device.submit(
    createChangeOrder({...order, id: randomUUID(), orderId: order.id, reason: 'Less'}),
    buildCashPayment(order.id, 200),
  );
  const entry = getRejectedEntry(device);

  await device.workspace.engine.discardEntries([
    entry,
    ...selectDiscardImpact(device.getState(), entry).discardedEntries,
  ]);
  await device.synchronize();

  assert.equal((await dealer.listItems('/orders'))[0].paid, 200);
});

test('reports both values and the editor of a field that was refused with 409', async testContext => {
  const {entry, userIds} = await createConflictFixture(testContext);

  assert.deepEqual(listFieldConflicts(entry), [
    {field: 'phone', ownValue: '555-0101', serverValue: '555-0102', editorId: userIds.admin},
  ]);
});

for (const [keptSide, expectedPhone] of [
  ['own', '555-0101'],
  ['server', '555-0102'],
]) {
  test(`saves phone=${expectedPhone} and the notes for keptSide=${keptSide}`, async testContext => {
    const {device, entry, listItems} = await createConflictFixture(testContext);

    await device.workspace.engine.retryEntry(entry, resolveConflicts(entry, keptSide));
    await device.synchronize();

    const [{phone, notes}] = await listItems('/customers');
    assert.deepEqual([phone, notes], [expectedPhone, 'Two dogs']);
  });
}

test('rejects a command that always gets a 500, and sends a later sale', async testContext => {
  const {device, ...dealer} = await createDeviceFixture(testContext);
  device.link.selectFault = ({url}) => (url.endsWith('/comm-entries') ? FAULTS.serverError : FAULTS.none);

  await device.submit(buildNote(dealer.customer.id), createOrder(buildDocument(dealer)));
  await synchronizeRepeatedly(device, 5);

  assert.deepEqual(device.listEntryStatuses(), ['rejected']);
  assert.equal((await dealer.listItems('/orders')).length, 1);
});

for (const status of [429, 503]) {
  test(`retries a command without limit on status=${status}`, async testContext => {
    const {device, customer} = await createDeviceFixture(testContext);
    device.link.setFault(createProblemFault(status, 'unavailable'));

    await device.submit(buildNote(customer.id));
    await synchronizeRepeatedly(device, 8);

    assert.deepEqual(device.listEntryStatuses(), ['pending']);
  });
}

test('rejects an upload whose file is missing, and sends the next one', async testContext => {
  const {device, job} = await createDeviceFixture(testContext);
  const photoPaths = ['uploads/missing.jpg', await device.takePhoto()];

  await device.submit(
    ...photoPaths.map(photoPath => addJobPhoto({id: randomUUID(), appointmentId: job.id, photoPath})),
  );

  assert.deepEqual(
    device.getState().outbox.map(entry => entry.problem.code),
    ['photo_missing'],
  );
});
