import {
  endOfMonth,
  endOfQuarter,
  format,
  parseISO,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subMonths,
  subQuarters,
} from 'date-fns';
import {DAYS_PER_WEEK, getWeekStart} from '../../../server/src/domain/reports';
import {addDaysToDate} from '../../../server/src/domain/time';

export const PERIOD_PRESETS = [
  'twelveWeeks',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Calendar dates (`yyyy-MM-dd`), both included. */
export interface DateRange {
  from: string;
  to: string;
}

export type Period = PeriodPreset | DateRange;

function createRange(from: Date, to: Date): DateRange {
  return {from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd')};
}

export function getDateRange(period: Period, today: string): DateRange {
  const date = parseISO(today);
  switch (period) {
    case 'twelveWeeks':
      return {from: addDaysToDate(getWeekStart(today), -11 * DAYS_PER_WEEK), to: today};
    case 'thisMonth':
      return createRange(startOfMonth(date), date);
    case 'lastMonth':
      return createRange(startOfMonth(subMonths(date, 1)), endOfMonth(subMonths(date, 1)));
    case 'thisQuarter':
      return createRange(startOfQuarter(date), date);
    case 'lastQuarter':
      return createRange(startOfQuarter(subQuarters(date, 1)), endOfQuarter(subQuarters(date, 1)));
    case 'thisYear':
      return createRange(startOfYear(date), date);
    default:
      return period;
  }
}

export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

export function formatShortCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d');
}

export function formatMonthName(date: string): string {
  return format(parseISO(date), 'MMMM');
}

export function formatDateRange({from, to}: DateRange): string {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isOneYear ? formatShortCalendarDate(from) : formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}
