import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import type {CommandDefinition, RecordReader} from '../../sync/command';
import {createOverlayBuilder} from '../../sync/overlay';
import type {CollectionName, RecordsById, RecordTypes} from '../../sync/records';
import {commandCreators} from '../commands';

export const COMMAND_DEFINITIONS: ReadonlyMap<string, CommandDefinition> = new Map(
  commandCreators.map(({definition}) => [definition.type, definition]),
);

export const selectOverlay = createSelector(
  [(state: RootState) => state.cache, (state: RootState) => state.outbox],
  createOverlayBuilder(COMMAND_DEFINITIONS),
);

/** The server's record with the queued commands applied. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collectionName: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  const record = id
    ? (selectOverlay(state)[collectionName]?.[id] ?? state.cache[collectionName]?.records[id])
    : undefined;
  return record as RecordTypes[Name] | undefined;
}

const NO_RECORDS: RecordsById = {};

const selectMergedRecords = createSelector(
  [
    (state: RootState, collectionName: string) => state.cache[collectionName]?.records ?? NO_RECORDS,
    (state: RootState, collectionName: string) => selectOverlay(state)[collectionName],
  ],
  (cached, pending) => Object.values(pending ? {...cached, ...pending} : cached),
);

/** Every record of a collection, in no particular order. The array keeps its identity until the collection changes. */
export function selectRecords<Name extends CollectionName>(
  state: RootState,
  collectionName: Name,
): readonly RecordTypes[Name][] {
  return selectMergedRecords(state, collectionName) as RecordTypes[Name][];
}

export function createRecordReader(state: RootState): RecordReader {
  return {find: (collectionName, id) => selectRecord(state, collectionName, id)};
}

export type LoadStatus = 'loading' | 'unavailable' | 'loaded';

/** `unavailable`: the first sync of the partition has not finished and the server is unreachable. */
export function selectLoadStatus(state: RootState, partitionName: string): LoadStatus {
  if (state.cache[partitionName]?.isComplete) {
    return 'loaded';
  }
  return state.syncStatus.isCacheLoaded && state.syncStatus.connection === 'offline' ? 'unavailable' : 'loading';
}

export type RecordSyncStatus = 'pending' | 'rejected';

const selectSyncStatusesById = createSelector([(state: RootState) => state.outbox], entries => {
  const statusesById = new Map<string, RecordSyncStatus>();
  for (const {status, writtenIds} of entries) {
    for (const id of writtenIds) {
      if (status !== 'acknowledged' && statusesById.get(id) !== 'rejected') {
        statusesById.set(id, status);
      }
    }
  }
  return statusesById;
});

export function selectRecordSyncStatus(state: RootState, id: string): RecordSyncStatus | undefined {
  return selectSyncStatusesById(state).get(id);
}

export function selectIsOffline(state: RootState): boolean {
  return state.syncStatus.connection === 'offline';
}
