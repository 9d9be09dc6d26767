import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {CommEntry} from './schemas.ts';

export function findCommEntry(context: BusinessContext, id: string): CommEntry | undefined {
  return context.database.findRow(
    `SELECT id, customer_id AS customerId, channel, summary, delivery_status AS deliveryStatus,
       occurred_at AS at, user_id AS "by"
     FROM comm_entries WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function listCommEntryPositions(context: BusinessContext, customerId: string, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM comm_entries
     WHERE customer_id = ? AND business_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?`,
    [customerId, context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}

export function insertCommEntry(context: BusinessContext, entry: CommEntry): void {
  context.database.run(
    `INSERT INTO comm_entries (id, business_id, customer_id, channel, summary, delivery_status, occurred_at, user_id)
     VALUES (@id, @businessId, @customerId, @channel, @summary, @deliveryStatus, @at, @by)`,
    {...entry, businessId: context.businessId},
  );
  recordChange(context, 'commEntries', entry.id);
}

export function updateDeliveryStatus(context: BusinessContext, id: string, deliveryStatus: 'sent' | 'failed'): void {
  context.database.run('UPDATE comm_entries SET delivery_status = ? WHERE id = ? AND business_id = ?', [
    deliveryStatus,
    id,
    context.businessId,
  ]);
  recordChange(context, 'commEntries', id);
}
