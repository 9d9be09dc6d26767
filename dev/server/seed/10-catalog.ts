import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import type {Product} from '../../../server/src/modules/products/schemas.ts';
import type {SeedStep} from './demoDealer.ts';

const CATALOG_URL = new URL('../../demo-catalog/', import.meta.url);
const ROLL_WIDTHS_IN_FEET: Record<string, number> = {'12 ft': 12, '13 ft 2 in': 13.1667};

const SERVICES = [
  {sku: 'SV-7010', name: 'Hardwood installation', unit: 'sqft', price: 3.5, cost: 2.1},
  {sku: 'SV-7020', name: 'Tile installation', unit: 'sqft', price: 7.25, cost: 4.6},
  {sku: 'SV-7030', name: 'Carpet installation', unit: 'sqft', price: 0.95, cost: 0.55},
  {sku: 'SV-7040', name: 'Old floor removal', unit: 'sqft', price: 1.25, cost: 0.7},
  {sku: 'SV-7050', name: 'Local delivery', unit: 'unit', price: 95, cost: 48},
];

function buildProduct(row: Record<string, string>): object {
  const {sku, name, manufacturer, collection, category, unit, barcode, material, width, thickness, color} = row;
  const specs = {material, width, thickness, wearLayer: row.wear_layer, color};
  return {
    ...{sku, name, manufacturer, collection, category, unit, barcode},
    price: Number(row.price),
    cost: Number(row.cost),
    coveragePerBox: Number(row.coverage_per_box) || null,
    rollWidth: ROLL_WIDTHS_IN_FEET[width ?? ''],
    specs: Object.fromEntries(Object.entries(specs).filter(([, value]) => value)),
  };
}

export const seedCatalog: SeedStep = async ({clients: {admin}, products}) => {
  const rows = parse<Record<string, string>>(readFileSync(new URL('products.csv', CATALOG_URL)), {columns: true});
  for (const row of rows) {
    const product = await admin.post<Product>('/products', buildProduct(row));
    products.push(product);
    for (const imagePath of row.images?.split('|') ?? []) {
      const form = new FormData();
      form.append('file', new Blob([readFileSync(new URL(imagePath, CATALOG_URL))]), 'image.jpg');
      await admin.post(`/products/${product.id}/images`, form);
    }
  }
  for (const service of SERVICES) {
    products.push(
      await admin.post<Product>('/products', {
        ...service,
        kind: 'service',
        manufacturer: 'Riverside Floors',
        category: 'Services',
        taxable: false,
      }),
    );
  }
};
