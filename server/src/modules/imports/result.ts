import {LIMITS} from '../../domain/limits.ts';
import type {SheetRow} from './files/sheet.ts';
import type {ImportMapping, ImportResult, PreviewRow, RowIssue} from './schemas.ts';
import type {Table} from './table.ts';

const MAX_ISSUE_COUNT = 1000;
const PREVIEW_ROWS_PER_ACTION = 50;
const SAMPLES_PER_COLUMN = 3;
const SAMPLED_ROW_COUNT = 50;
const COUNT_NAMES = {create: 'createdCount', update: 'updatedCount', unchanged: 'unchangedCount'} as const;

function listSamples(rows: readonly SheetRow[], columnIndex: number): string[] {
  const texts = rows.slice(0, SAMPLED_ROW_COUNT).map(row => String(row.cells[columnIndex] ?? ''));
  return [...new Set(texts.filter(Boolean))].slice(0, SAMPLES_PER_COLUMN).map(text => text.slice(0, LIMITS.nameLength));
}

export function createEmptyResult(table: Table, dataRows: readonly SheetRow[], mapping: ImportMapping): ImportResult {
  const sampledRows = dataRows.length > 0 ? dataRows : table.rows;
  return {
    mapping: {
      ...mapping,
      encoding: table.sheet.encoding,
      sheetName: table.sheet.name,
      headerRowNumber: table.header.rowNumber,
      columnFields: table.columnFields,
    },
    sheetNames: table.sheetNames,
    readings: table.sheet.readings ?? [],
    columns: table.columnTitles.map((title, index) => ({title, samples: listSamples(sampledRows, index)})),
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: table.rows.length - dataRows.length,
    errorCount: 0,
    noticeCount: 0,
    errors: [],
    notices: [],
    rows: [],
  };
}

export function addAcceptedRow(result: ImportResult, row: PreviewRow, notices: readonly RowIssue[]): void {
  const countName = COUNT_NAMES[row.action];
  result[countName]++;
  if (result[countName] <= PREVIEW_ROWS_PER_ACTION) {
    result.rows.push(row);
  }
  result.noticeCount += notices.length;
  result.notices.push(...notices.slice(0, MAX_ISSUE_COUNT - result.notices.length));
}

export function addRefusedRow(result: ImportResult, issue: RowIssue): void {
  result.errorCount++;
  if (result.errorCount <= MAX_ISSUE_COUNT) {
    result.errors.push(issue);
  }
}
