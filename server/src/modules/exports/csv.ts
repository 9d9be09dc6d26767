import {stringify} from 'csv-stringify/sync';
import {CustomResponse} from '../../http/route.ts';

export type CsvRow = (string | number | null | undefined)[];

/** Excel reads a file without a byte order mark in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** `pages` starts with the header row. Text that starts like a formula gets a leading apostrophe. */
export async function createCsvResponse(fileName: string, pages: AsyncIterable<CsvRow[]>): Promise<CustomResponse> {
  const chunks = [BYTE_ORDER_MARK];
  for await (const rows of pages) {
    chunks.push(stringify(rows, {escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/}));
  }
  return new CustomResponse(chunks.join(''), {'content-disposition': `attachment; filename="${fileName}.csv"`});
}
