import type {BusinessContext} from '../../context.ts';
import {getLocalDate} from '../../domain/time.ts';
import {getBusiness} from '../businesses/queries.ts';
import {findCustomer} from '../customers/queries.ts';
import {findLocation} from '../locations/queries.ts';
import {findOrder} from '../orders/collection.ts';
import {buildInvoiceItems} from './accountingInvoices.ts';
import type {SyncItem} from './syncQueries.ts';

export function buildCustomerItems(context: BusinessContext, customerId: string): SyncItem[] {
  const customer = findCustomer(context, customerId);
  if (!customer) {
    return [];
  }
  const {id, name, email, phone, address, taxExempt} = customer;
  return [{resource: 'customers', label: name, payload: {id, name, email, phone, address, taxExempt}}];
}

/** Returns the invoices of an order, its credits and its payments. */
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
  return [...buildInvoiceItems(context, order, currency, location.timeZone), ...credits, ...payments];
}
