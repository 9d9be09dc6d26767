import {extractTerms, type DraftContent} from '../../../server/src/domain/documentContent';
import type {AppThunk, RootState} from '../../store';
import {saveJobSite} from '../jobSites/commands';
import {createOrder} from '../orders/commands';
import {createQuote, reviseQuote} from '../quotes/commands';
import {selectCurrentLocationId} from '../session/selectors';
import {listMeasuredRooms, selectCartAddress} from './measurements';
import {selectActiveCart, selectPricedCart} from './selectors';
import type {Cart} from './slice';
import {removeCart} from './storage';

export type CartDraft = DraftContent & {customerId: string};

function getCheckoutCart(state: RootState): Cart & {customerId: string} {
  const cart = selectActiveCart(state);
  if (!cart?.customerId) {
    throw new Error('A checkout requires an active cart with a customerId');
  }
  return {...cart, customerId: cart.customerId};
}

/** Queues the active cart's rooms for the customer's job site, and returns the cart as a document's content. */
export function prepareCartDraft(): AppThunk<Promise<CartDraft>> {
  return async (_dispatch, getState, {submitCommand}) => {
    const state = getState();
    const {customerId, lines, discountAmount} = getCheckoutCart(state);
    const content = selectPricedCart(state);
    const rooms = listMeasuredRooms(lines);
    if (rooms.length > 0) {
      await submitCommand(saveJobSite({customerId, address: selectCartAddress(state), rooms, removedRoomIds: []}));
    }
    return {
      ...extractTerms(content),
      // Removing lines can leave the discount above the subtotal; the priced figure is capped.
      discountAmount: discountAmount === null ? null : content.discount,
      lines,
      customerId,
    };
  };
}

/** Queues the active cart as a quote, a quote's revision or an order, and returns the document's id. */
export function checkOutCart(kind: 'quote' | 'order'): AppThunk<Promise<string>> {
  return async (dispatch, getState, {submitCommand}) => {
    const {id, editedQuote} = getCheckoutCart(getState());
    const locationId = selectCurrentLocationId(getState());
    const draft = await dispatch(prepareCartDraft());
    const createDocument = kind === 'quote' ? createQuote : createOrder;
    await submitCommand(
      editedQuote
        ? reviseQuote({...draft, quoteId: editedQuote.id, revisionId: id})
        : createDocument({...draft, id, locationId}),
    );
    await dispatch(removeCart(id));
    return editedQuote?.id ?? id;
  };
}
