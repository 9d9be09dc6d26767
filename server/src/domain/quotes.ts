import {v5 as createNameBasedId} from 'uuid';
import {priceContent, refreshLine, type DocumentContent, type DraftLine} from './documentContent.ts';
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

/** Acceptance starts a new validity period, and never shortens the current one. */
export function extendQuoteExpiry(
  expiresAt: string,
  acceptedAt: string,
  validDayCount: number,
  timeZone: string,
): string {
  const renewedExpiry = calculateQuoteExpiry(acceptedAt, validDayCount, timeZone);
  return renewedExpiry > expiresAt ? renewedExpiry : expiresAt;
}

/** An accepted or converted quote keeps its revision. */
export function isQuoteLocked(status: QuoteStatus): boolean {
  return status === 'accepted' || status === 'converted';
}

/** The same lines under new ids, at the catalog's current prices. */
export function buildDuplicateContent<Line extends DraftLine>(
  original: DocumentContent<Line>,
  findProduct: (productId: string) => Parameters<typeof refreshLine>[1],
  createLineId: () => string,
): DocumentContent<Line> {
  const lines = original.lines.map(line => ({
    ...refreshLine(line, line.productId ? findProduct(line.productId) : undefined),
    id: createLineId(),
  }));
  const content = priceContent<Line>({...original, lines});
  // A fixed discount may exceed the new subtotal; `discount` is already limited to it.
  return {...content, discountAmount: content.discountAmount === null ? null : content.discount};
}

export interface PriceChange {
  lineId: string;
  name: string;
  previousUnitPrice: number;
  unitPrice: number;
}

export function listPriceChanges(
  originalLines: readonly DraftLine[],
  duplicateLines: readonly DraftLine[],
): PriceChange[] {
  return duplicateLines
    .map(({id, name, unitPrice}, index) => ({
      lineId: id,
      name,
      previousUnitPrice: originalLines[index]?.unitPrice ?? unitPrice,
      unitPrice,
    }))
    .filter(change => change.previousUnitPrice !== change.unitPrice);
}
