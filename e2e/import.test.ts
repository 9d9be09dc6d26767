import {expect, test} from './support/fixtures.ts';
import {chooseFile, chooseImportFixture, chooseMsDosFile, openImport} from './support/imports.ts';

test('a vendor’s prices are previewed as cost with a markup, then imported', async ({openDevice, api}) => {
  const device = await openDevice({role: 'admin'});
  await openImport(device);
  await chooseImportFixture(device, 'vendor-price-list.csv');
  await device.getByRole('switch', 'These prices are my cost').click();
  await device.fill('Markup', '50');
  await device.fill('Manufacturer', 'Pietravela');

  await device.press('Preview');
  await device.expectText('$6.15 / sq ft');
  await device.press('Import 2 products');

  await device.expectText('2 products imported');
  expect(await api.getProduct('00412')).toMatchObject({price: 6.15, cost: 4.1, manufacturer: 'Pietravela'});
});

test('a refused row is named, and repeating the row above resolves it', async ({openDevice}) => {
  const device = await openDevice({role: 'admin', size: 'phone'});
  await openImport(device);
  await chooseImportFixture(device, 'price-book.xlsx');
  await device.press('Preview');
  await device.choose('Refused: 1');
  await device.expectText('Row 5 · DN-1224-G');
  await device.expectText('PRICE: This is empty, and the row needs it.');

  await device.press('Columns');
  await device.getByRole('switch', 'Empty cells repeat the row above').click();
  await device.press('Preview');

  await expect(device.getByRole('radio', 'New: 3')).toBeVisible();
});

test('a column with an unknown title is mapped by hand', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await openImport(device);
  await device.choose('Customers');
  const buffer = Buffer.from('Who,Email\nInès Example,ines@example.com');
  await chooseFile(device, 'Choose file', {name: 'people.csv', mimeType: 'text/csv', buffer});
  await device.expectText('Choose the column that holds the name.');

  await device.press('Who: Don’t import');
  await device.press('Name');
  await device.press('Preview');
  await device.press('Import 1 customer');

  await device.expectText('1 customer imported');
});

test('misread accents are shown before anything is saved, and corrected from the file’s own words', async ({
  openDevice,
  api,
}) => {
  const device = await openDevice({role: 'admin', size: 'phone'});
  await openImport(device);
  await chooseMsDosFile(device);
  await expect(device.page.getByText('7«', {exact: true})).toBeInViewport();

  await device.press('No, fix them');
  await device.press(/^7½/);
  await device.expectText('Oak Plank 7½ in');
  await device.press('Preview');
  await device.press('Import 1 product');

  await device.expectText('1 product imported');
  expect((await api.getProduct('OP-1')).name).toBe('Oak Plank 7½ in');
});
