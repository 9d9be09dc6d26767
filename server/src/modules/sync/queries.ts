import type {BusinessContext} from '../../context.ts';

export interface ChangeQuery {
  partitionName: string;
  afterVersion: number;
  maxVersion: number;
  historyStart: string;
  openCondition: string | undefined;
}

export interface Change {
  recordId: string;
  version: number;
  /** 0 for a closed record whose last change is before `historyStart`. */
  isSynced: number;
}

const FROM_CHANGES = `FROM changes
  WHERE business_id = @businessId AND partition_name = @partitionName AND version > @afterVersion`;

export function getDatabaseEpoch(context: BusinessContext): string {
  return context.database.getRow<{epoch: string}>('SELECT epoch FROM database_epoch').epoch;
}

export function countChanges(context: BusinessContext, partitionName: string, afterVersion: number): number {
  return context.database.getRow<{changeCount: number}>(`SELECT count(*) AS changeCount ${FROM_CHANGES}`, {
    partitionName,
    afterVersion,
    businessId: context.businessId,
  }).changeCount;
}

export function listChanges(context: BusinessContext, query: ChangeQuery, limit: number): Change[] {
  const isSynced = query.openCondition
    ? `CASE WHEN changed_at >= @historyStart THEN 1 ELSE ${query.openCondition} END`
    : '1';
  return context.database.listRows(
    `SELECT record_id AS recordId, version, ${isSynced} AS isSynced ${FROM_CHANGES}
     AND version <= @maxVersion ORDER BY version LIMIT @limit`,
    {...query, limit, businessId: context.businessId},
  );
}
