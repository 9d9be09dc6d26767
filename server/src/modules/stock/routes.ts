import {getVisibleRecord} from '../../feed/collection.ts';
import {defineCommandRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {adjustmentCollection, movementCollection, stockCollection, stockedProductCollection} from './collections.ts';
import {listMovementPositions} from './movementQueries.ts';
import {listStockPositions} from './queries.ts';
import {
  adjustStockSchema,
  countStockSchema,
  movementQuerySchema,
  setReorderPointSchema,
  stockQuerySchema,
} from './schemas.ts';
import {adjustStock, countStock, setReorderPoint} from './service.ts';

export const stockModule: ServerModule = {
  collections: [stockCollection],
  routes: [
    defineRoute({
      method: 'get',
      path: '/products/:id/stock',
      operationId: 'getStockedProduct',
      summary: 'Read a product with its stock at each location',
      permission: 'catalog.read',
      response: stockedProductCollection.schema,
      handle: (context, {params}) => getVisibleRecord(context, stockedProductCollection, params.id),
    }),
    defineListRoute({
      path: '/stock',
      operationId: 'listStockLevels',
      summary: 'List stock levels',
      permission: 'catalog.read',
      collection: stockCollection,
      query: stockQuerySchema,
      listPositions: (context, {query}) => listStockPositions(context, query),
    }),
    defineListRoute({
      path: '/stock/movements',
      operationId: 'listStockMovements',
      summary: "List a product's movements, newest first",
      permission: 'catalog.read',
      collection: movementCollection,
      query: movementQuerySchema,
      listPositions: (context, {query}) => listMovementPositions(context, query),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/stock/movements',
      operationId: 'adjustStock',
      summary: 'Adjust stock with a reason. The answer includes the current stock level',
      status: 201,
      permission: 'stock.manage',
      collection: adjustmentCollection,
      body: adjustStockSchema,
      execute: (context, {body}) => adjustStock(context, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/stock/counts',
      operationId: 'countStock',
      summary: 'Record a count and post its difference from the stock at that time',
      permission: 'stock.manage',
      collection: stockCollection,
      body: countStockSchema,
      execute: (context, {body}) => countStock(context, body),
    }),
    defineCommandRoute({
      method: 'put',
      path: '/stock/reorder-point',
      operationId: 'setReorderPoint',
      summary: "Set or clear a product's reorder point at a location",
      permission: 'stock.manage',
      collection: stockCollection,
      body: setReorderPointSchema,
      execute: (context, {body}) => setReorderPoint(context, body),
    }),
  ],
};
