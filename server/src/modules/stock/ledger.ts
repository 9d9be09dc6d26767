import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {addToStockLevel, findStockLevel, insertMovement, type StockKey} from './queries.ts';
import type {StockMovement} from './schemas.ts';

export type NewMovement = StockKey &
  Pick<StockMovement, 'delta' | 'reason'> &
  Partial<Pick<StockMovement, 'id' | 'refId' | 'lot' | 'note' | 'at'>>;

/** The only writer of `onHand`, which therefore always equals the sum of the movements. Returns the movement's id. */
export function postMovement(context: BusinessContext, movement: NewMovement): string {
  const {id = createId(), refId = null, lot = null, note = '', at = context.now} = movement;
  insertMovement(context, {...movement, id, refId, lot, note, at, by: context.user?.id ?? null});
  addToStockLevel(context, movement, {onHand: movement.delta});
  return id;
}

export function getAvailableQty(context: BusinessContext, key: StockKey): number {
  return findStockLevel(context, key)?.available ?? 0;
}
