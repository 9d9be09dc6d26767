import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';

const NAME_COLLATOR = new Intl.Collator();

export const selectCustomersByName = createSelector(
  [(state: RootState) => selectRecords(state, 'customers')],
  customers => [...customers].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name)),
);
