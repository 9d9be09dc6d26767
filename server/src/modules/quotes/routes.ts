import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {listDocumentPositions} from '../documents/queries.ts';
import {documentQuerySchema} from '../documents/schemas.ts';
import {orderCollection} from '../orders/collection.ts';
import {
  convertQuoteSchema,
  createQuoteSchema,
  duplicateQuoteSchema,
  quoteSchema,
  quoteWithoutCostSchema,
  type Quote,
} from './schemas.ts';
import {convertQuote, createQuote, duplicateQuote, findQuote} from './service.ts';

const collection: Collection<Quote> = {
  name: 'quotes',
  schema: quoteSchema,
  views: {admin: quoteSchema, sales: quoteWithoutCostSchema},
  findRecord: findQuote,
  isVisible: isAtUserLocation,
  openCondition: `EXISTS (SELECT 1 FROM quotes WHERE id = record_id AND status != 'converted' AND expires_at >= @historyStart)`,
};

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
  ],
};
