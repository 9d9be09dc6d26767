import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';

export const selectCustomerJobSites = createSelector(
  [
    (state: RootState) => selectRecords(state, 'jobSites'),
    (_state: RootState, customerId: string | null | undefined) => customerId,
  ],
  (jobSites, customerId) => jobSites.filter(jobSite => jobSite.customerId === customerId),
);
