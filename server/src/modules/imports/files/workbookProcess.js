// Run by workbook.ts in a child process. It is JavaScript so that Node runs it without a loader.
import {once} from 'node:events';
import process from 'node:process';
import {read, SSF, utils} from '@e965/xlsx';

/** Bounds the time for which the server deserializes one message. */
const ROWS_PER_MESSAGE = 1000;
/** Excel shows 15 significant digits; the rest is binary floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** A number format that pads a code with zeros, such as 00000, 000-0000 or "LV-"000. */
const CODE_FORMAT_PATTERN = /^[^.,%]*00[^.,%]*$/;

function readNumber({v: value, z: format = 'General'}, date1904) {
  if (SSF.is_date(format)) {
    return SSF.format('yyyy-mm-dd', value, {date1904});
  }
  if (Number.isInteger(value) && CODE_FORMAT_PATTERN.test(format)) {
    return SSF.format(format, value);
  }
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function readCell(cell, date1904) {
  if (cell?.v === undefined) {
    return '';
  }
  return cell.t === 'n' ? readNumber(cell, date1904) : utils.format_cell(cell);
}

const [{bytes, maxColumnCount}] = await once(process, 'message');
const workbook = read(bytes, {dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false});
const date1904 = workbook.Workbook?.WBProps?.date1904;

for (const sheetName of workbook.SheetNames) {
  // The grid is a sparse array, whose holes flatMap skips.
  const rows = (workbook.Sheets[sheetName]?.['!data'] ?? []).flatMap((cells, index) => ({
    rowNumber: index + 1,
    cells: Array.from(cells.slice(0, maxColumnCount), cell => readCell(cell, date1904)),
  }));
  const filledRows = rows.filter(row => row.cells.some(cell => cell !== ''));
  for (let startIndex = 0; startIndex < filledRows.length; startIndex += ROWS_PER_MESSAGE) {
    process.send({sheetName, rows: filledRows.slice(startIndex, startIndex + ROWS_PER_MESSAGE)});
  }
}
