import {sumDecimals} from '../../../server/src/domain/decimal';
import {DAYS_PER_WEEK, getWeekStart, listWeekStarts} from '../../../server/src/domain/reports';
import {addDaysToDate, addDaysToTime, getLocalDate, getStartOfDay} from '../../../server/src/domain/time';

/** The device's cache holds the orders that changed in the last 90 days, which covers this many weeks. */
export const HOME_WEEK_COUNT = 12;

interface OrderHistory {
  createdAt: string;
  total: number;
  changeOrders: readonly {at: string; difference: number}[];
  returns: readonly {at: string; credit: number}[];
}

interface SalesEntry {
  at: string;
  amount: number;
}

export interface WeekSales {
  weekStart: string;
  amount: number;
  /** The change from the same part of the week before, as a fraction; `null` when that had no sales. */
  change: number | null;
}

/** As in the reports, a change order or a credit counts at its own time. */
function listSalesEntries({createdAt, total, changeOrders, returns}: OrderHistory): SalesEntry[] {
  return [
    {at: createdAt, amount: total},
    ...changeOrders.flatMap(({at, difference}) => [
      {at: createdAt, amount: -difference},
      {at, amount: difference},
    ]),
    ...returns.map(({at, credit}) => ({at, amount: -credit})),
  ];
}

function sumEntries(entries: readonly SalesEntry[], startTime: string, endTime: string): number {
  return sumDecimals(entries.filter(({at}) => at >= startTime && at < endTime).map(entry => entry.amount));
}

/** Oldest first; the last week is the current one. */
export function calculateWeeklySales(orders: readonly OrderHistory[], now: string, timeZone: string): WeekSales[] {
  const entries = orders.flatMap(listSalesEntries);
  const today = getLocalDate(now, timeZone);
  const firstDay = addDaysToDate(getWeekStart(today), -(HOME_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const weeks = listWeekStarts(firstDay, today).map(weekStart => {
    const startTime = getStartOfDay(weekStart, timeZone);
    const endTime = getStartOfDay(addDaysToDate(weekStart, DAYS_PER_WEEK), timeZone);
    return {weekStart, startTime, amount: sumEntries(entries, startTime, endTime)};
  });
  return weeks.map(({weekStart, amount}, index) => {
    const previousWeek = weeks[index - 1];
    const previousAmount =
      previousWeek && index === weeks.length - 1
        ? sumEntries(entries, previousWeek.startTime, addDaysToTime(now, -DAYS_PER_WEEK))
        : (previousWeek?.amount ?? 0);
    return {weekStart, amount, change: previousAmount > 0 ? amount / previousAmount - 1 : null};
  });
}
