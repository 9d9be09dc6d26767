import {expect, test} from 'vitest';
import {buildInvoice, buildPickList, buildReceipt} from '../src/domain/documents/orderDocuments.ts';
import {createOrderFixture} from './support/business.ts';

const ISSUER = {
  branding: {name: 'Test Floors', color: '#4F46E5', logoUrl: null},
  currency: 'USD',
  location: {name: 'Showroom', address: null, timeZone: 'America/New_York'},
};

async function createPartPaidInput() {
  const {salesClient, order, customer} = await createOrderFixture();
  await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});
  const paidOrder = await salesClient.create(`/orders/${order.id}/payments`, {method: 'check', amount: 300});
  return {...ISSUER, order: paidOrder, customer, paymentInstructions: '', terms: ''};
}

test('an invoice lists the payments between the total and the balance', async () => {
  expect(buildInvoice(await createPartPaidInput()).totals.slice(-4)).toMatchObject([
    {label: 'Total', value: '$972.00'},
    {label: 'Cash, Feb 20, 2027', value: '−$200.00'},
    {label: 'Check, Feb 20, 2027', value: '−$300.00'},
    {label: 'Balance due', value: '$472.00'},
  ]);
});

test.each([
  [0, 'On receipt'],
  [30, 'Mar 22, 2027'],
])('an invoice with paymentTermsDays=%i is due %s', async (paymentTermsDays, value) => {
  const input = await createPartPaidInput();

  const invoice = buildInvoice({...input, order: {...input.order, paymentTermsDays}});

  expect(invoice.facts).toContainEqual({label: 'Payment due', value});
});

test('a receipt shows the balance after its own payment', async () => {
  const input = await createPartPaidInput();

  expect(buildReceipt(input, input.order.payments[0]).totals.at(-1).value).toBe('$772.00');
});

test('a pick list names the boxes to take from each lot', async () => {
  const {adminClient, addStock, product, order} = await createOrderFixture({productFields: {coveragePerBox: 20}});
  await addStock(product.id, 200, {lot: '2611-B'});
  await adminClient.create(`/orders/${order.id}/reserve`);

  const {body: pickList} = await adminClient.get(`/pick-lists/${order.id}`);

  expect(buildPickList(ISSUER, pickList).rows[0].details).toContain('Lot 2611-B: 10 boxes');
});
