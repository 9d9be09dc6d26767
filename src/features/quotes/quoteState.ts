import {getQuoteStatus, isQuoteLocked, type QuoteStatus} from '../../../server/src/domain/quotes';
import type {Quote} from '../../services/api.generated';

export interface QuoteState {
  status: QuoteStatus;
  /** Neither signed, ordered nor past its last day: it can be edited and signed. */
  isNegotiable: boolean;
  canSend: boolean;
  canConvert: boolean;
}

/** What the user may do with the quote at `now`, by the rules that the server applies. */
export function getQuoteState(quote: Pick<Quote, 'status' | 'expiresAt'>, now: string): QuoteState {
  const status = getQuoteStatus(quote, now);
  const isNegotiable = !isQuoteLocked(status) && status !== 'expired' && now <= quote.expiresAt;
  return {
    status,
    isNegotiable,
    canSend: isNegotiable || isQuoteLocked(status),
    canConvert: status === 'draft' || status === 'sent' || status === 'accepted',
  };
}
