import {createHash, createHmac, randomBytes} from 'node:crypto';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An unguessable token that the server can compute again from `subject`, so that it need not be stored. */
export function deriveToken(secretKey: string, purpose: string, subject: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${subject}`).digest('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
