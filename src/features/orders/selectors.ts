import {createSelector} from '@reduxjs/toolkit';
import {isOpenAppointmentStatus} from '../../../server/src/domain/appointments';
import {FULFILLMENT_STATUSES, hasUndeliveredGoods} from '../../../server/src/domain/fulfillment';
import {getBalanceDue, getRefundDue} from '../../../server/src/domain/payments';
import {isOpenSupply} from '../../../server/src/domain/supply';
import type {Order} from '../../services/api.generated';
import type {RootState} from '../../store';
import {compareText} from '../../utils/compareText';
import {createLocationDocumentsSelector} from '../documents/selectors';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId} from '../session/selectors';

export const ORDER_FILTERS = ['all', ...FULFILLMENT_STATUSES, 'balanceDue', 'refundDue'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const selectLocationOrders = createLocationDocumentsSelector('orders');

function matchesFilter(order: Order, filter: OrderFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'balanceDue':
      return getBalanceDue(order) > 0;
    case 'refundDue':
      return getRefundDue(order) > 0;
    default:
      return order.fulfillment === filter;
  }
}

export const selectFilteredOrders = createSelector(
  [selectLocationOrders, (_state: RootState, filter: OrderFilter) => filter],
  (orders, filter) => orders.filter(order => matchesFilter(order, filter)),
);

/** Paid in full while no goods are reserved or delivered, as after a counter sale without a connection. */
export function isAwaitingHandover(order: Order): boolean {
  return (
    order.fulfillment === 'new' && order.paid > 0 && getBalanceDue(order) === 0 && hasUndeliveredGoods(order.lines)
  );
}

/** The current location's orders with goods to deliver: those with reserved goods first, then oldest first. */
export const selectOpenPickLists = createSelector(
  [(state: RootState) => selectRecords(state, 'pickLists'), selectCurrentLocationId],
  (pickLists, locationId) =>
    pickLists
      .filter(pickList => pickList.locationId === locationId && pickList.fulfillment !== 'cancelled')
      .filter(pickList => hasUndeliveredGoods(pickList.lines))
      .sort(
        (left, right) =>
          Number(left.fulfillment === 'new') - Number(right.fulfillment === 'new') ||
          compareText(left.createdAt, right.createdAt),
      ),
);

/** Earliest first. */
export const selectOrderJobs = createSelector(
  [(state: RootState) => selectRecords(state, 'appointments'), (_state: RootState, orderId: string) => orderId],
  (appointments, orderId) =>
    appointments.filter(job => job.orderId === orderId).sort((left, right) => compareText(left.start, right.start)),
);

/** The open records that a cancellation of the order flags. */
export const selectOpenOrderWork = createSelector(
  [
    selectOrderJobs,
    (state: RootState) => selectRecords(state, 'transfers'),
    (state: RootState) => selectRecords(state, 'purchaseOrders'),
    (_state: RootState, orderId: string) => orderId,
  ],
  (jobs, transfers, purchaseOrders, orderId) => ({
    jobs: jobs.filter(job => isOpenAppointmentStatus(job.status)),
    supplies: [...transfers, ...purchaseOrders].filter(supply => supply.orderId === orderId && isOpenSupply(supply)),
  }),
);
