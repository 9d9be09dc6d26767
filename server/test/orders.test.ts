import {expect, test} from 'vitest';
import {createOrderFixture} from './support/business.ts';

async function listSummaries(client, query = '') {
  return (await client.get(`/order-summaries?${query}`)).body;
}

test("a summary holds the customer's name, the total and the sum of the payments", async () => {
  const {salesClient, order} = await createOrderFixture();
  await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 0.1});
  await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 0.2});

  expect((await listSummaries(salesClient)).items).toMatchObject([
    {id: order.id, number: 'SO-1001', customerName: 'Maya Okafor', total: 972, paid: 0.3, paymentStatus: 'partial'},
  ]);
});

test.each([
  ['2027-02-21T15:00:00Z', 'requested'],
  ['2027-04-01T15:00:00Z', 'unpaid'],
])('at %s the summary of an order with a payment request of February 20 is %s', async (now, paymentStatus) => {
  const {server, salesClient, order} = await createOrderFixture();
  await salesClient.create(`/orders/${order.id}/payment-requests`, {amount: 200, channel: 'email'});
  server.setTime(now);

  expect((await listSummaries(salesClient)).items).toMatchObject([{paymentStatus}]);
});

test('the cursor of a page of summaries continues with older orders', async () => {
  const {salesClient, order, documentInput} = await createOrderFixture();
  await salesClient.create('/orders', documentInput);

  const {nextCursor} = await listSummaries(salesClient, 'limit=1');

  expect(await listSummaries(salesClient, `limit=1&cursor=${nextCursor}`)).toMatchObject({
    items: [{id: order.id}],
    nextCursor: null,
  });
});

test('an order keeps the payment terms under which it was placed', async () => {
  const {adminClient, documentInput} = await createOrderFixture();
  await adminClient.patch('/business', {paymentTermsDays: 30});
  const order = await adminClient.create('/orders', documentInput);

  await adminClient.patch('/business', {paymentTermsDays: 10});

  expect((await adminClient.get(`/orders/${order.id}`)).body.paymentTermsDays).toBe(30);
});
