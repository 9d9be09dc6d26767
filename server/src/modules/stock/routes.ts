import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {findMovement, listMovementPositions} from './movementQueries.ts';
import {findStockLevel, listStockPositions, parseStockId} from './queries.ts';
import {
  adjustStockSchema,
  countStockSchema,
  movementQuerySchema,
  setReorderPointSchema,
  stockLevelSchema,
  stockMovementSchema,
  stockQuerySchema,
  type StockLevel,
  type StockMovement,
} from './schemas.ts';
import {adjustStock, countStock, setReorderPoint} from './service.ts';

const stockCollection: Collection<StockLevel> = {
  name: 'stock',
  schema: stockLevelSchema,
  views: {admin: stockLevelSchema, sales: stockLevelSchema, inventory: stockLevelSchema},
  findRecord: (context, id) => findStockLevel(context, parseStockId(id)),
  getLocationId: id => parseStockId(id).locationId,
};

const movementCollection: Collection<StockMovement> = {
  name: 'stockMovements',
  schema: stockMovementSchema,
  views: {admin: stockMovementSchema, sales: stockMovementSchema, inventory: stockMovementSchema},
  findRecord: findMovement,
};

export const stockModule: ServerModule = {
  collections: [stockCollection],
  routes: [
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
      summary: 'Adjust stock with a reason',
      status: 201,
      permission: 'stock.manage',
      collection: movementCollection,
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
