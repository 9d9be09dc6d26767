import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {buildDuplicateContent, calculateQuoteExpiry, getConvertedOrderId, isQuoteLocked} from '../../domain/quotes.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {getBusiness} from '../businesses/queries.ts';
import {allocateDocumentNumber, getContent, insertContent} from '../documents/queries.ts';
import {buildNewDocumentContent} from '../documents/service.ts';
import {getLocation} from '../locations/service.ts';
import {insertOrder} from '../orders/queries.ts';
import {getPostingTime} from '../reports/closing.ts';
import {getProduct} from '../products/service.ts';
import {
  findQuoteHeader,
  insertQuoteHeader,
  insertRevision,
  listRevisions,
  saveQuoteHeader,
  type QuoteHeader,
  type Revision,
} from './queries.ts';
import type {CreateQuoteInput, ReviseQuoteInput, RevisionAction} from './schemas.ts';

export function getQuoteHeader(context: BusinessContext, id: string): QuoteHeader {
  return requireRecord(findQuoteHeader(context, id), 'quotes', id);
}

export function getAssignedQuoteHeader(context: RequestContext, id: string): QuoteHeader {
  const header = getQuoteHeader(context, id);
  assertLocationAccess(context.user, header.locationId);
  return header;
}

/** Returns the revision that `action` names, by default the current one. */
export function getRevision(context: BusinessContext, quote: QuoteHeader, action: RevisionAction = {}): Revision {
  const {revisionId, revision: revisionNumber = quote.revision} = action;
  const revision = listRevisions(context, quote.id).find(candidate =>
    revisionId ? candidate.id === revisionId : candidate.revision === revisionNumber,
  );
  return requireRecord(revision, 'quoteRevisions', revisionId ?? `${quote.id}:${revisionNumber}`);
}

export function assertNotExpired(quote: QuoteHeader, time: string): void {
  if (time > quote.expiresAt) {
    throw new ApiError(409, 'quote_expired', `number=${quote.number} expired at expiresAt=${quote.expiresAt}`);
  }
}

export function assertNotLocked(quote: QuoteHeader): void {
  if (isQuoteLocked(quote.status)) {
    throw new ApiError(409, 'quote_locked', `number=${quote.number} has status=${quote.status}`);
  }
}

/** Once a revision is accepted or ordered, no other revision can be. */
export function isRevisionSuperseded(quote: QuoteHeader, {revision}: Revision): boolean {
  return isQuoteLocked(quote.status) && revision !== quote.revision;
}

export function assertRevisionAvailable(quote: QuoteHeader, revision: Revision): void {
  if (isRevisionSuperseded(quote, revision)) {
    const detail = `number=${quote.number} has status=${quote.status} at revision=${quote.revision}, not revision=${revision.revision}`;
    throw new ApiError(409, 'quote_revision_conflict', detail);
  }
}

export function createQuote(context: RequestContext, input: CreateQuoteInput): string {
  const content = buildNewDocumentContent(context, input);
  const {id = createId(), customerId, locationId} = input;
  const createdAt = clampOccurredAt(input.occurredAt, context.now);
  const expiresAt =
    input.expiresAt ??
    calculateQuoteExpiry(createdAt, getBusiness(context).quoteExpiryDays, getLocation(context, locationId).timeZone);
  const number = allocateDocumentNumber(context, 'Q');
  insertQuoteHeader(context, {
    id,
    number,
    customerId,
    locationId,
    salespersonId: context.user.id,
    status: 'draft',
    revision: 1,
    createdAt,
    expiresAt,
  });
  const contentId = insertContent(context, content);
  insertRevision(context, {id, quoteId: id, revision: 1, customerId, contentId, authorId: context.user.id, createdAt});
  return id;
}

/** Adds a revision and makes the quote a draft again. Its expiry stays. */
export function reviseQuote(context: RequestContext, id: string, input: ReviseQuoteInput): string {
  const quote = getAssignedQuoteHeader(context, id);
  const createdAt = clampOccurredAt(input.occurredAt, context.now);
  assertNotLocked(quote);
  assertNotExpired(quote, createdAt);
  const {customerId = quote.customerId, revisionId = createId()} = input;
  const content = buildNewDocumentContent(context, {...input, customerId, locationId: quote.locationId});
  const revision = quote.revision + 1;
  insertRevision(context, {
    id: revisionId,
    quoteId: id,
    revision,
    customerId,
    contentId: insertContent(context, content),
    authorId: context.user.id,
    createdAt,
  });
  saveQuoteHeader(context, {...quote, status: 'draft', revision, customerId});
  return id;
}

/** Returns the order's id. A second conversion returns the same order. */
export function convertQuote(context: RequestContext, id: string, input: RevisionAction): string {
  const quote = getAssignedQuoteHeader(context, id);
  const orderId = getConvertedOrderId(id);
  if (quote.status === 'converted') {
    return orderId;
  }
  const occurredAt = clampOccurredAt(input.occurredAt, context.now);
  const revision = getRevision(context, quote, input);
  assertNotExpired(quote, occurredAt);
  assertRevisionAvailable(quote, revision);
  if (revision.decline && revision.decline.at <= occurredAt) {
    throw new ApiError(409, 'quote_declined', `number=${quote.number} was declined at ${revision.decline.at}`);
  }
  const {customerId, contentId} = revision;
  insertOrder(context, {
    id: orderId,
    quoteId: id,
    customerId,
    locationId: quote.locationId,
    salespersonId: quote.salespersonId,
    contentId,
    createdAt: getPostingTime(context, quote.locationId, occurredAt),
  });
  saveQuoteHeader(context, {...quote, status: 'converted', revision: revision.revision, customerId});
  return orderId;
}

/** Creates a draft with the same lines at the catalog's current prices. */
export function duplicateQuote(context: RequestContext, id: string, duplicateId?: string): string {
  const quote = getAssignedQuoteHeader(context, id);
  const original = getContent(context, getRevision(context, quote).contentId);
  const content = buildDuplicateContent(original, productId => getProduct(context, productId), createId);
  return createQuote(context, {
    ...content,
    id: duplicateId,
    customerId: quote.customerId,
    locationId: quote.locationId,
  });
}
