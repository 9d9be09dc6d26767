import type {BusinessContext} from '../../context.ts';
import type {ConnectionError} from '../../gateways/connectionError.ts';
import type {Integration, IntegrationKind} from './schemas.ts';

export interface IntegrationRow extends Pick<Integration, 'url' | 'lastSyncAt' | 'lastError' | 'lastErrorCode'> {
  encryptedSecret: string;
}

export function findIntegrationRow(context: BusinessContext, kind: IntegrationKind): IntegrationRow | undefined {
  return context.database.findRow(
    `SELECT url, encrypted_secret AS encryptedSecret, last_sync_at AS lastSyncAt, last_error AS lastError,
       last_error_code AS lastErrorCode
     FROM integrations WHERE business_id = ? AND kind = ?`,
    [context.businessId, kind],
  );
}

export function upsertIntegration(
  context: BusinessContext,
  kind: IntegrationKind,
  url: string | null,
  encryptedSecret: string,
): void {
  context.database.run(
    `INSERT INTO integrations (business_id, kind, url, encrypted_secret) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET url = excluded.url, encrypted_secret = excluded.encrypted_secret, last_error = NULL,
       last_error_code = NULL`,
    [context.businessId, kind, url, encryptedSecret],
  );
}

export function deleteIntegration(context: BusinessContext, kind: IntegrationKind): void {
  context.database.run('DELETE FROM integrations WHERE business_id = ? AND kind = ?', [context.businessId, kind]);
}

/** Sets the last error, or clears it when `error` is `null`. */
export function updateLastError(context: BusinessContext, kind: IntegrationKind, error: ConnectionError | null): void {
  context.database.run(
    'UPDATE integrations SET last_error_code = ?, last_error = ? WHERE business_id = ? AND kind = ?',
    [error?.code ?? null, error?.message ?? null, context.businessId, kind],
  );
}

export function updateLastSync(context: BusinessContext, kind: IntegrationKind): void {
  context.database.run(
    `UPDATE integrations SET last_sync_at = ?, last_error_code = NULL, last_error = NULL
     WHERE business_id = ? AND kind = ?`,
    [context.now, context.businessId, kind],
  );
}
