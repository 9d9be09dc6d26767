import {existsSync} from 'node:fs';
import {copyFile, mkdir, mkdtemp, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {getDatabasePath, openExistingDatabase, type Database} from '../database/database.ts';
import {migrateDatabase} from '../database/migrate.ts';
import {pauseJobQueue, type PendingJobCount} from '../jobs/queuePause.ts';
import {createBackup, formatFileTimestamp, listBackups, type Directories} from './backups.ts';
import {commitFile, copyNewImages} from './files.ts';
import {readSequences, skipSequencesAhead, type Sequences} from './sequences.ts';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

/** In WAL mode every open connection holds a shared lock, so an exclusive lock fails while the server runs. */
function assertDatabaseUnused(databasePath: string): void {
  if (!existsSync(databasePath)) {
    return;
  }
  const connection = new Sqlite(databasePath, {timeout: 0});
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
  } catch (error) {
    // Any other error means a damaged file, which is a reason to restore.
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new Error(`databasePath=${databasePath} is in use; stop the server first`, {cause: error});
    }
  } finally {
    connection.close();
  }
}

function assertIntegrity(database: Database, backupPath: string): void {
  const result = database.connection.pragma('integrity_check', {simple: true});
  if (result !== 'ok' || !database.findRow(`SELECT 1 FROM sqlite_schema WHERE name = 'database_epoch'`)) {
    throw new Error(`backupPath=${backupPath} is not an intact Floorwright database: integrity_check=${result}`);
  }
}

/** Returns nothing for a missing or damaged file. */
function readSequencesIfIntact(databasePath: string | undefined): Sequences[] {
  if (!databasePath || !existsSync(databasePath)) {
    return [];
  }
  try {
    const database = openExistingDatabase(databasePath);
    try {
      return [readSequences(database)];
    } finally {
      database.close();
    }
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) {
      return [];
    }
    throw error;
  }
}

async function setDatabaseAside(databasePath: string, now: Date): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES.filter(candidate => existsSync(databasePath + candidate))) {
    await rename(databasePath + suffix, `${databasePath}.replaced-${formatFileTimestamp(now)}${suffix}`);
  }
}

/**
 * Replaces the database with `backupPath` and adds the images stored beside that file. The replaced database is
 * renamed, never deleted. Returns the jobs that are pending in the backup.
 */
export async function restoreBackup(
  backupPath: string,
  directories: Directories,
  now: Date,
): Promise<PendingJobCount[]> {
  const databasePath = getDatabasePath(directories.dataDirectory);
  assertDatabaseUnused(databasePath);
  const [newestBackup] = await listBackups(directories.backupDirectory);
  const laterSequences = [databasePath, newestBackup?.path].flatMap(readSequencesIfIntact);

  await mkdir(directories.dataDirectory, {recursive: true, mode: 0o700});
  const stagingDirectory = await mkdtemp(path.join(directories.dataDirectory, 'restore-'));
  const stagedPath = getDatabasePath(stagingDirectory);
  let database: Database | undefined;
  try {
    await copyFile(backupPath, stagedPath);
    database = openExistingDatabase(stagedPath);
    assertIntegrity(database, backupPath);
    migrateDatabase(database);
    skipSequencesAhead(database, laterSequences);
    database.run('UPDATE database_epoch SET epoch = lower(hex(randomblob(8)))');
    const pendingJobs = pauseJobQueue(database);
    await copyNewImages(path.dirname(backupPath), directories.dataDirectory);
    // This backup records the skipped numbers, in case the data directory is lost again before the next one.
    await createBackup(database, directories, now);
    database.close();
    await setDatabaseAside(databasePath, now);
    await commitFile(stagedPath, databasePath);
    return pendingJobs;
  } finally {
    database?.close();
    await rm(stagingDirectory, {recursive: true});
  }
}
