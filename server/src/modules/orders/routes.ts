import {createPageSchema} from '../../http/pages.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {listDocumentPositions} from '../documents/listQueries.ts';
import {documentQuerySchema} from '../documents/schemas.ts';
import {orderCollection as collection} from './collection.ts';
import {createOrderSchema, orderSummarySchema} from './schemas.ts';
import {createOrder} from './service.ts';
import {listOrderSummaries} from './summaries.ts';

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
    defineRoute({
      method: 'get',
      path: '/order-summaries',
      operationId: 'listOrderSummaries',
      summary: "List orders with the customer's name and without lines, newest first",
      permission: 'sales.manage',
      query: documentQuerySchema,
      response: createPageSchema(orderSummarySchema),
      handle: (context, {query}) => listOrderSummaries(context, query),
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
