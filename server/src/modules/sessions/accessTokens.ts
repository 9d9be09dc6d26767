import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import type {Runtime} from '../../context.ts';
import type {User} from '../users/schemas.ts';

const LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

interface Claims {
  sessionId: string;
  exp: number;
}

/** Checking a signature goes through the thread pool, and costs more than the rest of a small request. */
const verifiedTokens = new LRUCache<string, Claims>({max: 1000});

function getSigningKey(runtime: Runtime): Uint8Array {
  return Buffer.from(runtime.settings.secretKey);
}

export function signAccessToken(runtime: Runtime, user: User, sessionId: string): Promise<string> {
  const issuedAtSeconds = Math.floor(runtime.clock.now().getTime() / 1000);
  return new SignJWT({businessId: user.businessId, role: user.role, sessionId})
    .setProtectedHeader({alg: ALGORITHM})
    .setSubject(user.id)
    .setIssuedAt(issuedAtSeconds)
    .setExpirationTime(issuedAtSeconds + LIFETIME_SECONDS)
    .sign(getSigningKey(runtime));
}

/** Returns the token's session id, or `undefined` when the token is invalid or expired. */
export async function verifyAccessToken(runtime: Runtime, accessToken: string): Promise<string | undefined> {
  const cacheKey = runtime.settings.secretKey + accessToken;
  const verified = verifiedTokens.get(cacheKey);
  if (verified && runtime.clock.now().getTime() < verified.exp * 1000) {
    return verified.sessionId;
  }
  try {
    const {payload} = await jwtVerify<Claims>(accessToken, getSigningKey(runtime), {
      algorithms: [ALGORITHM],
      currentDate: runtime.clock.now(),
    });
    verifiedTokens.set(cacheKey, payload);
    return payload.sessionId;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
