import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {findVendor, listVendorPositions} from './queries.ts';
import {
  createVendorSchema,
  updateVendorSchema,
  vendorSchema,
  vendorWithoutContactSchema,
  type Vendor,
} from './schemas.ts';
import {createVendor, updateVendor} from './service.ts';

const collection: Collection<Vendor> = {
  name: 'vendors',
  schema: vendorSchema,
  // A Sales device matches a short product to its vendor when it drafts a purchase order.
  views: {admin: vendorSchema, inventory: vendorSchema, sales: vendorWithoutContactSchema},
  findRecord: findVendor,
};

export const vendorsModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/vendors',
      operationId: 'listVendors',
      summary: 'List vendors, newest first',
      permission: 'stock.manage',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listVendorPositions(context, query),
    }),
    defineGetRoute({
      path: '/vendors/:id',
      operationId: 'getVendor',
      summary: 'Read a vendor',
      permission: 'stock.manage',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/vendors',
      operationId: 'createVendor',
      summary: 'Add a vendor',
      status: 201,
      permission: 'stock.manage',
      collection,
      body: createVendorSchema,
      execute: (context, {body}) => createVendor(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/vendors/:id',
      operationId: 'updateVendor',
      summary: 'Change fields of a vendor',
      permission: 'stock.manage',
      collection,
      body: updateVendorSchema,
      execute: (context, {params, body}) => updateVendor(context, params.id, body),
    }),
  ],
};
