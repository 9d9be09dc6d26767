import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {describe, expect, test} from 'vitest';
import {createImportFixture, importIntoNewBusiness} from './support/imports.ts';

const STOCKED_FILE = 'sku,name,price,on hand\nA-1,Oak,4.10,12\n';

function buildPriceList(rowCount) {
  return ['sku,name,price', ...Array.from({length: rowCount}, (_value, index) => `A-${index},Oak,4.10`)].join('\n');
}

describe('units and prices', () => {
  test.each([
    ['sku,name,price\nA-1,Oak,4.10', {unit: 'unit', price: 4.1}],
    ['sku,name,price,coverage\nA-1,Oak,4.10,20 sq ft', {unit: 'sqft', price: 4.1, coveragePerBox: 20}],
    ['sku,name,price per sq ft\nA-1,Oak,4.10', {unit: 'sqft', price: 4.1}],
    ['sku,name,carton price,sf/ctn\nA-1,Oak,82.00,20', {unit: 'sqft', price: 4.1}],
    ['sku,name,uom,price,cost,sf/ctn\nA-1,Oak,CTN,82.00,40,20', {unit: 'sqft', price: 4.1, cost: 2}],
    ['sku,name,box price\nA-1,Spacers,12.00', {unit: 'unit', price: 12}],
    ["sku,name,price/sy,roll width\nA-1,Loop,35.91,12'", {unit: 'sqft', price: 3.99, rollWidth: 12}],
    ['sku,name,price\nA-1,Oak 12" x 24",4.10', {name: 'Oak 12" x 24"'}],
    ['sku,name,price\nA-1,"Oak \r\nNatural",4.10', {name: 'Oak Natural'}],
    ['sku,name,price,wear_layer\n="A-1",Oak,4.10,3 mm', {specs: {'Wear layer': '3 mm'}}],
  ])('reads %j as %o', async (content, expectedFields) => {
    const {products} = await importIntoNewBusiness(content);

    expect(products['A-1']).toMatchObject(expectedFields);
  });

  test.each([
    ['sku,name,price\n,Oak,4.10', 'missing_value'],
    ['sku,name,price\nA-1,,', 'missing_value'],
    ['sku,name,price\nA-1,Oak,-4.10', 'out_of_range'],
    ['sku,name,price\nA-1,Oak,1000001', 'out_of_range'],
    ['sku,name,price\nA-1,Oak,1,200.00', 'extra_cells'],
    ['sku;name;price\nA-1;Oak;1.800', 'ambiguous_number'],
    ['sku,name,price\n4.27183E+11,Oak,4.10', 'scientific_notation'],
    ['sku,name,uom,price\nA-1,Oak,M2,4.10', 'unknown_value'],
    ['sku,name,uom,price/ctn\nA-1,Oak,SF,82.00', 'unit_mismatch'],
    ['sku,name,price,coverage,roll width\nA-1,Oak,4.10,20,12', 'box_and_roll'],
    ['sku,name,kind,price,stock\nA-1,Install,service,2.50,5', 'service_with_stock'],
    [`sku,name,price\nA-1,${'x'.repeat(201)},4.10`, 'too_long'],
  ])('refuses %j with %s', async (content, code) => {
    const {result} = await importIntoNewBusiness(content);

    expect(result).toMatchObject({createdCount: 0, errors: [{rowNumber: 2, code}]});
  });
});

