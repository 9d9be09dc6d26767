import {once} from 'node:events';
import {expect, test} from 'vitest';
import {logIn, openSocket, refreshTokens} from './support/accounts.ts';
import {createBusinessFixture} from './support/business.ts';

async function createStaffFixture() {
  const fixture = await createBusinessFixture();
  const salesClient = await fixture.addUser('sales');
  const updateSalesUser = fields => fixture.adminClient.patch(`/users/${salesClient.user.id}`, fields);
  return {...fixture, salesClient, updateSalesUser};
}

test('applies a role change to the next request', async () => {
  const {salesClient, updateSalesUser} = await createStaffFixture();

  await updateSalesUser({role: 'installer'});

  expect((await salesClient.get('/products')).status).toBe(403);
});

test('replaces the locations of a user', async () => {
  const {addLocation, updateSalesUser} = await createStaffFixture();
  const warehouse = await addLocation();

  const response = await updateSalesUser({locationIds: [warehouse.id]});

  expect(response.body.locationIds).toEqual([warehouse.id]);
});

test('rejects the next request of a deactivated user', async () => {
  const {salesClient, updateSalesUser} = await createStaffFixture();

  await updateSalesUser({isActive: false});

  expect((await salesClient.get('/products')).status).toBe(401);
});

test('closes the open socket of a deactivated user', async () => {
  const {server, salesClient, updateSalesUser} = await createStaffFixture();
  const disconnection = once(await openSocket(server, salesClient), 'disconnect');

  await updateSalesUser({isActive: false});

  const [reason] = await disconnection;
  expect(reason).toBe('io server disconnect');
});

test('rejects the sign-in of a deactivated user', async () => {
  const {server, salesClient, updateSalesUser} = await createStaffFixture();

  await updateSalesUser({isActive: false});

  expect((await logIn(server, salesClient.user.email)).body.code).toBe('account_deactivated');
});

test('requires a new sign-in after reactivation', async () => {
  const {server, salesClient, updateSalesUser} = await createStaffFixture();
  await updateSalesUser({isActive: false});

  await updateSalesUser({isActive: true});

  expect((await refreshTokens(server, salesClient.refreshToken)).status).toBe(401);
  expect((await logIn(server, salesClient.user.email)).status).toBe(200);
});

test.each([{role: 'sales'}, {isActive: false}])('rejects %o for the last Admin', async fields => {
  const {adminClient} = await createBusinessFixture();

  const response = await adminClient.patch(`/users/${adminClient.user.id}`, fields);

  expect(response.body.code).toBe('last_admin');
});

test('lets an Admin step down when another one exists', async () => {
  const {adminClient, addUser} = await createBusinessFixture();
  await addUser('admin');

  const response = await adminClient.patch(`/users/${adminClient.user.id}`, {role: 'sales'});

  expect(response.body.role).toBe('sales');
});

test('answers 404 for a user of another business', async () => {
  const {server, salesClient} = await createStaffFixture();
  const {adminClient: otherClient} = await createBusinessFixture(server);
  const path = `/users/${salesClient.user.id}`;

  expect((await otherClient.get(path)).status).toBe(404);
  expect((await otherClient.patch(path, {isActive: false})).status).toBe(404);
  expect((await otherClient.post(`${path}/password-reset-link`)).status).toBe(404);
});

test('answers 404 to assigning the location of another business', async () => {
  const {server, updateSalesUser} = await createStaffFixture();
  const otherBusiness = await createBusinessFixture(server);

  expect((await updateSalesUser({locationIds: [otherBusiness.locationId]})).status).toBe(404);
});

test('lists only the users of the caller’s business', async () => {
  const {server} = await createStaffFixture();
  const {adminClient} = await createBusinessFixture(server);

  expect((await adminClient.get('/users')).body.items).toMatchObject([{id: adminClient.user.id}]);
});
