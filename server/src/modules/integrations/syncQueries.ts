import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {IntegrationKind, SyncKind, SyncLogEntry, SyncLogQuery, SyncResource} from './schemas.ts';

export interface SyncItem {
  resource: SyncResource;
  /** Names the record in the log. */
  label: string;
  payload: {id: string} & Record<string, unknown>;
}

export interface PendingRecord {
  id: number;
  recordId: string;
  payload: string;
}

export interface SyncState {
  feedVersion: number;
  salesCursor: string | null;
  consecutiveFailureCount: number;
}

export interface FeedChange {
  version: number;
  partitionName: string;
  recordId: string;
}

export function findSyncState(context: BusinessContext, kind: IntegrationKind): SyncState | undefined {
  return context.database.findRow(
    `SELECT feed_version AS feedVersion, sales_cursor AS salesCursor, consecutive_failure_count AS consecutiveFailureCount
     FROM integrations WHERE business_id = ? AND kind = ?`,
    [context.businessId, kind],
  );
}

export function updateSyncState(context: BusinessContext, kind: IntegrationKind, fields: Partial<SyncState>): void {
  context.database.run(
    `UPDATE integrations SET feed_version = coalesce(?, feed_version), sales_cursor = coalesce(?, sales_cursor),
       consecutive_failure_count = coalesce(?, consecutive_failure_count)
     WHERE business_id = ? AND kind = ?`,
    [fields.feedVersion, fields.salesCursor, fields.consecutiveFailureCount, context.businessId, kind],
  );
}

/** NOT INDEXED selects a range scan on `version`; the partition index would read every row of the business. */
export function listChangesAfter(context: BusinessContext, version: number, limit: number): FeedChange[] {
  return context.database.listRows(
    `SELECT version, partition_name AS partitionName, record_id AS recordId FROM changes NOT INDEXED
     WHERE version > ? AND business_id = ? ORDER BY version LIMIT ?`,
    [version, context.businessId, limit],
  );
}

/** Queues a new or changed record. A counter sale that was posted is never queued again. */
export function enqueueSyncItem(context: BusinessContext, kind: SyncKind, item: SyncItem): void {
  context.database.run(
    `INSERT INTO sync_records (business_id, kind, resource, record_id, label, payload, status, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, 'pending', ?)
     ON CONFLICT DO UPDATE SET label = excluded.label, payload = excluded.payload, status = 'pending', error = NULL,
       updated_at = excluded.updated_at
     WHERE payload != excluded.payload AND (resource != 'sales' OR status = 'failed')`,
    [context.businessId, kind, item.resource, item.payload.id, item.label, JSON.stringify(item.payload), context.now],
  );
}

export function listPendingRecords(
  context: BusinessContext,
  resource: SyncLogEntry['resource'],
  limit: number,
): PendingRecord[] {
  return context.database.listRows(
    `SELECT id, record_id AS recordId, payload FROM sync_records INDEXED BY pending_sync_records
     WHERE business_id = ? AND resource = ? AND status = 'pending' ORDER BY id LIMIT ?`,
    [context.businessId, resource, limit],
  );
}

/** Marks a record as synced, or as failed when `error` is not `null`. */
export function finishSyncRecord(context: BusinessContext, id: number, error: string | null): void {
  context.database.run(
    'UPDATE sync_records SET status = ?, error = ?, updated_at = ? WHERE id = ? AND business_id = ?',
    [error === null ? 'synced' : 'failed', error, context.now, id, context.businessId],
  );
}

/** Queues the failed record with `id` again, or every failed record when `id` is `undefined`. */
export function requeueFailedRecords(context: BusinessContext, kind: IntegrationKind, id?: number): void {
  context.database.run(
    `UPDATE sync_records SET status = 'pending', error = NULL, error_code = NULL, updated_at = ?
     WHERE business_id = ? AND kind = ? AND status = 'failed' AND id = coalesce(?, id)`,
    [context.now, context.businessId, kind, id],
  );
}

/** Counter sales stay, so that a reconnection does not post them again. */
export function deleteOutboundRecords(context: BusinessContext, kind: IntegrationKind): void {
  context.database.run(`DELETE FROM sync_records WHERE business_id = ? AND kind = ? AND resource != 'sales'`, [
    context.businessId,
    kind,
  ]);
}

export function countSyncRecords(
  context: BusinessContext,
  kind: IntegrationKind,
  status: SyncLogEntry['status'],
): number {
  return context.database.getRow<{recordCount: number}>(
    'SELECT count(*) AS recordCount FROM sync_records WHERE business_id = ? AND kind = ? AND status = ?',
    [context.businessId, kind, status],
  ).recordCount;
}

export function listSyncLog(context: BusinessContext, kind: IntegrationKind, query: SyncLogQuery): SyncLogEntry[] {
  return context.database.listRows(
    `SELECT id, resource, label, status, error, error_code AS errorCode, updated_at AS updatedAt FROM sync_records
     WHERE business_id = ? AND kind = ? AND status = ? ORDER BY updated_at DESC, id DESC LIMIT ?`,
    [context.businessId, kind, query.status, query.limit],
  );
}

/** Keeps one job per business and type: the next run replaces the current one. */
export function replaceScheduledJob(context: BusinessContext, type: string, runAt: string): void {
  context.database.runInTransaction(() => {
    context.database.run(`DELETE FROM background_jobs WHERE status = 'pending' AND type = ? AND business_id = ?`, [
      type,
      context.businessId,
    ]);
    context.database.run(
      `INSERT INTO background_jobs (business_id, type, payload, status, run_at) VALUES (?, ?, 'null', 'pending', ?)`,
      [context.businessId, type, runAt],
    );
  });
}

const EXTERNAL_ID_TABLES = {products: 'products', invoices: 'orders'} as const;
export type ExternalIdResource = keyof typeof EXTERNAL_ID_TABLES;

export function hasExternalId(resource: SyncResource): resource is ExternalIdResource {
  return resource in EXTERNAL_ID_TABLES;
}

export function findExternalId(context: BusinessContext, resource: ExternalIdResource, id: string): string | null {
  const row = context.database.findRow<{externalId: string | null}>(
    `SELECT external_id AS externalId FROM ${EXTERNAL_ID_TABLES[resource]} WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row?.externalId ?? null;
}

export function updateExternalId(
  context: BusinessContext,
  resource: ExternalIdResource,
  id: string,
  externalId: string,
): void {
  const table = EXTERNAL_ID_TABLES[resource];
  const {changes} = context.database.run(
    `UPDATE ${table} SET external_id = @externalId
     WHERE id = @id AND business_id = @businessId AND external_id IS NOT @externalId`,
    {id, externalId, businessId: context.businessId},
  );
  if (changes > 0) {
    recordChange(context, table, id);
  }
}
