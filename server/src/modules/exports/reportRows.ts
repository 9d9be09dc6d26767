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
  payments: {group: 'Method', count: 'Payments', amount: 'Amount'},
  tax: {group: 'Tax rate', count: 'Transactions', amount: 'Tax', baseAmount: 'Sales before tax'},
  stockValue: {group: 'Category', count: 'Stock items', amount: 'Value at cost', baseAmount: 'Value at retail'},
};

function buildFigureCells(headers: ReportHeaders, {recordCount, amount, baseAmount, rate}: Figures): CsvRow {
  const percent = rate === null ? null : Math.round(rate * 1000) / 10;
  return [recordCount, amount, ...(headers.baseAmount ? [baseAmount] : []), ...(headers.rate ? [percent] : [])];
}

async function* iterateRows<Item>(
  headers: CsvRow,
  items: Item[],
  buildRow: (item: Item) => CsvRow,
): AsyncGenerator<CsvRow[]> {
  yield [headers.filter(Boolean)];
  for (let index = 0; index < items.length; index += PAGE_SIZE) {
    await setImmediate();
    yield items.slice(index, index + PAGE_SIZE).map(buildRow);
  }
}

export function iterateGroupRows({name, groups, total}: Report): AsyncGenerator<CsvRow[]> {
  const headers = REPORT_HEADERS[name];
  return iterateRows(
    [headers.group, headers.count, headers.amount, headers.baseAmount, headers.rate],
    [...groups, {label: 'Total', ...total}],
    group => [group.label, ...buildFigureCells(headers, group)],
  );
}

export function iterateRecordRows(name: ReportName, records: ReportRecord[]): AsyncGenerator<CsvRow[]> {
  const headers = REPORT_HEADERS[name];
  const hasDueDate = name === 'receivables';
  const isStock = name === 'stockValue';
  return iterateRows(
    [
      ...(isStock ? ['SKU', 'Product'] : ['Date', 'Type', 'Number', 'Customer']),
      hasDueDate ? 'Due date' : undefined,
      'Location',
      headers.amount,
      headers.baseAmount,
    ],
    records,
    record => [
      ...(isStock ? [] : [record.date, RECORD_TYPE_LABELS[record.type]]),
      record.number,
      record.name,
      ...(hasDueDate ? [record.dueDate] : []),
      record.locationName,
      record.amount,
      ...(headers.baseAmount ? [record.baseAmount] : []),
    ],
  );
}
