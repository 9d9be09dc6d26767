import type {BusinessContext, RequestContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {StockKey} from '../stock/queries.ts';
import type {Notification} from './schemas.ts';

function recordChanges(context: BusinessContext, rows: readonly {id: string}[]): void {
  rows.forEach(({id}) => recordChange(context, 'notifications', id));
}

export function findNotification(context: BusinessContext, id: string): Notification | undefined {
  const row = context.database.findRow<StoredRow<Notification, never, 'details'>>(
    `SELECT id, user_id AS userId, kind, location_id AS locationId, record_id AS recordId, details,
       created_at AS createdAt, read_at AS readAt
     FROM notifications WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row && {...row, details: JSON.parse(row.details)};
}

export function listNotificationPositions(context: RequestContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    'SELECT id, rowid AS cursor FROM notifications WHERE user_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?',
    [context.user.id, parseRowidCursor(query.cursor), query.limit],
  );
}

export function insertNotification(context: BusinessContext, notification: Omit<Notification, 'readAt'>): void {
  context.database.run(
    `INSERT INTO notifications (id, business_id, user_id, location_id, kind, record_id, details, created_at)
     VALUES (@id, @businessId, @userId, @locationId, @kind, @recordId, @details, @createdAt)`,
    {...notification, businessId: context.businessId, details: JSON.stringify(notification.details)},
  );
  recordChange(context, 'notifications', notification.id);
}

export function deleteRecordNotifications(context: BusinessContext, userId: string, recordId: string): void {
  const sql = 'DELETE FROM notifications WHERE user_id = ? AND record_id = ? RETURNING id';
  recordChanges(context, context.database.listRows(sql, [userId, recordId]));
}

export function updateReadAt(context: RequestContext, id: string, includesEarlier: boolean, readAt: string): void {
  const rows = context.database.listRows<{id: string}>(
    `UPDATE notifications SET read_at = @readAt
     WHERE user_id = @userId AND read_at IS NULL
       AND (id = @id OR (@includesEarlier AND rowid < (SELECT rowid FROM notifications WHERE id = @id)))
     RETURNING id`,
    {id, readAt, userId: context.user.id, includesEarlier: Number(includesEarlier)},
  );
  recordChanges(context, rows);
}

/** Stores `state` and returns the one before it. The empty string is the initial state and needs no row. */
export function exchangeState({database}: BusinessContext, recordId: string, topic: string, state: string): string {
  const key = [recordId, topic];
  const previousState =
    database.findRow<{state: string}>('SELECT state FROM notification_states WHERE record_id = ? AND topic = ?', key)
      ?.state ?? '';
  if (state !== previousState) {
    database.run('INSERT OR REPLACE INTO notification_states (record_id, topic, state) VALUES (?, ?, ?)', [
      ...key,
      state,
    ]);
  }
  return previousState;
}

/** Reads less than `findStockLevel`, because it runs for every stock movement. */
export function findStockAvailability(
  context: BusinessContext,
  key: StockKey,
): {available: number; reorderPoint: number | null} | undefined {
  return context.database.findRow(
    `SELECT (on_hand - reserved) / 1e4 AS available, reorder_point / 1e4 AS reorderPoint
     FROM stock_levels WHERE product_id = @productId AND location_id = @locationId`,
    key,
  );
}

/** A token names one installation, so it moves to the user who registered it last. */
export function savePushToken({database, businessId, user}: RequestContext, pushToken: string | null): void {
  database.run('UPDATE users SET push_token = NULL WHERE business_id = ? AND push_token = ?', [businessId, pushToken]);
  database.run('UPDATE users SET push_token = ? WHERE id = ?', [pushToken, user.id]);
}
