import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

function deriveEncryptionKey(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'stored-secrets', KEY_LENGTH));
}

/** Returns base64url of the IV, the authentication tag and the ciphertext. */
export function encryptSecret(secretKey: string, plaintext: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveEncryptionKey(secretKey), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

/** Returns `undefined` when `encryptedSecret` was encrypted with another `secretKey`. */
export function decryptSecret(secretKey: string, encryptedSecret: string): string | undefined {
  const bytes = Buffer.from(encryptedSecret, 'base64url');
  const decipher = createDecipheriv(ALGORITHM, deriveEncryptionKey(secretKey), bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + AUTH_TAG_LENGTH));
  try {
    return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH + AUTH_TAG_LENGTH)), decipher.final()]).toString();
  } catch {
    return undefined;
  }
}
