import {expect, test} from 'vitest';
import {createConnectionFixture} from './support/connections.ts';

test('sends an order as an invoice and stores its externalId', async () => {
  const {connect, system, adminClient, order} = await createConnectionFixture('accounting');

  await connect();

  const {externalId} = (await adminClient.get(`/orders/${order.id}`)).body;
  expect(system.listItems('invoices')).toMatchObject([
    {number: 'SO-1001', discount: 100, tax: 72, total: 972, externalId},
  ]);
});

test('sends a payment without resending its invoice', async () => {
  const {connect, syncNow, system, adminClient, order} = await createConnectionFixture('accounting');
  await connect();

  await adminClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});
  await syncNow();

  expect(system.listItems('payments')).toMatchObject([{invoiceId: order.id, method: 'cash', amount: 200}]);
  expect(system.receivedIds).toHaveLength(3);
});

test('sends a cancellation as a credit', async () => {
  const {connect, system, adminClient, order} = await createConnectionFixture('accounting');
  await adminClient.create(`/orders/${order.id}/cancel`);

  await connect();

  expect(system.listItems('credits')).toMatchObject([{invoiceId: order.id, amount: 972}]);
});

test('sends the due date of the terms that the order was placed under', async () => {
  const {connect, system, adminClient, documentInput} = await createConnectionFixture('accounting');
  await adminClient.patch('/business', {paymentTermsDays: 30});
  await adminClient.create('/orders', documentInput);

  await connect();

  expect(system.listItems('invoices').map(invoice => invoice.dueDate)).toEqual(['2027-02-20', '2027-03-22']);
});

test.each([
  {requestedQty: 300, difference: {lines: [{qty: 100, amount: 500}], discount: 50, tax: 36, total: 486}},
  {requestedQty: 100, difference: {lines: [{qty: -100, amount: -500}], discount: -50, tax: -36, total: -486}},
])('sends a change to $requestedQty sq ft as an invoice of the difference', async ({requestedQty, difference}) => {
  const {connect, syncNow, system, adminClient, order} = await createConnectionFixture('accounting');
  await connect();
  const lines = [{id: order.lines[0].id, requestedQty}];

  await adminClient.create(`/orders/${order.id}/change-orders`, {reason: 'Measured again', lines});
  await syncNow();

  expect(system.listItems('invoices')).toMatchObject([
    {number: 'SO-1001', total: 972},
    {number: 'SO-1001-C1', originalInvoiceId: order.id, ...difference},
  ]);
});
