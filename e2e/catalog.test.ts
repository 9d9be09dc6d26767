import {expect, test} from './support/fixtures.ts';
import {createBusiness} from './support/newBusiness.ts';
import {addQuantity, applyDiscount, openProduct} from './support/selling.ts';

async function openNewBusinessWithProduct(openDevice) {
  const device = await openDevice();
  await createBusiness(device);
  await device.openTab('Catalog');
  await device.press('Add a product');
  const fields = {
    Name: 'Test Oak',
    SKU: 'FL-100',
    Manufacturer: 'Mill',
    Category: 'Hardwood',
    Price: '5',
    'Box covers': '20',
  };
  for (const [label, value] of Object.entries(fields)) {
    await device.fill(label, value);
  }
  await device.press('Save product');
  await device.press('Back');
  return device;
}

test('acceptance check 1: a new business starts on Home with empty tiles and its creator as Admin', async ({
  openDevice,
}) => {
  const device = await openDevice();

  await createBusiness(device);

  for (const tileName of [/today’s jobs/i, /open quotes/i, /low stock/i, /new leads/i]) {
    await expect(device.getByRole('button', tileName).getByText('0', {exact: true})).toBeVisible();
  }
  await device.press('Account');
  await device.expectText('Admin · alex@example.com');
});

test('acceptance check 2: a new product is found by its SKU', async ({openDevice}) => {
  const device = await openNewBusinessWithProduct(openDevice);

  await device.fill('Name, manufacturer or SKU', 'FL-100');

  await expect(device.getByRole('button', /Test Oak/)).toBeVisible();
});

test('acceptance check 3: 105 sq ft become 6 boxes and 120 sq ft', async ({openDevice}) => {
  const device = await openNewBusinessWithProduct(openDevice);

  await addQuantity(device, 'FL-100', '105', 'Square feet');

  await device.expectText('6 boxes · 120 sq ft');
});

test('acceptance check 4: $1,000 with 10% off and 8% tax is quoted at $972.00', async ({openDevice}) => {
  const device = await openNewBusinessWithProduct(openDevice);
  await addQuantity(device, 'FL-100', '200', 'Square feet');
  await applyDiscount(device, '10');

  await device.press('Save quote');
  await device.press('New customer');
  await device.fill('Name', 'Pat Lee');
  await device.press('Save customer');

  await device.expectText(/Q-1001/);
  await device.expectText('$972.00');
});

test('filters the catalog by manufacturer and collection', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await device.openTab('Catalog');

  await device.press('Filters');
  await device.choose('Tarnwick Timber');
  await device.choose('Ridgeline');
  await device.press('Show 3 products');

  await expect(device.page.getByRole('button', {name: /Tarnwick Timber ·/}).filter({visible: true})).toHaveCount(3);
});

test('removes an archived product from the catalog', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await openProduct(device, 'LM-3030');

  await device.press('Edit');
  await device.press('Archive');
  await device.press('Back');

  await device.expectText('No matches');
});

test('uploads a photo from the library', async ({openDevice, api}) => {
  const device = await openDevice({role: 'admin'});
  await openProduct(device, 'AC-6050');
  await device.press('Photos');
  const fileChooser = device.page.waitForEvent('filechooser');

  await device.press('Choose photo');
  await (await fileChooser).setFiles('dev/demo-catalog/images/ac-6040-swatch.jpg');

  await expect.poll(async () => (await api.getProduct('AC-6050')).imageUrls).toHaveLength(2);
});

test('shows a notice when camera access is denied', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await device.page.evaluate(() => localStorage.setItem('preview.deniedPermissions', '["camera"]'));
  await openProduct(device, 'AC-6050');
  await device.press('Photos');

  await device.press('Take photo');

  await device.expectText(/Camera access is off/);
});

test('shows an Inventory user a product with its cost and no way to sell it', async ({openDevice}) => {
  const device = await openDevice({role: 'inventory'});

  await openProduct(device, 'HW-1010');

  await device.expectText(/^Cost \$/);
  await device.expectNoText(/^Add to cart/);
});

test('scrolls to the last product of a catalog that is longer than one page of rows', async ({openDevice, api}) => {
  for (let index = 100; index < 250; index += 1) {
    const fields = {manufacturer: 'Mill', category: 'Hardwood', unit: 'unit', price: 1};
    await api.admin.post('/products', {...fields, sku: `ZZ-${index}`, name: `Zebrano ${index}`});
  }
  const device = await openDevice({role: 'sales'});
  await device.openTab('Catalog');
  await device.getByRole('button', /CP-5030/).hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, 5000);
    await expect(device.getByText('Zebrano 249')).toBeVisible({timeout: 500});
  }).toPass();
});
