import fc from 'fast-check';
import {expect, test} from 'vitest';
import {multiplyDecimals, sumDecimals} from '../src/domain/decimal.ts';
import {createSaleFixture} from './support/business.ts';

/** A delivered $972 order: 10 boxes of 20 sq ft from lot A. */
async function createDeliveredOrderFixture({productFields = {coveragePerBox: 20}, orderedQty = 200, terms = {}} = {}) {
  const fixture = await createSaleFixture({productFields, orderedQty});
  const {salesClient, documentInput, product} = fixture;
  await fixture.addStock(product.id, 200, {lot: 'A'});
  const order = await salesClient.create('/orders', {...documentInput, ...terms});
  await salesClient.create(`/orders/${order.id}/deliver`);
  const returnQty = async (qty, fields = {}) =>
    (await salesClient.post(`/orders/${order.id}/returns`, {lines: [{lineId: order.lines[0].id, qty}], ...fields}))
      .body;
  return {...fixture, order, returnQty};
}

test('credits the net price and tax, less the restocking fee', async () => {
  const {returnQty} = await createDeliveredOrderFixture();

  expect(await returnQty(20, {restockingFee: 10})).toMatchObject({amountOwed: 884.8, returns: [{credit: 87.2}]});
});

test('does not give a restocking fee back with a later return', async () => {
  const {returnQty} = await createDeliveredOrderFixture();
  await returnQty(20, {restockingFee: 10});

  expect((await returnQty(180)).amountOwed).toBe(10);
});

test('restocks into the delivered lot', async () => {
  const {returnQty, adminClient, product} = await createDeliveredOrderFixture();

  await returnQty(20);

  const {items} = (await adminClient.get(`/stock/movements?productId=${product.id}`)).body;
  expect(items).toContainEqual(expect.objectContaining({reason: 'return', delta: 20, lot: 'A'}));
});

test('leaves stock unchanged on a write-off', async () => {
  const {returnQty, getStock, product} = await createDeliveredOrderFixture();

  await returnQty(20, {restock: false});

  expect((await getStock(product.id)).onHand).toBe(0);
});

test('rejects part of a box', async () => {
  const {returnQty} = await createDeliveredOrderFixture();

  expect((await returnQty(10)).code).toBe('validation_failed');
});

test('rejects more than was delivered', async () => {
  const {returnQty} = await createDeliveredOrderFixture();

  expect((await returnQty(220)).code).toBe('over_return');
});

test('rejects a restocking fee above the value of the goods', async () => {
  const {returnQty} = await createDeliveredOrderFixture();

  expect((await returnQty(20, {restockingFee: 97.21})).code).toBe('validation_failed');
});

test('leaves nothing to request on a paid $972 order with $162 returned and refunded', async () => {
  const {adminClient, order, returnQty} = await createDeliveredOrderFixture({
    productFields: {price: 25},
    orderedQty: 36,
    terms: {discountPercent: null},
  });
  await adminClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 972});
  await returnQty(6);

  const refundedOrder = await adminClient.create(`/orders/${order.id}/refunds`, {amount: 162});
  const response = await adminClient.post(`/orders/${order.id}/payment-requests`, {amount: 0.01, channel: 'email'});

  expect(refundedOrder).toMatchObject({paid: 810, amountOwed: 810, paymentStatus: 'paid'});
  expect(response.body.code).toBe('amount_exceeds_balance');
});

test('credits $427.01 for three boxes returned one at a time', async () => {
  const {returnQty} = await createDeliveredOrderFixture({
    productFields: {coveragePerBox: 23.77, price: 5.5},
    orderedQty: 71.31,
    terms: {discountPercent: null, taxRate: 0.08875},
  });

  await returnQty(23.77);
  await returnQty(23.77);
  const order = await returnQty(23.77);

  expect(sumDecimals(order.returns.map(({credit}) => credit))).toBe(427.01);
});

test("credits exactly the order's total when everything is returned in any number of steps", async () => {
  const {salesClient, documentInput, product} = await createSaleFixture({onHand: 10_000});
  const createDecimalArbitrary = (min, max, scale) => fc.integer({min, max}).map(value => value / scale);
  const lineArbitrary = fc.record({
    coveragePerBox: createDecimalArbitrary(100, 4000, 100),
    unitPrice: createDecimalArbitrary(10_000, 200_000, 10_000),
    taxable: fc.boolean(),
    boxCounts: fc.array(fc.integer({min: 1, max: 5}), {minLength: 1, maxLength: 4}),
  });
  const termsArbitrary = fc.oneof(
    fc.record({
      taxRate: createDecimalArbitrary(0, 300_000, 1e6),
      discountPercent: createDecimalArbitrary(0, 10_000, 100),
    }),
    fc.record({taxRate: createDecimalArbitrary(0, 300_000, 1e6), discountAmount: createDecimalArbitrary(0, 100, 100)}),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(lineArbitrary, {minLength: 1, maxLength: 3}), termsArbitrary, async (lines, terms) => {
      let order = await salesClient.create('/orders', {
        ...documentInput,
        discountPercent: null,
        ...terms,
        lines: lines.map(({boxCounts, ...line}) => ({
          ...line,
          productId: product.id,
          requestedQty: multiplyDecimals(sumDecimals(boxCounts), line.coveragePerBox),
        })),
      });
      await salesClient.create(`/orders/${order.id}/deliver`);

      for (const [index, {boxCounts, coveragePerBox}] of lines.entries()) {
        for (const boxCount of boxCounts) {
          const line = {lineId: order.lines[index].id, qty: multiplyDecimals(boxCount, coveragePerBox)};
          order = await salesClient.create(`/orders/${order.id}/returns`, {lines: [line]});
        }
      }

      expect(sumDecimals(order.returns.map(({credit}) => credit))).toBe(order.total);
    }),
    {numRuns: 40},
  );
});
