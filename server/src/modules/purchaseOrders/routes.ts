import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {actionSchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {flagDocumentsOfCancelledOrder} from '../supply/queries.ts';
import {supplyQuerySchema} from '../supply/schemas.ts';
import {findPurchaseOrder, listPurchaseOrderPositions} from './queries.ts';
import {
  createPurchaseOrderSchema,
  purchaseOrderSchema,
  purchaseOrderWithoutCostSchema,
  receivePurchaseOrderSchema,
  updatePurchaseOrderSchema,
  type PurchaseOrder,
} from './schemas.ts';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  createPurchaseOrder,
  receivePurchaseOrder,
  sendPurchaseOrder,
  updatePurchaseOrder,
} from './service.ts';

const collection: Collection<PurchaseOrder> = {
  name: 'purchaseOrders',
  schema: purchaseOrderSchema,
  views: {admin: purchaseOrderSchema, inventory: purchaseOrderSchema, sales: purchaseOrderWithoutCostSchema},
  findRecord: findPurchaseOrder,
  isVisible: isAtUserLocation,
  openCondition: `EXISTS (SELECT 1 FROM purchase_orders WHERE id = record_id AND status IN ('draft', 'sent', 'partial'))`,
};

export const purchaseOrdersModule: ServerModule = {
  collections: [collection],
  changeListeners: {orders: (context, orderId) => flagDocumentsOfCancelledOrder(context, 'purchaseOrders', orderId)},
  routes: [
    defineListRoute({
      path: '/purchase-orders',
      operationId: 'listPurchaseOrders',
      summary: 'List purchase orders, newest first',
      permission: 'supply.request',
      collection,
      query: supplyQuerySchema,
      listPositions: (context, {query}) => listPurchaseOrderPositions(context, query),
    }),
    defineGetRoute({
      path: '/purchase-orders/:id',
      operationId: 'getPurchaseOrder',
      summary: 'Read a purchase order',
      permission: 'supply.request',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/purchase-orders',
      operationId: 'createPurchaseOrder',
      summary: 'Draft a purchase order. A Sales user must name an order',
      status: 201,
      permission: 'supply.request',
      collection,
      body: createPurchaseOrderSchema,
      execute: (context, {body}) => createPurchaseOrder(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/purchase-orders/:id',
      operationId: 'updatePurchaseOrder',
      summary: "Change an open purchase order's date and notes, or a draft's vendor and lines",
      permission: 'stock.manage',
      collection,
      body: updatePurchaseOrderSchema,
      execute: (context, {params, body}) => updatePurchaseOrder(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/purchase-orders/:id/send',
      operationId: 'sendPurchaseOrder',
      summary: 'Send a purchase order, by email when the vendor has an address',
      permission: 'stock.manage',
      collection,
      body: actionSchema,
      execute: (context, {params}) => sendPurchaseOrder(context, params.id),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/purchase-orders/:id/receive',
      operationId: 'receivePurchaseOrder',
      summary: 'Receive goods on a purchase order',
      permission: 'stock.manage',
      collection,
      body: receivePurchaseOrderSchema,
      execute: (context, {params, body}) => receivePurchaseOrder(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/purchase-orders/:id/cancel',
      operationId: 'cancelPurchaseOrder',
      summary: 'Cancel a purchase order on which nothing was received',
      permission: 'stock.manage',
      collection,
      body: actionSchema,
      execute: (context, {params}) => cancelPurchaseOrder(context, params.id),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/purchase-orders/:id/close',
      operationId: 'closePurchaseOrder',
      summary: 'Close a partly received purchase order short',
      permission: 'stock.manage',
      collection,
      body: actionSchema,
      execute: (context, {params}) => closePurchaseOrder(context, params.id),
    }),
  ],
};
