import {createSelector} from '@reduxjs/toolkit';
import {sumDecimals} from '../../../server/src/domain/decimal';
import type {RootState} from '../../store';
import {COMMAND_DEFINITIONS} from '../records/selectors';

const selectPendingDeltas = createSelector([(state: RootState) => state.outbox], entries =>
  entries
    .filter(entry => entry.status !== 'rejected')
    .flatMap(({type, payload}) => COMMAND_DEFINITIONS.get(type)?.getStockDeltas?.(payload) ?? []),
);

/** What the queued commands will add to on hand at `locationIds`. */
export function selectPendingStockDelta(state: RootState, productId: string, locationIds: readonly string[]): number {
  const deltas = selectPendingDeltas(state)
    .filter(pending => pending.productId === productId && locationIds.includes(pending.locationId))
    .map(pending => pending.delta);
  return deltas.length > 0 ? sumDecimals(deltas) : 0;
}
