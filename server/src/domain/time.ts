import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';

export const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_BACKDATING_DAYS = 30;

/** Returns the calendar date (`yyyy-MM-dd`) of `time` in `timeZone`. */
export function getLocalDate(time: string, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'yyyy-MM-dd');
}

/** Adds 24-hour days to an ISO time. */
export function addDaysToTime(time: string, dayCount: number): string {
  return new Date(Date.parse(time) + dayCount * MILLISECONDS_PER_DAY).toISOString();
}

export function addDaysToDate(localDate: string, dayCount: number): string {
  return addDaysToTime(localDate, dayCount).slice(0, 'yyyy-MM-dd'.length);
}

export function getStartOfDay(localDate: string, timeZone: string): string {
  return fromZonedTime(`${localDate}T00:00:00`, timeZone).toISOString();
}

export function getEndOfDay(localDate: string, timeZone: string): string {
  return fromZonedTime(`${localDate}T23:59:59.999`, timeZone).toISOString();
}

/** Limits a device-supplied time to the range from 30 days ago to `now`. */
export function clampOccurredAt(occurredAt: string | undefined, now: string): string {
  if (occurredAt === undefined || occurredAt > now) {
    return now;
  }
  const earliestTime = addDaysToTime(now, -MAX_BACKDATING_DAYS);
  return occurredAt < earliestTime ? earliestTime : occurredAt;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', {timeZone});
    return true;
  } catch {
    return false;
  }
}
