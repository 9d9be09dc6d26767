import {createSaleFixture} from './business.ts';

/**
 * Four orders with uneven prices and tax: one with a partial return and a restocking fee, one
 * cancelled, one with a change order, and one that is untouched.
 */
export async function createLedgerFixture() {
  const fixture = await createSaleFixture({onHand: 2000, productFields: {price: 5.4999, coveragePerBox: 23.77}});
  const {adminClient, salesClient, product, documentInput} = fixture;
  const service = await fixture.addProduct({
    name: 'Install',
    category: 'Labor',
    kind: 'service',
    price: 2.33,
    taxable: false,
  });
  const lines = [
    {productId: product.id, requestedQty: 105},
    {productId: service.id, requestedQty: 105.5},
  ];
  const placeOrder = (client, discountPercent) =>
    client.create('/orders', {...documentInput, lines, discountPercent, taxRate: 0.08875});

  const returnedOrder = await placeOrder(salesClient, 7.5);
  await adminClient.create(`/orders/${returnedOrder.id}/payments`, {method: 'cash', amount: 333.33});
  await adminClient.create(`/orders/${returnedOrder.id}/deliver`);
  await adminClient.create(`/orders/${returnedOrder.id}/returns`, {
    lines: [{lineId: returnedOrder.lines[0].id, qty: 47.54}],
    restockingFee: 12.35,
  });

  const cancelledOrder = await placeOrder(salesClient, 0);
  await adminClient.create(`/orders/${cancelledOrder.id}/payments`, {method: 'check', amount: 100.01});
  await adminClient.create(`/orders/${cancelledOrder.id}/cancel`);
  await adminClient.create(`/orders/${cancelledOrder.id}/refunds`, {amount: 40});

  const changedOrder = await placeOrder(adminClient, 3);
  await adminClient.create(`/orders/${changedOrder.id}/change-orders`, {
    reason: 'Add the hall',
    lines: [{id: changedOrder.lines[0].id, productId: product.id, requestedQty: 170}],
  });
  await placeOrder(adminClient, 12.345);

  return {...fixture, orders: (await adminClient.get('/orders')).body.items};
}
