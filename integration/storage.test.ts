import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {createCustomer} from '../server/src/modules/customers/service.ts';
import {selectActiveCart} from '../src/features/cart/selectors.ts';
import {startCart} from '../src/features/cart/thunks.ts';
import {selectLoadStatus} from '../src/features/records/selectors.ts';
import {selectStockLevel} from '../src/features/stock/selectors.ts';
import {selectFirstSyncPercent} from '../src/features/sync/selectors.ts';
import {buildCustomerEdit, buildNewCustomer, buildNote, createDeviceFixture, startDealer} from './support/dealer.ts';
import {FAULTS} from './support/networkLink.ts';
import {START_TIME} from './support/server.ts';

const HOUR_MS = 3_600_000;

function getPartitionPath(device, partitionName) {
  return `${device.workspace.storageScope}/cache/partitions/${partitionName}`;
}

/** A dealer with 2,500 more customers: three pages, and a partition that is written lazily. */
async function startLargeDealer(testContext) {
  const dealer = await startDealer();
  testContext.after(dealer.stop);
  dealer.server.runAsUser(dealer.userIds.admin, context =>
    Array.from({length: 2500}, (_, index) => createCustomer(context, {name: `Customer ${index}`})),
  );
  return dealer;
}

/** An offline device with a queued customer, a note for that customer and an open cart. */
async function createUnsentWorkFixture(testContext) {
  const fixture = await createDeviceFixture(testContext);
  const {device} = fixture;
  const command = buildNewCustomer();
  device.goOffline();
  await device.submit(command, buildNote(command.payload.id));
  await device.workspace.store.dispatch(startCart(command.payload.id));
  return {...fixture, customerId: command.payload.id};
}

function assertUnsentWorkIntact({device, customerId}) {
  assert.deepEqual(device.listEntryStatuses(), ['pending', 'pending']);
  assert.equal(selectActiveCart(device.getState()).customerId, customerId);
}

test('opens the catalog, stock and customers offline with an expired token, and knows their age', async testContext => {
  const {device, server, product, customer, locationId} = await createDeviceFixture(testContext);
  device.goOffline();
  server.advanceClock(8 * HOUR_MS);

  await device.restartApp();

  assert.equal(device.findRecord('products', product.id).name, 'Oak Plank');
  assert.equal(device.findRecord('customers', customer.id).name, 'Maya Okafor');
  assert.equal(selectStockLevel(device.getState(), product.id, locationId).onHand, 50);
  assert.equal(device.getState().syncStatus.lastSyncedAt, START_TIME);
});

test('sends queued edits after an upgrade has reset the cache', async testContext => {
  const fixture = await createUnsentWorkFixture(testContext);
  const {device, customerId, listItems} = fixture;
  const oldFile = {formatVersion: 0, partition: {rows: []}};
  await device.storage.fileStorage.writeText(getPartitionPath(device, 'customers'), JSON.stringify(oldFile));

  await device.restartApp();
  assertUnsentWorkIntact(fixture);

  await device.goOnline();
  assert.equal((await listItems(`/customers/${customerId}/comm-entries`)).length, 1);
  assert.equal(device.listRecords('customers').length, 2);
});

test('opens the outbox and carts while the cache is still being read', async testContext => {
  const fixture = await createUnsentWorkFixture(testContext);
  const {device} = fixture;
  testContext.mock.method(device.storage.fileStorage, 'readText', () => new Promise(() => {}));

  device.killApp();
  await device.launchApp();

  assertUnsentWorkIntact(fixture);
  assert.equal(selectLoadStatus(device.getState(), 'customers'), 'loading');
});

const READ_FAULTS = {
  'the read fails': () => Promise.reject(new Error('EIO')),
  'a file is truncated': async () => '{"formatVersion":1,"parti',
  'a file has an unknown structure': async () => '{"formatVersion":1}',
};

for (const [condition, readText] of Object.entries(READ_FAULTS)) {
  test(`keeps the outbox and carts, and pulls the cache again, when ${condition}`, async testContext => {
    const fixture = await createUnsentWorkFixture(testContext);
    const {device} = fixture;
    testContext.mock.method(device.storage.fileStorage, 'readText', readText);

    await device.restartApp();
    assertUnsentWorkIntact(fixture);

    await device.goOnline();
    assert.equal(device.listRecords('products').length, 1);
  });
}

