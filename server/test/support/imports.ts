import {readFileSync} from 'node:fs';
import {createBusinessFixture} from './business.ts';

export function readImportFixture(fileName) {
  return readFileSync(new URL(`../fixtures/import/${fileName}`, import.meta.url));
}

export async function createImportFixture(server) {
  const business = await createBusinessFixture(server);
  const {adminClient} = business;
  const createImporter =
    kind =>
    async (content, mapping = {}, fields = {}) => {
      const form = {mapping: JSON.stringify(mapping), ...fields};
      return (await adminClient.upload(`/imports/${kind}`, Buffer.from(content), 'upload', form)).body;
    };
  return {
    ...business,
    importProducts: createImporter('products'),
    importCustomers: createImporter('customers'),
    async getProductsBySku() {
      const {items} = (await adminClient.get('/products?limit=1000')).body;
      return Object.fromEntries(items.map(product => [product.sku, product]));
    },
    listCustomers: async () => (await adminClient.get('/customers')).body.items.toReversed(),
  };
}

/** Imports `content` into a new business. */
export async function importIntoNewBusiness(content, mapping) {
  const fixture = await createImportFixture();
  const result = await fixture.importProducts(content, mapping);
  return {...fixture, result, products: await fixture.getProductsBySku()};
}
