import {Unzip, UnzipInflate} from 'fflate';
import readExcelFile, {type Row} from 'read-excel-file/node';
import {IMPORT_LIMITS} from '../../../domain/imports.ts';
import {ApiError} from '../../../http/apiError.ts';
import {cleanCellText, createUnreadableFileError, splitIntoChunks, type Cell, type Sheet} from './sheet.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
/** Deflate expands at most about 1,000 times, so one chunk unpacks to at most 4 MB. */
const CHUNK_LENGTH = 4 * 1024;
/** Excel shows 15 significant digits; the rest is binary floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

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

function convertCell(value: Row[number]): Cell {
  if (typeof value === 'number') {
    return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  return value instanceof Date ? value.toISOString().slice(0, 'yyyy-MM-dd'.length) : cleanCellText(String(value ?? ''));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertUnpackedSize(bytes);
    const worksheets = await readExcelFile(bytes);
    return worksheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({
          rowNumber: index + 1,
          cells: values.slice(0, IMPORT_LIMITS.columnCount).map(convertCell),
        }))
        .filter(row => row.cells.some(cell => cell !== '')),
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError((error as Error).message);
  }
}
