import {describe, expect, test} from 'vitest';
import {createSaleFixture} from './support/business.ts';
import {createSupplyFixture} from './support/supply.ts';

const MORNING = '2027-02-20T16:00:00Z';
const NOON = '2027-02-20T17:00:00Z';
const EVENING = '2027-02-20T23:00:00Z';

async function createCountFixture(onHand) {
  const fixture = await createSupplyFixture({onHand});
  const {server, inventoryClient, product, locationId} = fixture;
  server.setTime(EVENING);
  const postCount = (qty, occurredAt, fields = {}) =>
    inventoryClient.create('/stock/counts', {
      productId: product.id,
      locationId,
      qty,
      occurredAt,
      note: 'Count',
      ...fields,
    });
  return {...fixture, postCount};
}

describe('adjustments', () => {
  test('rejects an adjustment without a reason', async () => {
    const {inventoryClient, product, locationId} = await createSupplyFixture();

    const response = await inventoryClient.post('/stock/movements', {
      productId: product.id,
      locationId,
      delta: 5,
      note: ' ',
    });

    expect(response.status).toBe(422);
  });

  test('forbids an adjustment by a sales user', async () => {
    const {salesClient, product, locationId} = await createSupplyFixture();

    const response = await salesClient.post('/stock/movements', {
      productId: product.id,
      locationId,
      delta: 5,
      note: 'Found',
    });

    expect(response.status).toBe(403);
  });

  test('takes a decrease without a lot from stock with no lot, then from the smallest lot', async () => {
    const {addStock, product, getShowroomStock} = await createSupplyFixture({onHand: 3});
    await addStock(product.id, 20, {lot: 'A'});
    await addStock(product.id, 10, {lot: 'B'});

    await addStock(product.id, -7);

    expect((await getShowroomStock()).lots).toMatchObject([
      {lot: 'A', onHand: 20},
      {lot: 'B', onHand: 6},
    ]);
  });

  test('takes a decrease without a lot from unreserved stock before reserved stock', async () => {
    const {addStock, product, salesClient, order, getShowroomStock} = await createSupplyFixture({orderedQty: 10});
    await addStock(product.id, 20, {lot: 'A'});
    await addStock(product.id, 10, {lot: 'B'});
    await salesClient.create(`/orders/${order.id}/reserve`);

    await addStock(product.id, -7);

    expect((await getShowroomStock()).lots).toMatchObject([
      {lot: 'A', onHand: 13},
      {lot: 'B', onHand: 10},
    ]);
  });
});

describe('counts', () => {
  test('keeps a decrease that happened after a queued count', async () => {
    const {addStock, product, postCount} = await createCountFixture(50);
    await addStock(product.id, -10, {occurredAt: NOON});

    expect(await postCount(48, MORNING)).toMatchObject({onHand: 38});
  });

  test('does not add up two counts of one shelf', async () => {
    const {addStock, product, postCount} = await createCountFixture(50);
    await addStock(product.id, -10, {occurredAt: MORNING});
    await postCount(40, NOON);

    expect(await postCount(40, EVENING)).toMatchObject({onHand: 40});
  });

  test('ignores a count that is older than another', async () => {
    const {postCount} = await createCountFixture(50);
    await postCount(45, NOON);

    expect(await postCount(30, MORNING)).toMatchObject({onHand: 45});
  });

  test('does not apply a movement again when a later count has measured it', async () => {
    const {addStock, product, postCount, getShowroomStock} = await createCountFixture(50);
    await postCount(80, NOON);

    await addStock(product.id, 30, {occurredAt: MORNING});

    expect(await getShowroomStock()).toMatchObject({onHand: 80});
  });

  test('changes only the counted lot', async () => {
    const {addStock, product, postCount} = await createCountFixture(50);
    await addStock(product.id, 20, {lot: 'A', occurredAt: MORNING});

    const level = await postCount(18, NOON, {lot: 'A'});

    expect(level.lots).toMatchObject([
      {lot: null, onHand: 50},
      {lot: 'A', onHand: 18},
    ]);
  });
});

describe('reorder points', () => {
  test('starts at 0 with the first movement', async () => {
    const {getShowroomStock} = await createSupplyFixture({onHand: 5});

    expect(await getShowroomStock()).toMatchObject({reorderPoint: 0});
  });

  test('has none while a product that was never stocked is only incoming', async () => {
    const {sendPurchaseOrder, getShowroomStock} = await createSupplyFixture();

    await sendPurchaseOrder(10);

    expect(await getShowroomStock()).toMatchObject({incoming: 10, reorderPoint: null});
  });

  test('starts cleared when stock first arrives for one order', async () => {
    const {sendPurchaseOrder, receiveFirstLine, order, getShowroomStock} = await createSupplyFixture();

    await receiveFirstLine(await sendPurchaseOrder(10, {orderId: order.id}), {qty: 10});

    expect(await getShowroomStock()).toMatchObject({onHand: 10, reorderPoint: null});
  });

  test.each([25.5, null])('keeps reorderPoint=%s after a later movement', async reorderPoint => {
    const {inventoryClient, addStock, product, locationId, getShowroomStock} = await createSupplyFixture();
    await inventoryClient.put('/stock/reorder-point', {productId: product.id, locationId, reorderPoint});

    await addStock(product.id, 5);

    expect(await getShowroomStock()).toMatchObject({reorderPoint});
  });
});

test('names the user and the document of a movement', async () => {
  const {sendPurchaseOrder, receiveFirstLine, listMovements, inventoryClient} = await createSupplyFixture();

  await receiveFirstLine(await sendPurchaseOrder(10), {qty: 10});

  expect(await listMovements()).toMatchObject([{reason: 'receipt', refNumber: 'PO-1001', by: inventoryClient.user.id}]);
});

test('an adjustment answers with the new stock level', async () => {
  const {addStock, product, locationId} = await createSaleFixture({onHand: 10});

  expect((await addStock(product.id, -2.5)).stockLevel).toMatchObject({locationId, onHand: 7.5, available: 7.5});
});

test('reads a product with its stock at each location', async () => {
  const {adminClient, addLocation, addStock, product} = await createSaleFixture({onHand: 10});
  await addStock(product.id, 4, {locationId: (await addLocation()).id});

  expect((await adminClient.get(`/products/${product.id}/stock`)).body).toMatchObject({
    ...product,
    stockLevels: [{onHand: 10}, {onHand: 4}],
  });
});

test('omits the cost of a product with its stock for a sales user', async () => {
  const {salesClient, product} = await createSaleFixture();

  expect((await salesClient.get(`/products/${product.id}/stock`)).body).not.toHaveProperty('cost');
});
