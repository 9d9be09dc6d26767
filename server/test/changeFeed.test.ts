import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {createBusinessContext, createRequestContext} from '../src/context.ts';
import {createCustomer, updateCustomer} from '../src/modules/customers/service.ts';
import {pullChanges} from '../src/modules/sync/service.ts';
import {runTransaction} from '../src/transaction.ts';
import {createBusinessFixture, createOrderFixture, createSaleFixture} from './support/business.ts';

async function pullPage(client, cursors = {}) {
  return (await client.post('/sync/pull', {cursors})).body;
}

function listIds(page) {
  return page?.records.map(record => record.id) ?? [];
}

function insertCustomers({server, adminClient}, customerCount) {
  const context = createBusinessContext(server.app.runtime, adminClient.user.businessId);
  return runTransaction(context, () =>
    Array.from({length: customerCount}, (_, index) => createCustomer(context, {name: `Customer ${index}`})),
  );
}

test('returns nothing when no record changed after the cursors', async () => {
  const {salesClient} = await createOrderFixture();
  const {cursors} = await pullPage(salesClient);

  expect(await pullPage(salesClient, cursors)).toMatchObject({cursors, hasMore: false, remainingCount: 0});
  expect((await pullPage(salesClient, cursors)).changes).toEqual({});
});

test('returns a record that changed twice once, with a higher version', async () => {
  const {salesClient, customer} = await createSaleFixture();
  const {cursors} = await pullPage(salesClient);
  await salesClient.patch(`/customers/${customer.id}`, {notes: 'First'});
  await salesClient.patch(`/customers/${customer.id}`, {notes: 'Second'});

  const {records} = (await pullPage(salesClient, cursors)).changes.customers;

  expect(records).toMatchObject([{id: customer.id, notes: 'Second'}]);
  expect(records[0].version).toBeGreaterThan(customer.version);
});

test('returns a change that was made after the server clock moved back', async () => {
  const {server, salesClient, addCustomer} = await createSaleFixture();
  const {cursors} = await pullPage(salesClient);
  server.setTime('2027-02-19T15:00:00Z');
  const customer = await addCustomer();

  expect(listIds((await pullPage(salesClient, cursors)).changes.customers)).toEqual([customer.id]);
});

test('returns each record once across pages', async () => {
  const fixture = await createBusinessFixture();
  const customerIds = insertCustomers(fixture, 1200);

  const firstPage = await pullPage(fixture.adminClient);
  const secondPage = await pullPage(fixture.adminClient, firstPage.cursors);

  expect([...listIds(firstPage.changes.customers), ...listIds(secondPage.changes.customers)]).toEqual(customerIds);
  expect(firstPage.remainingCount).toBe(secondPage.changes.customers.records.length);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

test('completes the small partitions in the first page beside a large one', async () => {
  const fixture = await createSaleFixture({onHand: 10});
  insertCustomers(fixture, 1200);

  expect((await pullPage(fixture.salesClient)).incompletePartitions).toEqual(['customers']);
});

test('omits the cost of products and lines for a sales user', async () => {
  const {salesClient} = await createOrderFixture();

  expect(JSON.stringify((await pullPage(salesClient)).changes)).not.toContain('"cost"');
});

test.each(['inventory', 'installer'])('omits customers, quotes and orders for role=%s', async role => {
  const {addUser} = await createOrderFixture();

  const {cursors} = await pullPage(await addUser(role));

  expect(Object.keys(cursors).filter(name => ['customers', 'quotes', 'orders'].includes(name))).toEqual([]);
});

test('omits the records of another business', async () => {
  const {server, order, customer, product} = await createOrderFixture();
  const {adminClient} = await createBusinessFixture(server);

  expect(JSON.stringify(await pullPage(adminClient))).not.toMatch(`${order.id}|${customer.id}|${product.id}`);
  expect(listIds((await pullPage(adminClient)).changes.orders)).toEqual([]);
});

test('resets the partitions after a change of role', async () => {
  const {adminClient, salesClient} = await createSaleFixture();
  const {cursors} = await pullPage(salesClient);
  await adminClient.patch(`/users/${salesClient.user.id}`, {role: 'inventory'});

  expect((await pullPage(salesClient, cursors)).changes.products).toMatchObject({isReset: true, records: [{cost: 3}]});
});

test('resets the partitions after a change of the database epoch', async () => {
  const {server, salesClient} = await createSaleFixture();
  const {cursors} = await pullPage(salesClient);
  server.database.run('UPDATE database_epoch SET epoch = ?', [randomUUID()]);

  expect((await pullPage(salesClient, cursors)).changes.customers.isReset).toBe(true);
});

test('resets a partition whose cursor is malformed', async () => {
  const {salesClient} = await createSaleFixture();

  expect((await pullPage(salesClient, {customers: 'not a cursor'})).changes.customers.isReset).toBe(true);
});

test('omits an order that was closed over 90 days ago from a first pull, and keeps an open one', async () => {
  const {server, salesClient, order, documentInput} = await createOrderFixture();
  const cancelledOrder = await salesClient.create('/orders', documentInput);
  await salesClient.create(`/orders/${cancelledOrder.id}/cancel`);
  server.setTime('2027-06-01T15:00:00Z');

  expect(listIds((await pullPage(salesClient)).changes.orders)).toEqual([order.id]);
});

test('returns an old closure to a device that was offline for over 90 days', async () => {
  const {server, salesClient, order} = await createOrderFixture();
  const {cursors} = await pullPage(salesClient);
  await salesClient.create(`/orders/${order.id}/cancel`);
  server.setTime('2027-06-01T15:00:00Z');

  expect((await pullPage(salesClient, cursors)).changes.orders.records).toMatchObject([{fulfillment: 'cancelled'}]);
});

test('leaves a record that changes during a pull to the next pull', async () => {
  const fixture = await createBusinessFixture();
  const [firstId, lastId] = insertCustomers(fixture, 500).filter((_id, index) => index === 0 || index === 499);
  const context = createRequestContext(fixture.server.app.runtime, fixture.adminClient.user);

  const pendingPage = pullChanges(context, {});
  await setImmediate();
  runTransaction(context, () => [firstId, lastId].forEach(id => updateCustomer(context, id, {notes: 'Edited'})));
  const firstPage = JSON.parse(await pendingPage);

  expect(firstPage.hasMore).toBe(true);
  expect(firstPage.changes.customers.records).toHaveLength(499);
  expect(listIds((await pullPage(fixture.adminClient, firstPage.cursors)).changes.customers)).toEqual([
    firstId,
    lastId,
  ]);
});

test('continues with a record that was added between two pages', async () => {
  const fixture = await createBusinessFixture();
  insertCustomers(fixture, 1200);
  const {cursors} = await pullPage(fixture.adminClient);
  const customer = await fixture.addCustomer();

  const secondPage = await pullPage(fixture.adminClient, cursors);

  expect(listIds(secondPage.changes.customers).at(-1)).toBe(customer.id);
  expect(secondPage.hasMore).toBe(false);
});

test('ends a pull whose cursor overstates the remaining changes', async () => {
  const {salesClient} = await createSaleFixture();
  const {cursors} = await pullPage(salesClient);

  const page = await pullPage(salesClient, {...cursors, customers: cursors.customers.replace(/\.0$/, '.500')});

  expect(page).toMatchObject({cursors, hasMore: false});
});
