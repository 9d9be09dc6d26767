import {verify} from '@node-rs/argon2';
import type {RequestContext} from '../../context.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {recordChange} from '../../feed/changes.ts';
import {createFieldError, createNotFoundError} from '../../http/apiError.ts';
import {runTransaction} from '../../transaction.ts';
import {deleteSession, findSessionUserId} from '../sessions/queries.ts';
import {hashPassword, SESSION_IDLE_DAYS} from '../sessions/service.ts';
import {findCredentials, saveUser} from '../users/queries.ts';
import {getUser, replacePassword} from '../users/service.ts';
import {listDevicesUsedSince} from './queries.ts';
import type {ChangePasswordInput, SignedInDevice} from './schemas.ts';

export function updateProfile(context: RequestContext, name: string): string {
  saveUser(context, {...getUser(context, context.user.id), name});
  return context.user.id;
}

export async function changePassword(context: RequestContext, input: ChangePasswordInput): Promise<void> {
  const credentials = findCredentials(context.database, getUser(context, context.user.id).email);
  if (!credentials || !(await verify(credentials.passwordHash, input.currentPassword))) {
    throw createFieldError('currentPassword', 'Does not match the stored password', 'wrong_password');
  }
  const passwordHash = await hashPassword(input.newPassword);
  runTransaction(context, () => replacePassword(context, context.user.id, passwordHash, context.user.sessionId));
}

export function listSignedInDevices(context: RequestContext): SignedInDevice[] {
  return listDevicesUsedSince(context, addDaysToTime(context.now, -SESSION_IDLE_DAYS));
}

export function signOutDevice(context: RequestContext, sessionId: string): void {
  if (findSessionUserId(context.database, sessionId) !== context.user.id) {
    throw createNotFoundError('sessions', sessionId);
  }
  runTransaction(context, () => {
    deleteSession(context.database, sessionId);
    // A commit with a change closes the sockets of revoked sessions.
    recordChange(context, 'users', context.user.id);
  });
}
