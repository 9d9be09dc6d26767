import type {BusinessContext} from '../../context.ts';
import {addDaysToDate, clampOccurredAt, getLocalDate, getStartOfDay} from '../../domain/time.ts';
import {createFieldError} from '../../http/apiError.ts';
import {listLocations} from '../locations/queries.ts';
import {getLocation} from '../locations/service.ts';

/** Returns the last date of the closed period, or `null` when nothing is closed. */
export function findClosedThrough({database, businessId}: BusinessContext): string | null {
  const row = database.findRow<{closedThrough: string}>(
    'SELECT closed_through AS closedThrough FROM period_closings WHERE business_id = ?',
    [businessId],
  );
  return row?.closedThrough ?? null;
}

/** A date before the stored one changes nothing: a closed period cannot be reopened. */
export function closePeriod(context: BusinessContext, closedThrough: string): void {
  for (const {name, timeZone} of listLocations(context)) {
    if (closedThrough >= getLocalDate(context.now, timeZone)) {
      const detail = `closedThrough=${closedThrough} has not ended at location=${name}`;
      throw createFieldError('closedThrough', detail, 'period_not_ended');
    }
  }
  context.database.run(
    `INSERT INTO period_closings (business_id, closed_through) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET closed_through = max(closed_through, excluded.closed_through)`,
    [context.businessId, closedThrough],
  );
}

/**
 * Returns the time at which a sale, credit or payment counts. It is `occurredAt`, unless that lies in
 * the closed period: then it is the start of the first open day.
 */
export function getPostingTime(context: BusinessContext, locationId: string, occurredAt: string | undefined): string {
  const time = clampOccurredAt(occurredAt, context.now);
  const closedThrough = time < context.now ? findClosedThrough(context) : null;
  if (closedThrough === null) {
    return time;
  }
  const firstOpenTime = getStartOfDay(addDaysToDate(closedThrough, 1), getLocation(context, locationId).timeZone);
  return time < firstOpenTime ? firstOpenTime : time;
}
