import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {orderCollection} from '../orders/collection.ts';
import {reserveOrderSchema} from './schemas.ts';
import {reserveOrder} from './service.ts';

export const reservationsModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/reserve',
      operationId: 'reserveOrder',
      summary: "Reserve stock for an order's unreserved lines",
      permission: 'sales.manage',
      collection: orderCollection,
      body: reserveOrderSchema,
      execute: (context, {params, body}) => reserveOrder(context, params.id, body),
    }),
  ],
};
