import {describe, expect, test} from 'vitest';
import {createOrderFixture} from './support/business.ts';

/** An order for 120 with 200 on hand. `runAction` posts to the order and returns the response body. */
async function createStockedOrderFixture(options = {}) {
  const fixture = await createOrderFixture({onHand: 200, orderedQty: 120, ...options});
  const runAction = async (action, body = {}) =>
    (await fixture.salesClient.post(`/orders/${fixture.order.id}/${action}`, body)).body;
  return {...fixture, runAction, lineId: fixture.order.lines[0].id};
}

describe('picking', () => {
  test('reserves unreserved goods and leaves them on hand', async () => {
    const {runAction, getStock, product} = await createStockedOrderFixture();

    await runAction('pick');

    expect(await getStock(product.id)).toMatchObject({onHand: 200, reserved: 120});
  });

  test('is blocked by a shortage', async () => {
    const {runAction} = await createStockedOrderFixture({onHand: 100});

    expect((await runAction('pick')).code).toBe('insufficient_stock');
  });

  test('picks the part that is in stock', async () => {
    const {runAction, lineId} = await createStockedOrderFixture({onHand: 100});

    const order = await runAction('pick', {lines: [{lineId, qty: 40}]});

    expect(order).toMatchObject({fulfillment: 'picked', lines: [{pickedQty: 40}]});
  });

  test('counts the same pick from two offline devices once', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    const lines = [{lineId, qty: 40, basePickedQty: 0}];
    await runAction('pick', {lines});

    expect((await runAction('pick', {lines})).lines).toMatchObject([{pickedQty: 40}]);
  });

  test('records who picked and when', async () => {
    const {runAction, salesClient} = await createStockedOrderFixture();

    const order = await runAction('pick');

    expect(order.timeline.at(-1)).toEqual({
      fulfillment: 'picked',
      at: '2027-02-20T15:00:00.000Z',
      by: salesClient.user.id,
    });
  });

  test('answers an inventory user with lots and no prices', async () => {
    const {addUser, addStock, product, order} = await createStockedOrderFixture({onHand: 0});
    await addStock(product.id, 200, {lot: '2611-B'});
    const inventoryClient = await addUser('inventory');

    const response = await inventoryClient.post(`/orders/${order.id}/pick`);

    expect(response.body.lines[0].reservations).toEqual([{lot: '2611-B', qty: 120}]);
    expect(response.text).not.toMatch(/total|price|amount|paid|cost/i);
  });

  test("includes an order's pick list in an inventory user's pull", async () => {
    const inventoryClient = await (await createStockedOrderFixture()).addUser('inventory');

    const {changes} = await inventoryClient.create('/sync/pull', {cursors: {}});

    expect(changes.pickLists.records).toMatchObject([{number: 'SO-1001', customerName: 'Maya Okafor'}]);
  });
});

describe('delivery', () => {
  test('posts stock once when steps are skipped and the delivery is repeated', async () => {
    const {runAction, getStock, product} = await createStockedOrderFixture();

    await runAction('deliver');
    await runAction('deliver');

    expect(await getStock(product.id)).toMatchObject({onHand: 80, reserved: 0});
  });

  test('marks the order delivered only after its last part', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();

    const afterFirstPart = await runAction('deliver', {lines: [{lineId, qty: 40}]});
    const afterLastPart = await runAction('deliver');

    expect([afterFirstPart.fulfillment, afterLastPart.fulfillment]).toEqual(['picked', 'delivered']);
  });

  test('rejects more than the undelivered quantity', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();

    expect((await runAction('deliver', {lines: [{lineId, qty: 121}]})).code).toBe('over_delivery');
  });

  test('asks for confirmation when another device delivered meanwhile', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    const lines = [{lineId, qty: 40, baseDeliveredQty: 0}];
    await runAction('deliver', {lines});

    expect((await runAction('deliver', {lines})).code).toBe('delivery_changed');
  });

  test('posts a confirmed delivery on an order that was cancelled meanwhile', async () => {
    const {runAction, lineId, getStock, product} = await createStockedOrderFixture();
    await runAction('cancel');

    await runAction('deliver', {lines: [{lineId, qty: 40, baseDeliveredQty: 0}], allowChanged: true});

    expect(await getStock(product.id)).toMatchObject({onHand: 160, reserved: 0});
  });

  test('rejects a delivery on a cancelled order', async () => {
    const {runAction} = await createStockedOrderFixture();
    await runAction('cancel');

    expect((await runAction('deliver')).code).toBe('invalid_transition');
  });
});

