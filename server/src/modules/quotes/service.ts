import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {priceContent, refreshLine} from '../../domain/documentContent.ts';
import {calculateQuoteExpiry, getConvertedOrderId, getQuoteStatus} from '../../domain/quotes.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {getBusiness} from '../businesses/queries.ts';
import {allocateDocumentNumber, getContent, insertContent} from '../documents/queries.ts';
import {buildNewDocumentContent} from '../documents/service.ts';
import {getLocation} from '../locations/service.ts';
import {insertOrder} from '../orders/queries.ts';
import {getProduct} from '../products/service.ts';
import {
  findQuoteHeader,
  findRevisionContentId,
  insertQuoteHeader,
  insertRevision,
  saveQuoteHeader,
  type QuoteHeader,
} from './queries.ts';
import type {ConvertQuoteInput, CreateQuoteInput, Quote} from './schemas.ts';

function getRevisionContentId(context: BusinessContext, quoteId: string, revision: number): number {
  return requireRecord(findRevisionContentId(context, quoteId, revision), 'quoteRevisions', `${quoteId}:${revision}`);
}

export function findQuote(context: BusinessContext, id: string): Quote | undefined {
  const header = findQuoteHeader(context, id);
  if (!header) {
    return undefined;
  }
  const content = getContent(context, getRevisionContentId(context, id, header.revision));
  return {...header, ...content, status: getQuoteStatus(header, context.now)};
}

function getAssignedQuoteHeader(context: RequestContext, id: string): QuoteHeader {
  const header = requireRecord(findQuoteHeader(context, id), 'quotes', id);
  assertLocationAccess(context.user, header.locationId);
  return header;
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
  insertRevision(context, id, 1, insertContent(context, content));
  return id;
}

/** Returns the order's id. A second conversion returns the same order. */
export function convertQuote(context: RequestContext, id: string, input: ConvertQuoteInput): string {
  const quote = getAssignedQuoteHeader(context, id);
  const orderId = getConvertedOrderId(id);
  const occurredAt = clampOccurredAt(input.occurredAt, context.now);
  const status = getQuoteStatus(quote, occurredAt);
  if (status === 'converted') {
    return orderId;
  }
  if (status === 'expired') {
    throw new ApiError(409, 'quote_expired', `number=${quote.number} expired at expiresAt=${quote.expiresAt}`);
  }
  const revision = input.revision ?? quote.revision;
  insertOrder(context, {
    id: orderId,
    quoteId: id,
    customerId: quote.customerId,
    locationId: quote.locationId,
    salespersonId: quote.salespersonId,
    contentId: getRevisionContentId(context, id, revision),
    createdAt: occurredAt,
  });
  saveQuoteHeader(context, {...quote, status: 'converted', revision});
  return orderId;
}

/** Creates a draft with the same lines at the catalog's current prices. */
export function duplicateQuote(context: RequestContext, id: string, duplicateId?: string): string {
  const {customerId, locationId, revision} = getAssignedQuoteHeader(context, id);
  const original = getContent(context, getRevisionContentId(context, id, revision));
  const lines = original.lines.map(line => ({
    ...refreshLine(line, line.productId ? getProduct(context, line.productId) : undefined),
    id: createId(),
  }));
  const content = priceContent({...original, lines});
  const discountAmount = content.discountAmount === null ? null : content.discount;
  return createQuote(context, {...content, discountAmount, id: duplicateId, customerId, locationId});
}
