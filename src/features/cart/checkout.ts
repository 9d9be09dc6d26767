import {extractTerms} from '../../../server/src/domain/documentContent';
import type {AppThunk} from '../../store';
import {saveJobSite} from '../jobSites/commands';
import {createOrder} from '../orders/commands';
import {createQuote} from '../quotes/commands';
import {selectCurrentLocationId} from '../session/selectors';
import {listMeasuredRooms, selectCartAddress} from './measurements';
import {selectActiveCart, selectPricedCart} from './selectors';
import {removeCart} from './storage';

/** Queues the active cart as a quote or an order and returns the document's id. */
export function checkOutCart(kind: 'quote' | 'order'): AppThunk<Promise<string>> {
  return async (dispatch, getState, {submitCommand}) => {
    const state = getState();
    const cart = selectActiveCart(state);
    if (!cart?.customerId) {
      throw new Error('checkOutCart requires an active cart with a customerId');
    }
    const content = selectPricedCart(state);
    const document = {
      ...extractTerms(content),
      // Removing lines can leave the discount above the subtotal; the priced figure is capped.
      discountAmount: cart.discountAmount === null ? null : content.discount,
      lines: cart.lines,
      id: cart.id,
      customerId: cart.customerId,
      locationId: selectCurrentLocationId(state),
    };
    const rooms = listMeasuredRooms(cart.lines);
    if (rooms.length > 0) {
      await submitCommand(
        saveJobSite({customerId: cart.customerId, address: selectCartAddress(state), rooms, removedRoomIds: []}),
      );
    }
    await submitCommand(kind === 'quote' ? createQuote(document) : createOrder(document));
    await dispatch(removeCart(cart.id));
    return cart.id;
  };
}
