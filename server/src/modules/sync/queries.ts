import type {BusinessContext} from '../../context.ts';

export interface ChangeQuery {
  partitionName: string;
  afterVersion: number;
  historyStart: string;
  openCondition: string | undefined;
  limit: number;
}

export function getDatabaseEpoch(context: BusinessContext): string {
  return context.database.getRow<{epoch: string}>('SELECT epoch FROM database_epoch').epoch;
}

export function listChanges(context: BusinessContext, query: ChangeQuery): {recordId: string; version: number}[] {
  return context.database.listRows(
    `SELECT record_id AS recordId, version FROM changes
     WHERE business_id = @businessId AND partition_name = @partitionName AND version > @afterVersion
       ${query.openCondition ? `AND (changed_at >= @historyStart OR ${query.openCondition})` : ''}
     ORDER BY version LIMIT @limit`,
    {...query, businessId: context.businessId},
  );
}
