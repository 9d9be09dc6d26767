import {v4 as createId} from 'uuid';
import type {AppThunk} from '../../store';
import {selectRecords} from '../records/selectors';
import {createCustomer} from './commands';

/** Resolves to the id of the customer called `name` that has no contact details and pays tax, creating it on first use. */
export function ensureWalkInCustomer(name: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, {submitCommand}) => {
    const existingCustomer = selectRecords(getState(), 'customers').find(
      customer => customer.name === name && !customer.email && !customer.phone && !customer.taxExempt,
    );
    if (existingCustomer) {
      return existingCustomer.id;
    }
    const id = createId();
    await submitCommand(
      createCustomer({id, name, phone: null, email: null, address: null, notes: '', taxExempt: false}),
    );
    return id;
  };
}
