import {createSelector} from '@reduxjs/toolkit';
import {hasPermission, type Permission} from '../../../server/src/domain/permissions';
import type {Business, Location} from '../../services/api.generated';
import type {Identity} from '../../services/sessionManager';
import type {RootState} from '../../store';
import {selectRecord, selectRecords} from '../records/selectors';

export function selectIdentity(state: RootState): Identity {
  if (!state.session.identity) {
    throw new Error('selectIdentity requires the store of a signed-in user');
  }
  return state.session.identity;
}

/** The change feed's record when the device has it, because a role can change during a session. */
export function selectCurrentUser(state: RootState): Identity['user'] {
  const {user} = selectIdentity(state);
  return selectRecord(state, 'users', user.id) ?? user;
}

export function selectHasPermission(state: RootState, permission: Permission): boolean {
  return hasPermission(selectCurrentUser(state).role, permission);
}

/** Inventory users and installers receive only the name, currency, color and logo. */
export function selectBusiness(state: RootState): Business | undefined {
  return selectRecord(state, 'businesses', selectIdentity(state).businessId);
}

const NO_WASTE_PRESETS: Business['wastePresets'] = [];

export function selectWastePresets(state: RootState): Business['wastePresets'] {
  return selectBusiness(state)?.wastePresets ?? NO_WASTE_PRESETS;
}

export function selectCurrency(state: RootState): string {
  return selectBusiness(state)?.currency ?? 'USD';
}

/** Oldest first. */
export const selectLocations = createSelector([(state: RootState) => selectRecords(state, 'locations')], locations =>
  [...locations].sort((left, right) => left.createdAt.localeCompare(right.createdAt)),
);

export const selectAssignedLocations = createSelector([selectLocations, selectCurrentUser], (locations, user) =>
  locations.filter(location => user.locationIds.includes(location.id)),
);

export function selectCurrentLocationId(state: RootState): string {
  const {locationIds} = selectCurrentUser(state);
  const {selectedLocationId} = state.session;
  return selectedLocationId && locationIds.includes(selectedLocationId)
    ? selectedLocationId
    : (selectAssignedLocations(state)[0]?.id ?? locationIds[0] ?? '');
}

export function selectCurrentLocation(state: RootState): Location | undefined {
  return selectRecord(state, 'locations', selectCurrentLocationId(state));
}

export function selectTimeZone(state: RootState): string {
  return selectCurrentLocation(state)?.timeZone ?? 'UTC';
}
