import type {BusinessContext} from '../../context.ts';
import {subtractDecimals} from '../../domain/decimal.ts';
import {getCustomer} from '../customers/service.ts';
import {getProduct} from '../products/service.ts';
import {multiplyToCents} from '../reports/cents.ts';
import {iterateStock} from '../reports/queries.ts';
import type {LocationScope} from '../reports/scope.ts';
import {formatBoolean, type CsvRow} from './csv.ts';
import {iterateCustomerKeys, iterateProductKeys} from './queries.ts';

/** The product and customer headers are the ones that the importer maps without help. */
const PRODUCT_HEADERS = [
  'SKU',
  'Name',
  'Manufacturer',
  'Collection',
  'Category',
  'Kind',
  'Unit',
  'Price',
  'Cost',
  'Coverage per box',
  'Roll width',
  'Taxable',
  'Barcode',
  'Archived',
  'External ID',
];
const CUSTOMER_HEADERS = ['Name', 'Email', 'Phone', 'Address', 'Notes', 'Tax exempt'];
const STOCK_HEADERS = [
  'Location',
  'SKU',
  'Name',
  'Unit',
  'On hand',
  'Reserved',
  'Available',
  'Incoming',
  'Reorder point',
  'Cost',
  'Value',
];

async function listSpecKeys(context: BusinessContext): Promise<string[]> {
  const specKeys = new Set<string>();
  for await (const products of iterateProductKeys(context)) {
    products.flatMap(({specs}) => Object.keys(JSON.parse(specs))).forEach(key => specKeys.add(key));
  }
  return [...specKeys];
}

export async function* iterateProductRows(context: BusinessContext): AsyncGenerator<CsvRow[]> {
  const specKeys = await listSpecKeys(context);
  yield [[...PRODUCT_HEADERS, ...specKeys.map(key => `Spec: ${key}`)]];
  for await (const keys of iterateProductKeys(context)) {
    yield keys.map(({id}) => {
      const product = getProduct(context, id);
      const specs = new Map(Object.entries(product.specs));
      return [
        product.sku,
        product.name,
        product.manufacturer,
        product.collection,
        product.category,
        product.kind,
        product.unit,
        product.price,
        product.cost,
        product.coveragePerBox,
        product.rollWidth,
        formatBoolean(product.taxable),
        product.barcode,
        formatBoolean(product.archived),
        product.externalId,
        ...specKeys.map(key => specs.get(key)),
      ];
    });
  }
}

export async function* iterateCustomerRows(context: BusinessContext): AsyncGenerator<CsvRow[]> {
  yield [CUSTOMER_HEADERS];
  for await (const keys of iterateCustomerKeys(context)) {
    yield keys.map(({id}) => {
      const {name, email, phone, address, notes, taxExempt} = getCustomer(context, id);
      return [name, email, phone, address, notes, formatBoolean(taxExempt)];
    });
  }
}

export async function* iterateStockRows(context: BusinessContext, scopes: LocationScope[]): AsyncGenerator<CsvRow[]> {
  yield [STOCK_HEADERS];
  for (const scope of scopes) {
    for await (const levels of iterateStock(context, scope)) {
      yield levels.map(({sku, name, unit, onHand, reserved, incoming, reorderPoint, cost}) => {
        const available = subtractDecimals(onHand, reserved);
        const value = cost === null ? null : multiplyToCents(onHand, cost) / 100;
        return [scope.locationName, sku, name, unit, onHand, reserved, available, incoming, reorderPoint, cost, value];
      });
    }
  }
}
