import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {addToSearchIndex, findSearchCandidates} from '../../database/searchIndex.ts';
import {buildProductSearchText, splitSearchTerms} from '../../domain/search.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import type {Product, ProductQuery} from './schemas.ts';

const UUID_LENGTH = 36;
const PRICING_COLUMNS = `id, sku, name, kind, unit, price / 1e4 AS price, cost / 1e4 AS cost,
  coverage_per_box / 1e4 AS coveragePerBox, roll_width / 1e4 AS rollWidth, taxable`;
const SELECT_PRODUCTS = `
  SELECT ${PRICING_COLUMNS}, manufacturer, collection, category, barcode, specs, image_urls AS imageUrls, archived,
    external_id AS externalId
  FROM products WHERE business_id = ?`;

/** The fields that a document line takes from its product. */
export type ProductPricing = Pick<
  Product,
  'id' | 'sku' | 'name' | 'kind' | 'unit' | 'price' | 'cost' | 'coveragePerBox' | 'rollWidth' | 'taxable'
>;
type ProductRow = StoredRow<Product, 'taxable' | 'archived', 'specs' | 'imageUrls'>;

function parseProductRow(row: ProductRow): Product {
  return {
    ...row,
    taxable: row.taxable === 1,
    archived: row.archived === 1,
    specs: JSON.parse(row.specs),
    imageUrls: JSON.parse(row.imageUrls),
  };
}

export function findProduct(context: BusinessContext, id: string): Product | undefined {
  const row = context.database.findRow<ProductRow>(`${SELECT_PRODUCTS} AND id = ?`, [context.businessId, id]);
  return row && parseProductRow(row);
}

export function findProductPricing(context: BusinessContext, id: string): ProductPricing | undefined {
  const row = context.database.findRow<StoredRow<ProductPricing, 'taxable'>>(
    `SELECT ${PRICING_COLUMNS} FROM products WHERE business_id = ? AND id = ?`,
    [context.businessId, id],
  );
  return row && {...row, taxable: row.taxable === 1};
}

export function findProductBySku(context: BusinessContext, sku: string): Product | undefined {
  const row = context.database.findRow<ProductRow>(`${SELECT_PRODUCTS} AND sku = ?`, [context.businessId, sku]);
  return row && parseProductRow(row);
}

/** Orders by name. The cursor is the last row's id followed by its name. */
export function listProductPositions(context: BusinessContext, query: ProductQuery): ListPosition[] {
  const {cursor = '', search, limit} = query;
  const terms = splitSearchTerms(search);
  const searchKeys = findSearchCandidates(context.database, 'products', terms);
  // A unary plus keeps SQLite from scanning the business's index when there are candidates to look up.
  const source = searchKeys
    ? 'search_key IN (SELECT value FROM json_each(@searchKeys)) AND +business_id'
    : 'business_id';
  return context.database.listRows(
    `SELECT id, id || name AS cursor FROM products
     WHERE ${source} = @businessId AND archived = @archived AND (name, id) > (@afterName, @afterId)
       ${terms.map((_term, index) => `AND instr(search_text, @term${index})`).join(' ')}
     ORDER BY name, id LIMIT @limit`,
    {
      ...Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
      searchKeys: JSON.stringify(searchKeys),
      businessId: context.businessId,
      archived: Number(query.archived === 'true'),
      afterName: cursor.slice(UUID_LENGTH),
      afterId: cursor.slice(0, UUID_LENGTH),
      limit,
    },
  );
}

function buildParameters(context: BusinessContext, product: Product) {
  return {
    ...product,
    businessId: context.businessId,
    taxable: Number(product.taxable),
    archived: Number(product.archived),
    specs: JSON.stringify(product.specs),
    imageUrls: JSON.stringify(product.imageUrls),
    searchText: buildProductSearchText(product),
  };
}

export function insertProduct(context: BusinessContext, product: Product): void {
  const parameters = buildParameters(context, product);
  const {lastInsertRowid: searchKey} = context.database.run(
    `INSERT INTO products (id, business_id, sku, name, manufacturer, collection, category, kind, unit, price, cost,
       coverage_per_box, roll_width, taxable, barcode, specs, image_urls, archived, external_id, search_text)
     VALUES (@id, @businessId, @sku, @name, @manufacturer, @collection, @category, @kind, @unit,
       round(@price * 1e4), round(@cost * 1e4), round(@coveragePerBox * 1e4), round(@rollWidth * 1e4),
       @taxable, @barcode, @specs, @imageUrls, @archived, @externalId, @searchText)`,
    parameters,
  );
  addToSearchIndex(context.database, 'products', searchKey, parameters.searchText);
  recordChange(context, 'products', product.id);
}

export function saveProduct(context: BusinessContext, product: Product): void {
  context.database.run(
    `UPDATE products SET sku = @sku, name = @name, manufacturer = @manufacturer, collection = @collection,
       category = @category, kind = @kind, unit = @unit, price = round(@price * 1e4), cost = round(@cost * 1e4),
       coverage_per_box = round(@coveragePerBox * 1e4), roll_width = round(@rollWidth * 1e4), taxable = @taxable,
       barcode = @barcode, specs = @specs, image_urls = @imageUrls, archived = @archived, external_id = @externalId,
       search_text = @searchText
     WHERE id = @id AND business_id = @businessId`,
    buildParameters(context, product),
  );
  recordChange(context, 'products', product.id);
}

export function hasStock(context: BusinessContext, productId: string): boolean {
  const row = context.database.findRow(
    'SELECT 1 FROM stock_levels WHERE product_id = ? AND (on_hand != 0 OR reserved != 0 OR incoming != 0)',
    [productId],
  );
  return row !== undefined;
}
