import {calculateQuoteExpiry, getConvertedOrderId} from '../../../server/src/domain/quotes';
import type {Quote} from '../../services/api.generated';
import {defineCommand, type RecordReader} from '../../sync/command';
import {buildNewDocumentRequest, predictDocument, type NewDocument} from '../documents/newDocument';
import {predictNewOrder} from '../orders/newOrder';

declare module '../../sync/records' {
  interface RecordTypes {
    quotes: Quote;
  }
}

function predictExpiry(records: RecordReader, locationId: string, startTime: string): string {
  const location = records.find('locations', locationId);
  const business = location && records.find('businesses', location.businessId);
  return business ? calculateQuoteExpiry(startTime, business.quoteExpiryDays, location.timeZone) : startTime;
}

export const createQuote = defineCommand<NewDocument>({
  type: 'quote.create',
  buildRequest: (quote, meta) => buildNewDocumentRequest('/quotes', quote, meta),
  getWrittenIds: quote => [quote.id],
  apply: (view, quote, meta) =>
    view.insert('quotes', {
      ...predictDocument(quote, meta),
      status: 'draft',
      revision: 1,
      revisionId: quote.id,
      revisions: [],
      link: null,
      sentAt: null,
      sentChannel: null,
      viewedAt: null,
      acceptance: null,
      decline: null,
      expiresAt: predictExpiry(view, quote.locationId, meta.occurredAt),
    }),
  describe: ({customerId}, records, t) => ({
    icon: 'file-document-outline',
    title: t('quotes.commands.create', {name: records.find('customers', customerId)?.name}),
  }),
});

export const convertQuote = defineCommand<{quoteId: string; revision: number}>({
  type: 'quote.convert',
  buildRequest: ({quoteId, revision}, {occurredAt}) => ({
    method: 'POST',
    url: `/quotes/${quoteId}/convert`,
    body: {revision, occurredAt},
  }),
  getWrittenIds: ({quoteId}) => [quoteId, getConvertedOrderId(quoteId)],
  apply(view, {quoteId}, {occurredAt}) {
    const quote = view.find('quotes', quoteId);
    if (quote) {
      view.insert(
        'orders',
        predictNewOrder({...quote, id: getConvertedOrderId(quoteId), quoteId, createdAt: occurredAt}),
      );
    }
  },
  applyToRelated: (view, {quoteId}) => view.update('quotes', quoteId, () => ({status: 'converted' as const})),
  describe: ({quoteId}, records, t) => ({
    icon: 'package-variant-closed',
    title: t('quotes.commands.convert', {
      name: records.find('customers', records.find('quotes', quoteId)?.customerId ?? '')?.name,
    }),
  }),
});
