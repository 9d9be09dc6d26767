import type {RequestContext} from '../../context.ts';
import {findSearchCandidates} from '../../database/searchIndex.ts';
import {parseShortReference} from '../../domain/reference.ts';
import {splitSearchTerms} from '../../domain/search.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import type {DocumentQuery} from './schemas.ts';

const NUMBER_PREFIXES = {quotes: 'Q-', orders: 'SO-'};
/** Fewer leading digits match too many numbers for the index to narrow a search. */
const MIN_SELECTIVE_LENGTH = 3;

type DocumentTable = keyof typeof NUMBER_PREFIXES;

/** Returns the start of the document numbers that `term` matches: "104" and "so-104" both give "SO-104". */
function getNumberStart(table: DocumentTable, term: string): string {
  return NUMBER_PREFIXES[table] + term.toUpperCase().replace(new RegExp(`^${NUMBER_PREFIXES[table]}`), '');
}

/** Returns the rowids of the documents that may match `term`, or `undefined` when there are too many to list. */
function findCandidateRowids(context: RequestContext, table: DocumentTable, term: string): number[] | undefined {
  const numberStart = getNumberStart(table, term);
  const customerKeys = findSearchCandidates(context.database, 'customers', [term]);
  if (!customerKeys || numberStart.length - NUMBER_PREFIXES[table].length < MIN_SELECTIVE_LENGTH) {
    return undefined;
  }
  // "~" sorts after every digit.
  const rows = context.database.listRows<{rowid: number}>(
    `SELECT rowid FROM ${table} WHERE business_id = @businessId AND number BETWEEN @numberStart AND @numberStart || '~'
     UNION ALL SELECT rowid FROM ${table}
     WHERE customer_id IN (SELECT id FROM customers WHERE search_key IN (SELECT value FROM json_each(@customerKeys)))`,
    {businessId: context.businessId, numberStart, customerKeys: JSON.stringify(customerKeys)},
  );
  return rows.map(row => row.rowid);
}

/** The short reference that a document had before its number stays searchable. */
function findReferencedRowid(context: RequestContext, table: DocumentTable, search: string): number | undefined {
  const idSuffix = parseShortReference(search);
  const sql = `SELECT rowid FROM ${table} WHERE substr(id, -10) = ? AND +business_id = ?`;
  return idSuffix ? context.database.findRow<{rowid: number}>(sql, [idSuffix, context.businessId])?.rowid : undefined;
}

/** A document matches when it has one of `rowids`, if they are given, and matches all `terms`. */
function planSearch(
  context: RequestContext,
  table: DocumentTable,
  search: string,
): {terms: string[]; rowids?: number[]} {
  const referencedRowid = findReferencedRowid(context, table, search);
  if (referencedRowid !== undefined) {
    return {terms: [], rowids: [referencedRowid]};
  }
  const terms = splitSearchTerms(search);
  return {terms, rowids: terms.map(term => findCandidateRowids(context, table, term)).find(Boolean)};
}

/** Lists `columns` of a page of quotes or orders at the caller's locations, newest first. */
export function listDocumentRows<Row extends ListPosition>(
  context: RequestContext,
  table: DocumentTable,
  columns: string,
  query: DocumentQuery,
): Row[] {
  const {terms, rowids} = planSearch(context, table, query.search ?? '');
  // A unary plus keeps SQLite from using that column's index, so that it takes the more selective one.
  const conditions = [
    '+business_id = @businessId',
    'rowid < @cursor',
    '+location_id IN (SELECT value FROM json_each(@locationIds))',
    query.locationId && `${query.customerId || rowids ? '+' : ''}location_id = @locationId`,
    query.customerId && 'customer_id = @customerId',
    rowids && 'rowid IN (SELECT value FROM json_each(@rowids))',
    terms.length > 0 &&
      `NOT EXISTS (SELECT 1 FROM json_each(@terms) WHERE instr(number, value ->> 'numberStart') != 1
         AND NOT instr((SELECT search_text FROM customers WHERE id = customer_id), value ->> 'text'))`,
  ];
  return context.database.listRows(
    `SELECT ${columns}, rowid AS cursor FROM ${table}
     WHERE ${conditions.filter(Boolean).join(' AND ')} ORDER BY rowid DESC LIMIT @limit`,
    {
      ...query,
      businessId: context.businessId,
      locationIds: JSON.stringify(context.user.locationIds),
      rowids: JSON.stringify(rowids),
      terms: JSON.stringify(terms.map(text => ({text, numberStart: getNumberStart(table, text)}))),
      cursor: parseRowidCursor(query.cursor),
    },
  );
}

export function listDocumentPositions(
  context: RequestContext,
  table: DocumentTable,
  query: DocumentQuery,
): ListPosition[] {
  return listDocumentRows(context, table, 'id', query);
}
