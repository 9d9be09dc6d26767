import {chooseFile, chooseImportFixture, chooseMsDosFile, openImport} from '../support/imports.ts';
import {LONG_TEXT} from '../support/longTextBusiness.ts';
import {defineScreenshots} from '../support/screenshots.ts';

function chooseCsv(device, name, text) {
  return chooseFile(device, 'Choose file', {name, mimeType: 'text/csv', buffer: Buffer.from(text)});
}

defineScreenshots('import', 'admin', async ({device, capture}) => {
  await openImport(device);
  await capture('file');
  await chooseCsv(device, 'prices.csv', 'SKU,Name\nA-1,"Oak');
  await device.expectText(/never closed/);
  await capture('file-refused');

  await chooseMsDosFile(device);
  await device.expectText('Do these look right?');
  await capture('accents');
  await device.press('No, fix them');
  await capture('accent-choices');
  await device.press('Close');
  await device.press('Change file');

  await chooseImportFixture(device, 'price-book.xlsx');
  await device.expectText('Check the columns');
  await capture('columns');
  await device.press('Change row');
  await capture('header-row');
  await device.press('Close');
  await device.press('Preview');
  await device.expectText('Rounded to 4 decimals');
  await capture('preview');
  const heldRequest = new Promise(resolve => device.page.route('**/imports/products', resolve, {times: 1}));
  await device.press('Import 2 products');
  await capture('progress');
  await (await heldRequest).continue();
  await device.expectText('2 products imported');
  await device.choose('Refused: 1');
  await capture('done');

  await device.press('Import another');
  const {sku, productName, manufacturer, notes} = LONG_TEXT;
  const rows = [`SKU\tName\tPrice\tBrand\t${notes}`, `${sku}\t${productName}\t12345.6789\t${manufacturer}\t${notes}`];
  await chooseCsv(device, `${manufacturer}.tsv`, rows.join('\n'));
  await device.expectText('Check the columns');
  await capture('columns-long-text');
  await device.press('Preview');
  await device.expectText('Import 1 product');
  await device.goOffline();
  await capture('preview-long-text-offline');
});
