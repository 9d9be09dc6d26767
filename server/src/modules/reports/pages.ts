import {setImmediate} from 'node:timers/promises';
import type {BusinessContext} from '../../context.ts';
import type {LocationScope} from './scope.ts';

export const PAGE_SIZE = 100;

export interface DatedRow {
  rowid: number;
  at: string;
}

interface DatedQuery {
  table: string;
  timeColumn: string;
  columns: string;
  /** Ends in a `WHERE` clause, whose parameters are `@businessId` and the fields of the scope. */
  joinsAndFilter: string;
}

/** Reads a keyset-paginated query of `PAGE_SIZE` rows a page, and yields to the event loop between pages. */
export async function* iteratePages<Row>(readPage: (lastRow: Row | undefined) => Row[]): AsyncGenerator<Row[]> {
  let page = readPage(undefined);
  yield page;
  while (page.length === PAGE_SIZE) {
    await setImmediate();
    page = readPage(page.at(-1));
    yield page;
  }
}

/** Reads the rows of `table` whose `timeColumn` lies in the scope's period, oldest first. */
export function iterateDatedRows<Row extends DatedRow>(
  context: BusinessContext,
  scope: LocationScope,
  {table, timeColumn, columns, joinsAndFilter}: DatedQuery,
): AsyncGenerator<Row[]> {
  const time = `${table}.${timeColumn}`;
  const sql = `SELECT ${table}.rowid AS rowid, ${time} AS at, ${columns} FROM ${table} ${joinsAndFilter}
    AND (${time}, ${table}.rowid) > (@afterTime, @afterRowid) AND ${time} <= @endTime
    ORDER BY ${time}, ${table}.rowid LIMIT ${PAGE_SIZE}`;
  return iteratePages<Row>(lastRow =>
    context.database.listRows(sql, {
      ...scope,
      businessId: context.businessId,
      afterTime: lastRow?.at ?? scope.startTime,
      afterRowid: lastRow?.rowid ?? 0,
    }),
  );
}

/** Applies `Array.prototype.flatMap` to each page. */
export async function* mapPages<Row, Result>(
  pages: AsyncIterable<Row[]>,
  mapRow: (row: Row) => Result | Result[],
): AsyncGenerator<Result[]> {
  for await (const page of pages) {
    yield page.flatMap(row => mapRow(row));
  }
}
