import type {Request} from 'express';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {runIdempotently} from '../../http/idempotency.ts';
import {createRecordResponse, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {defineRoute, type CustomResponse} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {runTransaction} from '../../transaction.ts';
import {listDocumentPositions} from '../documents/listQueries.ts';
import {documentQuerySchema} from '../documents/schemas.ts';
import {orderCollection} from '../orders/collection.ts';
import {orderSchema} from '../orders/schemas.ts';
import {pickListCollection, pickListSchema, refreshCustomerPickLists, refreshPickList} from './pickLists.ts';
import {deliverOrderSchema, pickOrderSchema} from './schemas.ts';
import {deliverOrder, pickOrder} from './service.ts';

const response = z.union([orderSchema, pickListSchema]);

/** Answers with the order, or with its pick list when the caller's role may not see totals. */
function runFulfillmentCommand(context: RequestContext, request: Request, execute: () => string): CustomResponse {
  const orderId = runTransaction(context, () => runIdempotently(context, request, execute));
  const collection = hasPermission(context.user.role, 'sales.manage') ? orderCollection : pickListCollection;
  return createRecordResponse(context, collection, orderId);
}

export const fulfillmentModule: ServerModule = {
  collections: [pickListCollection],
  changeListeners: {orders: refreshPickList, customers: refreshCustomerPickLists},
  routes: [
    defineListRoute({
      path: '/pick-lists',
      operationId: 'listPickLists',
      summary: 'List the goods of orders without prices, newest first',
      permission: 'stock.manage',
      collection: pickListCollection,
      query: documentQuerySchema,
      listPositions: (context, {query}) => listDocumentPositions(context, 'orders', query),
    }),
    defineGetRoute({
      path: '/pick-lists/:id',
      operationId: 'getPickList',
      summary: "Read an order's goods without prices",
      permission: 'stock.manage',
      collection: pickListCollection,
    }),
    defineRoute({
      method: 'post',
      path: '/orders/:id/pick',
      operationId: 'pickOrder',
      summary: 'Mark goods as picked, by default all that remain',
      permission: 'orders.fulfill',
      body: pickOrderSchema,
      response,
      handle: (context, {params, body, request}) =>
        runFulfillmentCommand(context, request, () => pickOrder(context, params.id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/orders/:id/deliver',
      operationId: 'deliverOrder',
      summary: 'Deliver goods, by default all that remain',
      permission: 'orders.fulfill',
      body: deliverOrderSchema,
      response,
      handle: (context, {params, body, request}) =>
        runFulfillmentCommand(context, request, () => deliverOrder(context, params.id, body)),
    }),
  ],
};
