import type {Database} from './database.ts';

/** With more matches than this, scanning a list in its own order fills a page sooner than sorting the matches. */
const MAX_CANDIDATE_COUNT = 200;
/** A trigram index cannot find a shorter term, and its query syntax cannot hold a NUL. */
const INDEXABLE_TERM = /^[^\0]{3,}$/u;

type SearchableTable = 'products' | 'customers';

/** Call it after inserting a row. A trigger updates the index when the row's `search_text` changes. */
export function addToSearchIndex(
  database: Database,
  table: SearchableTable,
  searchKey: number | bigint,
  searchText: string,
): void {
  database.run(`INSERT INTO ${table}_search (rowid, search_text) VALUES (?, ?)`, [searchKey, searchText]);
}

/**
 * Returns the `search_key` of each row of any business that may contain all `terms`. Returns
 * `undefined` when the index cannot narrow the search to a few rows, so that the caller must scan.
 */
export function findSearchCandidates(
  database: Database,
  table: SearchableTable,
  terms: readonly string[],
): number[] | undefined {
  const phrases = terms.filter(term => INDEXABLE_TERM.test(term)).map(term => `"${term.replaceAll('"', '""')}"`);
  if (phrases.length === 0) {
    return undefined;
  }
  const {searchKeysJson} = database.getRow<{searchKeysJson: string}>(
    `SELECT json_group_array(rowid) AS searchKeysJson
     FROM (SELECT rowid FROM ${table}_search WHERE search_text MATCH ? LIMIT ${MAX_CANDIDATE_COUNT + 1})`,
    [phrases.join(' ')],
  );
  const searchKeys: number[] = JSON.parse(searchKeysJson);
  return searchKeys.length > MAX_CANDIDATE_COUNT ? undefined : searchKeys;
}
