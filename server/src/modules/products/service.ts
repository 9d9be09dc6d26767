import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {LIMITS} from '../../domain/limits.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {ApiError, createFieldError, requireRecord} from '../../http/apiError.ts';
import {
  findProduct,
  findProductBySku,
  findProductPricing,
  hasStock,
  insertProduct,
  saveProduct,
  type ProductPricing,
} from './queries.ts';
import type {CreateProductInput, Product, UpdateProductInput} from './schemas.ts';

const DEFAULT_FIELDS = {
  collection: null,
  kind: 'goods',
  cost: null,
  coveragePerBox: null,
  rollWidth: null,
  taxable: true,
  barcode: null,
  specs: {},
  imageUrls: [],
  archived: false,
  externalId: null,
} satisfies Partial<Product>;

export function getProduct(context: BusinessContext, id: string): Product {
  return requireRecord(findProduct(context, id), 'products', id);
}

export function getProductPricing(context: BusinessContext, id: string): ProductPricing {
  return requireRecord(findProductPricing(context, id), 'products', id);
}

function assertValidProduct(context: BusinessContext, product: Product): void {
  if (product.coveragePerBox !== null && product.rollWidth !== null) {
    throw createFieldError('rollWidth', 'Expected either coveragePerBox or rollWidth, not both');
  }
  if (product.kind === 'service' && (product.coveragePerBox ?? product.rollWidth) !== null) {
    throw createFieldError('kind', 'kind=service allows no coveragePerBox or rollWidth');
  }
  const skuOwner = findProductBySku(context, product.sku);
  if (skuOwner && skuOwner.id !== product.id) {
    throw new ApiError(409, 'sku_taken', `sku=${product.sku} belongs to productId=${skuOwner.id}`);
  }
}

export function createProduct(context: BusinessContext, input: CreateProductInput): string {
  const product = {...DEFAULT_FIELDS, ...input, id: input.id ?? createId()};
  assertValidProduct(context, product);
  insertProduct(context, product);
  return product.id;
}

export function updateProduct(context: RequestContext, id: string, input: UpdateProductInput): string {
  const current = getProduct(context, id);
  const product = mergeFieldEdits(context, current, input);
  assertValidProduct(context, product);
  if ((product.unit !== current.unit || product.kind !== current.kind) && hasStock(context, id)) {
    throw new ApiError(409, 'product_has_stock', `unit and kind cannot change while sku=${current.sku} has stock`);
  }
  saveProduct(context, product);
  return id;
}

export function addProductImage(context: BusinessContext, id: string, imageUrl: string): string {
  const product = getProduct(context, id);
  if (product.imageUrls.length >= LIMITS.imagesPerProduct) {
    throw createFieldError('file', `productId=${id} already has ${LIMITS.imagesPerProduct} images`, 'too_many_images');
  }
  saveProduct(context, {...product, imageUrls: [...product.imageUrls, imageUrl]});
  return id;
}

export function removeProductImage(context: BusinessContext, id: string, fileName: string): string {
  const product = getProduct(context, id);
  saveProduct(context, {...product, imageUrls: product.imageUrls.filter(url => !url.endsWith(`/${fileName}`))});
  return id;
}
