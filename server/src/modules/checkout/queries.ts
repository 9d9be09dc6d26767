import type {BusinessContext} from '../../context.ts';

export function findLastLookupTime(context: BusinessContext): string | null {
  const row = context.database.findRow<{lastLookupAt: string | null}>(
    `SELECT last_lookup_at AS lastLookupAt FROM integrations WHERE business_id = ? AND kind = 'payment'`,
    [context.businessId],
  );
  return row?.lastLookupAt ?? null;
}

export function updateLastLookupTime(context: BusinessContext): void {
  context.database.run(`UPDATE integrations SET last_lookup_at = ? WHERE business_id = ? AND kind = 'payment'`, [
    context.now,
    context.businessId,
  ]);
}

/** Includes failed checkouts, which the gateway may have created without its answer arriving. */
export function listCheckoutRequestIds(context: BusinessContext, startTime: string): string[] {
  return context.database
    .listRows<{id: string}>(
      `SELECT record_id AS id FROM sync_records WHERE business_id = ? AND resource = 'checkouts' AND updated_at >= ?`,
      [context.businessId, startTime],
    )
    .map(row => row.id);
}

export function isEventApplied(context: BusinessContext, eventId: string): boolean {
  const row = context.database.findRow(
    `SELECT 1 FROM sync_records WHERE business_id = ? AND resource = 'events' AND record_id = ? AND status = 'synced'`,
    [context.businessId, eventId],
  );
  return row !== undefined;
}
