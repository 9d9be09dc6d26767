import assert from 'node:assert/strict';
import {test} from 'node:test';
import {REQUEST_TIMEOUT_MS} from '../src/services/httpClient.ts';
import {buildNote, createDeviceFixture} from './support/dealer.ts';
import {FAULTS} from './support/networkLink.ts';

const HOUR_MS = 3_600_000;

function countRefreshes(device) {
  return device.link.requestLog.filter(request => request === 'POST /auth/refresh').length;
}

test('refreshes once when parallel requests get a 401', async testContext => {
  const {device, server} = await createDeviceFixture(testContext);
  server.advanceClock(HOUR_MS);

  await Promise.all(['/customers', '/products', '/quotes'].map(url => device.workspace.session.client.send({url})));

  assert.equal(countRefreshes(device), 1);
});

test('signs out and keeps the outbox when the refresh is refused', async testContext => {
  const {device, server, customer, userIds, listItems} = await createDeviceFixture(testContext);
  server.advanceClock(91 * 24 * HOUR_MS);

  await device.submit(buildNote(customer.id));
  assert.deepEqual([device.isSignedIn(), countRefreshes(device)], [false, 1]);

  await device.restartApp();
  await device.signIn(userIds.sales);
  assert.equal((await listItems(`/customers/${customer.id}/comm-entries`)).length, 1);
});

test('stays signed in when the response to a refresh is lost and the app restarts hours later', async testContext => {
  const {device, server} = await createDeviceFixture(testContext);
  server.advanceClock(HOUR_MS);
  device.link.setFaultOnce(/refresh/, FAULTS.loseResponse, FAULTS.dropRequest);
  await device.synchronize();
  server.advanceClock(6 * HOUR_MS);
  await device.restartApp();

  await device.goOnline();

  assert.deepEqual([device.isSignedIn(), device.getState().syncStatus.connection], [true, 'online']);
});

for (const faultName of ['dropRequest', 'captivePortal', 'badGateway', 'proxyUnauthorized']) {
  test(`counts fault=${faultName} as offline, with the edit pending and the user signed in`, async testContext => {
    const {device, customer} = await createDeviceFixture(testContext);
    device.link.setFault(FAULTS[faultName]);

    await device.submit(buildNote(customer.id));
    await device.restartApp();

    assert.equal(device.getState().syncStatus.connection, 'offline');
    assert.deepEqual(device.listEntryStatuses(), ['pending']);
    assert.ok(device.isSignedIn());
  });
}

test('counts a request without an answer as offline after the 15 s timeout', async testContext => {
  const {device, customer} = await createDeviceFixture(testContext);
  device.link.setFault(FAULTS.neverAnswer);

  await device.submit(buildNote(customer.id));

  assert.equal(REQUEST_TIMEOUT_MS, 15_000);
  assert.equal(device.getState().syncStatus.connection, 'offline');
  assert.deepEqual(device.listEntryStatuses(), ['pending']);
});

test("hides one user's unsent note from the next user, and sends it when its author returns", async testContext => {
  const {device, customer, userIds, listItems} = await createDeviceFixture(testContext);
  const listAuthorIds = async () => (await listItems(`/customers/${customer.id}/comm-entries`)).map(note => note.by);
  device.goOffline();
  await device.submit(buildNote(customer.id));
  await device.signOut();
  device.link.setFault(FAULTS.none);

  await device.signIn(userIds.otherSales);
  assert.deepEqual(
    [device.listEntryStatuses(), device.listRecords('commEntries'), await listAuthorIds()],
    [[], [], []],
  );

  await device.signOut();
  await device.signIn(userIds.sales);
  assert.deepEqual(await listAuthorIds(), [userIds.sales]);
});

test('removes the cache at sign-out', async testContext => {
  const {device, userIds} = await createDeviceFixture(testContext);
  device.goOffline();

  await device.signOut();
  await device.signIn(userIds.sales);

  assert.deepEqual(device.getState().cache, {});
});
