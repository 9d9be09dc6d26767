import {extractTerms} from '../../../server/src/domain/documentContent';
import type {AppThunk} from '../../store';
import {saveJobSite} from '../jobSites/commands';
import {createOrder} from '../orders/commands';
import {createQuote, reviseQuote} from '../quotes/commands';
import {selectCurrentLocationId} from '../session/selectors';
import {listMeasuredRooms, selectCartAddress} from './measurements';
import {selectActiveCart, selectPricedCart} from './selectors';
import {removeCart} from './storage';

/** Queues the active cart as a quote, a quote's revision or an order, and returns the document's id. */
export function checkOutCart(kind: 'quote' | 'order'): AppThunk<Promise<string>> {
  return async (dispatch, getState, {submitCommand}) => {
    const state = getState();
    const cart = selectActiveCart(state);
    if (!cart?.customerId) {
      throw new Error('checkOutCart requires an active cart with a customerId');
    }
    const content = selectPricedCart(state);
    const {id, customerId, editedQuote} = cart;
    const draft = {
      ...extractTerms(content),
      // Removing lines can leave the discount above the subtotal; the priced figure is capped.
      discountAmount: cart.discountAmount === null ? null : content.discount,
      lines: cart.lines,
      customerId,
    };
    const rooms = listMeasuredRooms(cart.lines);
    if (rooms.length > 0) {
      await submitCommand(saveJobSite({customerId, address: selectCartAddress(state), rooms, removedRoomIds: []}));
    }
    const createDocument = kind === 'quote' ? createQuote : createOrder;
    await submitCommand(
      editedQuote
        ? reviseQuote({...draft, quoteId: editedQuote.id, revisionId: id})
        : createDocument({...draft, id, locationId: selectCurrentLocationId(state)}),
    );
    await dispatch(removeCart(id));
    return editedQuote?.id ?? id;
  };
}