describe('cancellation', () => {
  test('releases picked goods once when repeated', async () => {
    const {runAction, getStock, product} = await createStockedOrderFixture();

    for (const action of ['reserve', 'pick', 'cancel', 'cancel']) {
      await runAction(action);
    }

    expect(await getStock(product.id)).toMatchObject({reserved: 0, available: 200});
  });

  test("leaves another order's reservation", async () => {
    const {salesClient, documentInput, runAction, getStock, product} = await createStockedOrderFixture();
    const otherOrder = await salesClient.create('/orders', documentInput);
    await salesClient.create(`/orders/${otherOrder.id}/reserve`);

    await runAction('cancel');

    expect((await getStock(product.id)).reserved).toBe(120);
  });

  test.each([
    {restock: true, onHand: 200},
    {restock: false, onHand: 80},
  ])('leaves $onHand on hand after a delivery with restock=$restock', async ({restock, onHand}) => {
    const {runAction, getStock, product} = await createStockedOrderFixture();
    await runAction('deliver');

    await runAction('cancel', {restock});

    expect((await getStock(product.id)).onHand).toBe(onHand);
  });

  test('keeps payments and credits the remainder', async () => {
    const {runAction} = await createStockedOrderFixture();
    await runAction('payments', {method: 'cash', amount: 200});

    expect(await runAction('cancel')).toMatchObject({paid: 200, amountOwed: 0});
  });

  test('is rejected when goods were delivered that the user did not see', async () => {
    const {runAction} = await createStockedOrderFixture();
    await runAction('deliver');

    expect((await runAction('cancel', {baseDeliveryCount: 0})).code).toBe('order_changed');
  });
});

describe('change orders', () => {
  const buildChange = (id, requestedQty) => ({reason: 'Remeasured', lines: [{id, requestedQty}]});

  test('stores the number, the difference in total and the signature', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    const signature = {signerName: 'Maya', path: 'M10 10L90 40'};

    const order = await runAction('change-orders', {...buildChange(lineId, 200), signature});

    expect(order).toMatchObject({total: 972, changeOrders: [{number: 1, difference: 388.8, signature}]});
  });

  test("keeps a line's price and cost after the catalog changed", async () => {
    const {adminClient, product, order, lineId} = await createStockedOrderFixture();
    await adminClient.patch(`/products/${product.id}`, {price: 9, cost: 7});

    const changedOrder = await adminClient.create(`/orders/${order.id}/change-orders`, buildChange(lineId, 200));

    expect(changedOrder.lines).toMatchObject([{unitPrice: 5, cost: 3}]);
  });

  test('releases the reservation above the new quantity', async () => {
    const {runAction, lineId, getStock, product} = await createStockedOrderFixture();
    await runAction('pick');

    await runAction('change-orders', buildChange(lineId, 50));

    expect((await getStock(product.id)).reserved).toBe(50);
  });

  test('reserves added goods on a reserved order', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('reserve');

    expect((await runAction('change-orders', buildChange(lineId, 150))).lines).toMatchObject([{reservedQty: 150}]);
  });

  test('reserves nothing on an order that has no reservation yet', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();

    expect((await runAction('change-orders', buildChange(lineId, 150))).lines).toMatchObject([{reservedQty: 0}]);
  });

  test('leaves added goods unreserved when stock is short', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('reserve');

    expect((await runAction('change-orders', buildChange(lineId, 201))).lines).toMatchObject([{reservedQty: 120}]);
  });

  test('leaves added goods unreserved when only another lot than the delivered one covers them', async () => {
    const {runAction, lineId, adminClient, product, order} = await createStockedOrderFixture({onHand: 120});
    await runAction('deliver');
    const movement = {productId: product.id, locationId: order.locationId, delta: 100, lot: 'B', note: 'Received'};
    await adminClient.create('/stock/movements', movement);

    expect((await runAction('change-orders', buildChange(lineId, 150))).lines).toMatchObject([{reservedQty: 0}]);
  });

  test('changes the discount and the tax rate', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();

    const order = await runAction('change-orders', {...buildChange(lineId, 120), discountAmount: 100, taxRate: 0.05});

    expect(order).toMatchObject({discount: 100, total: 525});
  });

  test.each([{discountPercent: 20}, {taxRate: 0}])('rejects %o after a return was credited', async terms => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('deliver');
    await runAction('returns', {lines: [{lineId, qty: 20}]});

    expect((await runAction('change-orders', {...buildChange(lineId, 120), ...terms})).code).toBe('already_credited');
  });

  test('rejects a quantity below the delivered one', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('deliver');

    expect((await runAction('change-orders', buildChange(lineId, 119))).code).toBe('below_delivered');
  });

  test('does not move fulfillment back when goods are added', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('deliver');

    expect((await runAction('change-orders', buildChange(lineId, 150))).fulfillment).toBe('delivered');
  });

  test('marks the order delivered when the undelivered remainder is removed', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('deliver', {lines: [{lineId, qty: 40}]});

    expect((await runAction('change-orders', buildChange(lineId, 40))).fulfillment).toBe('delivered');
  });

  test('rejects a change based on an earlier revision', async () => {
    const {runAction, lineId} = await createStockedOrderFixture();
    await runAction('change-orders', buildChange(lineId, 150));

    const response = await runAction('change-orders', {...buildChange(lineId, 100), baseChangeOrderCount: 0});

    expect(response.code).toBe('order_changed');
  });
});
