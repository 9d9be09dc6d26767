import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {RequestContext} from '../../context.ts';
import {getPartitionName} from '../../domain/protocol.ts';
import {getLastVersion} from '../../feed/changes.ts';
import {presentRecord, type Collection} from '../../feed/collection.ts';
import {listLocations} from '../locations/queries.ts';
import {createInitialCursor, formatCursor, parseCursor, type Cursor} from './cursor.ts';
import {countChanges, listChanges, type Change} from './queries.ts';
import type {PartitionPage, PullResponse} from './schemas.ts';

const RECORDS_PER_PULL = 1000;
/** Bounds the time for which a pull blocks other requests. A pull of fewer changes reads one snapshot. */
const CHANGES_PER_BATCH = 200;

interface Partition {
  name: string;
  collection: Collection;
}

/** The position of the device in one partition. */
interface Backlog extends Partition {
  cursor: Cursor;
  isReset: boolean;
  changeCount: number;
}

interface Pull {
  context: RequestContext;
  /** The last version at the start. A record that changes during the pull is left to the next one. */
  maxVersion: number;
  /** The number of changes read since the last yield to the event loop. */
  batchSize: number;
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

/** Sorted by the number of waiting changes, fewest first. */
function listBacklogs(context: RequestContext, cursors: Record<string, string>): Backlog[] {
  const initialCursor = createInitialCursor(context);
  return listReadablePartitions(context)
    .map(partition => {
      const sentCursor = parseCursor(cursors[partition.name]);
      const cursor = sentCursor?.scope === initialCursor.scope ? sentCursor : initialCursor;
      const changeCount = countChanges(context, partition.name, cursor.version);
      return {...partition, cursor, isReset: cursor === initialCursor, changeCount};
    })
    .toSorted((left, right) => left.changeCount - right.changeCount);
}

function addChangeToPage(
  context: RequestContext,
  {collection, cursor}: Backlog,
  page: PartitionPage,
  change: Change,
): void {
  const record = collection.findRecord(context, change.recordId);
  const visibleRecord = record && presentRecord(context, collection, record, change.version);
  if (visibleRecord) {
    page.records.push(visibleRecord as PartitionPage['records'][number]);
  } else if (cursor.version > 0 && (!record || collection.wasVisible?.(context, record))) {
    page.deletedIds.push(change.recordId);
  }
}

/** Reads the backlog's changes up to `recordLimit` records. `changeCount` also counts those that add no record. */
async function readPage(pull: Pull, backlog: Backlog, recordLimit: number) {
  const {name: partitionName, collection, cursor, isReset} = backlog;
  const query = {
    partitionName,
    maxVersion: pull.maxVersion,
    historyStart: cursor.historyStart,
    openCondition: collection.openCondition,
  };
  const page: PartitionPage = {records: [], deletedIds: [], isReset, version: cursor.version};
  let changeCount = 0;
  while (changeCount < backlog.changeCount && page.records.length < recordLimit) {
    if (pull.batchSize === CHANGES_PER_BATCH) {
      await yieldToEventLoop();
      pull.batchSize = 0;
    }
    const limit = Math.min(CHANGES_PER_BATCH - pull.batchSize, recordLimit - page.records.length);
    const changes = listChanges(pull.context, {...query, afterVersion: page.version}, limit);
    if (changes.length === 0) {
      break;
    }
    for (const change of changes) {
      if (change.isSynced) {
        addChangeToPage(pull.context, backlog, page, change);
      }
      page.version = change.version;
    }
    changeCount += changes.length;
    pull.batchSize += changes.length;
  }
  return {page, changeCount};
}

/** Shares a page evenly between the partitions, so that a large catalog delays no other collection. */
export async function pullChanges(context: RequestContext, cursors: Record<string, string>): Promise<PullResponse> {
  const response: PullResponse = {
    cursors: {},
    hasMore: false,
    remainingCount: 0,
    incompletePartitions: [],
    changes: {},
  };
  const pull = {context, maxVersion: getLastVersion(context.database), batchSize: 0};
  const backlogs = listBacklogs(context, cursors);
  let capacity = RECORDS_PER_PULL;
  for (const [index, backlog] of backlogs.entries()) {
    const {page, changeCount} = await readPage(pull, backlog, Math.ceil(capacity / (backlogs.length - index)));
    capacity -= page.records.length;
    response.cursors[backlog.name] = formatCursor({...backlog.cursor, version: page.version});
    if (page.isReset || changeCount > 0) {
      response.changes[backlog.name] = page;
    }
    if (changeCount < backlog.changeCount) {
      response.hasMore = true;
      response.remainingCount += backlog.changeCount - changeCount;
      response.incompletePartitions.push(backlog.name);
    }
  }
  return response;
}
