import {describe, expect, test} from 'vitest';
import {createSupplyFixture} from './support/supply.ts';

describe('drafting and sending', () => {
  test('does not count a draft as incoming', async () => {
    const {inventoryClient, buildPurchaseOrderInput, getShowroomStock} = await createSupplyFixture({onHand: 1});

    await inventoryClient.create('/purchase-orders', buildPurchaseOrderInput(50));

    expect(await getShowroomStock()).toMatchObject({incoming: 0});
  });

  test('shows on the stock level what is due when', async () => {
    const {sendPurchaseOrder, getShowroomStock} = await createSupplyFixture();
    const expectedAt = '2027-03-01T04:59:59.999Z';

    await sendPurchaseOrder(50, {expectedAt});

    expect((await getShowroomStock()).arrivals).toMatchObject([{documentNumber: 'PO-1001', qty: 50, expectedAt}]);
  });

  test('emails the lines to the vendor', async () => {
    const {server, sendPurchaseOrder} = await createSupplyFixture({productFields: {sku: 'FL-100', coveragePerBox: 20}});

    await sendPurchaseOrder(120);
    await server.runDueJobs();

    const email = server.sentEmails.find(({to}) => to === 'orders@mill.example.com');
    expect(email.text).toContain('FL-100 Oak Plank: 6 boxes (120 sq ft) at $3.00 per sq ft');
  });

  test('sends without an email when the vendor has no address', async () => {
    const {inventoryClient, vendor, sendPurchaseOrder} = await createSupplyFixture();
    await inventoryClient.patch(`/vendors/${vendor.id}`, {email: null});

    expect(await sendPurchaseOrder(50)).toMatchObject({status: 'sent', emailedTo: null});
  });

  test('refuses to send a draft without a vendor', async () => {
    const {inventoryClient, buildPurchaseOrderInput} = await createSupplyFixture();
    const {id} = await inventoryClient.create('/purchase-orders', buildPurchaseOrderInput(50, {vendorId: null}));

    expect((await inventoryClient.post(`/purchase-orders/${id}/send`)).body.code).toBe('missing_vendor');
  });

  test("hides the cost of a sales user's draft from that user only", async () => {
    const {salesClient, inventoryClient, buildPurchaseOrderInput, order} = await createSupplyFixture();

    const draft = await salesClient.create('/purchase-orders', buildPurchaseOrderInput(50, {orderId: order.id}));

    expect(draft.lines[0]).not.toHaveProperty('unitCost');
    expect((await inventoryClient.get(`/purchase-orders/${draft.id}`)).body.lines[0].unitCost).toBe(3);
  });
});

describe('receiving', () => {
  test('is partial with 20 incoming after 30 of 50 arrive', async () => {
    const {sendPurchaseOrder, receiveFirstLine, getShowroomStock} = await createSupplyFixture();

    const response = await receiveFirstLine(await sendPurchaseOrder(50), {qty: 30});

    expect(response.body.status).toBe('partial');
    expect(await getShowroomStock()).toMatchObject({onHand: 30, incoming: 20});
  });

  test('asks for confirmation of an over-receipt', async () => {
    const {sendPurchaseOrder, receiveFirstLine} = await createSupplyFixture();

    const response = await receiveFirstLine(await sendPurchaseOrder(50), {qty: 51});

    expect(response.body.code).toBe('over_receipt');
  });

  test("does not complete another line with one line's over-receipt", async () => {
    const {sendPurchaseOrder, receiveFirstLine, product, getShowroomStock} = await createSupplyFixture();
    const lines = [50, 10].map(qtyOrdered => ({productId: product.id, qtyOrdered}));

    const response = await receiveFirstLine(await sendPurchaseOrder(0, {lines}), {qty: 60}, {allowOverReceipt: true});

    expect(response.body.status).toBe('partial');
    expect(await getShowroomStock()).toMatchObject({onHand: 60, incoming: 10});
  });

  test('posts 30 once when two tablets each receive the same 30 of 100', async () => {
    const {sendPurchaseOrder, receiveFirstLine, getShowroomStock} = await createSupplyFixture();
    const purchaseOrder = await sendPurchaseOrder(100);
    await receiveFirstLine(purchaseOrder, {qty: 30, baseQtyReceived: 0});

    const response = await receiveFirstLine(purchaseOrder, {qty: 30, baseQtyReceived: 0});

    expect(response.body.code).toBe('receipt_changed');
    expect(await getShowroomStock()).toMatchObject({onHand: 30});
  });

  test("posts the second tablet's receipt once it is confirmed", async () => {
    const {sendPurchaseOrder, receiveFirstLine, getShowroomStock} = await createSupplyFixture();
    const purchaseOrder = await sendPurchaseOrder(100);
    await receiveFirstLine(purchaseOrder, {qty: 30, baseQtyReceived: 0});

    await receiveFirstLine(purchaseOrder, {qty: 30, baseQtyReceived: 0}, {allowChanged: true});

    expect(await getShowroomStock()).toMatchObject({onHand: 60, incoming: 40});
  });

  test('reserves the received lot for the order that the purchase order was raised for', async () => {
    const {salesClient, order, sendPurchaseOrder, receiveFirstLine} = await createSupplyFixture({orderedQty: 50});

    await receiveFirstLine(await sendPurchaseOrder(50, {orderId: order.id}), {qty: 30, lot: 'A'});

    expect((await salesClient.get(`/orders/${order.id}`)).body.lines[0].reservations).toEqual([{lot: 'A', qty: 30}]);
  });

  test('rejects a receipt on a draft', async () => {
    const {inventoryClient, buildPurchaseOrderInput, receiveFirstLine} = await createSupplyFixture();
    const draft = await inventoryClient.create('/purchase-orders', buildPurchaseOrderInput(50));

    expect((await receiveFirstLine(draft, {qty: 5})).body.code).toBe('invalid_transition');
  });
});

