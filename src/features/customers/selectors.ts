import {createSelector} from '@reduxjs/toolkit';
import {sumDecimals} from '../../../server/src/domain/decimal';
import {getBalanceDue} from '../../../server/src/domain/payments';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {selectRecords} from '../records/selectors';
import {sortCustomersByName} from './search';

const selectCustomerId = (_state: RootState, customerId: string) => customerId;

export const selectCustomersByName = createSelector(
  [(state: RootState) => selectRecords(state, 'customers')],
  sortCustomersByName,
);

/** Newest first. */
export const selectCustomerLog = createSelector(
  [(state: RootState) => selectRecords(state, 'commEntries'), selectCustomerId],
  (entries, customerId) =>
    entries.filter(entry => entry.customerId === customerId).sort((first, second) => compareText(second.at, first.at)),
);

function listNewestFirst<Document extends {customerId: string; createdAt: string}>(
  documents: readonly Document[],
  customerId: string,
): Document[] {
  return documents
    .filter(document => document.customerId === customerId)
    .sort((first, second) => compareText(second.createdAt, first.createdAt));
}

export const selectCustomerQuotes = createSelector(
  [(state: RootState) => selectRecords(state, 'quotes'), selectCustomerId],
  (quotes, customerId) => listNewestFirst(quotes, customerId),
);

export const selectCustomerOrders = createSelector(
  [(state: RootState) => selectRecords(state, 'orders'), selectCustomerId],
  (orders, customerId) => listNewestFirst(orders, customerId),
);

/** Covers the orders at the user's locations. A refund due on one order does not offset another's balance. */
export const selectCustomerAccount = createSelector([selectCustomerOrders], orders => ({
  orderedAmount: sumDecimals(orders.map(order => order.amountOwed)),
  paidAmount: sumDecimals(orders.map(order => order.paid)),
  balanceDue: sumDecimals(orders.map(getBalanceDue)),
}));
