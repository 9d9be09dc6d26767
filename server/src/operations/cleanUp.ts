import type {Database} from '../database/database.ts';
import {addDaysToTime} from '../domain/time.ts';

/** An idle session stops refreshing after 90 days; its rows stay somewhat longer. */
const IDLE_SESSION_RETENTION_DAYS = 100;
const FINISHED_JOB_RETENTION_DAYS = 30;
/** Replaced refresh tokens are kept to detect reuse. This many cover about ten days of continuous use. */
const RETAINED_TOKEN_GENERATION_COUNT = 1000;

export function deleteExpiredRows(database: Database, now: string): void {
  database.runInTransaction(() => {
    database.run('DELETE FROM sessions WHERE last_used_at < ?', [addDaysToTime(now, -IDLE_SESSION_RETENTION_DAYS)]);
    database.run(
      'DELETE FROM refresh_tokens WHERE generation < (SELECT generation FROM sessions WHERE id = session_id) - ?',
      [RETAINED_TOKEN_GENERATION_COUNT],
    );
    database.run('DELETE FROM password_resets WHERE expires_at < ?', [now]);
    database.run(`DELETE FROM background_jobs WHERE status <> 'pending' AND finished_at < ?`, [
      addDaysToTime(now, -FINISHED_JOB_RETENTION_DAYS),
    ]);
  });
}
