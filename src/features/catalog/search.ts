import {buildProductSearchText, splitSearchTerms} from '../../../server/src/domain/search';
import type {Product} from '../../services/api.generated';

export interface CatalogFilter {
  query: string;
  kind?: Product['kind'];
  category?: string;
  manufacturer?: string;
  collection?: string;
  isArchived?: boolean;
}

export interface IndexedProduct {
  product: Product;
  searchText: string;
}

const indexedProducts = new WeakMap<Product, IndexedProduct>();

function indexProduct(product: Product): IndexedProduct {
  let indexedProduct = indexedProducts.get(product);
  if (!indexedProduct) {
    indexedProduct = {product, searchText: buildProductSearchText(product)};
    indexedProducts.set(product, indexedProduct);
  }
  return indexedProduct;
}

/** Goods before services, each by name. The search text starts with the name, and compares faster than a collator. */
export function buildCatalogIndex(products: readonly Product[]): IndexedProduct[] {
  const sorted = products.map(indexProduct).sort((left, right) => (left.searchText < right.searchText ? -1 : 1));
  return [
    ...sorted.filter(({product}) => product.kind === 'goods'),
    ...sorted.filter(({product}) => product.kind === 'service'),
  ];
}

export function searchCatalog(index: readonly IndexedProduct[], filter: CatalogFilter): Product[] {
  const {kind, category, manufacturer, collection, isArchived = false} = filter;
  // One pass per term, each over fewer products, runs faster on Hermes than one pass with an inner loop.
  const matches = splitSearchTerms(filter.query).reduce(
    (candidates, term) => candidates.filter(({searchText}) => searchText.includes(term)),
    index,
  );
  const products: Product[] = [];
  for (const {product} of matches) {
    if (
      product.archived === isArchived &&
      (!kind || product.kind === kind) &&
      (!category || product.category === category) &&
      (!manufacturer || product.manufacturer === manufacturer) &&
      (!collection || product.collection === collection)
    ) {
      products.push(product);
    }
  }
  return products;
}

/** Cameras report a UPC-A code as EAN-13, with a leading zero. */
function normalizeBarcode(code: string): string {
  return code.trim().replace(/^0+/, '');
}

export function findProductByCode(products: readonly Product[], code: string): Product | undefined {
  const barcode = normalizeBarcode(code);
  const sku = code.trim().toLowerCase();
  return products.find(
    product =>
      !product.archived &&
      ((product.barcode !== null && normalizeBarcode(product.barcode) === barcode) ||
        product.sku.toLowerCase() === sku),
  );
}

/** The distinct values of `field` among active products, most frequent first. */
export function listFacetValues(
  products: readonly Product[],
  field: 'category' | 'manufacturer' | 'collection',
): string[] {
  const countsByValue = new Map<string, number>();
  for (const product of products) {
    const value = product[field];
    if (value && !product.archived) {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    }
  }
  return [...countsByValue]
    .sort((left, right) => right[1] - left[1] || left[0].localeCompare(right[0]))
    .map(([value]) => value);
}
