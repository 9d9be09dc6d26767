import type {BusinessContext} from '../../context.ts';
import {getStockId} from '../../domain/stock.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import type {MovementQuery, StockLevel, StockMovement, StockQuery} from './schemas.ts';

export interface StockKey {
  productId: string;
  locationId: string;
}

export function parseStockId(stockId: string): StockKey {
  const [productId = '', locationId = ''] = stockId.split(':');
  return {productId, locationId};
}

export function findStockLevel(context: BusinessContext, {productId, locationId}: StockKey): StockLevel | undefined {
  return context.database.findRow(
    `SELECT product_id || ':' || location_id AS id, product_id AS productId, location_id AS locationId,
       on_hand / 1e4 AS onHand, reserved / 1e4 AS reserved, (on_hand - reserved) / 1e4 AS available,
       incoming / 1e4 AS incoming, reorder_point / 1e4 AS reorderPoint
     FROM stock_levels WHERE product_id = ? AND location_id = ? AND business_id = ?`,
    [productId, locationId, context.businessId],
  );
}

export function listStockPositions(context: BusinessContext, query: StockQuery): ListPosition[] {
  const after = parseStockId(query.cursor ?? '');
  return context.database.listRows(
    `SELECT product_id || ':' || location_id AS id, product_id || ':' || location_id AS cursor FROM stock_levels
     WHERE business_id = @businessId AND (product_id, location_id) > (@afterProductId, @afterLocationId)
       ${query.productId ? 'AND product_id = @productId' : ''} ${query.locationId ? 'AND location_id = @locationId' : ''}
     ORDER BY product_id, location_id LIMIT @limit`,
    {...query, businessId: context.businessId, afterProductId: after.productId, afterLocationId: after.locationId},
  );
}

/** Adds to the running totals of a stock level, creating it when it does not exist. */
export function addToStockLevel(
  context: BusinessContext,
  {productId, locationId}: StockKey,
  {onHand = 0, reserved = 0, incoming = 0}: Partial<Pick<StockLevel, 'onHand' | 'reserved' | 'incoming'>>,
): void {
  const parameters = {productId, locationId, onHand, reserved, incoming, businessId: context.businessId};
  context.database.run(
    `INSERT OR IGNORE INTO stock_levels (product_id, location_id, business_id, reorder_point)
     VALUES (@productId, @locationId, @businessId, 0)`,
    parameters,
  );
  context.database.run(
    `UPDATE stock_levels SET on_hand = on_hand + round(@onHand * 1e4), reserved = reserved + round(@reserved * 1e4),
       incoming = incoming + round(@incoming * 1e4)
     WHERE product_id = @productId AND location_id = @locationId`,
    parameters,
  );
  recordChange(context, 'stock', getStockId(productId, locationId), locationId);
}

export function findMovement(context: BusinessContext, id: string): StockMovement | undefined {
  return context.database.findRow(
    `SELECT id, product_id AS productId, location_id AS locationId, delta / 1e4 AS delta, reason, ref_id AS refId,
       lot, note, occurred_at AS at, user_id AS "by"
     FROM stock_movements WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function listMovementPositions(context: BusinessContext, query: MovementQuery): ListPosition[] {
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM stock_movements
     WHERE product_id = @productId AND business_id = @businessId AND rowid < @cursor
       ${query.locationId ? 'AND location_id = @locationId' : ''}
     ORDER BY rowid DESC LIMIT @limit`,
    {...query, businessId: context.businessId, cursor: parseRowidCursor(query.cursor)},
  );
}

export function insertMovement(context: BusinessContext, movement: StockMovement): void {
  context.database.run(
    `INSERT INTO stock_movements (id, business_id, product_id, location_id, delta, reason, ref_id, lot, note, occurred_at, user_id)
     VALUES (@id, @businessId, @productId, @locationId, round(@delta * 1e4), @reason, @refId, @lot, @note, @at, @by)`,
    {...movement, businessId: context.businessId},
  );
}
