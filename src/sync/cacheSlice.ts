import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {PartitionPage, PullResponse} from '../services/api.generated';
import type {RecordsById, VersionedRecord} from './records';

export interface Partition {
  cursor?: string;
  /** The highest version that pulls have covered. */
  version: number;
  /** True once the first sync of this partition has finished. */
  isComplete: boolean;
  records: RecordsById;
}

/** By partition name. The reducer copies by hand because Immer is slow on 20,000 keys. */
export type CacheState = Readonly<Record<string, Partition>>;

export const partitionLoaded = createAction<{name: string; partition: Partition}>('cache/partitionLoaded');
export const changesPulled = createAction<PullResponse>('cache/changesPulled');
export const recordsReceived = createAction<{partitionName: string; records: VersionedRecord[]}>(
  'cache/recordsReceived',
);

const EMPTY_PARTITION: Partition = {version: 0, isComplete: false, records: {}};

/** A lower version never replaces a higher one. Returns `records` itself when nothing changes. */
function mergeRecords(
  records: RecordsById,
  incoming: readonly VersionedRecord[],
  deletedIds: readonly string[] = [],
): RecordsById {
  const newerRecords = incoming.filter(record => record.version > (records[record.id]?.version ?? -1));
  const removedIds = deletedIds.filter(id => id in records);
  if (newerRecords.length === 0 && removedIds.length === 0) {
    return records;
  }
  const merged = {...records};
  newerRecords.forEach(record => (merged[record.id] = record));
  removedIds.forEach(id => delete merged[id]);
  return merged;
}

function applyPage(cached: Partition, page: PartitionPage | undefined, cursor: string, hasMore: boolean): Partition {
  const partition = page?.isReset && cached.cursor !== undefined ? EMPTY_PARTITION : cached;
  const isComplete = partition.isComplete || !hasMore;
  if (!page) {
    return isComplete === partition.isComplete ? partition : {...partition, isComplete};
  }
  // A first page has no tombstones. Of the records that came from responses, it replaces those that it covers.
  const keptRecords =
    partition.version === 0
      ? Object.fromEntries(Object.entries(partition.records).filter(([, record]) => record.version > page.version))
      : partition.records;
  return {
    cursor,
    isComplete,
    version: page.version,
    records: mergeRecords(keptRecords, page.records, page.deletedIds),
  };
}

function applyPull(cache: CacheState, {cursors, changes, incompletePartitions}: PullResponse): CacheState {
  const partitions = Object.entries(cursors).map(
    ([name, cursor]) =>
      [
        name,
        applyPage(cache[name] ?? EMPTY_PARTITION, changes[name], cursor, incompletePartitions.includes(name)),
      ] as const,
  );
  const isUnchanged =
    partitions.length === Object.keys(cache).length &&
    partitions.every(([name, partition]) => partition === cache[name]);
  return isUnchanged ? cache : Object.fromEntries(partitions);
}

export function cacheReducer(cache: CacheState = {}, action: UnknownAction): CacheState {
  if (changesPulled.match(action)) {
    return applyPull(cache, action.payload);
  }
  if (partitionLoaded.match(action)) {
    const {name, partition} = action.payload;
    const records = mergeRecords(partition.records, Object.values(cache[name]?.records ?? {}));
    return {...cache, [name]: records === partition.records ? partition : {...partition, records}};
  }
  if (recordsReceived.match(action)) {
    const partition = cache[action.payload.partitionName] ?? EMPTY_PARTITION;
    const records = mergeRecords(partition.records, action.payload.records);
    return records === partition.records ? cache : {...cache, [action.payload.partitionName]: {...partition, records}};
  }
  return cache;
}
