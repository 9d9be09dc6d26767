import {Zip, ZipDeflate} from 'fflate';
import {describe, expect, test} from 'vitest';
import {createImportFixture, importIntoNewBusiness, readImportFixture} from './support/imports.ts';

const MEGABYTE = 1024 * 1024;

function importFixtureFile(fileName, mapping) {
  return importIntoNewBusiness(readImportFixture(fileName), mapping);
}

describe('vendor-price-list.csv', () => {
  test('reads the rows below the header on row 4', async () => {
    const {result, products} = await importFixtureFile('vendor-price-list.csv');

    expect(result).toMatchObject({createdCount: 2, mapping: {headerRowNumber: 4}});
    expect(products).toMatchObject({
      '00412': {name: 'Alba Porcelain 12" x 24"', unit: 'sqft', price: 4.1, coveragePerBox: 11.62, collection: 'Marmi'},
      '00413': {name: 'Crème Brûlée Mosaic', unit: 'sqft', price: 12, coveragePerBox: 5.16},
    });
  });

  test('names the column and value of each refused row', async () => {
    const {result} = await importFixtureFile('vendor-price-list.csv');

    expect(result.errors).toMatchObject([
      {rowNumber: 8, detail: 'field=coveragePerBox column="SQ.FT / CTN" value="SLAB" is not a number'},
      {rowNumber: 9, detail: 'field=pricePerSqft column="PRICE / SQ.FT" value="Call" is not a number'},
    ]);
  });
});

test('reads semicolons and decimal commas', async () => {
  const {products} = await importFixtureFile('semicolon-decimal-comma.csv');

  expect(products).toMatchObject({
    'HW-2001': {name: 'Chêne Fumé', unit: 'sqft', price: 8.49, coveragePerBox: 23.77},
    'AC-2002': {unit: 'unit', price: 1800},
  });
});

test('converts square-yard prices and joins style and color', async () => {
  const {products} = await importFixtureFile('square-yard-carpet.tsv');

  expect(products).toMatchObject({
    'CP-7001': {name: 'Croft Loop Oatmeal', unit: 'sqft', price: 3.99, cost: 2.2, rollWidth: 12},
    'AC-7003': {unit: 'unit', price: 14},
  });
});

describe('store-export-with-variants.csv', () => {
  test('creates one product per variant', async () => {
    const {result, products} = await importFixtureFile('store-export-with-variants.csv');

    expect(result.createdCount).toBe(2);
    expect(products).toMatchObject({
      'AC-8001': {name: 'Oak Reducer Natural', manufacturer: 'Aldermoor Mills', category: 'Accessories', cost: 21},
      'AC-8002': {name: 'Oak Reducer Smoked', manufacturer: 'Aldermoor Mills', price: 46},
    });
  });

  test('posts the opening stock', async () => {
    const {products, getStock} = await importFixtureFile('store-export-with-variants.csv');

    expect((await getStock(products['AC-8001'].id)).onHand).toBe(12);
    expect((await getStock(products['AC-8002'].id)).onHand).toBe(1800);
  });

  test('names the first use of a repeated SKU', async () => {
    const {result} = await importFixtureFile('store-export-with-variants.csv');

    expect(result.errors).toMatchObject([{rowNumber: 5, code: 'duplicate', value: 'AC-8001', firstRowNumber: 2}]);
  });
});

describe('price-book.xlsx', () => {
  test('proposes the Pricing sheet and takes coverage from the carton column', async () => {
    const {result, products} = await importFixtureFile('price-book.xlsx');

    expect(result).toMatchObject({createdCount: 2, skippedCount: 3, mapping: {sheetName: 'Pricing'}});
    expect(products).toMatchObject({
      'DN-1224-S': {price: 3.18, coveragePerBox: 11.63},
      'RV-0848': {price: 2.6389, coveragePerBox: 12.92},
    });
  });

  test('reports the rounded price', async () => {
    const {result} = await importFixtureFile('price-book.xlsx');

    expect(result.notices).toMatchObject([{rowNumber: 9, code: 'rounded', column: 'PRICE'}]);
  });

  test('refuses the row with an empty price', async () => {
    const {result} = await importFixtureFile('price-book.xlsx');

    expect(result.errors).toMatchObject([
      {rowNumber: 5, rowLabel: 'DN-1224-G', detail: 'field=price column="PRICE" is empty'},
    ]);
  });

  test('fills empty cells from the row above on request', async () => {
    const {products} = await importFixtureFile('price-book.xlsx', {repeatEmptyCells: true});

    expect(products['DN-1224-G']).toMatchObject({name: 'DUNA GREY 12"x24"', price: 3.18, coveragePerBox: 11.63});
  });

  test('reads the chosen sheet', async () => {
    const {result} = await importFixtureFile('price-book.xlsx', {sheetName: 'Cover'});

    expect(result).toMatchObject({createdCount: 0, sheetNames: ['Cover', 'Pricing'], mapping: {sheetName: 'Cover'}});
  });
});

describe('refused files', () => {
  function createZipOfSpaces(megabyteCount) {
    const chunks = [];
    const entry = new ZipDeflate('xl/worksheets/sheet1.xml', {level: 1});
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    zip.add(entry);
    for (let index = 1; index <= megabyteCount; index++) {
      entry.push(Buffer.alloc(MEGABYTE, ' '), index === megabyteCount);
    }
    zip.end();
    return Buffer.concat(chunks);
  }

  test.each([
    ['an empty file', 'empty_file', () => ''],
    ['only empty rows', 'empty_file', () => ',,\r\n'],
    ['an unclosed quote', 'malformed_csv', () => 'sku,name,price\nA-1,"Oak,4.10\n'],
    ['a truncated workbook', 'unreadable_file', () => readImportFixture('price-book.xlsx').subarray(0, 2000)],
    ['an XLS workbook', 'unreadable_file', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
    ['more than 100,000 rows', 'too_many_rows', () => `sku,name,price\n${'A,B,1\n'.repeat(100_001)}`],
    ['more than 20 MB', 'too_large', () => Buffer.alloc(20 * MEGABYTE + 1)],
    ['more than 200 MB unpacked', 'too_large', () => createZipOfSpaces(201)],
  ])('refuses %s with %s', {timeout: 120_000}, async (_description, code, createContent) => {
    const {importProducts} = await createImportFixture();

    expect((await importProducts(createContent())).code).toBe(code);
  });
});
