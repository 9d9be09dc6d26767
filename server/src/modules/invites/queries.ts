import type {BusinessContext} from '../../context.ts';
import type {Database, StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Invite} from './schemas.ts';

export type StoredInvite = Omit<Invite, 'link'>;

export function findStoredInvite(context: BusinessContext, id: string): StoredInvite | undefined {
  const row = context.database.findRow<StoredRow<StoredInvite, never, 'locationIds'>>(
    `SELECT id, email, role, location_ids AS locationIds, status, expires_at AS expiresAt
     FROM invites WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
  return row && {...row, locationIds: JSON.parse(row.locationIds)};
}

export function findInviteByToken(database: Database, tokenHash: string): {id: string; businessId: string} | undefined {
  return database.findRow('SELECT id, business_id AS businessId FROM invites WHERE token_hash = ?', [tokenHash]);
}

export function insertInvite(context: BusinessContext, invite: StoredInvite, tokenHash: string): void {
  context.database.run(
    `INSERT INTO invites (id, business_id, email, role, location_ids, token_hash, status, created_at, expires_at)
     VALUES (@id, @businessId, @email, @role, @locationIds, @tokenHash, @status, @now, @expiresAt)`,
    {
      ...invite,
      locationIds: JSON.stringify(invite.locationIds),
      tokenHash,
      businessId: context.businessId,
      now: context.now,
    },
  );
  recordChange(context, 'invites', invite.id);
}

export function updateInviteStatus(context: BusinessContext, id: string, status: Invite['status']): void {
  context.database.run('UPDATE invites SET status = ? WHERE id = ? AND business_id = ?', [
    status,
    id,
    context.businessId,
  ]);
  recordChange(context, 'invites', id);
}
