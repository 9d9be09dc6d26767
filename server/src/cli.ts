import {parseArgs} from 'node:util';
import {pino} from 'pino';
import {createApp} from './app.ts';
import {parseConfig, type Config} from './config.ts';
import {getDatabasePath, openExistingDatabase} from './database/database.ts';
import {resumeJobQueue} from './jobs/queuePause.ts';
import {ALL_PAGES, createBackup, listBackups} from './operations/backups.ts';
import {restoreBackup} from './operations/restore.ts';
import {createProductionDependencies} from './productionDependencies.ts';

const USAGE = 'Usage: backup | restore <backup file or "latest"> | resume-jobs [--discard <job type>]...';

function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}

function getDirectories(config: Config) {
  return {dataDirectory: config.DATA_DIRECTORY, backupDirectory: config.BACKUP_DIRECTORY};
}

async function runBackup(config: Config): Promise<void> {
  const database = openExistingDatabase(getDatabasePath(config.DATA_DIRECTORY));
  const backupPath = await createBackup(database, getDirectories(config), new Date(), ALL_PAGES);
  database.close();
  printLine(`Wrote ${backupPath}`);
}

async function runRestore(config: Config, argument: string): Promise<void> {
  const backupPath = argument === 'latest' ? (await listBackups(config.BACKUP_DIRECTORY))[0]?.path : argument;
  if (!backupPath) {
    throw new Error(`BACKUP_DIRECTORY=${config.BACKUP_DIRECTORY} has no backup`);
  }
  const pendingJobs = await restoreBackup(backupPath, getDirectories(config), new Date());
  printLine(`Restored ${backupPath}. Background jobs are paused until you run resume-jobs.`);
  pendingJobs.forEach(({type, jobCount}) => printLine(`Pending jobs of type ${type}: ${jobCount}`));
}

function runResumeJobs(config: Config, discardedTypes: string[]): void {
  const {runtime} = createApp(createProductionDependencies(config, pino()));
  const discardedCount = resumeJobQueue(runtime, discardedTypes);
  runtime.database.close();
  printLine(`Background jobs are running. Discarded ${discardedCount}.`);
}

async function runCommand(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {discard: {type: 'string', multiple: true, default: []}},
  });
  const [command, argument] = positionals;
  const config = parseConfig(process.env);
  if (command === 'backup') {
    await runBackup(config);
  } else if (command === 'restore' && argument) {
    await runRestore(config, argument);
  } else if (command === 'resume-jobs') {
    runResumeJobs(config, values.discard);
  } else {
    throw new Error(USAGE);
  }
}

await runCommand().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
