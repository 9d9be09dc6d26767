import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {actionSchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {flagDocumentsOfCancelledOrder} from '../supply/queries.ts';
import {supplyQuerySchema} from '../supply/schemas.ts';
import {findTransfer, listTransferPositions} from './queries.ts';
import {
  createTransferSchema,
  receiveTransferSchema,
  sendTransferSchema,
  transferSchema,
  updateTransferSchema,
  type Transfer,
} from './schemas.ts';
import {
  cancelTransfer,
  createTransfer,
  isAtEitherEnd,
  receiveTransfer,
  sendTransfer,
  updateTransfer,
} from './service.ts';

const collection: Collection<Transfer> = {
  name: 'transfers',
  schema: transferSchema,
  views: {admin: transferSchema, sales: transferSchema, inventory: transferSchema},
  findRecord: findTransfer,
  isVisible: isAtEitherEnd,
  openCondition: `EXISTS (SELECT 1 FROM transfers WHERE id = record_id AND status IN ('draft', 'sent'))`,
};

export const transfersModule: ServerModule = {
  collections: [collection],
  changeListeners: {orders: (context, orderId) => flagDocumentsOfCancelledOrder(context, 'transfers', orderId)},
  routes: [
    defineListRoute({
      path: '/transfers',
      operationId: 'listTransfers',
      summary: 'List transfers, newest first',
      permission: 'supply.request',
      collection,
      query: supplyQuerySchema,
      listPositions: (context, {query}) => listTransferPositions(context, query),
    }),
    defineGetRoute({
      path: '/transfers/:id',
      operationId: 'getTransfer',
      summary: 'Read a transfer',
      permission: 'supply.request',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/transfers',
      operationId: 'createTransfer',
      summary: 'Draft a transfer. A Sales user must name an order',
      status: 201,
      permission: 'supply.request',
      collection,
      body: createTransferSchema,
      execute: (context, {body}) => createTransfer(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/transfers/:id',
      operationId: 'updateTransfer',
      summary: "Change an open transfer's date and notes, or a draft's lines",
      permission: 'stock.manage',
      collection,
      body: updateTransferSchema,
      execute: (context, {params, body}) => updateTransfer(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/transfers/:id/send',
      operationId: 'sendTransfer',
      summary: 'Send a transfer and subtract its goods at the source',
      permission: 'stock.manage',
      collection,
      body: sendTransferSchema,
      execute: (context, {params, body}) => sendTransfer(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/transfers/:id/receive',
      operationId: 'receiveTransfer',
      summary: 'Receive a transfer and add its goods at the target',
      permission: 'stock.manage',
      collection,
      body: receiveTransferSchema,
      execute: (context, {params, body}) => receiveTransfer(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/transfers/:id/cancel',
      operationId: 'cancelTransfer',
      summary: 'Cancel a transfer and return any sent goods to the source',
      permission: 'stock.manage',
      collection,
      body: actionSchema,
      execute: (context, {params, body}) => cancelTransfer(context, params.id, body.occurredAt),
    }),
  ],
};
