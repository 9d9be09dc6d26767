import type {RequestContext} from '../../context.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {SESSION_IDLE_DAYS} from '../sessions/service.ts';
import type {SignedInDevice} from './schemas.ts';

/** Lists the caller's unexpired sessions: the current one, then the most recently used. */
export function listSignedInDevices({database, user, now}: RequestContext): SignedInDevice[] {
  return database
    .listRows<Omit<SignedInDevice, 'isCurrent'>>(
      `SELECT id, device_name AS deviceName, last_used_at AS lastUsedAt FROM sessions
       WHERE user_id = ? AND last_used_at >= ? ORDER BY id = ? DESC, last_used_at DESC`,
      [user.id, addDaysToTime(now, -SESSION_IDLE_DAYS), user.sessionId],
    )
    .map(session => ({...session, isCurrent: session.id === user.sessionId}));
}
