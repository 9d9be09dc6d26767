import type {BusinessContext} from '../../context.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {findCredentials, findUser, insertUser, type NewUser} from './queries.ts';
import type {User} from './schemas.ts';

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
