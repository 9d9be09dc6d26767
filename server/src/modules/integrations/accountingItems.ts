import type {BusinessContext} from '../../context.ts';
import {getDueDate} from '../../domain/reports.ts';
import {getLocalDate} from '../../domain/time.ts';
import {getBusiness} from '../businesses/queries.ts';
import {findCustomer} from '../customers/queries.ts';
import {findLocation} from '../locations/queries.ts';
import {findOrder} from '../orders/collection.ts';
import type {Order} from '../orders/schemas.ts';
import type {SyncItem} from './syncQueries.ts';

export function buildCustomerItems(context: BusinessContext, customerId: string): SyncItem[] {
  const customer = findCustomer(context, customerId);
  if (!customer) {
    return [];
  }
  const {id, name, email, phone, address, taxExempt} = customer;
  return [{resource: 'customers', label: name, payload: {id, name, email, phone, address, taxExempt}}];
}

function buildInvoiceItem(order: Order, currency: string, timeZone: string): SyncItem {
  const {id, number, customerId, locationId, subtotal, discount, taxRate, tax, total} = order;
  const date = getLocalDate(order.createdAt, timeZone);
  const lines = order.lines.map(({sku, name, qty, unitPrice, amount, taxable}) => {
    return {sku, name, qty, unitPrice, amount, taxable};
  });
  const totals = {subtotal, discount, taxRate, tax, total};
  return {
    resource: 'invoices',
    label: number,
    payload: {
      id,
      number,
      customerId,
      locationId,
      date,
      dueDate: getDueDate(order, timeZone),
      currency,
      lines,
      ...totals,
    },
  };
}

/** Returns the invoice of an order, its credits and its payments. */
export function buildOrderItems(context: BusinessContext, orderId: string): SyncItem[] {
  const order = findOrder(context, orderId);
  const location = order && findLocation(context, order.locationId);
  if (!order || !location) {
    return [];
  }
  const {currency} = getBusiness(context);
  const references = {invoiceId: order.id, customerId: order.customerId, currency};
  const credits = order.returns
    .filter(({credit}) => credit > 0)
    .map<SyncItem>(({id, kind, credit, reason, at}) => ({
      resource: 'credits',
      label: order.number,
      payload: {id, ...references, date: getLocalDate(at, location.timeZone), kind, amount: credit, reason},
    }));
  const payments = order.payments.map<SyncItem>(({id, method, amount, providerRef, at}) => ({
    resource: 'payments',
    label: order.number,
    payload: {id, ...references, date: getLocalDate(at, location.timeZone), method, amount, providerRef},
  }));
  return [buildInvoiceItem(order, currency, location.timeZone), ...credits, ...payments];
}
