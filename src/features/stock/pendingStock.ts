import {createSelector} from '@reduxjs/toolkit';
import {sumDecimals} from '../../../server/src/domain/decimal';
import type {RootState} from '../../store';
import {COMMAND_DEFINITIONS} from '../records/selectors';

const selectPendingDeltas = createSelector([(state: RootState) => state.outbox], entries =>
  entries
    .filter(entry => entry.status !== 'rejected')
    .flatMap(({type, payload}) => COMMAND_DEFINITIONS.get(type)?.getStockDeltas?.(payload) ?? []),
);

/** What the queued commands will add to on hand at `locationId`, or at every location when it is `null`. */
export function selectPendingStockDelta(state: RootState, productId: string, locationId: string | null): number {
  return sumDecimals(
    selectPendingDeltas(state)
      .filter(pending => pending.productId === productId && (locationId === null || pending.locationId === locationId))
      .map(pending => pending.delta),
  );
}
