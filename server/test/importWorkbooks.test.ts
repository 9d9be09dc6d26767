import {unzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {importIntoNewBusiness} from './support/imports.ts';
import {createWorkbook} from './support/priceLists.ts';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['SKU', 'Name', 'Price', 'UPC'];

function createPriceBook(row) {
  return createWorkbook([HEADER, row]);
}

function formatNumber(value, format) {
  return {t: 'n', v: value, z: format};
}

/** Returns a workbook with one product, followed by `rowsXml`. */
function createWorkbookWithRows(rowsXml) {
  const entries = unzipSync(createPriceBook(['A-1', 'Oak', 4.1]));
  const sheetXml = Buffer.from(entries[SHEET_PATH]).toString().replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({...entries, [SHEET_PATH]: Buffer.from(sheetXml)}, {level: 1});
}

function repeatRow(rowCount, buildCellsXml) {
  const rowNumbers = Array.from({length: rowCount}, (_value, index) => index + 3);
  return rowNumbers.map(rowNumber => `<row r="${rowNumber}">${buildCellsXml(rowNumber)}</row>`).join('');
}

test.each([
  {format: '00000', expectedSku: '00412'},
  {format: '000\\-000', expectedSku: '000-412'},
  {format: '"LV-"0000', expectedSku: 'LV-0412'},
  {format: 'General', expectedSku: '412'},
])('reads the SKU 412 in the format $format as $expectedSku', async ({format, expectedSku}) => {
  const {products} = await importIntoNewBusiness(createPriceBook([formatNumber(412, format), 'Oak', 4.1]));

  expect(Object.keys(products)).toEqual([expectedSku]);
});

test('keeps the leading zero that the format gives a barcode', async () => {
  const workbook = createPriceBook(['A-1', 'Oak', 4.1, formatNumber(42718300015, '000000000000')]);

  expect((await importIntoNewBusiness(workbook)).products['A-1'].barcode).toBe('042718300015');
});

test('keeps every digit of a barcode that Excel shows in scientific notation', async () => {
  const workbook = createPriceBook(['A-1', 'Oak', 4.1, 4271830001559]);

  expect((await importIntoNewBusiness(workbook)).products['A-1'].barcode).toBe('4271830001559');
});

test('takes the stored price, not the rounded one that the format shows', async () => {
  const workbook = createPriceBook(['A-1', 'Oak', formatNumber(2.6389, '"$"#,##0.00')]);

  expect((await importIntoNewBusiness(workbook)).products['A-1'].price).toBe(2.6389);
});

test('refuses a price that Excel turned into a date', async () => {
  const {result} = await importIntoNewBusiness(createPriceBook(['A-1', 'Oak', formatNumber(46299, 'd-mmm')]));

  expect(result.errors).toMatchObject([{code: 'not_a_number', value: '2026-10-04'}]);
});

test('refuses a row with a formula error', async () => {
  const {result} = await importIntoNewBusiness(createPriceBook(['A-1', {t: 'e', v: 0x2a}, 4.1]));

  expect(result.errors).toMatchObject([{rowNumber: 2, code: 'formula_error', column: 'Name', value: '#N/A'}]);
});

test('ignores a stray cell in the far corner', async () => {
  const workbook = createWorkbookWithRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

  expect((await importIntoNewBusiness(workbook)).result).toMatchObject({createdCount: 1, errorCount: 0});
});

test('refuses a sheet with more than 100,000 rows', async () => {
  const workbook = createWorkbookWithRows(repeatRow(100_100, rowNumber => `<c r="A${rowNumber}"><v>1</v></c>`));

  expect((await importIntoNewBusiness(workbook)).result.code).toBe('too_many_rows');
});

test('does not count rows that only carry formatting', async () => {
  const workbook = createWorkbookWithRows(repeatRow(100_100, rowNumber => `<c r="A${rowNumber}" s="0"/>`));

  expect((await importIntoNewBusiness(workbook)).result.createdCount).toBe(1);
});
