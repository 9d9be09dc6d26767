import {createSelector} from '@reduxjs/toolkit';
import {hasPermission} from '../../../server/src/domain/permissions';
import type {Appointment} from '../../services/api.generated';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {selectRecord, selectRecords, selectRecordSyncStatus} from '../records/selectors';
import {selectCurrentLocationId, selectCurrentUser, selectTimeZone} from '../session/selectors';

/** Earliest first, cancelled ones included. */
export const selectAppointments = createSelector(
  [(state: RootState) => selectRecords(state, 'appointments')],
  appointments =>
    [...appointments].sort((left, right) => compareText(left.start, right.start) || compareText(left.id, right.id)),
);

export const selectLocationAppointments = createSelector(
  [selectAppointments, selectCurrentLocationId],
  (appointments, locationId) =>
    appointments.filter(appointment => appointment.locationId === locationId && appointment.status !== 'cancelled'),
);

/** Latest first. */
export const selectCustomerAppointments = createSelector(
  [selectAppointments, (_state: RootState, customerId: string) => customerId],
  (appointments, customerId) => appointments.filter(appointment => appointment.customerId === customerId).reverse(),
);

/** The current user's appointments at every location, so that the location switcher hides none of them. */
export const selectOwnAppointments = createSelector([selectAppointments, selectCurrentUser], (appointments, user) =>
  appointments.filter(appointment => appointment.assigneeIds.includes(user.id) && appointment.status !== 'cancelled'),
);

/** The active users of a location: installers first, then by name. */
export const selectLocationUsers = createSelector(
  [(state: RootState) => selectRecords(state, 'users'), (_state: RootState, locationId: string) => locationId],
  (users, locationId) =>
    users
      .filter(user => user.isActive && user.locationIds.includes(locationId))
      .sort(
        (left, right) =>
          Number(right.role === 'installer') - Number(left.role === 'installer') || left.name.localeCompare(right.name),
      ),
);

export const selectAssignableUsers = createSelector([selectLocationUsers], users =>
  users.filter(user => hasPermission(user.role, 'jobs.work')),
);

export function selectLocationTimeZone(state: RootState, locationId: string): string {
  return selectRecord(state, 'locations', locationId)?.timeZone ?? selectTimeZone(state);
}

/** Returns the id of the appointment, or of one of its events or photos, that a queued command writes. */
export function selectUnsyncedPartId(state: RootState, appointment: Appointment): string | undefined {
  return [appointment, ...appointment.events, ...appointment.photos].find(({id}) => selectRecordSyncStatus(state, id))
    ?.id;
}
