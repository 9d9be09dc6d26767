import {unzipSync, Zip, ZipDeflate, zipSync} from 'fflate';
import iconv from 'iconv-lite';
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

describe('encodings', () => {
  const name = 'Crème Brûlée 12” – 7½™';

  test.each([
    {format: 'CSV UTF-8', encoding: 'utf-8', addBOM: true, delimiter: ','},
    {format: 'CSV', encoding: 'windows-1252', addBOM: false, delimiter: ','},
    {format: 'Text (Tab delimited)', encoding: 'windows-1252', addBOM: false, delimiter: '\t'},
    {format: 'Unicode Text', encoding: 'utf-16le', addBOM: true, delimiter: '\t'},
    {format: 'UTF-8 without a byte order mark', encoding: 'utf-8', addBOM: false, delimiter: ','},
  ])('keeps the text of $format', async ({encoding, addBOM, delimiter}) => {
    const text = `sku,name,price\r\nA-1,${name},4.10\r\n`.replaceAll(',', delimiter);

    const {products} = await importIntoNewBusiness(iconv.encode(text, encoding, {addBOM}));

    expect(products['A-1'].name).toBe(name);
  });

  test('detects MS-DOS CSV', async () => {
    const text = readImportFixture('vendor-price-list.csv').toString();

    const {products} = await importIntoNewBusiness(iconv.encode(text, 'cp437'));

    expect(products['00413'].name).toBe('Crème Brûlée Mosaic');
  });

  test.each(['cp437', 'cp850', 'macintosh'])('decodes with the chosen encoding %s', async encoding => {
    const bytes = iconv.encode('sku,name,price\rA-1,Peña,4.10\r', encoding);

    const {products} = await importIntoNewBusiness(bytes, {encoding});

    expect(products['A-1'].name).toBe('Peña');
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

  function createWorkbookWithCornerCell() {
    const entries = unzipSync(readImportFixture('price-book.xlsx'));
    const cornerRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const sheetXml = Buffer.from(entries['xl/worksheets/sheet2.xml']).toString().replace('</sheetData>', cornerRow);
    return zipSync({...entries, 'xl/worksheets/sheet2.xml': Buffer.from(sheetXml)});
  }

  test.each([
    ['an empty file', 'empty_file', () => ''],
    ['only empty rows', 'empty_file', () => ',,\r\n'],
    ['an unclosed quote', 'malformed_csv', () => 'sku,name,price\nA-1,"Oak,4.10\n'],
    ['a truncated workbook', 'unreadable_file', () => readImportFixture('price-book.xlsx').subarray(0, 2000)],
    ['a workbook whose grid exceeds the heap', 'unreadable_file', createWorkbookWithCornerCell],
    ['an XLS workbook', 'unreadable_file', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
    ['more than 100,000 rows', 'too_many_rows', () => `sku,name,price\n${'A,B,1\n'.repeat(100_001)}`],
    ['more than 20 MB', 'too_large', () => Buffer.alloc(20 * MEGABYTE + 1)],
    ['more than 200 MB unpacked', 'too_large', () => createZipOfSpaces(201)],
  ])('refuses %s with %s', {timeout: 120_000}, async (_description, code, createContent) => {
    const {importProducts} = await createImportFixture();

    expect((await importProducts(createContent())).code).toBe(code);
  });
});
