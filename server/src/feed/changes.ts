import type {BusinessContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {getPartitionName} from '../domain/protocol.ts';

/** Gives the record a new version in the change feed. Call it whenever any part of the record changes. */
export function recordChange(
  context: BusinessContext,
  collectionName: string,
  recordId: string,
  locationId?: string,
): void {
  context.database.run(
    'INSERT OR REPLACE INTO changes (business_id, partition_name, record_id, changed_at) VALUES (?, ?, ?, ?)',
    [context.businessId, getPartitionName(collectionName, locationId), recordId, context.now],
  );
  context.changes.push({collectionName, recordId});
}

/** Returns 0 for a record that is not in the change feed. */
export function getRecordVersion(context: BusinessContext, partitionName: string, recordId: string): number {
  const row = context.database.findRow<{version: number}>(
    'SELECT version FROM changes WHERE record_id = ? AND partition_name = ?',
    [recordId, partitionName],
  );
  return row?.version ?? 0;
}

export function getLastVersion(database: Database): number {
  return database.getRow<{version: number}>('SELECT coalesce(max(version), 0) AS version FROM changes').version;
}
