import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {allocateDecrease, type LotQty} from '../../domain/lots.ts';
import {insertMovement, listLaterCounts} from './movementQueries.ts';
import {addToStockLevel, findStockTotals, initializeReorderPoint, listStockLots, type StockKey} from './queries.ts';
import type {StockMovement} from './schemas.ts';

const COUNT_CORRECTION_NOTE = 'Already included in a later count';

export interface NewMovement
  extends
    StockKey,
    Pick<StockMovement, 'delta' | 'reason'>,
    Partial<Pick<StockMovement, 'id' | 'refId' | 'lot' | 'note' | 'at'>> {
  /** True for goods that arrive for one order. A level's first such movement leaves its reorder point cleared. */
  isForOrder?: boolean;
}

/** Returns the signed quantity that the movement adds to each lot. */
function splitByLot(context: BusinessContext, movement: NewMovement): LotQty[] {
  const {delta, lot = null} = movement;
  if (lot !== null || delta >= 0) {
    return [{lot, qty: delta}];
  }
  return allocateDecrease(listStockLots(context, movement), -delta).map(part => ({lot: part.lot, qty: -part.qty}));
}

/** A count has already measured the effect of a movement that happened before it and synced after it. */
function offsetIfCounted(context: BusinessContext, movement: NewMovement, at: string): void {
  const count = listLaterCounts(context, movement, at).find(({lot}) => lot === null || lot === movement.lot);
  if (count) {
    const {productId, locationId, refId, delta} = movement;
    const note = COUNT_CORRECTION_NOTE;
    insertMovements(
      context,
      {...count, productId, locationId, refId, delta: -delta, reason: 'adjust', note},
      createId(),
    );
  }
}

function insertMovements(context: BusinessContext, movement: NewMovement, firstId: string): void {
  const {refId = null, note = '', at = context.now} = movement;
  const by = context.user?.id ?? null;
  splitByLot(context, movement).forEach(({lot, qty}, index) => {
    insertMovement(context, {
      ...movement,
      id: index === 0 ? firstId : createId(),
      delta: qty,
      lot,
      refId,
      note,
      at,
      by,
    });
    addToStockLevel(context, movement, lot, {onHand: qty});
  });
}

/**
 * The only writer of `onHand`, which therefore always equals the sum of the movements. A decrease
 * without a lot becomes one movement for each lot that it takes from. Returns the first movement's id.
 */
export function postMovement(context: BusinessContext, movement: NewMovement): string {
  const {id = createId(), at = context.now} = movement;
  insertMovements(context, movement, id);
  initializeReorderPoint(context, movement, movement.isForOrder ? null : 0);
  offsetIfCounted(context, movement, at);
  return id;
}

export function getAvailableQty(context: BusinessContext, key: StockKey): number {
  return findStockTotals(context, key)?.available ?? 0;
}
