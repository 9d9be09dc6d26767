import type {AppThunk} from '../../store';
import {cartActivated, cartRemoved, cartSaved, type Cart} from './slice';

function getCartKey(storageScope: string, cartId: string): string {
  return `${storageScope}/carts/${cartId}`;
}

function getActiveCartKey(storageScope: string): string {
  return `${storageScope}/activeCartId`;
}

/** `null` parks the active cart. */
export function activateCart(cartId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {keyValueStorage, storageScope}) => {
    await keyValueStorage.setItem(getActiveCartKey(storageScope), cartId ?? '');
    dispatch(cartActivated(cartId));
  };
}

/** Stores the cart and makes it the active one. */
export function saveCart(cart: Cart): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {keyValueStorage, storageScope}) => {
    await keyValueStorage.setItem(getCartKey(storageScope, cart.id), JSON.stringify(cart));
    await keyValueStorage.setItem(getActiveCartKey(storageScope), cart.id);
    dispatch(cartSaved(cart));
  };
}

export function removeCart(cartId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {keyValueStorage, storageScope}) => {
    dispatch(cartRemoved(cartId));
    await keyValueStorage.removeItem(getCartKey(storageScope, cartId));
  };
}

/** Call after the outbox is loaded. A cart that is already queued as a quote or an order is dropped. */
export function loadCarts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {keyValueStorage, storageScope}) => {
    const queuedIds = new Set(getState().outbox.flatMap(entry => entry.writtenIds));
    for (const value of await keyValueStorage.listValues(getCartKey(storageScope, ''))) {
      const cart = JSON.parse(value) as Cart;
      if (queuedIds.has(cart.id)) {
        await dispatch(removeCart(cart.id));
      } else {
        dispatch(cartSaved(cart));
      }
    }
    dispatch(cartActivated(await keyValueStorage.getItem(getActiveCartKey(storageScope))));
  };
}
