import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';
import {createStockFixture, openOrder, openStockRow, openSupplyDocument} from '../support/stock.ts';

defineScreenshots('inventory', 'inventory', async ({device, capture, size}) => {
  const closeDetail = () => size !== 'tablet' && device.press('Back');
  await device.openTab('Inventory');
  await device.page.getByTestId('stock-row-CP-5010').locator('img').waitFor({state: 'attached'});
  await capture('stock');
  await device.press('Low stock');
  await capture('low-stock');
  await device.press(/^Reorder \d+ items$/);
  await capture('reorder');
  await device.press('Close');
  await device.press('Low stock');
  await device.getByRole('searchbox', /manufacturer or SKU/).fill('granite');
  await capture('no-results');
  await device.getByRole('searchbox', /manufacturer or SKU/).fill('HW-1010');
  await device.press(/^Natural White Oak/);
  await capture('product-stock');
  await device.press('Adjust');
  await device.fill('Quantity', '3');
  await capture('adjust');
  await device.press('Close');
  await device.press('Discard');
  await device.press('Back');

  await device.choose(/^Incoming/);
  await capture('incoming');
  await device.press(/^Hill Country/);
  await capture('purchase-order');
  await device.press('Receive');
  await capture('receive');
  await device.press('Close');
  await closeDetail();

  await device.choose(/^Transfers/);
  await device.press(/Received short/);
  await capture('transfer');
  await closeDetail();
  await device.press('New transfer');
  await device.press('Add product');
  await device.press(/^Calacatta/);
  await device.press('Save draft');
  await capture('transfer-form');
  await device.press('Close');
  await device.press('Discard');

  await device.choose(/^Purchase orders/);
  await device.press(/^Fennimore/);
  await device.press('More actions');
  await device.press('Edit purchase order');
  await capture('purchase-order-form');
  await device.press('Close');
  await device.press('More actions');
  await device.press('Share PDF');
  await capture('purchase-order-pdf');
  await device.press('Close');
  await closeDetail();

  await device.choose('Vendors');
  await capture('vendors');
  await device.press(/^Hill Country/);
  await capture('vendor-form');
});

defineScreenshots('reserve', 'admin', async ({device, capture, api}) => {
  const stock = await createStockFixture(api, {showroomBoxCount: 4, warehouseBoxCount: 30});
  await openOrder(device, await stock.createOrder(10));
  await device.press('Reserve stock');
  await capture('shortage');
  await device.press(/^Request transfer/);
  await capture('requested');
});

defineScreenshots('receive', 'inventory', async ({device, capture, size, api}) => {
  const stock = await createStockFixture(api);
  const order = await stock.createPartlyReservedOrder('A');
  const purchaseOrder = await stock.sendPurchaseOrder(6, order.id);
  await openSupplyDocument(device, 'Incoming', purchaseOrder.number);
  await device.press('Receive');
  await device.fill('Dye lot', 'B');
  await device.goOffline();
  await capture('mixed-lots');
  await device.press('Add to stock');
  await capture('purchase-order-pending');
  if (size !== 'tablet') {
    await device.press('Back');
  }
  const stockRow = await openStockRow(device);
  await stockRow.getByRole('button').first().click();
  await capture('product-stock-offline');
  await device.openLink(`floorwright://transfers/${order.id}`);
  await capture('transfer-unavailable');
});

defineLongTextScreenshots('inventory', 'inventory', async ({device, capture, business}) => {
  await device.openTab('Inventory');
  await capture('long-stock');
  await device.choose(/^Vendors/);
  await capture('long-vendors');
  await device.choose(/^Transfers/);
  await capture('long-transfers');
  await device.openLink(`floorwright://stock/${business.product.id}`);
  await capture('long-product-stock');
  await device.openLink(`floorwright://purchase-orders/${business.purchaseOrder.id}`);
  await capture('long-purchase-order');
  await device.press('Receive');
  await capture('long-receive');
});

defineScreenshots('reserve', 'sales', async ({device, capture, api}) => {
  const stock = await createStockFixture(api, {warehouseBoxCount: 6});
  const order = await stock.createPartlyReservedOrder('A');
  await device.openLink(`floorwright://purchase-orders/${(await stock.sendPurchaseOrder(3, order.id)).id}`);
  await device.expectText('What arrives is reserved');
  await capture('purchase-order-as-sales');
  await device.openLink(`floorwright://transfers/${(await stock.sendTransfer(3, order.id)).id}`);
  await device.expectText(/^In transit/);
  await capture('transfer-as-sales');
});
