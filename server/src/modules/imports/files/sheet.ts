import {IMPORT_LIMITS, type ImportEncoding} from '../../../domain/imports.ts';
import {ApiError, createFieldError} from '../../../http/apiError.ts';
import type {TextReading} from '../schemas.ts';

/** Trimmed text, or a number that a workbook stored as one. An empty cell is `''`. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it, starting at 1. */
  rowNumber: number;
  cells: Cell[];
}

/** Holds only rows that have a value. */
export interface Sheet {
  name?: string;
  rows: SheetRow[];
  /** Present for a text file. */
  delimiter?: string;
  /** Present for a text file whose bytes do not identify their encoding. */
  encoding?: ImportEncoding;
  readings?: TextReading[];
}

/** The header is searched for in this many leading rows. */
export const MAX_HEADER_ROW_COUNT = 50;
export const MAX_SHEET_ROW_COUNT = MAX_HEADER_ROW_COUNT + IMPORT_LIMITS.rowCount;

/** A value that a spreadsheet program protected from being run as a formula, or from losing its leading zeros. */
const ESCAPED_FORMULA_PATTERN = /^'(?=[=+\-@＝＋－＠])/;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function cleanCellText(text: string): string {
  return text
    .replaceAll('\0', '')
    .trim()
    .replace(ESCAPED_FORMULA_PATTERN, '')
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(/\r\n?/g, '\n');
}

/** A decoder writes a C1 control or the replacement character for a byte that the encoding does not define. */
export function hasUndefinedCharacter(text: string): boolean {
  return /[\u0080-\u009F\uFFFD]/.test(text);
}

export function createRowLimitError(): ApiError {
  return new ApiError(413, 'too_many_rows', `file exceeds rowCount=${IMPORT_LIMITS.rowCount}`);
}

export function createUnreadableFileError(reason: string): ApiError {
  return createFieldError('file', `Expected CSV, TSV or XLSX: ${reason}`, 'unreadable_file');
}
