import type {BusinessContext} from '../../context.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {getLocation} from '../locations/service.ts';
import {deletePasswordReset} from '../passwordResets/queries.ts';
import {
  deleteUserSessions,
  findCredentials,
  findUser,
  insertUser,
  listUsers,
  saveUser,
  updatePasswordHash,
  type NewUser,
} from './queries.ts';
import type {UpdateUserInput, User} from './schemas.ts';

export function getUser(context: BusinessContext, id: string): User {
  return requireRecord(findUser(context, id), 'users', id);
}

export function assertEmailUnused(context: BusinessContext, email: string): void {
  if (findCredentials(context.database, email)) {
    throw new ApiError(409, 'email_taken', `email=${email} already has an account`);
  }
}

export function createUser(context: BusinessContext, user: NewUser): void {
  assertEmailUnused(context, user.email);
  insertUser(context, user);
}

function assertActiveAdminExists(context: BusinessContext): void {
  if (!listUsers(context).some(user => user.role === 'admin' && user.isActive)) {
    throw new ApiError(409, 'last_admin', `businessId=${context.businessId} must keep one active Admin`);
  }
}

function revokeAccess(context: BusinessContext, userId: string, keptSessionId?: string): void {
  deleteUserSessions(context, userId, keptSessionId);
  deletePasswordReset(context.database, userId);
}

export function updateUser(context: BusinessContext, id: string, input: UpdateUserInput): string {
  const user = {...getUser(context, id), ...input};
  user.locationIds.forEach(locationId => getLocation(context, locationId));
  saveUser(context, user);
  assertActiveAdminExists(context);
  if (!user.isActive) {
    revokeAccess(context, id);
  }
  return id;
}

/** Also revokes the user's reset link and every session except `keptSessionId`. */
export function replacePassword(
  context: BusinessContext,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): void {
  updatePasswordHash(context, userId, passwordHash);
  revokeAccess(context, userId, keptSessionId);
}
