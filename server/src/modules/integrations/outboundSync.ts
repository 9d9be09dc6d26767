import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {z} from 'zod';
import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {nameSchema} from '../../http/schemas.ts';
import {runTransaction} from '../../transaction.ts';
import {buildCustomerItems, buildOrderItems} from './accountingItems.ts';
import {callConnection} from './connections.ts';
import {buildProductItems, buildStockItems} from './posItems.ts';
import type {SyncKind, SyncResource} from './schemas.ts';
import {
  enqueueSyncItem,
  findExternalId,
  findSyncState,
  finishSyncRecord,
  hasExternalId,
  listChangesAfter,
  listPendingRecords,
  updateExternalId,
  updateSyncState,
  type PendingRecord,
  type SyncItem,
} from './syncQueries.ts';

const CHANGE_PAGE_SIZE = 200;
const BATCH_SIZE = 100;
const MAX_ERROR_LENGTH = 500;

type ItemBuilder = (context: BusinessContext, recordId: string) => SyncItem[];

const ITEM_BUILDERS_BY_COLLECTION: Record<SyncKind, Partial<Record<string, ItemBuilder>>> = {
  pos: {products: buildProductItems, stock: buildStockItems},
  accounting: {customers: buildCustomerItems, orders: buildOrderItems},
};

/** In dependency order: a record is sent after the records that it refers to. */
const OUTBOUND_RESOURCES: Record<SyncKind, SyncResource[]> = {
  pos: ['products', 'stock'],
  accounting: ['customers', 'invoices', 'credits', 'payments'],
};

const batchResponseSchema = z.object({
  results: z.array(z.object({id: z.string(), externalId: nameSchema.nullish(), error: z.string().nullish()})),
});

/** Returns the number of changes read. */
function enqueueChangePage(context: BusinessContext, kind: SyncKind): number {
  const state = findSyncState(context, kind);
  const changes = state ? listChangesAfter(context, state.feedVersion, CHANGE_PAGE_SIZE) : [];
  for (const {partitionName, recordId} of changes) {
    const [collectionName = ''] = partitionName.split('.');
    for (const item of ITEM_BUILDERS_BY_COLLECTION[kind][collectionName]?.(context, recordId) ?? []) {
      enqueueSyncItem(context, kind, item);
    }
  }
  updateSyncState(context, kind, {feedVersion: changes.at(-1)?.version});
  return changes.length;
}

/** Queues every record that changed since the last run, yielding to other requests between pages. */
export async function enqueueChangedRecords(context: BusinessContext, kind: SyncKind): Promise<void> {
  while (context.database.runInTransaction(() => enqueueChangePage(context, kind)) === CHANGE_PAGE_SIZE) {
    await setImmediate();
  }
}

function buildRequestItem(context: BusinessContext, resource: SyncResource, record: PendingRecord): object {
  const payload: object = JSON.parse(record.payload);
  return hasExternalId(resource)
    ? {...payload, externalId: findExternalId(context, resource, record.recordId)}
    : payload;
}

async function sendBatch(
  context: BusinessContext,
  kind: SyncKind,
  resource: SyncResource,
  records: PendingRecord[],
): Promise<void> {
  const {results} = await callConnection(context, kind, {
    path: `/${resource}`,
    body: {items: records.map(record => buildRequestItem(context, resource, record))},
    // The receiver deduplicates by item id, because a retried batch may hold other items.
    idempotencyKey: randomUUID(),
    responseSchema: batchResponseSchema,
  });
  runTransaction(context, () => {
    for (const record of records) {
      const result = results.find(({id}) => id === record.recordId);
      if (!result) {
        throw new ConnectionError('malformed_response', `The response has no result for id=${record.recordId}`);
      }
      finishSyncRecord(context, record.id, result.error?.slice(0, MAX_ERROR_LENGTH) || null);
      if (result.externalId && hasExternalId(resource)) {
        updateExternalId(context, resource, record.recordId, result.externalId);
      }
    }
  });
}

/** Returns `false` when no record was pending. */
export async function sendNextBatch(context: BusinessContext, kind: SyncKind): Promise<boolean> {
  for (const resource of OUTBOUND_RESOURCES[kind]) {
    const records = listPendingRecords(context, resource, BATCH_SIZE);
    if (records.length > 0) {
      await sendBatch(context, kind, resource, records);
      return true;
    }
  }
  return false;
}
