import {createSelector} from '@reduxjs/toolkit';
import {getDefaultTaxRate, priceContent} from '../../../server/src/domain/documentContent';
import type {RootState} from '../../store';
import {selectRecord} from '../records/selectors';
import {selectCurrentLocation} from '../session/selectors';
import type {Cart} from './slice';

export const EMPTY_CART_CONTENT = {
  lines: [],
  discountPercent: null,
  discountAmount: null,
  jobSiteAddress: null,
  notes: '',
};

export function selectActiveCart(state: RootState): Cart | undefined {
  return state.cart.cartsById[state.cart.activeCartId ?? ''];
}

export function selectCartTaxRate(state: RootState, cart: Cart | undefined): number {
  const customer = selectRecord(state, 'customers', cart?.customerId);
  return cart?.taxRate ?? getDefaultTaxRate(selectCurrentLocation(state) ?? {taxRate: 0}, customer);
}

export const selectPricedCart = createSelector(
  [selectActiveCart, (state: RootState) => selectCartTaxRate(state, selectActiveCart(state))],
  (cart, taxRate) => priceContent({...(cart ?? EMPTY_CART_CONTENT), taxRate}),
);

/** Newest first. */
export const selectParkedCarts = createSelector(
  [(state: RootState) => state.cart.cartsById, (state: RootState) => state.cart.activeCartId],
  (cartsById, activeCartId) =>
    Object.values(cartsById)
      .filter(cart => cart.id !== activeCartId && cart.lines.length > 0)
      .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt)),
);
