import {v4 as createId} from 'uuid';
import {
  extractDraftLine,
  extractTerms,
  type DraftContent,
  type DraftLine,
} from '../../../server/src/domain/documentContent';
import type {Quote} from '../../services/api.generated';
import type {AppThunk} from '../../store';
import {EMPTY_CART_CONTENT, selectActiveCart} from './selectors';
import {CART_FORMAT_VERSION, type Cart} from './slice';
import {saveCart} from './storage';

function createCart(updatedAt: string): Cart {
  return {
    ...EMPTY_CART_CONTENT,
    formatVersion: CART_FORMAT_VERSION,
    id: createId(),
    customerId: null,
    taxRate: null,
    updatedAt,
  };
}

/** Changes the active cart, starting one when there is none. */
export function updateCart(getFields: (cart: Cart) => Partial<Cart>): AppThunk<Promise<void>> {
  return (dispatch, getState, {clock}) => {
    const updatedAt = clock.getTime();
    const cart = selectActiveCart(getState()) ?? createCart(updatedAt);
    return dispatch(saveCart({...cart, ...getFields(cart), updatedAt}));
  };
}

/** Parks the active cart and starts one for a customer, empty or with the content of a document. */
export function startCart(
  customerId: string,
  content?: DraftContent,
  editedQuote?: Cart['editedQuote'],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {clock}) => {
    const fields = content && {...extractTerms(content), lines: content.lines.map(extractDraftLine)};
    return dispatch(saveCart({...createCart(clock.getTime()), ...fields, customerId, editedQuote}));
  };
}

/** Saving this cart makes a new revision of the quote. */
export function editQuoteInCart(quote: Quote): AppThunk<Promise<void>> {
  return startCart(quote.customerId, quote, {id: quote.id});
}

export function replaceLine(lines: readonly DraftLine[], line: DraftLine): DraftLine[] {
  return lines.some(({id}) => id === line.id)
    ? lines.map(existing => (existing.id === line.id ? line : existing))
    : [...lines, line];
}

/** Replaces the line with the same id, or appends it. */
export function saveCartLine(line: DraftLine): AppThunk<Promise<void>> {
  return updateCart(({lines}) => ({lines: replaceLine(lines, extractDraftLine(line))}));
}

export function removeCartLine(lineId: string): AppThunk<Promise<void>> {
  return updateCart(({lines}) => ({lines: lines.filter(line => line.id !== lineId)}));
}

/** A job-site address and tax rate belong to one customer, so replacing the customer resets them. */
export function setCartCustomer(customerId: string): AppThunk<Promise<void>> {
  return updateCart(cart =>
    cart.customerId === null || cart.customerId === customerId
      ? {customerId}
      : {customerId, jobSiteAddress: null, taxRate: null},
  );
}
