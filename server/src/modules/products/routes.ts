import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {storeUploadedImage} from '../images/storage.ts';
import {findProduct, listProductPositions} from './queries.ts';
import {
  createProductSchema,
  productQuerySchema,
  productSchema,
  productWithoutCostSchema,
  updateProductSchema,
  type Product,
} from './schemas.ts';
import {addProductImage, createProduct, removeProductImage, updateProduct} from './service.ts';

const collection: Collection<Product> = {
  name: 'products',
  schema: productSchema,
  views: {admin: productSchema, inventory: productSchema, sales: productWithoutCostSchema},
  findRecord: findProduct,
  isCacheable: () => true,
};

export const productsModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/products',
      operationId: 'listProducts',
      summary: 'List or search products by name, manufacturer, SKU or barcode',
      permission: 'catalog.read',
      collection,
      query: productQuerySchema,
      listPositions: (context, {query}) => listProductPositions(context, query),
    }),
    defineGetRoute({
      path: '/products/:id',
      operationId: 'getProduct',
      summary: 'Read a product',
      permission: 'catalog.read',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/products',
      operationId: 'createProduct',
      summary: 'Add a product',
      status: 201,
      permission: 'catalog.edit',
      collection,
      body: createProductSchema,
      execute: (context, {body}) => createProduct(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/products/:id',
      operationId: 'updateProduct',
      summary: 'Change or archive a product',
      permission: 'catalog.edit',
      collection,
      body: updateProductSchema,
      execute: (context, {params, body}) => updateProduct(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/products/:id/images',
      operationId: 'addProductImage',
      summary: 'Add a JPEG, PNG or WebP image to a product',
      permission: 'catalog.edit',
      collection,
      bodyEncoding: 'multipart',
      prepare: (context, {request}) => storeUploadedImage(context.runtime, request),
      execute: (context, {params}, imageUrl) => addProductImage(context, params.id, imageUrl),
    }),
    defineCommandRoute({
      method: 'delete',
      path: '/products/:id/images/:fileName',
      operationId: 'removeProductImage',
      summary: 'Remove an image from a product',
      permission: 'catalog.edit',
      collection,
      execute: (context, {params}) => removeProductImage(context, params.id, params.fileName),
    }),
  ],
};
