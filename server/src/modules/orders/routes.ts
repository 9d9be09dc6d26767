import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {listDocumentPositions} from '../documents/queries.ts';
import {documentQuerySchema} from '../documents/schemas.ts';
import {orderCollection as collection} from './collection.ts';
import {createOrderSchema} from './schemas.ts';
import {createOrder} from './service.ts';

export const ordersModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/orders',
      operationId: 'listOrders',
      summary: 'List orders, newest first',
      permission: 'sales.manage',
      collection,
      query: documentQuerySchema,
      listPositions: (context, {query}) => listDocumentPositions(context, 'orders', query),
    }),
    defineGetRoute({
      path: '/orders/:id',
      operationId: 'getOrder',
      summary: 'Read an order',
      permission: 'sales.manage',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/orders',
      operationId: 'createOrder',
      summary: 'Place an order, without reserving stock',
      status: 201,
      permission: 'sales.manage',
      collection,
      body: createOrderSchema,
      execute: (context, {body}) => createOrder(context, body),
    }),
  ],
};
