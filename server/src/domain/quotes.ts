import {v5 as createNameBasedId} from 'uuid';
import {addDaysToDate, getEndOfDay, getLocalDate} from './time.ts';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'expired', 'converted'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

const OPEN_STATUSES: readonly QuoteStatus[] = ['draft', 'sent', 'accepted'];
const ORDER_ID_NAMESPACE = '6f1d3c0e-5b7a-4e29-9c44-8a2f0d7b1e63';

export function isOpenQuoteStatus(status: QuoteStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function getQuoteStatus(quote: {status: QuoteStatus; expiresAt: string}, time: string): QuoteStatus {
  return isOpenQuoteStatus(quote.status) && time > quote.expiresAt ? 'expired' : quote.status;
}

/** A quote is valid through the end of its last day in the location's time zone. */
export function calculateQuoteExpiry(startTime: string, validDayCount: number, timeZone: string): string {
  return getEndOfDay(addDaysToDate(getLocalDate(startTime, timeZone), validDayCount), timeZone);
}

/** Every device derives the same order id, so a quote converts once. */
export function getConvertedOrderId(quoteId: string): string {
  return createNameBasedId(quoteId, ORDER_ID_NAMESPACE);
}
