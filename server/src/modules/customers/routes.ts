import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {findCustomer, listCustomerPositions} from './queries.ts';
import {createCustomerSchema, customerSchema, updateCustomerSchema, type Customer} from './schemas.ts';
import {createCustomer, updateCustomer} from './service.ts';

const collection: Collection<Customer> = {
  name: 'customers',
  schema: customerSchema,
  views: {admin: customerSchema, sales: customerSchema},
  findRecord: findCustomer,
};

export const customersModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/customers',
      operationId: 'listCustomers',
      summary: 'List customers, newest first',
      permission: 'customers.manage',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listCustomerPositions(context, query),
    }),
    defineGetRoute({
      path: '/customers/:id',
      operationId: 'getCustomer',
      summary: 'Read a customer',
      permission: 'customers.manage',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/customers',
      operationId: 'createCustomer',
      summary: 'Add a customer',
      status: 201,
      permission: 'customers.manage',
      collection,
      body: createCustomerSchema,
      execute: (context, {body}) => createCustomer(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/customers/:id',
      operationId: 'updateCustomer',
      summary: 'Change fields of a customer',
      permission: 'customers.manage',
      collection,
      body: updateCustomerSchema,
      execute: (context, {params, body}) => updateCustomer(context, params.id, body),
    }),
  ],
};
