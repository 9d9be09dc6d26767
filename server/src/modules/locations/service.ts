import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {requireRecord} from '../../http/apiError.ts';
import {listUsers} from '../users/queries.ts';
import {findLocation, insertLocation, saveLocation} from './queries.ts';
import type {CreateLocationInput, Location, UpdateLocationInput} from './schemas.ts';

export function getLocation(context: BusinessContext, id: string): Location {
  return requireRecord(findLocation(context, id), 'locations', id);
}

/** Returns a location at which the caller may act: 404 for another business's, 403 for an unassigned one. */
export function getAssignedLocation(context: RequestContext, id: string): Location {
  const location = getLocation(context, id);
  assertLocationAccess(context.user, id);
  return location;
}

export function createLocation(context: BusinessContext, input: CreateLocationInput): string {
  const id = input.id ?? createId();
  insertLocation(context, {...input, id, businessId: context.businessId, createdAt: context.now});
  // An Admin's locationIds include the new location.
  for (const admin of listUsers(context).filter(user => user.role === 'admin')) {
    recordChange(context, 'users', admin.id);
  }
  return id;
}

export function updateLocation(context: RequestContext, id: string, input: UpdateLocationInput): string {
  saveLocation(context, mergeFieldEdits(context, getLocation(context, id), input));
  return id;
}
