import type {BusinessContext} from '../../context.ts';
import {getJobSiteId, mergeRooms} from '../../domain/jobSites.ts';
import {getCustomer} from '../customers/service.ts';
import {findJobSite, upsertJobSite} from './queries.ts';
import type {SaveJobSiteInput} from './schemas.ts';

export function saveJobSite(context: BusinessContext, customerId: string, input: SaveJobSiteInput): string {
  const id = getJobSiteId(getCustomer(context, customerId).id, input.address);
  const rooms = mergeRooms(findJobSite(context, id)?.rooms ?? [], input.rooms, input.removedRoomIds);
  upsertJobSite(context, {id, customerId, address: input.address, rooms});
  return id;
}
