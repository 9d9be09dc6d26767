import {expect, test} from './support/fixtures.ts';
import {addProductLine, createStockFixture, openStockRow, openSupplyDocument, PRODUCT_NAME} from './support/stock.ts';

async function receiveBoxes(device, boxCount) {
  await device.press('Receive');
  await device.fill('Arrived', String(boxCount));
  await device.press('Add to stock');
}

test('acceptance check 7: moves 5 from A to B with a transfer', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 20});
  const device = await openDevice({role: 'inventory'});
  await device.openTab('Inventory');
  await device.choose(/^Transfers/);
  await device.press('New transfer');
  await addProductLine(device, 5);
  await device.press('Save draft');

  await device.press('Send transfer');
  await stock.expectBoxes('showroom', 'onHand', 15);
  await stock.expectBoxes('warehouse', 'incoming', 5);

  await device.press('Receive');
  await device.press('Add to stock');
  await stock.expectBoxes('warehouse', 'onHand', 5);
  await expect(await openStockRow(device)).toContainText('15 boxes');
});

test('acceptance check 8: receives 30 of 50 on a purchase order', async ({openDevice, api}) => {
  const stock = await createStockFixture(api);
  const device = await openDevice({role: 'inventory'});
  await device.openTab('Inventory');
  await device.choose(/^Purchase orders/);
  await device.press('New purchase order');
  await addProductLine(device, 50);
  await device.press('Save draft');
  await device.press('Send order');
  await device.press('Send order');
  await stock.expectBoxes('showroom', 'incoming', 50);
  const [{number}] = await api.listItems('/purchase-orders');

  await receiveBoxes(device, 30);

  await expect(device.getByRole('button', new RegExp(`${number} ·`))).toContainText('Partially received');
  await expect(await openStockRow(device)).toContainText(/30 boxes.*30 boxes.*20 boxes/);
});

test('confirms an over-receipt before posting it', async ({openDevice, api}) => {
  const stock = await createStockFixture(api);
  const {number} = await stock.sendPurchaseOrder(10);
  const device = await openDevice({role: 'inventory', size: 'phone'});
  await openSupplyDocument(device, 'Incoming', number);

  await receiveBoxes(device, 12);
  await device.expectText('2 boxes over');
  await device.press('Receive it all');

  await stock.expectBoxes('showroom', 'onHand', 12);
});

test('queues an adjustment offline and posts it with its reason on reconnect', async ({openDevice, api}) => {
  await createStockFixture(api, {showroomBoxCount: 20});
  const device = await openDevice({role: 'inventory'});
  const stockRow = await openStockRow(device);
  await device.goOffline();

  await device.press('Adjust');
  await device.choose('Remove');
  await device.fill('Quantity', '3');
  await device.choose('Damaged');
  await device.press('Save');
  await expect(stockRow).toContainText(/20 boxes.*−3 boxes pending/);

  await device.goOnline();
  await expect(stockRow).toContainText('17 boxes');
  await device.press(new RegExp(PRODUCT_NAME));
  await device.expectText(/^Damaged · Today/);
});

test('sets on hand to a count', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 20});
  const device = await openDevice({role: 'inventory'});
  await openStockRow(device);

  await device.press('Adjust');
  await device.choose('Count');
  await device.fill('Counted quantity', '0');
  await device.choose('Shelf count');
  await device.press('Save');

  await stock.expectBoxes('showroom', 'onHand', 0);
});

test('posts the second of two offline receipts of one shipment only after a confirmation', async ({
  openDevice,
  api,
}) => {
  const stock = await createStockFixture(api);
  const {number} = await stock.sendPurchaseOrder(100);
  const [firstDevice, secondDevice] = [await openDevice({role: 'inventory'}), await openDevice({role: 'admin'})];
  for (const device of [firstDevice, secondDevice]) {
    await openSupplyDocument(device, 'Incoming', number);
    await device.goOffline();
    await receiveBoxes(device, 30);
  }
  await firstDevice.goOnline();
  await stock.expectBoxes('showroom', 'onHand', 30);

  await secondDevice.goOnline();

  await secondDevice.expectText('Needs attention');
  await stock.expectBoxes('showroom', 'onHand', 30);

  await secondDevice.press(/^Sync status:/);
  await secondDevice.press('Receive this as well');
  await stock.expectBoxes('showroom', 'onHand', 60);
});

