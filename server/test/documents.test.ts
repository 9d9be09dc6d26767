import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';

test('ignores totals sent by the client', async () => {
  const {salesClient, documentInput} = await createSaleFixture();

  expect((await salesClient.create('/orders', {...documentInput, total: 1})).total).toBe(972);
});

test('charges no tax to a tax-exempt customer', async () => {
  const {salesClient, documentInput, addCustomer} = await createSaleFixture();
  const customer = await addCustomer({taxExempt: true});

  expect((await salesClient.create('/orders', {...documentInput, customerId: customer.id})).tax).toBe(0);
});

test('prices a one-off line without a product', async () => {
  const {salesClient, documentInput} = await createSaleFixture();

  const order = await salesClient.create('/orders', {
    ...documentInput,
    lines: [{name: 'Move piano', unitPrice: 150, requestedQty: 1}],
  });

  expect(order.lines).toMatchObject([{name: 'Move piano', productId: null, amount: 150}]);
});

test('bills roll goods by the area that is cut', async () => {
  const {salesClient, documentInput, product} = await createSaleFixture({productFields: {rollWidth: 12}});
  const rooms = [
    {id: randomUUID(), name: 'Den', rectangles: [{lengthInches: 120, widthInches: 96, isSubtracted: false}]},
  ];

  const order = await salesClient.create('/orders', {
    ...documentInput,
    lines: [{productId: product.id, requestedQty: 80, rooms}],
  });

  expect(order.lines).toMatchObject([{requestedQty: 80, qty: 96, rollDirection: 'width'}]);
});

test('rejects a discount above the subtotal', async () => {
  const {salesClient, documentInput} = await createSaleFixture();

  const response = await salesClient.post('/orders', {
    ...documentInput,
    discountPercent: null,
    discountAmount: 1000.01,
  });

  expect(response.body.errors).toHaveProperty('discountAmount');
});

test("answers 404 for another business's product in a line", async () => {
  const {salesClient, documentInput, server} = await createSaleFixture();
  const foreignProduct = await (await createBusinessFixture(server)).addProduct();

  const response = await salesClient.post('/orders', {
    ...documentInput,
    lines: [{productId: foreignProduct.id, requestedQty: 1}],
  });

  expect(response.status).toBe(404);
});
