import type {BusinessContext, RequestContext} from '../../context.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import type {StockKey} from './queries.ts';
import type {MovementQuery, StockMovement} from './schemas.ts';

/** Stock at one time: of one lot, or of all lots when `lot` is `null`. */
export interface CountScope extends StockKey {
  lot: string | null;
  at: string;
}

export function findMovement(context: BusinessContext, id: string): StockMovement | undefined {
  return context.database.findRow(
    `SELECT id, product_id AS productId, location_id AS locationId, delta / 1e4 AS delta, reason, ref_id AS refId,
       coalesce((SELECT number FROM orders WHERE id = ref_id AND business_id = @businessId),
         (SELECT number FROM transfers WHERE id = ref_id AND business_id = @businessId),
         (SELECT number FROM purchase_orders WHERE id = ref_id AND business_id = @businessId)) AS refNumber,
       lot, note, occurred_at AS at, user_id AS "by"
     FROM stock_movements WHERE id = @id AND business_id = @businessId`,
    {id, businessId: context.businessId},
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

export function insertMovement(context: BusinessContext, movement: Omit<StockMovement, 'refNumber'>): void {
  context.database.run(
    `INSERT INTO stock_movements (id, business_id, product_id, location_id, delta, reason, ref_id, lot, note, occurred_at, user_id)
     VALUES (@id, @businessId, @productId, @locationId, round(@delta * 1e4), @reason, @refId, @lot, @note, @at, @by)`,
    {...movement, businessId: context.businessId},
  );
}

export function getOnHandAtTime(context: BusinessContext, scope: CountScope): number {
  return context.database.getRow<{onHand: number}>(
    `SELECT coalesce(sum(delta), 0) / 1e4 AS onHand FROM stock_movements
     WHERE product_id = @productId AND location_id = @locationId AND occurred_at <= @at AND (@lot IS NULL OR lot = @lot)`,
    scope,
  ).onHand;
}

/** Returns the counts of any lot that were taken after `at`, earliest first. */
export function listLaterCounts(context: BusinessContext, key: StockKey, at: string): Pick<CountScope, 'lot' | 'at'>[] {
  return context.database.listRows(
    `SELECT lot, counted_at AS at FROM stock_counts
     WHERE product_id = ? AND location_id = ? AND counted_at > ? ORDER BY counted_at`,
    [key.productId, key.locationId, at],
  );
}

export function insertCount(context: RequestContext, scope: CountScope, qty: number): void {
  context.database.run(
    `INSERT INTO stock_counts (product_id, location_id, lot, qty, counted_at, user_id)
     VALUES (@productId, @locationId, @lot, round(@qty * 1e4), @at, @userId)`,
    {...scope, qty, userId: context.user.id},
  );
}
