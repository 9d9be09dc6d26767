import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {Query, type Parameters} from './query.ts';

/** A better-sqlite3 connection that prepares each SQL string once. */
export class Database {
  readonly connection: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement<[Parameters]>>();
  readonly #queries = new Map<string, Query>();
  readonly #transaction: Sqlite.Transaction<(callback: () => unknown) => unknown>;

  constructor(connection: Sqlite.Database) {
    this.connection = connection;
    this.#transaction = connection.transaction(callback => callback());
  }

  #prepareStatement(sql: string): Sqlite.Statement<[Parameters]> {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.connection.prepare<[Parameters]>(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }

  #prepareQuery(sql: string): Query {
    let query = this.#queries.get(sql);
    if (!query) {
      query = new Query(this.connection, sql);
      this.#queries.set(sql, query);
    }
    return query;
  }

  /** Returns the first row, or `undefined` when there is none. */
  findRow<Row>(sql: string, parameters: Parameters = []): Row | undefined {
    return this.#prepareQuery(sql).findRow(parameters) as Row | undefined;
  }

  /** Returns the first row of a statement that always has one, such as an aggregate. */
  getRow<Row>(sql: string, parameters: Parameters = []): Row {
    const row = this.findRow<Row>(sql, parameters);
    if (row === undefined) {
      throw new Error(`Expected a row from sql=${sql}`);
    }
    return row;
  }

  listRows<Row>(sql: string, parameters: Parameters = []): Row[] {
    return this.#prepareQuery(sql).listRows(parameters) as Row[];
  }

  run(sql: string, parameters: Parameters = []): Sqlite.RunResult {
    return this.#prepareStatement(sql).run(parameters);
  }

  runInTransaction<Result>(callback: () => Result): Result {
    return this.#transaction.immediate(callback) as Result;
  }

  close(): void {
    this.connection.close();
  }
}

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'floorwright.sqlite');
}

export function openDatabase(filePath: string, options?: Sqlite.Options): Database {
  const connection = new Sqlite(filePath, options);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  return new Database(connection);
}

export function openExistingDatabase(filePath: string): Database {
  return openDatabase(filePath, {fileMustExist: true});
}

/** The row type of `Entity`, with its `Booleans` stored as 0 or 1 and its `Json` fields as text. */
export type StoredRow<Entity, Booleans extends keyof Entity = never, Json extends keyof Entity = never> = Omit<
  Entity,
  Booleans | Json
> &
  Record<Booleans, number> &
  Record<Json, string>;
