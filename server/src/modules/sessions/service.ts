import {hash, verify} from '@node-rs/argon2';
import {v7 as createId} from 'uuid';
import type {AuthenticatedUser, Runtime} from '../../context.ts';
import type {Database} from '../../database/database.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {ApiError} from '../../http/apiError.ts';
import {createRandomToken, deriveToken, hashToken} from '../../security/tokens.ts';
import {findCredentials, findUserById} from '../users/queries.ts';
import {signAccessToken, verifyAccessToken} from './accessTokens.ts';
import {
  deleteSession,
  findSessionByToken,
  findSessionUserId,
  insertRefreshToken,
  insertSession,
  updateSession,
  type Session,
} from './queries.ts';
import type {LoginInput, SessionTokens} from './schemas.ts';

export const SESSION_IDLE_DAYS = 90;

/** Uses argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Reads the user on every call, so that a role change or a deactivation applies to the next request. */
export function findSessionUser(database: Database, sessionId: string): AuthenticatedUser | undefined {
  const userId = findSessionUserId(database, sessionId);
  const user = userId === undefined ? undefined : findUserById(database, userId);
  return user?.isActive
    ? {id: user.id, businessId: user.businessId, role: user.role, locationIds: user.locationIds, sessionId}
    : undefined;
}

export async function authenticateAccessToken(runtime: Runtime, accessToken: string): Promise<AuthenticatedUser> {
  const sessionId = await verifyAccessToken(runtime, accessToken);
  const user = sessionId === undefined ? undefined : findSessionUser(runtime.database, sessionId);
  if (!user) {
    throw new ApiError(401, 'unauthenticated', 'The access token is missing, invalid or expired');
  }
  return user;
}

async function issueTokens(runtime: Runtime, session: Session, refreshToken: string): Promise<SessionTokens> {
  const user = findUserById(runtime.database, session.userId);
  if (!user?.isActive) {
    throw new ApiError(401, 'account_deactivated', `userId=${session.userId} is deactivated`);
  }
  return {accessToken: await signAccessToken(runtime, user, session.id), refreshToken, user};
}

export function startSession(runtime: Runtime, userId: string, deviceName = 'API client'): Promise<SessionTokens> {
  const {database} = runtime;
  const session = {id: createId(), userId, generation: 0, lastUsedAt: runtime.clock.now().toISOString()};
  const refreshToken = createRandomToken();
  database.runInTransaction(() => {
    insertSession(database, {...session, deviceName});
    insertRefreshToken(database, hashToken(refreshToken), session);
  });
  return issueTokens(runtime, session, refreshToken);
}

export async function logIn(runtime: Runtime, {email, password, deviceName}: LoginInput): Promise<SessionTokens> {
  const credentials = findCredentials(runtime.database, email);
  // An unknown email also costs one hash, so that timing does not reveal which accounts exist.
  const isMatch = await verify(credentials?.passwordHash ?? (await getDecoyHash()), password);
  if (!credentials || !isMatch) {
    throw new ApiError(401, 'invalid_credentials', 'email and password do not match an account');
  }
  return startSession(runtime, credentials.userId, deviceName);
}

let decoyHash: Promise<string> | undefined;

function getDecoyHash(): Promise<string> {
  decoyHash ??= hashPassword(createRandomToken());
  return decoyHash;
}

/**
 * Rotates the refresh token. The successor is derived from the token, so a repeat after a lost
 * response returns the same successor. An older token means theft and revokes the session.
 */
export function refreshSession(runtime: Runtime, refreshToken: string): Promise<SessionTokens> {
  const {database} = runtime;
  const now = runtime.clock.now().toISOString();
  const refusal = new ApiError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
  const session = findSessionByToken(database, hashToken(refreshToken));
  if (!session) {
    throw refusal;
  }
  if (session.tokenGeneration < session.generation - 1 || addDaysToTime(session.lastUsedAt, SESSION_IDLE_DAYS) < now) {
    deleteSession(database, session.id);
    throw refusal;
  }
  const successor = deriveToken(runtime.settings.secretKey, 'refresh', refreshToken);
  const rotatedSession = {...session, generation: session.tokenGeneration + 1, lastUsedAt: now};
  database.runInTransaction(() => {
    updateSession(database, rotatedSession);
    insertRefreshToken(database, hashToken(successor), rotatedSession);
  });
  return issueTokens(runtime, rotatedSession, successor);
}

export function logOut(runtime: Runtime, refreshToken: string): void {
  const session = findSessionByToken(runtime.database, hashToken(refreshToken));
  if (session) {
    deleteSession(runtime.database, session.id);
  }
}
