import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import type {Partition} from '../../sync/cacheSlice';
import {listBlockedEntries, listDependentEntries, listNamedIds} from '../../sync/entryOrder';
import type {OutboxEntry} from '../../sync/outboxEntry';
import {selectOverlay} from '../records/selectors';

const selectEntries = (state: RootState) => state.outbox;

export const selectRejectedEntries = createSelector([selectEntries], entries =>
  entries.filter(entry => entry.status === 'rejected'),
);

export const selectBlockedEntries = createSelector([selectEntries], entries => new Set(listBlockedEntries(entries)));

/** The edits that exist only on this device. */
export const selectUnsentCount = createSelector(
  [selectEntries],
  entries => entries.filter(entry => entry.status !== 'acknowledged').length,
);

export function countRecords(partition: Partition | undefined): number {
  return Object.keys(partition?.records ?? {}).length;
}

export const selectIsCacheComplete = createSelector([(state: RootState) => state.cache], cache => {
  const partitions = Object.values(cache);
  return partitions.length > 0 && partitions.every(partition => partition.isComplete);
});

/** The progress of the first sync from 0 to 99, or `undefined` when none is running. */
export const selectFirstSyncPercent = createSelector(
  [(state: RootState) => state.cache, (state: RootState) => state.syncStatus.remainingCount, selectIsCacheComplete],
  (cache, remainingCount, isComplete) => {
    if (isComplete || remainingCount === 0) {
      return undefined;
    }
    const cachedCount = Object.values(cache).reduce((total, partition) => total + countRecords(partition), 0);
    return Math.floor((100 * cachedCount) / (cachedCount + remainingCount));
  },
);

export interface DiscardImpact {
  /** Later entries that need a record which only the discarded entries create. */
  discardedEntries: OutboxEntry[];
  /** Later entries that only waited, and are sent afterwards. */
  releasedEntries: OutboxEntry[];
}

export const selectDiscardImpact = createSelector(
  [selectEntries, selectOverlay, (_state: RootState, entry: OutboxEntry) => entry],
  (entries, overlay, discardedEntry): DiscardImpact => {
    const isCreatedBy = (entry: OutboxEntry, id: string) =>
      Object.values(overlay).some(records => records[id]?.version === 0) &&
      entries.find(candidate => candidate.writtenIds.includes(id)) === entry;
    const listCreatedIds = (entry: OutboxEntry) => entry.writtenIds.filter(id => isCreatedBy(entry, id));
    const lostIds = listCreatedIds(discardedEntry);
    const impact: DiscardImpact = {discardedEntries: [], releasedEntries: []};
    for (const entry of listDependentEntries(entries, [discardedEntry])) {
      if (listNamedIds(entry).some(id => lostIds.includes(id))) {
        impact.discardedEntries.push(entry);
        lostIds.push(...listCreatedIds(entry));
      } else {
        impact.releasedEntries.push(entry);
      }
    }
    return impact;
  },
);
