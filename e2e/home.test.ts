import {expect, test} from './support/fixtures.ts';

test('the open quotes tile counts a quote saved elsewhere, with no refresh', async ({openDevice, api}) => {
  const [location, product, [customer]] = await Promise.all([
    api.getLocation(),
    api.getProduct('HW-1010'),
    api.listItems('/customers'),
  ]);
  const device = await openDevice({role: 'sales'});
  const label = await device.getByRole('button', /^Open quotes, \d+/).getAttribute('aria-label');
  const quoteCount = parseInt(label.split(', ')[1], 10);

  await api.admin.post('/quotes', {
    customerId: customer.id,
    locationId: location.id,
    lines: [{productId: product.id, requestedQty: 100}],
  });

  await expect(device.getByRole('button', new RegExp(`^Open quotes, ${quoteCount + 1},`))).toBeVisible();
});

test('each tile opens its tab', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  const tabsByTile = {
    'Today’s jobs': 'Calendar',
    'Open quotes': 'Quotes',
    'Low stock': 'Inventory',
    'New leads': 'Pipeline',
  };

  for (const [tile, tab] of Object.entries(tabsByTile)) {
    await device.openTab('Home');
    await device.press(new RegExp(`^${tile},`));

    await expect(device.getByRole('tab', tab, {selected: true})).toBeVisible();
  }
});

test('an inventory user sees warehouse tiles and no sales', async ({openDevice}) => {
  const device = await openDevice({role: 'inventory'});

  await expect(device.getByRole('button', /^To pick, \d+/)).toBeVisible();
  await device.expectNoText(/sales by week|open quotes/i);
});
