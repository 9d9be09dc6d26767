import {expect, test} from 'vitest';
import {createImportFixture, readImportFixture} from './support/imports.ts';

const PRODUCTS = [
  {sku: '00412', name: 'Alba  12" x 24", “Crème”', price: 2.639, coveragePerBox: 11.62, barcode: '042718301010'},
  {sku: '-7', name: '=Oak', manufacturer: '@Mill', collection: '+Plus', specs: {wearLayer: '-3 mm', Price: 'Low'}},
  {sku: 'CP-1', rollWidth: 13.1667, price: 1800, cost: null, archived: true, externalId: 'pos-1'},
  {sku: 'Trim', unit: 'unit', coveragePerBox: 10, price: 0},
  {sku: 'SV-1', kind: 'service', taxable: false},
];

async function createExportedCatalog() {
  const fixture = await createImportFixture();
  for (const fields of PRODUCTS) {
    await fixture.addProduct(fields);
  }
  return {...fixture, csv: (await fixture.adminClient.get('/exports/products')).text};
}

test('changes nothing when the exported catalog is imported', async () => {
  const {importProducts, csv} = await createExportedCatalog();

  const result = await importProducts(csv);

  expect(result).toMatchObject({createdCount: 0, updatedCount: 0, unchangedCount: 5, errors: [], notices: []});
});

test('recreates the exported catalog in another business', async () => {
  const {server, csv} = await createExportedCatalog();
  const otherBusiness = await createImportFixture(server);

  await otherBusiness.importProducts(csv);

  const {text: otherCsv} = await otherBusiness.adminClient.get('/exports/products');
  expect(otherCsv).toBe(csv);
});

test('changes nothing when the exported customers are imported', async () => {
  const {adminClient, importCustomers} = await createImportFixture();
  await importCustomers(readImportFixture('customers.csv'));
  const {text: csv} = await adminClient.get('/exports/customers');

  const result = await importCustomers(csv);

  expect(result).toMatchObject({createdCount: 0, updatedCount: 0, unchangedCount: 2});
});

test('exports an imported name that starts like a formula as text', async () => {
  const {adminClient, importCustomers} = await createImportFixture();
  await importCustomers(readImportFixture('customers.csv'));

  const {text: csv} = await adminClient.get('/exports/customers');

  expect(csv).toContain("'=Acme Builders");
});
