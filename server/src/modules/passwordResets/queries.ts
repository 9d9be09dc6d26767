import type {Database} from '../../database/database.ts';

export interface PasswordReset {
  userId: string;
  tokenHash: string;
  createdAt: string;
  expiresAt: string;
}

export function savePasswordReset(database: Database, reset: PasswordReset): void {
  database.run(
    `INSERT OR REPLACE INTO password_resets (user_id, token_hash, created_at, expires_at)
     VALUES (@userId, @tokenHash, @createdAt, @expiresAt)`,
    reset,
  );
}

export function findPasswordResetUserId(database: Database, tokenHash: string, now: string): string | undefined {
  return database.findRow<{userId: string}>(
    'SELECT user_id AS userId FROM password_resets WHERE token_hash = ? AND expires_at >= ?',
    [tokenHash, now],
  )?.userId;
}

export function hasPasswordResetSince(database: Database, userId: string, time: string): boolean {
  const row = database.findRow('SELECT 1 FROM password_resets WHERE user_id = ? AND created_at > ?', [userId, time]);
  return row !== undefined;
}

export function deletePasswordReset(database: Database, userId: string): void {
  database.run('DELETE FROM password_resets WHERE user_id = ?', [userId]);
}
