import {extractDraftLine, extractTerms} from '../../../server/src/domain/documentContent';
import type {AppThunk, RootState} from '../../store';
import type {Command} from '../../sync/command';
import type {OutboxEntry} from '../../sync/outboxEntry';
import type {CartDraft} from '../cart/checkout';
import {CART_FORMAT_VERSION} from '../cart/slice';
import {activateCart, saveCart} from '../cart/storage';
import {createOrder} from '../orders/commands';
import {acceptQuote, createQuote, reviseQuote} from '../quotes/commands';
import {selectAssignedLocations, selectCurrentLocationId} from '../session/selectors';
import {rebuildCommand} from './corrections';

export interface DocumentEntry extends OutboxEntry {
  payload: CartDraft & {id?: string; locationId?: string; revisionId?: string};
}

const DOCUMENT_COMMAND_TYPES = [createQuote, reviseQuote, createOrder].map(({definition}) => definition.type);

/** Whether the entry came from a cart. */
export function isDocumentEntry(entry: OutboxEntry): entry is DocumentEntry {
  return DOCUMENT_COMMAND_TYPES.includes(entry.type);
}

/**
 * False when the content can only be copied to a new cart: a queued signature covers it, or it revises a quote
 * that the customer has since accepted.
 */
export function selectIsCorrectable(state: RootState, {payload, problem}: DocumentEntry): boolean {
  const revisionId = payload.revisionId ?? payload.id;
  const isSigned = state.outbox.some(
    entry =>
      entry.type === acceptQuote.definition.type && (entry.payload as {revisionId: string}).revisionId === revisionId,
  );
  return !isSigned && problem?.code !== 'quote_locked';
}

/** The rejected entry that the active cart corrects. Such a cart has the entry's id. */
export function selectCorrectedEntry(state: RootState): DocumentEntry | undefined {
  const entry = state.outbox.find(({id, status}) => status === 'rejected' && id === state.cart.activeCartId);
  return entry && isDocumentEntry(entry) ? entry : undefined;
}

/** Parks the active cart. The entry stays in the outbox, so the edits that wait for it are kept. */
export function openEntryInCart({id, payload}: DocumentEntry): AppThunk<Promise<void>> {
  return (dispatch, getState, {clock}) =>
    dispatch(
      id in getState().cart.cartsById
        ? activateCart(id)
        : saveCart({
            ...extractTerms(payload),
            formatVersion: CART_FORMAT_VERSION,
            id,
            customerId: payload.customerId,
            lines: payload.lines.map(extractDraftLine),
            updatedAt: clock.getTime(),
          }),
    );
}

/** The document keeps its id. It moves to the current location when the user no longer works at its own. */
export function buildCorrection(state: RootState, entry: DocumentEntry, draft: CartDraft): Command | undefined {
  const {locationId} = entry.payload;
  const hasLostLocation = locationId !== undefined && !selectAssignedLocations(state).some(({id}) => id === locationId);
  const location = hasLostLocation ? {locationId: selectCurrentLocationId(state)} : {};
  return rebuildCommand(entry, {...entry.payload, ...draft, ...location});
}