test('drafts a purchase order for stock below a new reorder point, once', async ({openDevice, api}) => {
  await createStockFixture(api, {showroomBoxCount: 4});
  const device = await openDevice({role: 'inventory'});
  await openStockRow(device);
  await device.press(new RegExp(PRODUCT_NAME));
  await device.press(/^Reorder point/);
  await device.fill('Low at or below', '10');
  await device.press('Save');
  await device.expectText('Low at 10 boxes or less');
  await device.press('Back');

  await device.press(/^Reorder \d+ items?$/);
  await device.press(/^Create \d+ drafts?$/);
  await device.press(/^Aldermoor Mills.*Draft$/);

  await device.expectText('ZZ-100 · 320 sq ft × $3.00');
  await device.choose('Stock');
  await device.expectNoText(/^Reorder \d+/);
});

test('saves an edit to the lines of a draft purchase order', async ({openDevice, api}) => {
  const device = await openDevice({role: 'inventory'});
  const draft = (await api.listItems('/purchase-orders')).find(({status}) => status === 'draft');
  await openSupplyDocument(device, 'Purchase orders', draft.number);

  await device.press('More actions');
  await device.press('Edit purchase order');
  await device.fill('Quantity', '900');
  await device.press('Save draft');

  await expect
    .poll(async () => (await api.inventory.get(`/purchase-orders/${draft.id}`)).lines[0].qtyOrdered)
    .toBe(900);
});

test('shares a purchase order as a PDF', async ({openDevice, api}) => {
  const {number} = await (await createStockFixture(api)).sendPurchaseOrder(10);
  const device = await openDevice({role: 'inventory'});
  await openSupplyDocument(device, 'Purchase orders', number);

  await device.press('Share PDF');
  await device.page
    .getByRole('dialog')
    .getByRole('button', {name: /^Share/})
    .click();

  await expect
    .poll(() => device.page.evaluate(() => localStorage.getItem('preview.sharedItems')))
    .toContain(`Purchase order ${number}.pdf`);
});

test('asks for the reason of a short transfer receipt', async ({openDevice, api}) => {
  const stock = await createStockFixture(api, {warehouseBoxCount: 20});
  const {number} = await stock.sendTransfer(5);
  const device = await openDevice({role: 'inventory'});
  await openSupplyDocument(device, 'Incoming', number);

  await receiveBoxes(device, 4);
  await device.expectText('Fill this in.');
  await device.fill('Why is it short?', 'Crushed');
  await device.press('Add to stock');

  await device.expectText('1 box missing');
  await stock.expectBoxes('showroom', 'onHand', 4);
});

test('sums the stock of all locations', async ({openDevice, api}) => {
  await createStockFixture(api, {showroomBoxCount: 4, warehouseBoxCount: 30});
  const device = await openDevice({role: 'inventory'});
  const stockRow = await openStockRow(device);

  await device.press('All locations');

  await expect(stockRow).toContainText('34 boxes');
});

test('adds a vendor from the purchase order form while offline', async ({openDevice, api}) => {
  await createStockFixture(api);
  const device = await openDevice({role: 'inventory'});
  await openStockRow(device);
  await device.goOffline();
  await device.choose(/^Purchase orders/);

  await device.press('New purchase order');
  await device.press('Choose vendor');
  await device.press('New vendor');
  await device.fill('Name', 'Bayou Supply');
  await device.press('Save');
  await addProductLine(device, 5);
  await device.press('Save draft');
  await device.expectText('Sending needs a connection.');
  await device.goOnline();

  await expect(device.getByRole('button', /^Bayou Supply/)).toContainText(/PO-\d+/);
});

test('says on the product screen that one dye lot covers a line, and when a shortage is due', async ({
  openDevice,
  api,
}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4});
  await stock.sendPurchaseOrder(10);
  const device = await openDevice({role: 'sales'});
  await device.openTab('Catalog');
  await device.getByRole('searchbox', /manufacturer or SKU/).fill(PRODUCT_NAME);
  await device.press(new RegExp(PRODUCT_NAME));
  await device.choose('Boxes');

  await device.fill('Number of boxes', '4');
  await device.expectText('Available here from one dye lot (A)');
  await device.fill('Number of boxes', '6');

  await device.expectText('2 boxes short here · On its way');
});
