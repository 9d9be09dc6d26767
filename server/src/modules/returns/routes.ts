import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {orderCollection as collection} from '../orders/collection.ts';
import {cancelOrderSchema, returnGoodsSchema} from './schemas.ts';
import {cancelOrder, returnGoods} from './service.ts';

export const returnsModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/returns',
      operationId: 'returnGoods',
      summary: 'Credit delivered goods, and restock them or write them off',
      status: 201,
      permission: 'sales.manage',
      collection,
      body: returnGoodsSchema,
      execute: (context, {params, body}) => returnGoods(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/cancel',
      operationId: 'cancelOrder',
      summary: 'Cancel an order: release its reservations, take back delivered goods and credit the remainder',
      permission: 'sales.manage',
      collection,
      body: cancelOrderSchema,
      execute: (context, {params, body}) => cancelOrder(context, params.id, body),
    }),
  ],
};
