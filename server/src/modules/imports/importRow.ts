import type {ImportField} from '../../domain/imports.ts';
import {LIMITS} from '../../domain/limits.ts';
import {hasUndefinedCharacter, type Cell, type SheetRow} from './files/sheet.ts';
import {parseNumberReadings} from './numbers.ts';
import type {RowIssue} from './schemas.ts';
import type {Table} from './table.ts';

const REASONS: Record<RowIssue['code'], string> = {
  missing_value: 'is empty',
  not_a_number: 'is not a number',
  ambiguous_number: 'has two readings; set mapping.decimalSeparator',
  out_of_range: 'is out of range',
  too_long: 'is too long',
  unknown_value: 'is not a recognized value',
  invalid_email: 'is not an email address',
  invalid_phone: 'is not a phone number',
  scientific_notation: 'lost digits to scientific notation',
  unreadable_character: 'has a byte that is invalid in the encoding; set mapping.encoding',
  formula_error: 'is a formula error',
  duplicate: 'is a duplicate',
  extra_cells: 'has more cells than the header',
  unit_mismatch: 'cannot be converted to the unit of the row',
  box_and_roll: 'cannot be combined with coveragePerBox',
  service_with_stock: 'allows no coveragePerBox, rollWidth or stock',
  unit_locked: 'has stock, so unit and kind cannot change',
  rounded: `was rounded to ${LIMITS.decimalCount} decimals`,
  stock_kept: 'was not posted, because the location already has movements of the product',
};

const BOOLEANS = new Map([
  ...['yes', 'y', 'true', '1', 'x'].map(word => [word, true] as const),
  ...['no', 'n', 'false', '0'].map(word => [word, false] as const),
]);
const NO_VALUE_PATTERN = /^([-–—]+|n\/?a|null)$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

interface IssueDetails {
  /** Defaults to the field's first column. */
  columnIndex?: number;
  firstRowNumber?: number;
}

