import type {BusinessContext} from '../../context.ts';
import type {ConnectionError} from '../../gateways/connectionError.ts';
import {updateLastError, updateLastSync} from './queries.ts';
import type {GatewayResource} from './schemas.ts';

export interface GatewayLogEntry {
  resource: GatewayResource;
  /** A later outcome with the same `resource` and `recordId` replaces the entry. */
  recordId: string;
  label: string;
  /** A refused event, kept for a retry. */
  payload?: unknown;
}

function upsertLogEntry(context: BusinessContext, entry: GatewayLogEntry, error: ConnectionError | null): void {
  context.database.run(
    `INSERT INTO sync_records
       (business_id, kind, resource, record_id, label, payload, status, error, error_code, updated_at)
     VALUES (@businessId, 'payment', @resource, @recordId, @label, @payload, @status, @error, @errorCode, @now)
     ON CONFLICT DO UPDATE SET label = @label, payload = @payload, status = @status, error = @error,
       error_code = @errorCode, updated_at = @now`,
    {
      ...entry,
      payload: JSON.stringify(entry.payload ?? null),
      businessId: context.businessId,
      status: error ? 'failed' : 'synced',
      error: error?.message ?? null,
      errorCode: error?.code ?? null,
      now: context.now,
    },
  );
}

/** Logs `entry`, sets the payment connection's last sync and clears its last error. */
export function logGatewaySuccess(context: BusinessContext, entry: GatewayLogEntry): void {
  upsertLogEntry(context, entry, null);
  updateLastSync(context, 'payment');
}

/** Logs `entry` as failed and sets the payment connection's last error. */
export function logGatewayFailure(context: BusinessContext, entry: GatewayLogEntry, error: ConnectionError): void {
  upsertLogEntry(context, entry, error);
  updateLastError(context, 'payment', error);
}
