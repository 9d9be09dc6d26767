import {requireRecord} from '../../http/apiError.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {listDocumentPositions} from '../documents/listQueries.ts';
import {documentQuerySchema} from '../documents/schemas.ts';
import {orderCollection} from '../orders/collection.ts';
import {quoteCollection as collection, findQuote} from './collection.ts';
import {acceptQuote, declineQuote} from './decisions.ts';
import {
  acceptQuoteSchema,
  convertQuoteSchema,
  createQuoteSchema,
  declineQuoteSchema,
  duplicateQuoteSchema,
  quoteAtRevisionSchema,
  reviseQuoteSchema,
  sendQuoteSchema,
} from './schemas.ts';
import {activateQuoteLink, sendQuote} from './sending.ts';
import {convertQuote, createQuote, duplicateQuote, getAssignedQuoteHeader, reviseQuote} from './service.ts';

export const quotesModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/quotes',
      operationId: 'listQuotes',
      summary: 'List quotes, newest first',
      permission: 'sales.manage',
      collection,
      query: documentQuerySchema,
      listPositions: (context, {query}) => listDocumentPositions(context, 'quotes', query),
    }),
    defineGetRoute({
      path: '/quotes/:id',
      operationId: 'getQuote',
      summary: 'Read a quote',
      permission: 'sales.manage',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes',
      operationId: 'createQuote',
      summary: 'Save a quote',
      status: 201,
      permission: 'sales.manage',
      collection,
      body: createQuoteSchema,
      execute: (context, {body}) => createQuote(context, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/convert',
      operationId: 'convertQuote',
      summary: 'Convert a quote to an order, once',
      permission: 'sales.manage',
      collection: orderCollection,
      body: convertQuoteSchema,
      execute: (context, {params, body}) => convertQuote(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/duplicate',
      operationId: 'duplicateQuote',
      summary: 'Copy a quote as a draft at current prices',
      status: 201,
      permission: 'sales.manage',
      collection,
      body: duplicateQuoteSchema,
      execute: (context, {params, body}) => duplicateQuote(context, params.id, body.id),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/revisions',
      operationId: 'reviseQuote',
      summary: 'Save a new revision of a quote',
      permission: 'sales.manage',
      collection,
      body: reviseQuoteSchema,
      execute: (context, {params, body}) => reviseQuote(context, params.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/quotes/:id/revisions/:revision',
      operationId: 'getQuoteRevision',
      summary: 'Read a quote as it was at a revision',
      permission: 'sales.manage',
      response: quoteAtRevisionSchema,
      handle(context, {params}) {
        const {id} = getAssignedQuoteHeader(context, params.id);
        const quote = findQuote(context, id, Number(params.revision));
        return quoteAtRevisionSchema.parse(requireRecord(quote, 'quoteRevisions', `${id}:${params.revision}`));
      },
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/link',
      operationId: 'activateQuoteLink',
      summary: "Activate the link to a quote's current revision without sending it",
      permission: 'sales.manage',
      collection,
      execute: (context, {params}) => activateQuoteLink(context, params.id),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/send',
      operationId: 'sendQuote',
      summary: 'Send the link to a quote by email or SMS',
      rateLimit: 'outgoingMessage',
      permission: 'sales.manage',
      collection,
      body: sendQuoteSchema,
      execute: (context, {params, body}) => sendQuote(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/accept',
      operationId: 'acceptQuote',
      summary: 'Record a signature given on site',
      permission: 'sales.manage',
      collection,
      body: acceptQuoteSchema,
      execute: (context, {params, body}) => acceptQuote(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/quotes/:id/decline',
      operationId: 'declineQuote',
      summary: 'Record that the customer declined',
      permission: 'sales.manage',
      collection,
      body: declineQuoteSchema,
      execute: (context, {params, body}) => declineQuote(context, params.id, body),
    }),
  ],
};