describe('receiving another dye lot for an order', () => {
  /** An order of 50 that has 30 of lot A reserved from a first receipt. */
  async function createPartlyReceivedFixture() {
    const fixture = await createSupplyFixture({orderedQty: 50});
    const orderPath = `/orders/${fixture.order.id}`;
    const purchaseOrder = await fixture.sendPurchaseOrder(50, {orderId: fixture.order.id});
    await fixture.receiveFirstLine(purchaseOrder, {qty: 30, lot: 'A'});
    return {
      ...fixture,
      orderPath,
      receiveRemainder: (lot, fields = {}) => fixture.receiveFirstLine(purchaseOrder, {qty: 20, lot}, fields),
    };
  }

  test.each([
    ['reserves the same lot', 'A', {}, 50],
    ['stocks another lot unreserved', 'B', {}, 30],
    ['reserves another lot once confirmed', 'B', {allowMixedLots: true}, 50],
  ])('%s', async (_description, lot, fields, expectedReservedQty) => {
    const {receiveRemainder, getShowroomStock} = await createPartlyReceivedFixture();

    await receiveRemainder(lot, fields);

    expect(await getShowroomStock()).toMatchObject({onHand: 50, reserved: expectedReservedQty});
  });

  test('asks before Reserve adds that lot to a line whose first lot is delivered', async () => {
    const {salesClient, order, orderPath, receiveRemainder} = await createPartlyReceivedFixture();
    await salesClient.create(`${orderPath}/deliver`, {lines: [{lineId: order.lines[0].id, qty: 30}]});
    await receiveRemainder('B');

    const response = await salesClient.post(`${orderPath}/reserve`);

    expect(response.body.code).toBe('mixed_lots');
  });

  test('reserves only the largest lot of a receipt with two lots', async () => {
    const {salesClient, inventoryClient, order, sendPurchaseOrder} = await createSupplyFixture({orderedQty: 50});
    const {id, lines} = await sendPurchaseOrder(50, {orderId: order.id});

    await inventoryClient.create(`/purchase-orders/${id}/receive`, {
      lines: [
        {lineId: lines[0].id, qty: 20, lot: 'A'},
        {lineId: lines[0].id, qty: 30, lot: 'B'},
      ],
    });

    expect((await salesClient.get(`/orders/${order.id}`)).body.lines[0].reservations).toEqual([{lot: 'B', qty: 30}]);
  });
});

describe('ending early', () => {
  test('removes the remainder from incoming when closed short', async () => {
    const {inventoryClient, sendPurchaseOrder, receiveFirstLine, getShowroomStock} = await createSupplyFixture();
    const purchaseOrder = await sendPurchaseOrder(50);
    await receiveFirstLine(purchaseOrder, {qty: 30});

    await inventoryClient.create(`/purchase-orders/${purchaseOrder.id}/close`);

    expect(await getShowroomStock()).toMatchObject({onHand: 30, incoming: 0});
  });

  test('asks for confirmation of a receipt after a cancellation', async () => {
    const {inventoryClient, sendPurchaseOrder, receiveFirstLine} = await createSupplyFixture();
    const purchaseOrder = await sendPurchaseOrder(50);
    await inventoryClient.create(`/purchase-orders/${purchaseOrder.id}/cancel`);

    expect((await receiveFirstLine(purchaseOrder, {qty: 30})).body.code).toBe('receipt_changed');
  });

  test('refuses to cancel after a receipt', async () => {
    const {inventoryClient, sendPurchaseOrder, receiveFirstLine} = await createSupplyFixture();
    const purchaseOrder = await sendPurchaseOrder(50);
    await receiveFirstLine(purchaseOrder, {qty: 30});

    expect((await inventoryClient.post(`/purchase-orders/${purchaseOrder.id}/cancel`)).body.code).toBe(
      'invalid_transition',
    );
  });
});
