import type {RequestContext} from '../../context.ts';
import {getEndOfDay, getStartOfDay} from '../../domain/time.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {createFieldError, requireRecord} from '../../http/apiError.ts';
import {findLocation, listLocations} from '../locations/queries.ts';
import type {PeriodQuery} from './schemas.ts';

const EARLIEST_TIME = '0000';
const LATEST_TIME = '9999';

/** The part of a report that lies at one location. */
export interface LocationScope {
  locationId: string;
  locationName: string;
  timeZone: string;
  startTime: string;
  endTime: string;
  /** `null` covers every salesperson. */
  salespersonId: string | null;
}

export function listLocationScopes(context: RequestContext, {from, to, locationId}: PeriodQuery): LocationScope[] {
  const {user} = context;
  if (from && to && from > to) {
    throw createFieldError('to', `to=${to} is before from=${from}`);
  }
  if (locationId) {
    requireRecord(findLocation(context, locationId), 'locations', locationId);
    assertLocationAccess(user, locationId);
  }
  return listLocations(context)
    .filter(({id}) => (locationId ? id === locationId : user.locationIds.includes(id)))
    .map(({id, name, timeZone}) => ({
      locationId: id,
      locationName: name,
      timeZone,
      startTime: from ? getStartOfDay(from, timeZone) : EARLIEST_TIME,
      endTime: to ? getEndOfDay(to, timeZone) : LATEST_TIME,
      salespersonId: user.role === 'admin' ? null : user.id,
    }));
}
