import type {Collection} from '../../feed/collection.ts';
import {createRecordResponse} from '../../http/recordRoutes.ts';
import {definePublicRoute, defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {sessionTokensSchema} from '../sessions/schemas.ts';
import {getBusiness} from './queries.ts';
import {businessBrandingSchema, businessSchema, registerBusinessSchema, type Business} from './schemas.ts';
import {registerBusiness} from './service.ts';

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
  ],
};
