import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {IMPORT_LIMITS} from '../../../domain/imports.ts';
import {ApiError} from '../../../http/apiError.ts';
import {runChildProcess} from './childProcess.ts';
import {cleanCellText, createUnreadableFileError, type Sheet, type SheetRow} from './sheet.ts';
import {assertWorkbookLimits} from './workbookLimits.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const PARSER_URL = new URL('./workbookProcess.js', import.meta.url);

/** Consecutive rows of one sheet. */
interface RowBatch {
  sheetName: string;
  rows: SheetRow[];
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

async function parseWorkbook(bytes: Buffer): Promise<RowBatch[]> {
  try {
    await assertWorkbookLimits(bytes);
    return await runChildProcess<RowBatch>(PARSER_URL, {bytes, maxColumnCount: IMPORT_LIMITS.columnCount});
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableFileError((error as Error).message);
  }
}

/** Returns the sheets that have a value. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheetsByName = new Map<string, Sheet>();
  for (const {sheetName, rows} of await parseWorkbook(bytes)) {
    const sheet = sheetsByName.get(sheetName) ?? {name: sheetName, rows: []};
    sheetsByName.set(sheetName, sheet);
    for (const {rowNumber, cells} of rows) {
      sheet.rows.push({rowNumber, cells: cells.map(cell => (typeof cell === 'string' ? cleanCellText(cell) : cell))});
    }
    await yieldToEventLoop();
  }
  return [...sheetsByName.values()];
}
