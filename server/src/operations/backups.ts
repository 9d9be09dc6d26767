import {mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Database} from '../database/database.ts';
import {MILLISECONDS_PER_DAY} from '../domain/time.ts';
import {commitFile, copyNewImages, listFileNames, PARTIAL_SUFFIX} from './files.ts';

const HOURLY_RETENTION_MS = 2 * MILLISECONDS_PER_DAY;
const DAILY_RETENTION_MS = 30 * MILLISECONDS_PER_DAY;
const BACKUP_NAME_PATTERN = /^floorwright-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)\.sqlite$/;

/** Small steps let the server answer requests in between. SQLite adds their writes to the copy. */
const SERVER_PAGES_PER_STEP = 100;
/** For another process than the server: a write through another connection restarts a copy made in steps. */
export const ALL_PAGES = 2 ** 31 - 1;

export interface Directories {
  dataDirectory: string;
  backupDirectory: string;
}

export interface Backup {
  path: string;
  createdAt: Date;
}

/** Formats `time` without colons, which some file systems reject. */
export function formatFileTimestamp(time: Date): string {
  return time.toISOString().replaceAll(':', '-');
}

/** Lists the complete backups, newest first. */
export async function listBackups(backupDirectory: string): Promise<Backup[]> {
  const fileNames = (await listFileNames(backupDirectory)).filter(fileName => BACKUP_NAME_PATTERN.test(fileName));
  return fileNames
    .sort()
    .reverse()
    .map(fileName => ({
      path: path.join(backupDirectory, fileName),
      createdAt: new Date(fileName.replace(BACKUP_NAME_PATTERN, '$1:$2:$3')),
    }));
}

/** SQLite's last step flushes the copy and blocks the event loop, so the thread pool flushes most of it beforehand. */
async function copyDatabase(database: Database, targetPath: string, pagesPerStep: number): Promise<void> {
  const file = await open(targetPath, 'w', 0o600);
  let activeFlush: Promise<void> | undefined;
  let flushError: unknown;
  try {
    await database.connection.backup(targetPath, {
      progress() {
        activeFlush ??= file.datasync().then(
          () => void (activeFlush = undefined),
          (error: unknown) => void (flushError = error),
        );
        return pagesPerStep;
      },
    });
  } finally {
    await activeFlush;
    await file.close();
  }
  if (flushError) {
    throw flushError;
  }
}

/** Copies the database while it takes writes, and the images that all backups share. Returns the backup's path. */
export async function createBackup(
  database: Database,
  directories: Directories,
  now: Date,
  pagesPerStep = SERVER_PAGES_PER_STEP,
): Promise<string> {
  const backupPath = path.join(directories.backupDirectory, `floorwright-${formatFileTimestamp(now)}.sqlite`);
  const partialPath = backupPath + PARTIAL_SUFFIX;
  await mkdir(directories.backupDirectory, {recursive: true, mode: 0o700});
  try {
    await copyDatabase(database, partialPath, pagesPerStep);
    // An image is on disk before a row names it, so copying images second includes all that the snapshot names.
    await copyNewImages(directories.dataDirectory, directories.backupDirectory);
    await commitFile(partialPath, backupPath);
  } finally {
    await rm(partialPath, {force: true});
  }
  return backupPath;
}

/** Keeps every backup of the last 48 hours and the last one of each UTC day for 30 days. */
export async function pruneBackups(backupDirectory: string, now: Date): Promise<void> {
  const retainedDates = new Set<string>();
  for (const backup of await listBackups(backupDirectory)) {
    const ageMs = now.getTime() - backup.createdAt.getTime();
    const date = backup.createdAt.toISOString().slice(0, 10);
    if (ageMs <= HOURLY_RETENTION_MS || (ageMs <= DAILY_RETENTION_MS && !retainedDates.has(date))) {
      retainedDates.add(date);
    } else {
      await rm(backup.path);
    }
  }
  // A process that is killed during a backup leaves its partial file and that file's journal.
  for (const fileName of await listFileNames(backupDirectory)) {
    if (fileName.startsWith('floorwright-') && fileName.includes(`.sqlite${PARTIAL_SUFFIX}`)) {
      await rm(path.join(backupDirectory, fileName), {force: true});
    }
  }
}
