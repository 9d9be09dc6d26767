import {describe, expect, test} from 'vitest';
import {createBusinessFixture} from './support/business.ts';
import {createSupplyFixture} from './support/supply.ts';

describe('sending', () => {
  test('subtracts at the source and shows the goods in transit at both ends', async () => {
    const {sendTransfer, getWarehouseStock, getShowroomStock} = await createSupplyFixture({warehouseOnHand: 20});

    await sendTransfer(5);

    expect(await getWarehouseStock()).toMatchObject({onHand: 15, outgoing: 5});
    expect(await getShowroomStock()).toMatchObject({onHand: 0, incoming: 5});
  });

  test('rejects more than the available stock', async () => {
    const {inventoryClient, buildTransferInput} = await createSupplyFixture({warehouseOnHand: 4});
    const transfer = await inventoryClient.create('/transfers', buildTransferInput(5));

    const response = await inventoryClient.post(`/transfers/${transfer.id}/send`);

    expect(response.body).toMatchObject({code: 'insufficient_stock', shortages: [{requiredQty: 5, available: 4}]});
  });

  test('rejects more than the named lot holds', async () => {
    const {inventoryClient, buildTransferInput, product} = await createSupplyFixture({warehouseOnHand: 20});
    const transfer = await inventoryClient.create(
      '/transfers',
      buildTransferInput(5, {lines: [{productId: product.id, qty: 5, lot: 'A'}]}),
    );

    const response = await inventoryClient.post(`/transfers/${transfer.id}/send`);

    expect(response.body.shortages).toMatchObject([{lot: 'A', available: 0}]);
  });

  test.each([
    ['adminClient', 200],
    ['inventoryClient', 403],
  ])('answers allowNegative from %s with status=%i', async (clientName, status) => {
    const fixture = await createSupplyFixture({warehouseOnHand: 4});
    const transfer = await fixture.inventoryClient.create('/transfers', fixture.buildTransferInput(5));

    const response = await fixture[clientName].post(`/transfers/${transfer.id}/send`, {allowNegative: true});

    expect(response.status).toBe(status);
  });

  test('forbids sending from the target location', async () => {
    const {addUser, buildTransferInput} = await createSupplyFixture({warehouseOnHand: 20});
    const targetClient = await addUser('inventory');
    const transfer = await targetClient.create('/transfers', buildTransferInput(5));

    const response = await targetClient.post(`/transfers/${transfer.id}/send`);

    expect(response.body.code).toBe('location_forbidden');
  });

  test('rejects a change to the lines of a sent transfer', async () => {
    const {inventoryClient, sendTransfer, product} = await createSupplyFixture({warehouseOnHand: 20});
    const transfer = await sendTransfer(5);

    const response = await inventoryClient.patch(`/transfers/${transfer.id}`, {
      lines: [{productId: product.id, qty: 9}],
    });

    expect(response.body.code).toBe('invalid_transition');
  });
});

describe('receiving', () => {
  test('posts a transfer that is received twice once, and refuses the second receipt', async () => {
    const {inventoryClient, sendTransfer, getShowroomStock, listMovements} = await createSupplyFixture({
      warehouseOnHand: 20,
    });
    const transfer = await sendTransfer(5);
    await inventoryClient.create(`/transfers/${transfer.id}/receive`);

    const response = await inventoryClient.post(`/transfers/${transfer.id}/receive`);

    expect(response.body.code).toBe('invalid_transition');
    expect(await getShowroomStock()).toMatchObject({onHand: 5, incoming: 0});
    expect((await listMovements()).filter(({reason}) => reason === 'transfer')).toMatchObject([
      {delta: 5},
      {delta: -5},
    ]);
  });

  test('carries the lots to the target', async () => {
    const {inventoryClient, addStock, product, warehouse, sendTransfer, getShowroomStock} = await createSupplyFixture();
    await addStock(product.id, 3, {locationId: warehouse.id, lot: 'A'});
    await addStock(product.id, 9, {locationId: warehouse.id, lot: 'B'});
    const transfer = await sendTransfer(5);

    await inventoryClient.create(`/transfers/${transfer.id}/receive`);

    expect((await getShowroomStock()).lots).toMatchObject([
      {lot: 'A', onHand: 3},
      {lot: 'B', onHand: 2},
    ]);
  });

  test('records a short receipt with its reason', async () => {
    const {inventoryClient, sendTransfer, getShowroomStock} = await createSupplyFixture({warehouseOnHand: 20});
    const {id, lines} = await sendTransfer(5);

    const transfer = await inventoryClient.create(`/transfers/${id}/receive`, {
      lines: [{lineId: lines[0].id, qty: 4}],
      shortReason: 'Broken',
    });

    expect(transfer).toMatchObject({status: 'received', shortReason: 'Broken', lines: [{qty: 5, qtyReceived: 4}]});
    expect(await getShowroomStock()).toMatchObject({onHand: 4, incoming: 0});
  });

  test.each([
    [4, 'shortReason'],
    [6, 'lines'],
  ])('rejects qty=%i of 5 with an error on %s', async (qty, field) => {
    const {inventoryClient, sendTransfer} = await createSupplyFixture({warehouseOnHand: 20});
    const {id, lines} = await sendTransfer(5);

    const response = await inventoryClient.post(`/transfers/${id}/receive`, {lines: [{lineId: lines[0].id, qty}]});

    expect(Object.keys(response.body.errors)).toEqual([field]);
  });
});

