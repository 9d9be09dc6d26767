import {expect, test} from './support/fixtures.ts';
import {createStockFixture, openOrder, openStockRow, openSupplyDocument} from './support/stock.ts';

test('acceptance check 6: blocks a sales user from reserving 10 when 4 are available', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4});
  const order = await stock.createOrder(10);
  const device = await openDevice({role: 'sales'});
  await openOrder(device, order);

  await device.press('Reserve stock');

  await device.expectText('This order can’t be reserved in full');
  await device.expectText('Needs 10 boxes · 4 boxes available');
  await device.expectNoText('Reserve anyway');
  await stock.expectBoxes('showroom', 'reserved', 0);
});

test('lets an admin confirm a reservation below zero', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4});
  const order = await stock.createOrder(10);
  const device = await openDevice({role: 'admin'});
  await openOrder(device, order);

  await device.press('Reserve stock');
  await device.press(/^Reserve anyway/);
  await device.press('Go below zero');

  await stock.expectBoxes('showroom', 'available', -6);
});

test('asks before mixing dye lots', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 6});
  await stock.addBoxes(stock.showroom, 5, 'B');
  const order = await stock.createOrder(10);
  const device = await openDevice({role: 'sales'});
  await openOrder(device, order);

  await device.press('Reserve stock');
  await device.expectText('Lot A: 6 boxes · Lot B: 4 boxes');
  await device.press('Mix lots');

  await stock.expectBoxes('showroom', 'reserved', 10);
});

test('shows a reservation on a second tablet without a refresh', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 25});
  const order = await stock.createOrder(10);
  const salesDevice = await openDevice({role: 'sales'});
  const stockRow = await openStockRow(await openDevice({role: 'inventory'}));
  await openOrder(salesDevice, order);

  await salesDevice.press('Reserve stock');

  await expect(stockRow).toContainText(/25 boxes.*10 boxes.*15 boxes/);
});

test('takes a short order through a transfer to fully reserved, live on the sales tablet', async ({
  openDevice,
  api,
}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4, warehouseBoxCount: 30});
  const order = await stock.createOrder(10);
  const salesDevice = await openDevice({role: 'sales'});
  const inventoryDevice = await openDevice({role: 'inventory'});
  await openOrder(salesDevice, order);

  await salesDevice.press('Reserve stock');
  await salesDevice.press(/^Request transfer from North Warehouse/);
  await salesDevice.expectText(/^6 boxes requested on T-\d+/);

  const [transfer] = await api.listItems('/transfers');
  await openSupplyDocument(inventoryDevice, 'Transfers', transfer.number);
  await inventoryDevice.press('Send transfer');
  await salesDevice.expectText(`6 boxes on ${transfer.number}`);

  await inventoryDevice.press('Receive');
  await inventoryDevice.press('Add to stock');
  await salesDevice.expectNoText(`6 boxes on ${transfer.number}`);
  await salesDevice.expectNoText('Reserve stock');
  await stock.expectBoxes('showroom', 'reserved', 10);
});

test('drafts a purchase order for a shortage that no location covers', async ({openDevice, api}) => {
  const stock = await createStockFixture(api);
  const order = await stock.createOrder(10);
  const device = await openDevice({role: 'sales'});
  await openOrder(device, order);

  await device.press('Reserve stock');
  await device.press(/^Request purchase order/);

  await device.expectText(/^10 boxes requested on PO-\d+/);
  const [purchaseOrder] = await api.listItems('/purchase-orders');
  expect(purchaseOrder).toMatchObject({
    orderId: order.id,
    vendorId: expect.any(String),
    lines: [{qtyOrdered: 200, unitCost: 3}],
  });
});

test('reserves another dye lot from a purchase order once the receiver agrees to mix', async ({openDevice, api}) => {
  const stock = await createStockFixture(api);
  const order = await stock.createPartlyReservedOrder('A');
  const purchaseOrder = await stock.sendPurchaseOrder(6, order.id);
  const device = await openDevice({role: 'inventory'});
  await openSupplyDocument(device, 'Incoming', purchaseOrder.number);
  await device.press('Receive');
  await device.fill('Dye lot', 'B');
  await device.expectText('Lot A: 4 boxes · Lot B: 6 boxes');

  await device.getByRole('switch', 'Mix lots').click();
  await device.press('Add to stock');

  await stock.expectBoxes('showroom', 'reserved', 10);
});

test('stocks another dye lot from a transfer unreserved, and says so', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {warehouseBoxCount: 6});
  const order = await stock.createPartlyReservedOrder('B');
  const transfer = await stock.sendTransfer(6, order.id);
  const device = await openDevice({role: 'inventory'});
  await openSupplyDocument(device, 'Incoming', transfer.number);
  await device.press('Receive');

  await device.press('Add to stock');

  await device.expectText('The other dye lot isn’t reserved.');
  await stock.expectBoxes('showroom', 'available', 6);
});

test('queues a transfer request when the connection drops at the shortage sheet', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4, warehouseBoxCount: 30});
  const order = await stock.createOrder(10);
  const device = await openDevice({role: 'sales'});
  await openOrder(device, order);
  await device.press('Reserve stock');
  await device.expectText('Not enough stock');
  await device.goOffline();
  await device.expectText('nothing can be reserved now');

  await device.press(/^Request transfer/);
  await device.goOnline();

  await device.expectText(/^6 boxes requested on T-\d+/);
});
