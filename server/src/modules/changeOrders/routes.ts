import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {orderCollection} from '../orders/collection.ts';
import {createChangeOrderSchema} from './schemas.ts';
import {createChangeOrder} from './service.ts';

export const changeOrdersModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/change-orders',
      operationId: 'createChangeOrder',
      summary: "Revise an order's lines and terms",
      status: 201,
      permission: 'sales.manage',
      collection: orderCollection,
      body: createChangeOrderSchema,
      execute: (context, {params, body}) => createChangeOrder(context, params.id, body),
    }),
  ],
};
