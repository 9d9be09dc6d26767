import type {Role} from './permissions.ts';
import {addDaysToDate, getLocalDate} from './time.ts';

export const REPORT_NAMES = [
  'salesByWeek',
  'salesBySalesperson',
  'salesByCategory',
  'salesByProduct',
  'margin',
  'winRate',
  'receivables',
  'payments',
  'tax',
  'stockValue',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

/** The events that change the sales. Each counts on its own date. */
export const SALES_ENTRY_KINDS = ['order', 'changeOrder', 'return', 'cancellation', 'counterSale'] as const;
export type SalesEntryKind = (typeof SALES_ENTRY_KINDS)[number];

/** A Sales user's reports cover only that user's orders and quotes. */
const REPORTS_BY_ROLE: Record<Role, readonly ReportName[]> = {
  admin: REPORT_NAMES,
  sales: ['salesByWeek', 'salesByCategory', 'salesByProduct', 'winRate'],
  inventory: [],
  installer: [],
};

export const DAYS_PER_WEEK = 7;

export function listPermittedReports(role: Role): readonly ReportName[] {
  return REPORTS_BY_ROLE[role];
}

/** A snapshot report shows the present state and ignores the period. */
export function isSnapshotReport(name: ReportName): boolean {
  return name === 'receivables' || name === 'stockValue';
}

/** Returns the date (`yyyy-MM-dd`) on which the order's invoice is due. */
export function getDueDate(order: {createdAt: string; paymentTermsDays: number}, timeZone: string): string {
  return addDaysToDate(getLocalDate(order.createdAt, timeZone), order.paymentTermsDays);
}

/** A change order or a credit made at `time` is due with its order, or on its own date if that is later. */
export function getChangeDueDate(order: Parameters<typeof getDueDate>[0], time: string, timeZone: string): string {
  const orderDueDate = getDueDate(order, timeZone);
  const date = getLocalDate(time, timeZone);
  return orderDueDate > date ? orderDueDate : date;
}

/** Returns the Monday on or before `localDate` (`yyyy-MM-dd`). */
export function getWeekStart(localDate: string): string {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDaysToDate(localDate, -daysSinceMonday);
}

/** Returns the Monday of every week that overlaps the range, both ends included. */
export function listWeekStarts(from: string, to: string): string[] {
  const weekStarts: string[] = [];
  for (let date = getWeekStart(from); date <= to; date = addDaysToDate(date, DAYS_PER_WEEK)) {
    weekStarts.push(date);
  }
  return weekStarts;
}
