import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DraftContent} from '../../../server/src/domain/documentContent';

export const CART_FORMAT_VERSION = 1;

export interface Cart extends Omit<DraftContent, 'taxRate'> {
  formatVersion: typeof CART_FORMAT_VERSION;
  /** Becomes the id of the quote or order, so that one cart cannot be sold twice. */
  id: string;
  customerId: string | null;
  /** `null` uses the default for the location and the customer. */
  taxRate: number | null;
  /** Present when the cart edits a saved quote. */
  editedQuote?: {id: string};
  updatedAt: string;
}

export interface CartState {
  cartsById: Record<string, Cart>;
  activeCartId: string | null;
  /** True while the screen is turned to the customer. */
  isShowingCustomer: boolean;
}

const initialState: CartState = {cartsById: {}, activeCartId: null, isShowingCustomer: false};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartSaved(state, {payload: cart}: PayloadAction<Cart>) {
      state.cartsById[cart.id] = cart;
      state.activeCartId = cart.id;
    },
    cartRemoved(state, {payload: cartId}: PayloadAction<string>) {
      delete state.cartsById[cartId];
      state.activeCartId = state.activeCartId === cartId ? null : state.activeCartId;
    },
    cartActivated(state, action: PayloadAction<string | null>) {
      state.activeCartId = action.payload;
    },
    customerViewToggled(state) {
      state.isShowingCustomer = !state.isShowingCustomer;
    },
  },
});

export const {cartSaved, cartRemoved, cartActivated, customerViewToggled} = cartSlice.actions;
