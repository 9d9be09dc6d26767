import {setImmediate} from 'node:timers/promises';
import type {ReportName} from '../../domain/reports.ts';
import {RECORD_TYPE_LABELS} from '../reports/groups.ts';
import {PAGE_SIZE} from '../reports/pages.ts';
import type {Figures, Report, ReportRecord} from '../reports/schemas.ts';
import type {CsvRow} from './csv.ts';

interface ReportHeaders {
  group: string;
  count: string;
  amount: string;
  baseAmount?: string;
  rate?: string;
}

const SALES_HEADERS = {count: 'Transactions', amount: 'Sales', baseAmount: 'Sales before tax'};

const REPORT_HEADERS: Record<ReportName, ReportHeaders> = {
  salesByWeek: {group: 'Week of', ...SALES_HEADERS},
  salesBySalesperson: {group: 'Salesperson', ...SALES_HEADERS},
  salesByCategory: {group: 'Category', ...SALES_HEADERS},
  salesByProduct: {group: 'Product', ...SALES_HEADERS},
  margin: {
    group: 'Category',
    count: 'Transactions',
    amount: 'Margin',
    baseAmount: 'Sales before tax',
    rate: 'Margin %',
  },
  winRate: {group: 'Lead source', count: 'Quotes', amount: 'Won', baseAmount: 'Quoted', rate: 'Win rate %'},
  receivables: {group: 'Age', count: 'Orders', amount: 'Owed', baseAmount: 'Order value'},
  payments: {group: 'Method', count: 'Transactions', amount: 'Amount'},
  tax: {group: 'Tax rate', count: 'Transactions', amount: 'Tax', baseAmount: 'Sales before tax'},
  stockValue: {group: 'Category', count: 'Stock items', amount: 'Value at cost', baseAmount: 'Value at retail'},
};

function buildFigureCells(headers: ReportHeaders, {recordCount, amount, baseAmount, rate}: Figures): CsvRow {
  const percent = rate === null ? null : Math.round(rate * 1000) / 10;
  return [recordCount, amount, ...(headers.baseAmount ? [baseAmount] : []), ...(headers.rate ? [percent] : [])];
}

export async function* iterateGroupRows({name, groups, total}: Report): AsyncGenerator<CsvRow[]> {
  const headers = REPORT_HEADERS[name];
  yield [[headers.group, headers.count, headers.amount, headers.baseAmount, headers.rate].filter(Boolean)];
  for (let index = 0; index < groups.length; index += PAGE_SIZE) {
    await setImmediate();
    yield groups.slice(index, index + PAGE_SIZE).map(group => [group.label, ...buildFigureCells(headers, group)]);
  }
  yield [['Total', ...buildFigureCells(headers, total)]];
}

type RecordColumn = [header: string, getCell: (record: ReportRecord) => CsvRow[number]];

const PRODUCT_COLUMNS: RecordColumn[] = [
  ['SKU', record => record.number],
  ['Product', record => record.name],
];
const DOCUMENT_COLUMNS: RecordColumn[] = [
  ['Date', record => record.date],
  ['Type', record => RECORD_TYPE_LABELS[record.type]],
  ['Number', record => record.number],
  ['Customer', record => record.name],
];

function listRecordColumns(name: ReportName): RecordColumn[] {
  const {amount, baseAmount} = REPORT_HEADERS[name];
  const columns = [...(name === 'stockValue' ? PRODUCT_COLUMNS : DOCUMENT_COLUMNS)];
  if (name === 'receivables') {
    columns.push(['Due date', record => record.dueDate]);
  }
  columns.push(['Location', record => record.locationName], [amount, record => record.amount]);
  if (baseAmount) {
    columns.push([baseAmount, record => record.baseAmount]);
  }
  return columns;
}

export async function* iterateRecordRows(
  name: ReportName,
  pages: AsyncIterable<ReportRecord[]>,
): AsyncGenerator<CsvRow[]> {
  const columns = listRecordColumns(name);
  yield [columns.map(([header]) => header)];
  for await (const records of pages) {
    yield records.map(record => columns.map(([, getCell]) => getCell(record)));
  }
}
