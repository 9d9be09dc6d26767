import type {BusinessContext} from '../../context.ts';
import type {Database, StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {Invite} from './schemas.ts';

export type StoredInvite = Omit<Invite, 'link' | 'isEmailed'>;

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

export function updateInviteToken(context: BusinessContext, invite: StoredInvite, tokenHash: string): void {
  context.database.run('UPDATE invites SET token_hash = ?, expires_at = ? WHERE id = ? AND business_id = ?', [
    tokenHash,
    invite.expiresAt,
    invite.id,
    context.businessId,
  ]);
  recordChange(context, 'invites', invite.id);
}

export function findPendingInviteId(context: BusinessContext, email: string): string | undefined {
  return context.database.findRow<{id: string}>(
    `SELECT id FROM invites WHERE business_id = ? AND email = ? AND status = 'pending'`,
    [context.businessId, email],
  )?.id;
}

export function listPendingInvitePositions(context: BusinessContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM invites
     WHERE business_id = ? AND status = 'pending' AND rowid < ? ORDER BY rowid DESC LIMIT ?`,
    [context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}
