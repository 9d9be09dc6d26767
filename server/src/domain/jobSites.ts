import {v5 as createNameBasedId} from 'uuid';
import type {Room} from './measurements.ts';
import {splitSearchTerms} from './search.ts';

function normalizeName(name: string): string {
  return splitSearchTerms(name).join(' ');
}

/** Every device derives the same id, so two offline measurements of one address share a job site. */
export function getJobSiteId(customerId: string, address: string): string {
  return createNameBasedId(normalizeName(address), customerId);
}

/** A room replaces a saved one with the same id or name. The other saved rooms stay. */
export function mergeRooms(
  savedRooms: readonly Room[],
  rooms: readonly Room[],
  removedRoomIds: readonly string[],
): Room[] {
  const isReplaced = (saved: Room) =>
    rooms.some(room => room.id === saved.id || normalizeName(room.name) === normalizeName(saved.name));
  return [...savedRooms.filter(saved => !isReplaced(saved) && !removedRoomIds.includes(saved.id)), ...rooms];
}
