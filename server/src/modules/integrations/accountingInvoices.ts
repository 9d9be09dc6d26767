import {v5 as createNameBasedId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {getChangeDueDate, getDueDate} from '../../domain/reports.ts';
import {getLocalDate} from '../../domain/time.ts';
import {listChangeOrderContents} from '../changeOrders/queries.ts';
import {getOrderHeader} from '../orders/service.ts';
import type {Order} from '../orders/schemas.ts';
import {sumCents} from '../reports/cents.ts';
import {calculateInvoicedShares, subtractShares} from '../reports/lineShares.ts';
import {getContentRow} from '../reports/salesQueries.ts';
import type {SyncItem} from './syncQueries.ts';

/** The lines and totals of a content, or with `previousContentId` its difference from that one. */
function calculateFigures(context: BusinessContext, contentId: number, previousContentId?: number) {
  const content = getContentRow(context, contentId);
  const previousShares = previousContentId ? calculateInvoicedShares(getContentRow(context, previousContentId)) : [];
  const shares = subtractShares(calculateInvoicedShares(content), previousShares);
  const lineShares = shares.filter(share => share.qty !== 0);
  const subtotalCents = sumCents(lineShares.map(share => share.netCents + share.discountCents));
  const netCents = sumCents(shares.map(share => share.netCents));
  const taxCents = sumCents(shares.map(share => share.taxCents));
  return {
    lines: lineShares.map(share => {
      const {sku, name, unitPrice, taxable} = share.line;
      const amount = (share.netCents + share.discountCents) / 100;
      return {sku, name, qty: share.qty, unitPrice, amount, taxable: taxable === 1};
    }),
    subtotal: subtotalCents / 100,
    discount: (subtotalCents - netCents) / 100,
    taxRate: content.taxRate,
    tax: taxCents / 100,
    total: (netCents + taxCents) / 100,
  };
}

/** Returns the invoice of the order as it was placed, and one for each change order, so that a sent invoice never changes. */
export function buildInvoiceItems(
  context: BusinessContext,
  order: Order,
  currency: string,
  timeZone: string,
): SyncItem[] {
  const changeOrders = listChangeOrderContents(context, order.id);
  const firstContentId = changeOrders[0]?.previousContentId ?? getOrderHeader(context, order.id).contentId;
  const invoice = {
    id: order.id,
    originalInvoiceId: null,
    number: order.number,
    date: getLocalDate(order.createdAt, timeZone),
    dueDate: getDueDate(order, timeZone),
    ...calculateFigures(context, firstContentId),
  };
  const changeInvoices = changeOrders.map(({number, at, contentId, previousContentId}) => ({
    id: createNameBasedId(`change-order-${number}`, order.id),
    originalInvoiceId: order.id,
    number: `${order.number}-C${number}`,
    date: getLocalDate(at, timeZone),
    dueDate: getChangeDueDate(order, at, timeZone),
    ...calculateFigures(context, contentId, previousContentId),
  }));
  return [invoice, ...changeInvoices].map(fields => ({
    resource: 'invoices',
    label: fields.number,
    payload: {...fields, customerId: order.customerId, locationId: order.locationId, currency},
  }));
}
