import {expect, test} from 'vitest';
import {createBusinessContext} from '../src/context.ts';
import {insertCounterSale} from '../src/modules/reports/counterSales.ts';
import {createOrderFixture} from './support/business.ts';

/** A $972 order, and a counter sale of 20 sq ft that cost $60 for $95 plus $7.60 of tax. */
async function createCounterSaleFixture() {
  const fixture = await createOrderFixture();
  const {server, adminClient, locationId, product} = fixture;
  const {businessId} = (await adminClient.get(`/locations/${locationId}`)).body;
  const context = createBusinessContext(server.app.runtime, businessId);
  const lines = [{productId: product.id, qty: 20, amount: 95, tax: 7.6}];
  insertCounterSale(context, {externalId: 'R-1', locationId, soldAt: context.now, lines});
  return fixture;
}

test.each([
  ['salesByWeek', 1074.6],
  ['salesBySalesperson', 1074.6],
  ['salesByCategory', 1074.6],
  ['salesByProduct', 1074.6],
  ['margin', 335],
  ['tax', 79.6],
  ['receivables', 972],
])('%s totals %d with a counter sale', async (name, expectedAmount) => {
  const {adminClient} = await createCounterSaleFixture();

  expect((await adminClient.get(`/reports/${name}`)).body.total.amount).toBe(expectedAmount);
});

test('lists a counter sale under a tax group of its own', async () => {
  const {adminClient} = await createCounterSaleFixture();

  expect((await adminClient.get('/reports/tax/records?group=:counterSales')).body.items).toMatchObject([
    {type: 'counterSale', number: 'R-1', amount: 7.6, baseAmount: 95},
  ]);
});

test("leaves counter sales out of a salesperson's own report", async () => {
  const {salesClient} = await createCounterSaleFixture();

  expect((await salesClient.get('/reports/salesByWeek')).body.total.amount).toBe(972);
});

test('leaves counter sales out of the invoice export', async () => {
  const {adminClient} = await createCounterSaleFixture();

  expect((await adminClient.get('/exports/invoices')).text).not.toContain('R-1');
});
