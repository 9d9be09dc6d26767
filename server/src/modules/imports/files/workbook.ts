import {fork} from 'node:child_process';
import {Unzip, UnzipInflate} from 'fflate';
import type {Row} from 'read-excel-file/node';
import {IMPORT_LIMITS} from '../../../domain/imports.ts';
import {ApiError} from '../../../http/apiError.ts';
import {
  cleanCellText,
  createUnreadableFileError,
  MAX_HEADER_ROW_COUNT,
  splitIntoChunks,
  type Cell,
  type Sheet,
} from './sheet.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
/** Deflate expands at most about 1,000 times, so one chunk unpacks to at most 4 MB. */
const CHUNK_LENGTH = 4 * 1024;
/** Excel shows 15 significant digits; the rest is binary floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const PARSER_URL = new URL('./workbookProcess.js', import.meta.url);
const PARSER_HEAP_MEGABYTES = 768;
const PARSER_TIMEOUT_MS = 60_000;

interface Worksheet {
  name: string;
  rows: {rowNumber: number; values: Row}[];
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Counts the inflated bytes without keeping them, because the sizes that an archive declares can be false. */
async function assertUnpackedSize(bytes: Buffer): Promise<void> {
  let unpackedBytes = 0;
  const unzip = new Unzip(entry => {
    entry.ondata = (error, data) => {
      if (error) {
        throw error;
      }
      unpackedBytes += data.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for await (const chunk of splitIntoChunks(bytes, CHUNK_LENGTH)) {
    unzip.push(chunk);
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
      throw new ApiError(413, 'too_large', `file exceeds unpackedBytes=${IMPORT_LIMITS.unpackedBytes}`);
    }
  }
}

/**
 * The parser is synchronous and allocates the whole grid up to the last used cell, so one stray cell
 * in a far corner exhausts the heap. In a child process it can neither block nor crash the server.
 */
function parseInChildProcess(bytes: Buffer): Promise<Worksheet[]> {
  const parser = fork(PARSER_URL, {
    execArgv: [`--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
    env: {},
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: PARSER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    parser.once('message', resolve);
    parser.on('error', reject);
    parser.once('close', (exitCode, signal) =>
      reject(new Error(`the parser ended with exitCode=${exitCode} signal=${signal}`)),
    );
    // One row past the limit is enough to refuse the sheet.
    const maxRowCount = MAX_HEADER_ROW_COUNT + IMPORT_LIMITS.rowCount + 1;
    parser.send({bytes, maxRowCount, maxColumnCount: IMPORT_LIMITS.columnCount});
  });
}

function convertCell(value: Row[number]): Cell {
  if (typeof value === 'number') {
    return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  return value instanceof Date ? value.toISOString().slice(0, 'yyyy-MM-dd'.length) : cleanCellText(String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertUnpackedSize(bytes);
    return (await parseInChildProcess(bytes)).map(({name, rows}) => ({
      name,
      rows: rows.map(({rowNumber, values}) => ({rowNumber, cells: values.map(convertCell)})),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError((error as Error).message);
  }
}
