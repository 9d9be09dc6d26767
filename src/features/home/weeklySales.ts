import {sumDecimals} from '../../../server/src/domain/decimal';
import {DAYS_PER_WEEK, getWeekStart, listWeekStarts} from '../../../server/src/domain/reports';
import {addDaysToDate, addDaysToTime, getLocalDate, getStartOfDay} from '../../../server/src/domain/time';

/** The device's cache holds 90 days of orders, which covers this many weeks. */
export const HOME_WEEK_COUNT = 12;

interface Sale {
  createdAt: string;
  amountOwed: number;
}

export interface WeekSales {
  weekStart: string;
  amount: number;
  /** The change from the same part of the week before, as a fraction; `null` when that had no sales. */
  change: number | null;
}

function sumSales(sales: readonly Sale[], startTime: string, endTime: string): number {
  return sumDecimals(
    sales.filter(({createdAt}) => createdAt >= startTime && createdAt < endTime).map(sale => sale.amountOwed),
  );
}

/** Oldest first; the last week is the current one. */
export function calculateWeeklySales(sales: readonly Sale[], now: string, timeZone: string): WeekSales[] {
  const today = getLocalDate(now, timeZone);
  const firstDay = addDaysToDate(getWeekStart(today), -(HOME_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  return listWeekStarts(firstDay, today).map((weekStart, index) => {
    const getWeekTime = (weekOffset: number) =>
      getStartOfDay(addDaysToDate(weekStart, weekOffset * DAYS_PER_WEEK), timeZone);
    const amount = sumSales(sales, getWeekTime(0), getWeekTime(1));
    const previousEndTime = index === HOME_WEEK_COUNT - 1 ? addDaysToTime(now, -DAYS_PER_WEEK) : getWeekTime(0);
    const previousAmount = index === 0 ? 0 : sumSales(sales, getWeekTime(-1), previousEndTime);
    return {weekStart, amount, change: previousAmount > 0 ? amount / previousAmount - 1 : null};
  });
}
