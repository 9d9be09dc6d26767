import {errors, jwtVerify, SignJWT} from 'jose';
import type {Runtime} from '../../context.ts';
import type {User} from '../users/schemas.ts';

const LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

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
  try {
    const {payload} = await jwtVerify<{sessionId: string}>(accessToken, getSigningKey(runtime), {
      algorithms: [ALGORITHM],
      currentDate: runtime.clock.now(),
    });
    return payload.sessionId;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
