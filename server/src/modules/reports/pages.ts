import {setImmediate} from 'node:timers/promises';

export const PAGE_SIZE = 100;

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