describe('mapping', () => {
  test('takes the price as cost and marks it up to cents', async () => {
    const {products} = await importIntoNewBusiness('sku,name,price\nA-1,Oak,4.10', {markupPercent: 45});

    expect(products['A-1']).toMatchObject({cost: 4.1, price: 5.95});
  });

  test('sets a missing manufacturer and category for the whole file', async () => {
    const mapping = {defaultManufacturer: 'Pietravela', defaultCategory: 'Tile'};

    const {products} = await importIntoNewBusiness('sku,name,brand,price\nA-1,Alba,,4\nA-2,Nero,Forma,5', mapping);

    expect(products).toMatchObject({
      'A-1': {manufacturer: 'Pietravela', category: 'Tile'},
      'A-2': {manufacturer: 'Forma', category: 'Tile'},
    });
  });

  test('uses the chosen fields for titles that it does not know', async () => {
    const mapping = {columnFields: ['sku', 'name', 'price']};

    const {products} = await importIntoNewBusiness('Artikel;Bezeichnung;Preis\nA-1;Eiche;8,49', mapping);

    expect(products['A-1']).toMatchObject({name: 'Eiche', price: 8.49});
  });

  test('reads an ambiguous number with the chosen separator', async () => {
    const {products} = await importIntoNewBusiness('sku;name;price\nA-1;Sander;1.800', {decimalSeparator: ','});

    expect(products['A-1'].price).toBe(1800);
  });

  test('rejects a mapping that is not JSON', async () => {
    const {importProducts} = await createImportFixture();

    expect((await importProducts(STOCKED_FILE, {}, {mapping: '{'})).errors).toEqual({mapping: 'Expected JSON'});
  });

  test('answers 404 for the location of another business', async () => {
    const {server, importProducts} = await createImportFixture();
    const otherBusiness = await createImportFixture(server);

    expect((await importProducts(STOCKED_FILE, {locationId: otherBusiness.locationId})).status).toBe(404);
  });
});

describe('importing again', () => {
  test('updates by SKU in any letter case and keeps the fields that the file lacks', async () => {
    const {addProduct, importProducts, getProductsBySku} = await createImportFixture();
    await addProduct({sku: 'A-1', name: 'Oak', unit: 'sqft', price: 5, cost: 3});

    const result = await importProducts('sku,price\na-1,5.50');

    expect(result).toMatchObject({createdCount: 0, updatedCount: 1});
    expect((await getProductsBySku())['A-1']).toMatchObject({name: 'Oak', unit: 'sqft', price: 5.5, cost: 3});
  });

  test('does not double the stock', async () => {
    const {products, importProducts, getStock} = await importIntoNewBusiness(STOCKED_FILE);

    const result = await importProducts(STOCKED_FILE);

    expect(result).toMatchObject({unchangedCount: 1, notices: [{code: 'stock_kept'}]});
    expect((await getStock(products['A-1'].id)).onHand).toBe(12);
  });

  test('does not double the stock when two imports overlap', async () => {
    const {importProducts, getProductsBySku, getStock} = await createImportFixture();

    await Promise.all([importProducts(STOCKED_FILE), importProducts(STOCKED_FILE)]);

    expect((await getStock((await getProductsBySku())['A-1'].id)).onHand).toBe(12);
  });

  test('refuses a new unit for a product that has stock', async () => {
    const {importProducts} = await importIntoNewBusiness(STOCKED_FILE);

    const result = await importProducts('sku,unit,price\nA-1,SF,4.10');

    expect(result.errors).toMatchObject([{code: 'unit_locked'}]);
  });

  test('leaves the same SKU of another business unchanged', async () => {
    const {server, getProductsBySku} = await importIntoNewBusiness(STOCKED_FILE);
    const otherBusiness = await createImportFixture(server);

    await otherBusiness.importProducts('sku,name,price\nA-1,Pine,9');

    expect((await getProductsBySku())['A-1'].name).toBe('Oak');
  });
});

test('converts an opening stock in boxes to square feet', async () => {
  const {products, getStock} = await importIntoNewBusiness('sku,name,price,sf/box,boxes on hand\nA-1,Oak,4,23.77,11');

  expect((await getStock(products['A-1'].id)).onHand).toBe(261.47);
});

test('previews without writing', async () => {
  const {importProducts, getProductsBySku} = await createImportFixture();

  const result = await importProducts(STOCKED_FILE, {}, {dryRun: 'true'});

  expect(result.rows).toMatchObject([{rowNumber: 2, action: 'create', product: {price: 4.1, openingStock: 12}}]);
  expect(await getProductsBySku()).toEqual({});
});

test('answers a progress request while the import is running', async () => {
  const {server, adminClient, importProducts} = await createImportFixture();
  const id = randomUUID();
  const firstCommit = once(server.app.runtime.events, 'commit');
  const pendingImport = importProducts(buildPriceList(10_000), {}, {id});
  await firstCommit;

  const {body: progress} = await adminClient.get(`/imports/${id}/progress`);
  await pendingImport;

  expect(progress.totalCount).toBe(10_000);
  expect(progress.processedCount).toBeLessThan(10_000);
}, 60_000);
