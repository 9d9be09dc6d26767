import type {BusinessContext} from '../../context.ts';

export interface ChangeQuery {
  partitionName: string;
  afterVersion: number;
  historyStart: string;
  openCondition: string | undefined;
}

export function getDatabaseEpoch(context: BusinessContext): string {
  return context.database.getRow<{epoch: string}>('SELECT epoch FROM database_epoch').epoch;
}

function buildChangeCondition(query: ChangeQuery): string {
  return `business_id = @businessId AND partition_name = @partitionName AND version > @afterVersion
    ${query.openCondition ? `AND (changed_at >= @historyStart OR ${query.openCondition})` : ''}`;
}

export function countChanges(context: BusinessContext, query: ChangeQuery): number {
  return context.database.getRow<{changeCount: number}>(
    `SELECT count(*) AS changeCount FROM changes WHERE ${buildChangeCondition(query)}`,
    {...query, businessId: context.businessId},
  ).changeCount;
}

export function listChanges(
  context: BusinessContext,
  query: ChangeQuery,
  limit: number,
): {recordId: string; version: number}[] {
  return context.database.listRows(
    `SELECT record_id AS recordId, version FROM changes WHERE ${buildChangeCondition(query)} ORDER BY version LIMIT @limit`,
    {...query, limit, businessId: context.businessId},
  );
}
