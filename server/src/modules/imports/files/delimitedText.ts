import {Readable} from 'node:stream';
import {CsvError, parse, type Options} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import {IMPORT_LIMITS} from '../../../domain/imports.ts';
import {LIMITS} from '../../../domain/limits.ts';
import {createFieldError} from '../../../http/apiError.ts';
import {
  cleanCellText,
  createRowLimitError,
  createUnreadableFileError,
  MAX_HEADER_ROW_COUNT,
  splitIntoChunks,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

/** What Excel on Windows writes: CSV UTF-8, Unicode Text, plain CSV and MS-DOS CSV. */
const EXCEL_ENCODINGS = ['utf-8', 'utf-16', 'cp1252', 'cp437'];
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 16 * 1024;
/** Excel pads a file with empty rows up to its own row limit. */
const MAX_LINE_COUNT = 1_048_576;

// relax_quotes keeps the inch marks of an unquoted 12" x 24".
const PARSER_OPTIONS: Options = {relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r']};

/** Rates how much a row looks like the header. */
export type HeaderScorer = (cells: readonly string[]) => number;

function decodeText(bytes: Buffer, chosenEncoding: string | undefined): string {
  const encoding =
    chosenEncoding ?? chardet.detect(bytes, {includeEncodings: EXCEL_ENCODINGS, maxBytes: LIMITS.uploadBytes}).encoding;
  if (!encoding) {
    throw createUnreadableFileError('the content is binary');
  }
  return iconv.decode(bytes, encoding);
}

/** Chooses the delimiter that gives the most recognizable header, then the most columns. */
function chooseDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      skip_empty_lines: true,
      skip_records_with_error: true,
      to: MAX_HEADER_ROW_COUNT,
    });
    return {delimiter, score: Math.max(0, ...rows.map(scoreHeader)), cellCount: rows.flat().length};
  });
  const [best] = candidates.toSorted((left, right) => right.score - left.score || right.cellCount - left.cellCount);
  return best?.delimiter ?? ',';
}

async function parseRows(text: string, delimiter: string): Promise<SheetRow[]> {
  const records: AsyncIterable<string[]> = Readable.from(splitIntoChunks(Buffer.from(text), CHUNK_LENGTH)).pipe(
    parse({...PARSER_OPTIONS, delimiter}),
  );
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  for await (const record of records) {
    rowNumber++;
    const cells = record.slice(0, IMPORT_LIMITS.columnCount).map(cleanCellText);
    if (cells.some(cell => cell !== '')) {
      rows.push({rowNumber, cells});
    }
    if (rows.length > IMPORT_LIMITS.rowCount + MAX_HEADER_ROW_COUNT || rowNumber > MAX_LINE_COUNT) {
      throw createRowLimitError();
    }
  }
  return rows;
}

export async function readDelimitedText(
  bytes: Buffer,
  encoding: string | undefined,
  scoreHeader: HeaderScorer,
): Promise<Sheet> {
  const text = decodeText(bytes, encoding);
  const delimiter = chooseDelimiter(text, scoreHeader);
  try {
    return {rows: await parseRows(text, delimiter), delimiter};
  } catch (error) {
    throw error instanceof CsvError ? createFieldError('file', error.message, 'malformed_csv') : error;
  }
}
