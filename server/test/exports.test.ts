import {parse} from 'csv-parse/sync';
import {expect, test} from 'vitest';
import {sumDecimals} from '../src/domain/decimal.ts';
import {createBusinessFixture, createOrderFixture, createSaleFixture} from './support/business.ts';
import {createLedgerFixture} from './support/ledger.ts';

async function readCsv(client, path) {
  return parse((await client.get(path)).text, {columns: true, bom: true});
}

test('exports a product with its specs', async () => {
  const {adminClient} = await createSaleFixture({
    productFields: {sku: '00412', name: 'Alba 12" x 24"', specs: {width: '7 in'}},
  });

  expect(await readCsv(adminClient, '/exports/products')).toMatchObject([
    {SKU: '00412', Name: 'Alba 12" x 24"', Price: '5', 'Spec: width': '7 in'},
  ]);
});

test('exports stock by location', async () => {
  const {adminClient, order} = await createOrderFixture({onHand: 250.5});
  await adminClient.create(`/orders/${order.id}/reserve`);

  expect(await readCsv(adminClient, '/exports/stock')).toMatchObject([
    {Location: 'Showroom', 'On hand': '250.5', Available: '50.5', Value: '751.5'},
  ]);
});

test.each(['=Acme Builders', '+Acme', '-Acme', '@Acme'])('keeps the customer name %s as text', async name => {
  const {adminClient, addCustomer} = await createBusinessFixture();
  await addCustomer({name});

  expect(await readCsv(adminClient, '/exports/customers')).toMatchObject([{Name: `'${name}`}]);
});

test('quotes a note with a line break', async () => {
  const {adminClient, addCustomer} = await createBusinessFixture();
  await addCustomer({notes: 'Gate code\n=1234'});

  expect((await adminClient.get('/exports/customers')).text).toContain('"Gate code\n=1234"');
});

test('exports an invoice with a row for each line and for the discount', async () => {
  const {adminClient} = await createOrderFixture({productFields: {sku: 'FL-100'}});

  expect(await readCsv(adminClient, '/exports/invoices')).toMatchObject([
    {
      'Invoice number': 'SO-1001',
      Customer: 'Maya Okafor',
      'Invoice date': '2027-02-20',
      'Due date': '2027-02-20',
      Item: 'FL-100',
      Description: 'Oak Plank',
      Quantity: '200',
      Rate: '5',
      Amount: '1000',
      Tax: '72',
    },
    {Item: 'Discount', Amount: '-100', Tax: '0'},
  ]);
});

test('dates an invoice due by the terms with which it was placed', async () => {
  const {adminClient, documentInput} = await createSaleFixture();
  await adminClient.patch('/business', {paymentTermsDays: 30});
  await adminClient.create('/orders', documentInput);

  await adminClient.patch('/business', {paymentTermsDays: 10});

  expect((await readCsv(adminClient, '/exports/invoices'))[0]['Due date']).toBe('2027-03-22');
});

test('invoice amounts and tax sum to the amount owed', async () => {
  const {adminClient, orders} = await createLedgerFixture();

  const rows = await readCsv(adminClient, '/exports/invoices');

  expect(sumDecimals(rows.flatMap(row => [row.Amount, row.Tax]))).toBe(
    sumDecimals(orders.map(order => order.amountOwed)),
  );
});

test('exports a refund as a negative number', async () => {
  const {adminClient} = await createLedgerFixture();

  expect((await readCsv(adminClient, '/exports/payments')).at(-1)).toMatchObject({Method: 'Refund', Amount: '-40'});
});

test('exports a report with its total', async () => {
  const {adminClient} = await createOrderFixture();

  expect(await readCsv(adminClient, '/reports/margin/export')).toMatchObject([
    {Category: 'Hardwood', Margin: '300', 'Margin %': '33.3'},
    {Category: 'Total', Margin: '300'},
  ]);
});

test('exports the records behind a figure', async () => {
  const {adminClient} = await createOrderFixture();

  expect(await readCsv(adminClient, '/reports/salesByCategory/export?rows=records&group=Hardwood')).toMatchObject([
    {Number: 'SO-1001', Sales: '972'},
  ]);
});

test.each(['products', 'stock', 'customers', 'invoices', 'payments'])(
  "leaves another business's %s out",
  async name => {
    const {server} = await createLedgerFixture();
    const {adminClient} = await createBusinessFixture(server);

    expect(await readCsv(adminClient, `/exports/${name}`)).toEqual([]);
  },
);
