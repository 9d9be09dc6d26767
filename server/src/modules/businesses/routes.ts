import type {Collection} from '../../feed/collection.ts';
import {createRecordResponse, defineCommandRoute} from '../../http/recordRoutes.ts';
import {definePublicRoute, defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {storeUploadedImage} from '../images/storage.ts';
import {sessionTokensSchema} from '../sessions/schemas.ts';
import {getBusiness} from './queries.ts';
import {
  businessBrandingSchema,
  businessSchema,
  registerBusinessSchema,
  updateBusinessSchema,
  type Business,
} from './schemas.ts';
import {registerBusiness, setBusinessLogo, updateBusiness} from './service.ts';

const collection: Collection<Business> = {
  name: 'businesses',
  schema: businessSchema,
  views: {
    admin: businessSchema,
    sales: businessSchema,
    inventory: businessBrandingSchema,
    installer: businessBrandingSchema,
  },
  findRecord: (context, id) => (id === context.businessId ? getBusiness(context) : undefined),
};

export const businessesModule: ServerModule = {
  collections: [collection],
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/register-business',
      operationId: 'registerBusiness',
      summary: 'Create a business, its first location and its Admin',
      status: 201,
      rateLimit: 'credentials',
      body: registerBusinessSchema,
      response: sessionTokensSchema,
      handle: (runtime, {body}) => registerBusiness(runtime, body),
    }),
    defineRoute({
      method: 'get',
      path: '/business',
      operationId: 'getBusiness',
      summary: 'Read the business and its settings',
      permission: 'account.use',
      response: businessSchema,
      handle: context => createRecordResponse(context, collection, context.businessId),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/business',
      operationId: 'updateBusiness',
      summary: 'Change the business’s settings',
      permission: 'business.manage',
      collection,
      body: updateBusinessSchema,
      execute: (context, {body}) => updateBusiness(context, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/business/logo',
      operationId: 'setBusinessLogo',
      summary: 'Set the logo from a JPEG, PNG or WebP image',
      permission: 'business.manage',
      collection,
      bodyEncoding: 'multipart',
      prepare: (context, {request}) => storeUploadedImage(context.runtime, request),
      execute: (context, _input, logoUrl) => setBusinessLogo(context, logoUrl),
    }),
    defineCommandRoute({
      method: 'delete',
      path: '/business/logo',
      operationId: 'removeBusinessLogo',
      summary: 'Remove the logo',
      permission: 'business.manage',
      collection,
      execute: context => setBusinessLogo(context, null),
    }),
  ],
};
