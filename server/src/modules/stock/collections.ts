import type {Collection} from '../../feed/collection.ts';
import {findProduct} from '../products/queries.ts';
import {findMovement} from './movementQueries.ts';
import {findStockLevel, findStockTotals, listStockTotals, parseStockId} from './queries.ts';
import {
  stockAdjustmentSchema,
  stockedProductSchema,
  stockedProductWithoutCostSchema,
  stockLevelSchema,
  stockMovementSchema,
  type StockAdjustment,
  type StockedProduct,
  type StockLevel,
  type StockMovement,
} from './schemas.ts';

export const stockCollection: Collection<StockLevel> = {
  name: 'stock',
  schema: stockLevelSchema,
  views: {admin: stockLevelSchema, sales: stockLevelSchema, inventory: stockLevelSchema},
  findRecord: (context, id) => findStockLevel(context, parseStockId(id)),
  getLocationId: id => parseStockId(id).locationId,
};

/** Its `version` is the product's and does not change with the stock. */
export const stockedProductCollection: Collection<StockedProduct> = {
  name: 'products',
  schema: stockedProductSchema,
  views: {admin: stockedProductSchema, inventory: stockedProductSchema, sales: stockedProductWithoutCostSchema},
  findRecord(context, id) {
    const product = findProduct(context, id);
    return product && {...product, stockLevels: listStockTotals(context, id)};
  },
};

export const movementCollection: Collection<StockMovement> = {
  name: 'stockMovements',
  schema: stockMovementSchema,
  views: {admin: stockMovementSchema, sales: stockMovementSchema, inventory: stockMovementSchema},
  findRecord: findMovement,
};

export const adjustmentCollection: Collection<StockAdjustment> = {
  name: 'stockMovements',
  schema: stockAdjustmentSchema,
  views: {admin: stockAdjustmentSchema, inventory: stockAdjustmentSchema},
  findRecord(context, id) {
    const movement = findMovement(context, id);
    const stockLevel = movement && findStockTotals(context, movement);
    return stockLevel && {...movement, stockLevel};
  },
};