describe('cancelling', () => {
  async function createCancelledFixture() {
    const fixture = await createSupplyFixture({warehouseOnHand: 20});
    const {id} = await fixture.sendTransfer(5);
    await fixture.inventoryClient.create(`/transfers/${id}/cancel`);
    return {...fixture, receivePath: `/transfers/${id}/receive`};
  }

  test('returns sent goods to the source', async () => {
    const {getWarehouseStock} = await createCancelledFixture();

    expect(await getWarehouseStock()).toMatchObject({onHand: 20, outgoing: 0});
  });

  test('asks for confirmation of a later receipt', async () => {
    const {inventoryClient, receivePath} = await createCancelledFixture();

    expect((await inventoryClient.post(receivePath)).body.code).toBe('receipt_changed');
  });

  test('moves the goods once when that receipt is confirmed', async () => {
    const {inventoryClient, receivePath, getWarehouseStock, getShowroomStock} = await createCancelledFixture();

    await inventoryClient.create(receivePath, {allowChanged: true});

    expect([await getWarehouseStock(), await getShowroomStock()]).toMatchObject([{onHand: 15}, {onHand: 5}]);
  });
});

describe('for an order', () => {
  test('reserves received goods up to what the order lacks', async () => {
    const {inventoryClient, salesClient, order, sendTransfer} = await createSupplyFixture({
      warehouseOnHand: 20,
      orderedQty: 10,
    });
    const transfer = await sendTransfer(12, {orderId: order.id});

    await inventoryClient.create(`/transfers/${transfer.id}/receive`);

    expect((await salesClient.get(`/orders/${order.id}`)).body).toMatchObject({
      fulfillment: 'reserved',
      lines: [{reservedQty: 10}],
    });
  });

  test('flags the transfer and reserves nothing once the order is cancelled', async () => {
    const {inventoryClient, salesClient, order, sendTransfer, getShowroomStock} = await createSupplyFixture({
      warehouseOnHand: 20,
    });
    const {id} = await sendTransfer(12, {orderId: order.id});
    await salesClient.create(`/orders/${order.id}/cancel`);

    const transfer = await inventoryClient.create(`/transfers/${id}/receive`);

    expect(transfer.isOrderCancelled).toBe(true);
    expect(await getShowroomStock()).toMatchObject({onHand: 12, reserved: 0});
  });

  test('lets a sales user draft a transfer only for an order', async () => {
    const {salesClient, buildTransferInput, order} = await createSupplyFixture();

    expect((await salesClient.post('/transfers', buildTransferInput(5, {orderId: order.id}))).status).toBe(201);
    expect((await salesClient.post('/transfers', buildTransferInput(5))).status).toBe(403);
  });
});

test("answers 404 for a transfer from another business's location", async () => {
  const {server, inventoryClient, buildTransferInput} = await createSupplyFixture();
  const {locationId: fromLocationId} = await createBusinessFixture(server);

  expect((await inventoryClient.post('/transfers', buildTransferInput(5, {fromLocationId}))).status).toBe(404);
});
