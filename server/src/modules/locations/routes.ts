import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {findLocation, listLocationPositions} from './queries.ts';
import {createLocationSchema, locationSchema, updateLocationSchema, type Location} from './schemas.ts';
import {createLocation, updateLocation} from './service.ts';

const collection: Collection<Location> = {
  name: 'locations',
  schema: locationSchema,
  views: {admin: locationSchema, sales: locationSchema, inventory: locationSchema, installer: locationSchema},
  findRecord: findLocation,
};

export const locationsModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/locations',
      operationId: 'listLocations',
      summary: 'List locations',
      permission: 'account.use',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listLocationPositions(context, query),
    }),
    defineGetRoute({
      path: '/locations/:id',
      operationId: 'getLocation',
      summary: 'Read a location',
      permission: 'account.use',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/locations',
      operationId: 'createLocation',
      summary: 'Add a location',
      status: 201,
      permission: 'business.manage',
      collection,
      body: createLocationSchema,
      execute: (context, {body}) => createLocation(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/locations/:id',
      operationId: 'updateLocation',
      summary: 'Change a location',
      permission: 'business.manage',
      collection,
      body: updateLocationSchema,
      execute: (context, {params, body}) => updateLocation(context, params.id, body),
    }),
  ],
};
