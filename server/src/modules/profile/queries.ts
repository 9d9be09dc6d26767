import type {RequestContext} from '../../context.ts';
import type {SignedInDevice} from './schemas.ts';

/** Lists the caller's sessions: the current one, then the most recently used. */
export function listDevicesUsedSince({database, user}: RequestContext, time: string): SignedInDevice[] {
  return database
    .listRows<Omit<SignedInDevice, 'isCurrent'>>(
      `SELECT id, device_name AS deviceName, last_used_at AS lastUsedAt FROM sessions
       WHERE user_id = ? AND last_used_at >= ? ORDER BY id = ? DESC, last_used_at DESC`,
      [user.id, time, user.sessionId],
    )
    .map(session => ({...session, isCurrent: session.id === user.sessionId}));
}
