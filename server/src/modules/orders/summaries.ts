import type {RequestContext} from '../../context.ts';
import {summarizePayments} from '../../domain/payments.ts';
import {readPage, type Page} from '../../http/pages.ts';
import {listOrderPaymentRequests} from '../paymentRequests/queries.ts';
import {listOrderSummaryRows, type OrderSummaryRow} from './queries.ts';
import type {DocumentQuery} from '../documents/schemas.ts';
import type {OrderSummary} from './schemas.ts';

function buildSummary(context: RequestContext, row: OrderSummaryRow): OrderSummary {
  const {id, number, customerId, customerName, fulfillment, total, createdAt} = row;
  const ledger = {
    total,
    payments: [{amount: row.paid}],
    returns: [{credit: row.credit}],
    paymentRequests: row.hasPaymentRequests ? listOrderPaymentRequests(context, id) : [],
  };
  const {paid, paymentStatus} = summarizePayments(ledger, context.now);
  return {id, number, customerId, customerName, fulfillment, total, paid, paymentStatus, createdAt};
}

export function listOrderSummaries(context: RequestContext, query: DocumentQuery): Page<OrderSummary> {
  const {items, nextCursor} = readPage(query.limit, limit => listOrderSummaryRows(context, {...query, limit}));
  return {items: items.map(row => buildSummary(context, row)), nextCursor};
}
