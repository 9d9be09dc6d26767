import {createSelector} from '@reduxjs/toolkit';
import {sumDecimals} from '../../../server/src/domain/decimal';
import type {DraftLine} from '../../../server/src/domain/documentContent';
import {getJobSiteId} from '../../../server/src/domain/jobSites';
import {calculateMeasuredArea, type Room} from '../../../server/src/domain/measurements';
import type {RootState} from '../../store';
import {selectRecord} from '../records/selectors';
import {selectActiveCart} from './selectors';

export function listUniqueRooms(rooms: readonly Room[]): Room[] {
  return [...new Map(rooms.map(room => [room.id, room])).values()];
}

export function listMeasuredRooms(lines: readonly DraftLine[]): Room[] {
  return listUniqueRooms(lines.flatMap(line => line.rooms));
}

export function listFloorLines(lines: readonly DraftLine[]): DraftLine[] {
  return lines.filter(line => line.kind === 'goods' && line.unit === 'sqft');
}

/** The floor area before waste. A room that two lines cover counts once. */
export function calculateFloorArea(lines: readonly DraftLine[]): number {
  const floorLines = listFloorLines(lines);
  const directAreas = floorLines.filter(line => line.rooms.length === 0).map(line => line.requestedQty);
  return sumDecimals([calculateMeasuredArea(listMeasuredRooms(floorLines)), ...directAreas]);
}

/** The cart's job-site address, or else the customer's. */
export function selectCartAddress(state: RootState): string {
  const cart = selectActiveCart(state);
  return cart?.jobSiteAddress ?? selectRecord(state, 'customers', cart?.customerId)?.address ?? '';
}

function selectCartJobSite(state: RootState) {
  const customerId = selectActiveCart(state)?.customerId;
  return selectRecord(state, 'jobSites', customerId && getJobSiteId(customerId, selectCartAddress(state)));
}

/** The rooms saved on the job site and those measured in the cart. */
export const selectReusableRooms = createSelector([selectCartJobSite, selectActiveCart], (jobSite, cart) =>
  listUniqueRooms([...(jobSite?.rooms ?? []), ...listMeasuredRooms(cart?.lines ?? [])]),
);
