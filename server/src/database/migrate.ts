import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {normalizeSearchText} from '../domain/search.ts';
import type {Database} from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function listAppliedMigrations(database: Database): string[] {
  database.connection.exec('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT');
  return database.listRows<{name: string}>('SELECT name FROM migrations').map(row => row.name);
}

function backUpBeforeMigration(database: Database, migrationName: string): void {
  if (!database.connection.memory) {
    database.run('VACUUM INTO ?', [
      `${database.connection.name}.before-${path.parse(migrationName).name}-${Date.now()}`,
    ]);
  }
}

export function migrateDatabase(database: Database, migrationsDirectory = MIGRATIONS_DIRECTORY): void {
  const knownNames = readdirSync(migrationsDirectory)
    .filter(name => name.endsWith('.sql'))
    .sort();
  const appliedNames = listAppliedMigrations(database);
  const unknownName = appliedNames.find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(`The database has migration=${unknownName}, which this server version does not know`);
  }
  const pendingNames = knownNames.filter(name => !appliedNames.includes(name));
  if (pendingNames[0] && appliedNames.length > 0) {
    backUpBeforeMigration(database, pendingNames[0]);
  }
  database.connection.function('normalize_search_text', normalizeSearchText);
  for (const name of pendingNames) {
    database.runInTransaction(() => {
      database.connection.exec(readFileSync(path.join(migrationsDirectory, name), 'utf8'));
      database.run('INSERT INTO migrations (name) VALUES (?)', [name]);
    });
  }
}
