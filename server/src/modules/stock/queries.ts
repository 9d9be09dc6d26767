import type {BusinessContext} from '../../context.ts';
import {getStockId} from '../../domain/stock.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import type {StockArrival, StockLevel, StockLot, StockQuery, StockReservation, StockTotals} from './schemas.ts';

export interface StockKey {
  productId: string;
  locationId: string;
}

const MATCHES_KEY = 'product_id = @productId AND location_id = @locationId';
const TOTALS_COLUMNS = `location_id AS locationId, on_hand / 1e4 AS onHand, reserved / 1e4 AS reserved,
  (on_hand - reserved) / 1e4 AS available, incoming / 1e4 AS incoming, reorder_point / 1e4 AS reorderPoint`;
const SELECT_TOTALS = `SELECT ${TOTALS_COLUMNS} FROM stock_levels WHERE business_id = ? AND product_id = ?`;

export function parseStockId(stockId: string): StockKey {
  const [productId = '', locationId = ''] = stockId.split(':');
  return {productId, locationId};
}

export function listStockLots(context: BusinessContext, key: StockKey): StockLot[] {
  return context.database.listRows(
    `SELECT nullif(lot, '') AS lot, on_hand / 1e4 AS onHand, reserved / 1e4 AS reserved, (on_hand - reserved) / 1e4 AS available
     FROM stock_lots WHERE ${MATCHES_KEY} AND (on_hand != 0 OR reserved != 0) ORDER BY stock_lots.lot`,
    key,
  );
}

function listStockReservations(context: BusinessContext, key: StockKey): StockReservation[] {
  return context.database.listRows(
    `SELECT order_id AS orderId, (SELECT number FROM orders WHERE id = order_id) AS orderNumber, lot, sum(qty) / 1e4 AS qty
     FROM reservations WHERE ${MATCHES_KEY} GROUP BY order_id, lot ORDER BY min(id)`,
    key,
  );
}

function listStockArrivals(context: BusinessContext, key: StockKey): StockArrival[] {
  return context.database.listRows(
    `SELECT document_type AS documentType, document_id AS documentId, number AS documentNumber, order_id AS orderId,
       expected_at AS expectedAt, sum(qty) / 1e4 AS qty
     FROM stock_arrivals WHERE product_id = @productId AND to_location_id = @locationId
     GROUP BY document_id ORDER BY expected_at NULLS LAST, number`,
    key,
  );
}

export function findStockTotals(context: BusinessContext, key: StockKey): StockTotals | undefined {
  return context.database.findRow(`${SELECT_TOTALS} AND location_id = ?`, [
    context.businessId,
    key.productId,
    key.locationId,
  ]);
}

export function listStockTotals(context: BusinessContext, productId: string): StockTotals[] {
  return context.database.listRows(SELECT_TOTALS, [context.businessId, productId]);
}

export function findStockLevel(context: BusinessContext, key: StockKey): StockLevel | undefined {
  const totals = context.database.findRow<Omit<StockLevel, 'lots' | 'reservations' | 'arrivals'>>(
    `SELECT product_id || ':' || location_id AS id, product_id AS productId, outgoing / 1e4 AS outgoing, ${TOTALS_COLUMNS}
     FROM stock_levels WHERE product_id = ? AND location_id = ? AND business_id = ?`,
    [key.productId, key.locationId, context.businessId],
  );
  // A first sync reads every level, and most have no reservation or arrival to query.
  return (
    totals && {
      ...totals,
      lots: listStockLots(context, key),
      reservations: totals.reserved > 0 ? listStockReservations(context, key) : [],
      arrivals: totals.incoming > 0 ? listStockArrivals(context, key) : [],
    }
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

/** Creates the level when it does not exist, and gives it a new version. */
export function recordStockLevelChange(context: BusinessContext, {productId, locationId}: StockKey): void {
  context.database.run('INSERT OR IGNORE INTO stock_levels (product_id, location_id, business_id) VALUES (?, ?, ?)', [
    productId,
    locationId,
    context.businessId,
  ]);
  recordChange(context, 'stock', getStockId(productId, locationId), locationId);
}

/** Adds to the running totals of a stock level and of one of its lots. */
export function addToStockLevel(
  context: BusinessContext,
  {productId, locationId}: StockKey,
  lot: string | null,
  {onHand = 0, reserved = 0}: {onHand?: number; reserved?: number},
): void {
  const parameters = {productId, locationId, lot: lot ?? '', onHand, reserved};
  const addTotals = 'on_hand = on_hand + round(@onHand * 1e4), reserved = reserved + round(@reserved * 1e4)';
  recordStockLevelChange(context, parameters);
  context.database.run(`UPDATE stock_levels SET ${addTotals} WHERE ${MATCHES_KEY}`, parameters);
  context.database.run(
    'INSERT OR IGNORE INTO stock_lots (product_id, location_id, lot) VALUES (@productId, @locationId, @lot)',
    parameters,
  );
  context.database.run(`UPDATE stock_lots SET ${addTotals} WHERE ${MATCHES_KEY} AND lot = @lot`, parameters);
}

/** Recomputes `incoming` and `outgoing` from the open transfers and purchase orders. */
export function refreshStockInTransit(context: BusinessContext, key: StockKey): void {
  recordStockLevelChange(context, key);
  context.database.run(
    `UPDATE stock_levels SET
       incoming = (SELECT coalesce(sum(qty), 0) FROM stock_arrivals WHERE product_id = @productId AND to_location_id = @locationId),
       outgoing = (SELECT coalesce(sum(qty), 0) FROM stock_arrivals WHERE product_id = @productId AND from_location_id = @locationId)
     WHERE ${MATCHES_KEY}`,
    key,
  );
}

/** Sets the reorder point of an existing level unless it was set or cleared before. */
export function initializeReorderPoint(context: BusinessContext, key: StockKey, reorderPoint: number | null): void {
  context.database.run(
    `UPDATE stock_levels SET reorder_point = round(@reorderPoint * 1e4), is_reorder_point_initialized = 1
     WHERE ${MATCHES_KEY} AND is_reorder_point_initialized = 0`,
    {...key, reorderPoint},
  );
}

export function saveReorderPoint(context: BusinessContext, key: StockKey, reorderPoint: number | null): void {
  recordStockLevelChange(context, key);
  context.database.run(
    `UPDATE stock_levels SET reorder_point = round(@reorderPoint * 1e4), is_reorder_point_initialized = 1 WHERE ${MATCHES_KEY}`,
    {...key, reorderPoint},
  );
}
