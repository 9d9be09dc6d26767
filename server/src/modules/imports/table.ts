import {IMPORT_FIELDS, IMPORT_LIMITS, type ImportField, type ImportKind} from '../../domain/imports.ts';
import {createFieldError} from '../../http/apiError.ts';
import {readDelimitedText} from './files/delimitedText.ts';
import {createRowLimitError, MAX_HEADER_ROW_COUNT, type Cell, type Sheet, type SheetRow} from './files/sheet.ts';
import {isWorkbook, readWorkbook} from './files/workbook.ts';
import {buildColumnTitles, countRecognizedTitles, proposeColumnFields, type ColumnFields} from './headers.ts';
import {findDecimalSeparators, type DecimalSeparator} from './numbers.ts';
import type {ImportMapping} from './schemas.ts';

const NUMERIC_FIELD_PATTERN = /^(price|cost|opening|coverage|rollWidth)/;

/** The rows below the header of one sheet, with what each column means. */
export interface Table {
  sheetNames: string[];
  sheet: Sheet;
  header: SheetRow;
  columnTitles: string[];
  columnFields: ColumnFields;
  /** `undefined` when the file does not tell; a number with two readings is then refused. */
  decimalSeparator: DecimalSeparator | undefined;
  rows: SheetRow[];
}

async function readSheets(kind: ImportKind, bytes: Buffer, mapping: ImportMapping): Promise<Sheet[]> {
  return isWorkbook(bytes)
    ? readWorkbook(bytes)
    : [await readDelimitedText(bytes, mapping.encoding, cells => countRecognizedTitles(kind, cells))];
}

/** Returns the first row with the most recognized titles, among the sheets and rows that `mapping` allows. */
function findHeader(kind: ImportKind, sheets: Sheet[], mapping: ImportMapping): {sheet: Sheet; header: SheetRow} {
  const candidates = sheets
    .filter(sheet => mapping.sheetName === undefined || sheet.name === mapping.sheetName)
    .flatMap(sheet =>
      sheet.rows
        .filter((row, index) =>
          mapping.headerRowNumber ? row.rowNumber === mapping.headerRowNumber : index < MAX_HEADER_ROW_COUNT,
        )
        .map(header => ({sheet, header, score: countRecognizedTitles(kind, header.cells)})),
    );
  const [best] = candidates.toSorted((left, right) => right.score - left.score);
  if (!best) {
    throw createFieldError('file', 'Expected a header row with a value', 'empty_file');
  }
  return best;
}

function assertFieldsOfKind(kind: ImportKind, columnFields: ColumnFields): void {
  const allowedFields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const foreignField = columnFields.find(field => field !== null && !allowedFields.includes(field));
  if (foreignField) {
    throw createFieldError('mapping', `field=${foreignField} is not a field of ${kind}`);
  }
}

function detectDecimalSeparator(
  sheet: Sheet,
  rows: SheetRow[],
  columnFields: ColumnFields,
): DecimalSeparator | undefined {
  const numericCells: Cell[] = columnFields.flatMap((field, index) =>
    field && NUMERIC_FIELD_PATTERN.test(field) ? rows.map(row => row.cells[index] ?? '') : [],
  );
  const separators = findDecimalSeparators(numericCells);
  if (separators.length === 0) {
    // Spreadsheets delimit with commas only in locales that have a decimal point.
    return sheet.delimiter === ',' ? '.' : undefined;
  }
  return separators.length === 1 ? separators[0] : undefined;
}

export async function readTable(kind: ImportKind, bytes: Buffer, mapping: ImportMapping): Promise<Table> {
  const sheets = await readSheets(kind, bytes, mapping);
  const {sheet, header} = findHeader(kind, sheets, mapping);
  const rows = sheet.rows.filter(row => row.rowNumber > header.rowNumber);
  if (rows.length > IMPORT_LIMITS.rowCount) {
    throw createRowLimitError();
  }
  const rowAbove = sheet.rows.find(row => row.rowNumber === header.rowNumber - 1);
  const columnTitles = buildColumnTitles(header.cells, rowAbove?.cells ?? []);
  const chosenFields = mapping.columnFields ?? proposeColumnFields(kind, columnTitles);
  const columnFields = columnTitles.map((_title, index) => chosenFields[index] ?? null);
  assertFieldsOfKind(kind, columnFields);
  return {
    sheetNames: sheets.flatMap(({name}) => name ?? []),
    sheet,
    header,
    columnTitles,
    columnFields,
    decimalSeparator: mapping.decimalSeparator ?? detectDecimalSeparator(sheet, rows, columnFields),
    rows,
  };
}
