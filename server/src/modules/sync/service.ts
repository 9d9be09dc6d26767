import type {RequestContext} from '../../context.ts';
import {getPartitionName} from '../../domain/protocol.ts';
import {findVisibleRecord, type Collection} from '../../feed/collection.ts';
import {listLocations} from '../locations/queries.ts';
import {createInitialCursor, formatCursor, parseCursor, type Cursor} from './cursor.ts';
import {listChanges} from './queries.ts';
import type {PartitionPage, PullResponse} from './schemas.ts';

/** Bounds the time for which one pull blocks other requests. */
const RECORDS_PER_PULL = 1000;

interface Partition {
  name: string;
  collection: Collection;
}

function listReadablePartitions(context: RequestContext): Partition[] {
  const locationIds = listLocations(context).map(location => location.id);
  return context.runtime.modules
    .flatMap(serverModule => serverModule.collections ?? [])
    .filter(collection => collection.views[context.user.role])
    .flatMap(collection =>
      collection.getLocationId
        ? locationIds.map(locationId => ({name: getPartitionName(collection.name, locationId), collection}))
        : [{name: collection.name, collection}],
    );
}

function readPage(context: RequestContext, partition: Partition, cursor: Cursor, limit: number) {
  const changes = listChanges(context, {
    partitionName: partition.name,
    afterVersion: cursor.version,
    historyStart: cursor.historyStart,
    openCondition: partition.collection.openCondition,
    limit: limit + 1,
  });
  const page: Omit<PartitionPage, 'isReset'> = {records: [], deletedIds: [], version: cursor.version};
  for (const {recordId, version} of changes.slice(0, limit)) {
    const record = findVisibleRecord(context, partition.collection, recordId, version);
    if (record) {
      page.records.push(record as PartitionPage['records'][number]);
    } else if (cursor.version > 0) {
      page.deletedIds.push(recordId);
    }
    page.version = version;
  }
  return {page, changeCount: Math.min(changes.length, limit), hasMore: changes.length > limit};
}

export function pullChanges(context: RequestContext, cursors: Record<string, string>): PullResponse {
  const initialCursor = createInitialCursor(context);
  const response: PullResponse = {cursors: {}, hasMore: false, incompletePartitions: [], changes: {}};
  let remainingCount = RECORDS_PER_PULL;
  for (const partition of listReadablePartitions(context)) {
    const sentCursor = parseCursor(cursors[partition.name]);
    const cursor = sentCursor?.scope === initialCursor.scope ? sentCursor : initialCursor;
    const isReset = cursor === initialCursor;
    const {page, changeCount, hasMore} = readPage(context, partition, cursor, remainingCount);
    remainingCount -= changeCount;
    response.cursors[partition.name] = formatCursor({...cursor, version: page.version});
    if (isReset || changeCount > 0) {
      response.changes[partition.name] = {...page, isReset};
    }
    if (hasMore) {
      response.hasMore = true;
      response.incompletePartitions.push(partition.name);
    }
  }
  return response;
}
