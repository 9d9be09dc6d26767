import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';
import {selectBusiness, selectLocations} from '../session/selectors';

/** Active members first, then by name. */
export const selectStaff = createSelector([(state: RootState) => selectRecords(state, 'users')], users =>
  [...users].sort(
    (left, right) => Number(right.isActive) - Number(left.isActive) || left.name.localeCompare(right.name),
  ),
);

export const selectPendingInvites = createSelector([(state: RootState) => selectRecords(state, 'invites')], invites =>
  invites.filter(invite => invite.status === 'pending').sort((left, right) => left.email.localeCompare(right.email)),
);

/** Whether each step of the setup checklist is done, in the order shown. */
export function selectSetupProgress(state: RootState) {
  return {
    products: selectRecords(state, 'products').length > 0,
    location: selectLocations(state).some(location => location.address !== ''),
    logo: Boolean(selectBusiness(state)?.logoUrl),
    staff: selectStaff(state).length + selectPendingInvites(state).length > 1,
  };
}

export type SetupStep = keyof ReturnType<typeof selectSetupProgress>;
