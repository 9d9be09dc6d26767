import {readFile} from 'node:fs/promises';
import {formatMoney} from '../server/src/domain/formatting.ts';
import {expect, test} from './support/fixtures.ts';

/** Places an order for a product of its own category, which makes a figure that no demo data is part of. */
async function placeCorkOrder(api) {
  const product = await api.admin.post('/products', {
    sku: 'CK-1',
    name: 'Cork Tile',
    manufacturer: 'Mill',
    category: 'Cork',
    unit: 'sqft',
    price: 5,
  });
  const customer = await api.admin.post('/customers', {name: 'Cora Lind'});
  const location = await api.getLocation();
  return api.admin.post('/orders', {
    customerId: customer.id,
    locationId: location.id,
    lines: [{productId: product.id, requestedQty: 200}],
  });
}

async function downloadFile(device, button) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}

test('a figure opens the order behind it', async ({openDevice, api}) => {
  const order = await placeCorkOrder(api);
  const device = await openDevice({role: 'admin'});
  await device.openTab('Reports');
  await device.press('Sales by category');

  await expect(device.getByRole('button', /^Cork/)).toContainText(formatMoney(order.total, 'USD'));
  await device.press(/^Cork/);
  await device.press(/^Cora Lind/);

  await device.expectText('Cork Tile');
});

test('a record list continues past its first page', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.page.route('**/reports/*/records?*', (route, request) =>
    route.continue({url: request.url().replace(/limit=\d+/, 'limit=2')}),
  );
  await device.openTab('Reports');

  await device.press(/^Total sales/i);

  await expect(
    device.page
      .getByRole('button', {name: /SO-\d+/})
      .filter({visible: true})
      .nth(4),
  ).toBeVisible();
});

test('an Admin closes last month from the tax report', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.openTab('Reports');
  await device.press('Sales tax');

  await device.press('Close month');
  await device.press(/^Close [A-Z]/);

  await device.expectText(/^Sales, tax and payments through .+ are final/);
});

test('a report is exported as CSV', async ({openDevice, api}) => {
  const order = await placeCorkOrder(api);
  const device = await openDevice({role: 'admin', size: 'phone'});
  await device.openTab('Reports');
  await device.choose('Sales by category');

  const csv = await downloadFile(device, device.getByRole('button', 'Export'));

  expect(csv).toContain(`Cork,1,${order.total},1000`);
});

test('the catalog export starts with the byte order mark that Excel needs', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.openTab('Reports');
  await device.press('Export data');

  const csv = await downloadFile(device, device.getByRole('group', 'Products').getByRole('button'));

  expect(csv).toMatch(/^\uFEFFSKU,Name/);
});

test('a sales user has no margin report', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});

  await device.openTab('Reports');

  await device.expectText('Win rate by source');
  await device.expectNoText('Margin');
});

test('a report that was opened offline loads when the connection returns', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.goOffline();
  await device.openTab('Reports');
  await device.expectText('Reports need a connection');

  await device.goOnline();

  await device.expectText('Total sales');
});