test('rejects an edit and shows nothing of it when storage is full', async testContext => {
  const {device, customer} = await createDeviceFixture(testContext);
  device.isStorageFull = true;

  await assert.rejects(device.submit(buildNote(customer.id)), /ENOSPC/);

  assert.deepEqual([device.listEntryStatuses(), device.listRecords('commEntries')], [[], []]);
});

test('sends the queue although storage is full', async testContext => {
  const {device, customerId, listItems} = await createUnsentWorkFixture(testContext);
  device.isStorageFull = true;

  await device.goOnline();

  assert.equal((await listItems(`/customers/${customerId}/comm-entries`)).length, 1);
});

test('shows the first page of an interrupted first sync with its progress', async testContext => {
  const dealer = await startLargeDealer(testContext);
  const device = await dealer.openDevice();
  device.link.setFaultOnce(/pull/, FAULTS.none, FAULTS.dropRequest);

  await device.signIn(dealer.userIds.sales);

  assert.equal(selectLoadStatus(device.getState(), 'products'), 'loaded');
  assert.equal(selectFirstSyncPercent(device.getState()), 39);
});

test('resumes an interrupted first sync after a restart', async testContext => {
  const dealer = await startLargeDealer(testContext);
  const device = await dealer.openDevice();
  device.link.setFaultOnce(/pull/, FAULTS.none, FAULTS.dropRequest);
  await device.signIn(dealer.userIds.sales);
  await device.restartApp();
  const receivedCounts = [];
  device.link.setFault(async ({forward, deliver}) => {
    const answer = await forward();
    receivedCounts.push(JSON.parse(answer.body).changes?.customers?.records.length ?? 0);
    deliver(answer);
  });
  const cachedCount = device.listRecords('customers').length;

  await device.synchronize();

  assert.ok(cachedCount > 900);
  assert.equal(
    receivedCounts.reduce((total, count) => total + count),
    2501 - cachedCount,
  );
});

test('writes a large partition only when the cache is flushed', async testContext => {
  const dealer = await startLargeDealer(testContext);
  const device = await dealer.openDevice('sales');
  const notes = randomUUID();
  const isStored = async () =>
    (await device.storage.fileStorage.readText(getPartitionPath(device, 'customers'))).includes(notes);

  await device.submit(buildCustomerEdit(dealer.customer, {notes}));
  assert.equal(await isStored(), false);

  await device.workspace.engine.flushCache();
  assert.equal(await isStored(), true);
});

test('shows a sent edit offline after the app is killed before a large partition is written', async testContext => {
  const dealer = await startLargeDealer(testContext);
  const device = await dealer.openDevice('sales');
  await device.submit(buildCustomerEdit(dealer.customer, {notes: 'Two dogs'}));
  device.goOffline();

  await device.restartApp();

  assert.equal(device.findRecord('customers', dealer.customer.id).notes, 'Two dogs');
});

test('drops the records that a restored backup does not have', async testContext => {
  const {device, server} = await createDeviceFixture(testContext);
  const backup = server.createSnapshot();
  await device.submit(buildNewCustomer());
  server.restart(backup);
  server.getDatabase().run('UPDATE database_epoch SET epoch = ?', [randomUUID()]);

  await device.synchronize();

  assert.deepEqual(
    device.listRecords('customers').map(customer => customer.name),
    ['Maya Okafor'],
  );
});

test('reloads the cache and sends an unsent edit once after a backup is restored', async testContext => {
  const {device, server, customer} = await createDeviceFixture(testContext);
  const backup = server.createSnapshot();
  await device.submit(buildNote(customer.id, 'Sent after the backup'));
  device.goOffline();
  await device.submit(buildNote(customer.id, 'Unsent'));
  server.restart(backup);
  server.getDatabase().run('UPDATE database_epoch SET epoch = ?', [randomUUID()]);
  const requestUrls = [];
  device.link.selectFault = ({url}) => {
    requestUrls.push(url);
    return FAULTS.none;
  };

  await device.synchronize();
  await device.restartApp();

  assert.deepEqual(
    device.listRecords('commEntries').map(note => note.summary),
    ['Unsent'],
  );
  assert.equal(requestUrls.filter(url => url.endsWith('/comm-entries')).length, 1);
  assert.deepEqual(device.listEntryStatuses(), []);
});
