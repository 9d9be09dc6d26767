import type {Runtime} from '../context.ts';
import {createBackup, listBackups, pruneBackups} from './backups.ts';
import {deleteExpiredRows} from './cleanUp.ts';

const BACKUP_INTERVAL_MS = 60 * 60_000;
const CHECK_INTERVAL_MS = 60_000;

/** Does nothing while the newest backup is less than an hour old, so restarts neither skip nor repeat a backup. */
export async function runDueMaintenance(runtime: Runtime, backupDirectory: string): Promise<void> {
  const now = runtime.clock.now();
  const [newestBackup] = await listBackups(backupDirectory);
  if (newestBackup && Math.abs(now.getTime() - newestBackup.createdAt.getTime()) < BACKUP_INTERVAL_MS) {
    return;
  }
  deleteExpiredRows(runtime.database, now.toISOString());
  const directories = {dataDirectory: runtime.settings.dataDirectory, backupDirectory};
  const backupPath = await createBackup(runtime.database, directories, now);
  await pruneBackups(backupDirectory, now);
  runtime.logger.info({backupPath}, 'Backup written');
}

/** Returns a function that stops the timer and waits for a run in progress. */
export function startMaintenance(runtime: Runtime, backupDirectory: string): () => Promise<void> {
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun ??= runDueMaintenance(runtime, backupDirectory)
      .catch((error: unknown) => runtime.logger.error({err: error}, 'Backup failed'))
      .finally(() => (activeRun = undefined));
  }

  const timer = setInterval(startRun, CHECK_INTERVAL_MS);
  startRun();
  return async () => {
    clearInterval(timer);
    await activeRun;
  };
}
