import type {RequestContext} from '../../context.ts';
import {getPartitionName} from '../../domain/protocol.ts';
import {findVisibleRecord, type Collection} from '../../feed/collection.ts';
import {listLocations} from '../locations/queries.ts';
import {createInitialCursor, formatCursor, parseCursor} from './cursor.ts';
import {countChanges, listChanges, type ChangeQuery} from './queries.ts';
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

function readPage(context: RequestContext, collection: Collection, query: ChangeQuery, limit: number) {
  const page: Omit<PartitionPage, 'isReset'> = {records: [], deletedIds: [], version: query.afterVersion};
  for (const {recordId, version} of limit > 0 ? listChanges(context, query, limit) : []) {
    const record = findVisibleRecord(context, collection, recordId, version);
    if (record) {
      page.records.push(record as PartitionPage['records'][number]);
    } else if (query.afterVersion > 0) {
      page.deletedIds.push(recordId);
    }
    page.version = version;
  }
  return page;
}

/** The position of the device in each partition, with the fewest waiting changes first. */
function listBacklogs(context: RequestContext, cursors: Record<string, string>) {
  const initialCursor = createInitialCursor(context);
  return listReadablePartitions(context)
    .map(({name, collection}) => {
      const sentCursor = parseCursor(cursors[name]);
      const cursor = sentCursor?.scope === initialCursor.scope ? sentCursor : initialCursor;
      const query = {
        partitionName: name,
        afterVersion: cursor.version,
        historyStart: cursor.historyStart,
        openCondition: collection.openCondition,
      };
      return {
        name,
        collection,
        cursor,
        query,
        isReset: cursor === initialCursor,
        changeCount: countChanges(context, query),
      };
    })
    .toSorted((left, right) => left.changeCount - right.changeCount);
}

/** Shares a page evenly between the partitions, so that a large catalog delays no other collection. */
export function pullChanges(context: RequestContext, cursors: Record<string, string>): PullResponse {
  const response: PullResponse = {
    cursors: {},
    hasMore: false,
    remainingCount: 0,
    incompletePartitions: [],
    changes: {},
  };
  const backlogs = listBacklogs(context, cursors);
  let capacity = RECORDS_PER_PULL;
  for (const [index, {name, collection, cursor, query, isReset, changeCount}] of backlogs.entries()) {
    const limit = Math.min(changeCount, Math.ceil(capacity / (backlogs.length - index)));
    const page = readPage(context, collection, query, limit);
    capacity -= limit;
    response.cursors[name] = formatCursor({...cursor, version: page.version});
    if (isReset || limit > 0) {
      response.changes[name] = {...page, isReset};
    }
    if (changeCount > limit) {
      response.hasMore = true;
      response.remainingCount += changeCount - limit;
      response.incompletePartitions.push(name);
    }
  }
  return response;
}