/** Spreadsheet users break a long cell into lines to fit its column. */
export function joinLines(text: string): string {
  return text
    .split(/[\n\t]/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** Refuses one row. The import continues with the next. */
export class RowError extends Error {
  readonly issue: RowIssue;

  constructor(issue: RowIssue) {
    super(issue.detail);
    this.issue = issue;
  }
}

/** Reads the cells of one row by field. A reader returns `undefined` for an empty or unmapped cell. */
export class ImportRow {
  readonly rowNumber: number;
  readonly notices: RowIssue[] = [];
  readonly #table: Table;
  readonly #cells: Cell[];

  constructor(table: Table, {rowNumber, cells}: SheetRow) {
    this.rowNumber = rowNumber;
    this.#table = table;
    this.#cells = cells;
  }

  #getCell(field: ImportField): Cell {
    const columnIndex = this.#table.columnFields.indexOf(field);
    return columnIndex === -1 ? '' : (this.#cells[columnIndex] ?? '');
  }

  #createIssue(code: RowIssue['code'], field?: ImportField, details: IssueDetails = {}): RowIssue {
    const {firstRowNumber, columnIndex = field ? this.#table.columnFields.indexOf(field) : -1} = details;
    const column = this.#table.columnTitles[columnIndex];
    const value = field && String(this.#cells[columnIndex] ?? '').slice(0, LIMITS.nameLength);
    const labelCell = this.#getCell('sku') || this.#getCell('name') || this.#getCell('lastName');
    const detail = [
      field ? `field=${field}` : 'The row',
      column && `column="${column}"`,
      value && `value="${value}"`,
      REASONS[code],
      firstRowNumber && `first used in row ${firstRowNumber}`,
    ];
    return {
      rowNumber: this.rowNumber,
      rowLabel: String(labelCell).slice(0, LIMITS.nameLength),
      code,
      field,
      column,
      value,
      firstRowNumber,
      detail: detail.filter(Boolean).join(' '),
    };
  }

  createError(code: RowIssue['code'], field?: ImportField, firstRowNumber?: number): RowError {
    return new RowError(this.#createIssue(code, field, {firstRowNumber}));
  }

  addNotice(code: RowIssue['code'], field: ImportField): void {
    this.notices.push(this.#createIssue(code, field));
  }

  /** Refuses a row whose cells were damaged before or while the file was read. */
  assertIntact(): void {
    // In a text file, an unquoted delimiter inside a value shifts the later cells into the wrong columns.
    if (this.#cells.slice(this.#table.header.cells.length).some(cell => cell !== '')) {
      throw this.createError('extra_cells');
    }
    this.#table.columnFields.forEach((field, index) => {
      const cell = this.#cells[index];
      if (!field || typeof cell !== 'string') {
        return;
      }
      if (hasUndefinedCharacter(cell)) {
        throw new RowError(this.#createIssue('unreadable_character', field, {columnIndex: index}));
      }
      if (FORMULA_ERROR_PATTERN.test(cell)) {
        throw new RowError(this.#createIssue('formula_error', field, {columnIndex: index}));
      }
    });
  }

  isMapped(field: ImportField): boolean {
    return this.#table.columnFields.includes(field);
  }

  hasValue(field: ImportField): boolean {
    const text = String(this.#getCell(field));
    return text !== '' && !NO_VALUE_PATTERN.test(text);
  }

  /** Reads a field of one line. */
  readText(field: ImportField): string | undefined {
    const text = joinLines(String(this.#getCell(field)));
    if (text.length > LIMITS.nameLength) {
      throw this.createError('too_long', field);
    }
    return text || undefined;
  }

  /** Reads an identifier. Excel saves a long one as 4.27183E+11, from which the digits cannot be recovered. */
  readCode(field: ImportField): string | undefined {
    const text = this.readText(field);
    if (text && SCIENTIFIC_NOTATION_PATTERN.test(text)) {
      throw this.createError('scientific_notation', field);
    }
    return text;
  }

  /** Reads every column of a repeatable field. */
  listTexts(field: ImportField): {title: string; text: string}[] {
    if (!this.isMapped(field)) {
      return [];
    }
    return this.#table.columnTitles
      .map((title, index) => ({title, text: String(this.#cells[index] ?? '')}))
      .filter(({text}, index) => text !== '' && this.#table.columnFields[index] === field);
  }

  /** `choices` is keyed by lowercase text without spaces or punctuation. */
  readChoice<Value>(field: ImportField, choices: ReadonlyMap<string, Value>): Value | undefined {
    if (!this.hasValue(field)) {
      return undefined;
    }
    const value = choices.get(
      String(this.#getCell(field))
        .toLowerCase()
        .replace(/[\s./_-]/g, ''),
    );
    if (value === undefined) {
      throw this.createError('unknown_value', field);
    }
    return value;
  }

  readBoolean(field: ImportField): boolean | undefined {
    return this.readChoice(field, BOOLEANS);
  }

  /** Reads a number that is not negative. `unitPattern` matches a unit that may follow it. */
  readNumber(field: ImportField, unitPattern?: RegExp): number | undefined {
    if (!this.hasValue(field)) {
      return undefined;
    }
    const cell = this.#getCell(field);
    const value = typeof cell === 'number' ? cell : this.#parseNumber(field, cell.replace(unitPattern ?? '', ''));
    if (value < 0) {
      throw this.createError('out_of_range', field);
    }
    return value;
  }

  #parseNumber(field: ImportField, text: string): number {
    const readings = parseNumberReadings(text);
    const {decimalSeparator} = this.#table;
    const isAmbiguous = readings['.'] !== undefined && readings[','] !== undefined && readings['.'] !== readings[','];
    if (isAmbiguous && !decimalSeparator) {
      throw this.createError('ambiguous_number', field);
    }
    const value = decimalSeparator ? readings[decimalSeparator] : (readings['.'] ?? readings[',']);
    if (value === undefined) {
      throw this.createError('not_a_number', field);
    }
    return value;
  }
}
