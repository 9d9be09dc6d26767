import type Sqlite from 'better-sqlite3';

/** Named parameters (`@name`) as an object, or positional ones (`?`) as an array. */
export type Parameters = object;

/**
 * A prepared statement that returns rows. It reads them as arrays and copies each into a clone of one
 * empty row, which takes little more than half the time of better-sqlite3's own row objects.
 */
export class Query {
  readonly #statement: Sqlite.Statement<[Parameters], unknown[]>;
  readonly #columnNames: string[];
  readonly #emptyRow: Record<string, unknown>;

  constructor(connection: Sqlite.Database, sql: string) {
    this.#statement = connection.prepare<[Parameters], unknown[]>(sql).raw();
    this.#columnNames = this.#statement.columns().map(column => column.name);
    this.#emptyRow = Object.fromEntries(this.#columnNames.map(name => [name, null]));
  }

  #buildRow(values: unknown[]): unknown {
    const row = {...this.#emptyRow};
    this.#columnNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  }

  findRow(parameters: Parameters): unknown {
    const values = this.#statement.get(parameters);
    return values && this.#buildRow(values);
  }

  listRows(parameters: Parameters): unknown[] {
    return this.#statement.all(parameters).map(values => this.#buildRow(values));
  }
}
