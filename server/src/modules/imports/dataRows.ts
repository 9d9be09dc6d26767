import type {ImportField} from '../../domain/imports.ts';
import type {Cell, SheetRow} from './files/sheet.ts';
import type {Table} from './table.ts';

/** A store export states these on the first row of a product only; its variants share the row's handle. */
const HANDLE_FIELDS: readonly ImportField[] = ['name', 'manufacturer', 'collection', 'category'];

/** These describe one record, so they never repeat from the row above. */
const UNIQUE_FIELDS: readonly ImportField[] = [
  'sku',
  'variant',
  'barcode',
  'externalId',
  'openingStock',
  'openingBoxes',
  'email',
  'phone',
];

/** One word with a digit, such as DN-1224-G. */
const CODE_PATTERN = /^(?=.*\d)\S+$/;

function getCell(table: Table, row: SheetRow, field: ImportField): Cell {
  return row.cells[table.columnFields.indexOf(field)] ?? '';
}

function isRepeatedHeader({header, columnFields}: Table, row: SheetRow): boolean {
  return columnFields.every((field, index) => field === null || row.cells[index] === header.cells[index]);
}

/** A group title, a footnote or an image-only row: a product row has two values, or a SKU that is a code. */
function isProductAnnotation(table: Table, row: SheetRow): boolean {
  const values = row.cells.filter((cell, index) => cell !== '' && (table.columnFields[index] ?? 'handle') !== 'handle');
  return values.length <= 1 && !CODE_PATTERN.test(String(getCell(table, row, 'sku')));
}

function hasMappedValue(table: Table, row: SheetRow): boolean {
  return row.cells.some((cell, index) => cell !== '' && table.columnFields[index]);
}

function isDataRow(table: Table, row: SheetRow): boolean {
  const isAnnotation = table.columnFields.includes('sku') && isProductAnnotation(table, row);
  return hasMappedValue(table, row) && !isRepeatedHeader(table, row) && !isAnnotation;
}

function fillEmptyCells(
  table: Table,
  row: SheetRow,
  source: SheetRow,
  isRepeatable: (field: ImportField) => boolean,
): SheetRow {
  const cells = [...row.cells];
  table.columnFields.forEach((field, index) => {
    if (field && isRepeatable(field) && (cells[index] ?? '') === '') {
      cells[index] = source.cells[index] ?? '';
    }
  });
  return {...row, cells};
}

/** Returns the rows that describe a record, with the values that they inherit from earlier rows. */
export function listDataRows(table: Table, repeatEmptyCells: boolean): SheetRow[] {
  const dataRows: SheetRow[] = [];
  const firstRowsByHandle = new Map<Cell, SheetRow>();
  let rowAbove: SheetRow | undefined;
  for (let row of table.rows) {
    if (!isDataRow(table, row)) {
      // Values do not repeat into the next group.
      rowAbove = undefined;
      continue;
    }
    const handle = getCell(table, row, 'handle');
    const firstRowOfHandle = firstRowsByHandle.get(handle);
    if (firstRowOfHandle) {
      row = fillEmptyCells(table, row, firstRowOfHandle, field => HANDLE_FIELDS.includes(field));
    } else if (handle !== '') {
      firstRowsByHandle.set(handle, row);
    }
    if (repeatEmptyCells && rowAbove) {
      row = fillEmptyCells(table, row, rowAbove, field => !UNIQUE_FIELDS.includes(field));
    }
    dataRows.push(row);
    rowAbove = row;
  }
  return dataRows;
}
