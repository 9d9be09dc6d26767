import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {RequestContext} from '../../context.ts';
import {getPartitionName} from '../../domain/protocol.ts';
import {getLastVersion} from '../../feed/changes.ts';
import {presentRecord, type Collection} from '../../feed/collection.ts';
import {encodeArray, encodeObject} from '../../http/encodedJson.ts';
import {listLocations} from '../locations/queries.ts';
import {createInitialCursor, formatCursor, parseCursor, type Cursor} from './cursor.ts';
import {countChanges, listChanges, type Change} from './queries.ts';
import type {PartitionPage, PullResponse} from './schemas.ts';

const RECORDS_PER_PULL = 1000;
/** Old closed records are skipped. A page skips a limited number, so that they do not delay the catalog. */
const MAX_CHANGES_PER_RECORD = 20;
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

/** Records are encoded as they are read. Objects that lived as long as a page would fill V8's old generation. */
type Page = Omit<PartitionPage, 'records'> & {records: string[]};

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
      const changeCount = cursor.remainingCount || countChanges(context, partition.name, cursor.version);
      return {...partition, cursor, isReset: cursor === initialCursor, changeCount};
    })
    .toSorted((left, right) => left.changeCount - right.changeCount);
}

function addChangeToPage(context: RequestContext, {collection, cursor}: Backlog, page: Page, change: Change): void {
  const record = collection.findRecord(context, change.recordId);
  const visibleRecord = record && presentRecord(context, collection, record, change.version);
  if (visibleRecord) {
    page.records.push(JSON.stringify(visibleRecord));
  } else if (cursor.version > 0 && (!record || collection.wasVisible?.(context, record))) {
    page.deletedIds.push(change.recordId);
  }
}

/** Reads up to `recordLimit` records, and counts the changes that follow them. */
async function readPage(pull: Pull, backlog: Backlog, recordLimit: number) {
  const {name: partitionName, collection, cursor, isReset} = backlog;
  const query = {
    partitionName,
    maxVersion: pull.maxVersion,
    historyStart: cursor.historyStart,
    openCondition: collection.openCondition,
  };
  const page: Page = {records: [], deletedIds: [], isReset, version: cursor.version};
  const changeLimit = Math.min(backlog.changeCount, recordLimit * MAX_CHANGES_PER_RECORD);
  let changeCount = 0;
  while (changeCount < changeLimit && page.records.length < recordLimit) {
    if (pull.batchSize === CHANGES_PER_BATCH) {
      await yieldToEventLoop();
      pull.batchSize = 0;
    }
    const limit = Math.min(CHANGES_PER_BATCH - pull.batchSize, recordLimit - page.records.length);
    const changes = listChanges(pull.context, {...query, afterVersion: page.version}, limit);
    if (changes.length === 0) {
      changeCount = backlog.changeCount;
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
  const isExhausted = changeCount > 0 && changeCount >= backlog.changeCount;
  const remainingCount = isExhausted
    ? countChanges(pull.context, partitionName, page.version)
    : backlog.changeCount - changeCount;
  return {page, remainingCount};
}

function encodePage({records, ...fields}: Page): string {
  return encodeObject({records: encodeArray(records)}, fields);
}

/**
 * Returns the JSON of a `PullResponse`. It shares its records evenly between the partitions, so that a
 * large catalog delays no other collection.
 */
export async function pullChanges(context: RequestContext, cursors: Record<string, string>): Promise<string> {
  const response: Omit<PullResponse, 'changes'> = {
    cursors: {},
    hasMore: false,
    remainingCount: 0,
    incompletePartitions: [],
  };
  const encodedPages: Record<string, string> = {};
  const pull = {context, maxVersion: getLastVersion(context.database), batchSize: 0};
  const backlogs = listBacklogs(context, cursors);
  let capacity = RECORDS_PER_PULL;
  for (const [index, backlog] of backlogs.entries()) {
    const {page, remainingCount} = await readPage(pull, backlog, Math.ceil(capacity / (backlogs.length - index)));
    capacity -= page.records.length;
    response.cursors[backlog.name] = formatCursor({...backlog.cursor, version: page.version, remainingCount});
    if (page.isReset || page.version > backlog.cursor.version) {
      encodedPages[backlog.name] = encodePage(page);
    }
    if (remainingCount > 0) {
      response.hasMore = true;
      response.remainingCount += remainingCount;
      response.incompletePartitions.push(backlog.name);
    }
  }
  return encodeObject({changes: encodeObject(encodedPages)}, response);
}
