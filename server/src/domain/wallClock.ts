import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';
import {addDaysToDate, getLocalDate, getStartOfDay, MILLISECONDS_PER_DAY} from './time.ts';

/** A time as a clock at the location shows it. */
export interface WallClock {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  clockTime: string;
}

export function convertToWallClock(time: string, timeZone: string): WallClock {
  return {date: getLocalDate(time, timeZone), clockTime: formatInTimeZone(time, timeZone, 'HH:mm')};
}

export function convertToTime({date, clockTime}: WallClock, timeZone: string): string {
  return fromZonedTime(`${date}T${clockTime}:00`, timeZone).toISOString();
}

/** Returns the minutes after midnight by the wall clock, which differ from elapsed minutes on a day with a clock change. */
export function getMinuteOfDay(time: string, timeZone: string): number {
  const [hour = 0, minute = 0] = formatInTimeZone(time, timeZone, 'H:m').split(':').map(Number);
  return hour * 60 + minute;
}

/** The range excludes `end`. It has 23 or 25 hours on a day with a clock change. */
export function getDayRange(date: string, timeZone: string): {start: string; end: string} {
  return {start: getStartOfDay(date, timeZone), end: getStartOfDay(addDaysToDate(date, 1), timeZone)};
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY);
}

/** Formats a calendar date with a date-fns `pattern`, whatever the device's time zone. */
export function formatLocalDate(date: string, pattern: string): string {
  return formatInTimeZone(`${date}T12:00:00Z`, 'UTC', pattern);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({length: 7}, (_unused, dayIndex) => addDaysToDate(date, dayIndex - daysSinceMonday));
}
