import {priceContent, type DraftContent} from '../../../server/src/domain/documentContent';
import {
  calculateQuoteExpiry,
  extendQuoteExpiry,
  getConvertedOrderId,
  isQuoteLocked,
} from '../../../server/src/domain/quotes';
import type {Signature} from '../../../server/src/domain/signature';
import type {Quote, QuoteRevision} from '../../services/api.generated';
import {defineCommand, type CommandMeta, type CommandRequest, type RecordReader} from '../../sync/command';
import {buildNewDocumentRequest, predictDocument, type NewDocument} from '../documents/newDocument';
import {predictNewOrder} from '../orders/newOrder';

declare module '../../sync/records' {
  interface RecordTypes {
    quotes: Quote;
  }
}

/** The revision that was on screen. Its id is final even when its number is not. */
interface RevisionReference {
  quoteId: string;
  revisionId: string;
}

const DRAFT_STATE = {
  status: 'draft',
  link: null,
  sentAt: null,
  sentChannel: null,
  viewedAt: null,
  acceptance: null,
  decline: null,
} as const;

function findValidity(records: RecordReader, locationId: string): {dayCount: number; timeZone: string} | undefined {
  const location = records.find('locations', locationId);
  const business = location && records.find('businesses', location.businessId);
  return business && {dayCount: business.quoteExpiryDays, timeZone: location.timeZone};
}

function findCustomerName(records: RecordReader, quoteId: string): string | undefined {
  const quote = records.find('quotes', quoteId);
  return quote && records.find('customers', quote.customerId)?.name;
}

function predictRevision(id: string, revision: number, total: number, meta: CommandMeta): QuoteRevision {
  return {id, revision, total, authorId: meta.userId, createdAt: meta.occurredAt, isSuperseded: false};
}

function buildActionRequest(
  action: string,
  {quoteId, ...body}: {quoteId: string},
  {occurredAt}: CommandMeta,
): CommandRequest {
  return {method: 'POST', url: `/quotes/${quoteId}/${action}`, body: {...body, occurredAt}};
}

export const createQuote = defineCommand<NewDocument>({
  type: 'quote.create',
  buildRequest: (quote, meta) => buildNewDocumentRequest('/quotes', quote, meta),
  getWrittenIds: quote => [quote.id],
  apply(view, quote, meta) {
    const document = predictDocument(quote, meta);
    const validity = findValidity(view, quote.locationId);
    view.insert('quotes', {
      ...document,
      ...DRAFT_STATE,
      revision: 1,
      revisionId: quote.id,
      revisions: [predictRevision(quote.id, 1, document.total, meta)],
      expiresAt: validity
        ? calculateQuoteExpiry(meta.occurredAt, validity.dayCount, validity.timeZone)
        : meta.occurredAt,
    });
  },
  describe: ({customerId}, records, t) => ({
    icon: 'file-document-outline',
    title: t('quotes.commands.create', {name: records.find('customers', customerId)?.name}),
  }),
});

/** `revisionId` is a new id, chosen by the device. */
export const reviseQuote = defineCommand<RevisionReference & DraftContent & {customerId: string}>({
  type: 'quote.revise',
  buildRequest: (payload, meta) => buildActionRequest('revisions', payload, meta),
  getWrittenIds: ({quoteId}) => [quoteId],
  apply(view, payload, meta) {
    const {quoteId, revisionId, customerId} = payload;
    view.update('quotes', quoteId, ({status, revisions}) => {
      if (isQuoteLocked(status) || revisions.some(({id}) => id === revisionId)) {
        return {};
      }
      const content = priceContent(payload);
      const revision = revisions.length + 1;
      return {
        ...content,
        ...DRAFT_STATE,
        customerId,
        revision,
        revisionId,
        revisions: [...revisions, predictRevision(revisionId, revision, content.total, meta)],
      };
    });
  },
  describe: ({quoteId}, records, t) => ({
    icon: 'file-document-edit-outline',
    title: t('quotes.commands.revise', {name: findCustomerName(records, quoteId)}),
  }),
});

export const acceptQuote = defineCommand<RevisionReference & {signature: Signature; allowSuperseded?: boolean}>({
  type: 'quote.accept',
  buildRequest: (payload, meta) => buildActionRequest('accept', payload, meta),
  getWrittenIds: ({quoteId}) => [quoteId],
  apply: (view, {quoteId, revisionId, signature}, {occurredAt}) =>
    view.update('quotes', quoteId, (quote): Partial<Quote> => {
      if (quote.acceptance || quote.revisionId !== revisionId) {
        return {};
      }
      const validity = findValidity(view, quote.locationId);
      return {
        status: quote.status === 'converted' ? 'converted' : 'accepted',
        acceptance: {signature, method: 'onSite', at: occurredAt},
        decline: null,
        expiresAt: validity
          ? extendQuoteExpiry(quote.expiresAt, occurredAt, validity.dayCount, validity.timeZone)
          : quote.expiresAt,
      };
    }),
  describe: ({quoteId}, records, t) => ({
    icon: 'draw',
    title: t('quotes.commands.accept', {name: findCustomerName(records, quoteId)}),
  }),
  getConfirmation: (payload, problemCode, t) =>
    problemCode === 'quote_revision_conflict'
      ? {label: t('quotes.commands.keepSignature'), payload: {...payload, allowSuperseded: true}}
      : undefined,
});

export const declineQuote = defineCommand<{quoteId: string; reason: string}>({
  type: 'quote.decline',
  buildRequest: (payload, meta) => buildActionRequest('decline', payload, meta),
  getWrittenIds: ({quoteId}) => [quoteId],
  apply: (view, {quoteId, reason}, {occurredAt}) =>
    view.update('quotes', quoteId, ({status}): Partial<Quote> =>
      isQuoteLocked(status) ? {} : {status: 'declined', decline: {reason, at: occurredAt}},
    ),
  describe: ({quoteId}, records, t) => ({
    icon: 'close-circle-outline',
    title: t('quotes.commands.decline', {name: findCustomerName(records, quoteId)}),
  }),
});

/** Without `revisionId`, the server orders the current revision. */
export const convertQuote = defineCommand<{quoteId: string; revisionId?: string}>({
  type: 'quote.convert',
  buildRequest: (payload, meta) => buildActionRequest('convert', payload, meta),
  getWrittenIds: ({quoteId}) => [quoteId, getConvertedOrderId(quoteId)],
  apply(view, {quoteId}, {occurredAt}) {
    const quote = view.find('quotes', quoteId);
    if (quote) {
      view.insert(
        'orders',
        predictNewOrder(view, {...quote, id: getConvertedOrderId(quoteId), quoteId, createdAt: occurredAt}),
      );
    }
  },
  applyToRelated: (view, {quoteId}) => view.update('quotes', quoteId, () => ({status: 'converted' as const})),
  describe: ({quoteId}, records, t) => ({
    icon: 'package-variant-closed',
    title: t('quotes.commands.convert', {name: findCustomerName(records, quoteId)}),
  }),
  getConfirmation: ({quoteId}, problemCode, t) =>
    problemCode === 'quote_revision_conflict'
      ? {label: t('quotes.commands.orderAcceptedRevision'), payload: {quoteId}}
      : undefined,
});
