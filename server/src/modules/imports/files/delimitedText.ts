import {Readable} from 'node:stream';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {CsvError, parse, type Info, type Options} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {IMPORT_LIMITS, type ImportEncoding} from '../../../domain/imports.ts';
import {createFieldError} from '../../../http/apiError.ts';
import {decodeText} from './encoding.ts';
import {
  cleanCellText,
  createRowLimitError,
  MAX_HEADER_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 16 * 1024;
/** Excel pads a file with empty rows up to its own row limit. */
const MAX_LINE_COUNT = 1_048_576;

// relax_quotes keeps the inch marks of an unquoted 12" x 24".
const PARSER_OPTIONS: Options = {
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Rates how much a row looks like the header. */
export type HeaderScorer = (cells: readonly string[]) => number;

/** Chooses the delimiter that gives the most recognizable header, then the most columns. */
function chooseDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: MAX_HEADER_ROW_COUNT,
    });
    return {delimiter, score: Math.max(0, ...rows.map(scoreHeader)), cellCount: rows.flat().length};
  });
  const [best] = candidates.toSorted((left, right) => right.score - left.score || right.cellCount - left.cellCount);
  return best?.delimiter ?? ',';
}

/** Yields to the event loop between chunks, so that other requests are served during a long read. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    yield bytes.subarray(offset, offset + CHUNK_LENGTH);
    await yieldToEventLoop();
  }
}

async function parseRows(text: string, delimiter: string): Promise<SheetRow[]> {
  const records: AsyncIterable<{record: string[]; info: Info}> = Readable.from(splitIntoChunks(Buffer.from(text))).pipe(
    parse({...PARSER_OPTIONS, delimiter, info: true}),
  );
  const rows: SheetRow[] = [];
  for await (const {record, info} of records) {
    const rowNumber = info.records + info.empty_lines;
    const cells = record.slice(0, IMPORT_LIMITS.columnCount).map(cleanCellText);
    if (cells.some(cell => cell !== '')) {
      rows.push({rowNumber, cells});
    }
    if (rows.length > MAX_SHEET_ROW_COUNT || rowNumber > MAX_LINE_COUNT) {
      throw createRowLimitError();
    }
  }
  return rows;
}

export async function readDelimitedText(
  bytes: Buffer,
  chosenEncoding: ImportEncoding | undefined,
  scoreHeader: HeaderScorer,
): Promise<Sheet> {
  const {text, encoding, readings} = await decodeText(bytes, chosenEncoding);
  const delimiter = chooseDelimiter(text, scoreHeader);
  try {
    return {rows: await parseRows(text, delimiter), delimiter, encoding, readings};
  } catch (error) {
    throw error instanceof CsvError ? createFieldError('file', error.message, 'malformed_csv') : error;
  }
}
