import type {Database} from '../../database/database.ts';

export interface Session {
  id: string;
  userId: string;
  generation: number;
  lastUsedAt: string;
}

export function insertSession(database: Database, session: Session & {deviceName: string}): void {
  database.run(
    `INSERT INTO sessions (id, user_id, device_name, generation, created_at, last_used_at)
     VALUES (@id, @userId, @deviceName, @generation, @lastUsedAt, @lastUsedAt)`,
    session,
  );
}

export function updateSession(database: Database, session: Session): void {
  database.run('UPDATE sessions SET generation = @generation, last_used_at = @lastUsedAt WHERE id = @id', session);
}

export function deleteSession(database: Database, sessionId: string): void {
  database.run('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

export function insertRefreshToken(database: Database, tokenHash: string, session: Session): void {
  database.run('INSERT OR IGNORE INTO refresh_tokens (token_hash, session_id, generation) VALUES (?, ?, ?)', [
    tokenHash,
    session.id,
    session.generation,
  ]);
}

export function findSessionByToken(
  database: Database,
  tokenHash: string,
): (Session & {tokenGeneration: number}) | undefined {
  return database.findRow(
    `SELECT sessions.id, user_id AS userId, sessions.generation, last_used_at AS lastUsedAt,
       refresh_tokens.generation AS tokenGeneration
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id WHERE token_hash = ?`,
    [tokenHash],
  );
}

export function findSessionUserId(database: Database, sessionId: string): string | undefined {
  return database.findRow<{userId: string}>('SELECT user_id AS userId FROM sessions WHERE id = ?', [sessionId])?.userId;
}
