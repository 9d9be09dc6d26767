import {getConvertedOrderId} from '../../server/src/domain/quotes.ts';
import {createOrder} from '../../src/features/orders/commands.ts';
import {cancelOrder} from '../../src/features/orders/fulfillmentCommands.ts';
import {acceptQuote, convertQuote, createQuote} from '../../src/features/quotes/commands.ts';
import {buildCashPayment, buildCustomerEdit, buildDocument, buildNewCustomer, buildNote} from '../support/dealer.ts';

function buildSale(context) {
  const {dealer, device, marker} = context;
  const product = device.findRecord('products', dealer.product.id) ?? dealer.product;
  const customer = context.pickRecord('customers') ?? dealer.customer;
  return buildDocument({...dealer, product, customer}, {notes: marker});
}

export const SALES_EDITS = {
  createCustomer: ({marker}) => ({command: buildNewCustomer({name: marker}), effect: ['customers', 'name', marker]}),

  changePhone(context) {
    const customer = context.pickRecord('customers');
    return (
      customer && {
        command: buildCustomerEdit(customer, {phone: context.marker}),
        effect: ['update_log', 'value', context.marker],
      }
    );
  },

  addNote(context) {
    const customer = context.pickRecord('customers');
    return (
      customer && {command: buildNote(customer.id, context.marker), effect: ['comm_entries', 'summary', context.marker]}
    );
  },

  createQuote: context => ({
    command: createQuote(buildSale(context)),
    effect: ['document_contents', 'notes', context.marker],
  }),

  createOrder: context => ({
    command: createOrder(buildSale(context)),
    effect: ['document_contents', 'notes', context.marker],
  }),

  signQuote(context) {
    const quote = context.pickRecord('quotes', ({status}) => status === 'draft');
    const signature = {signerName: context.marker, path: 'M10 10L90 40'};
    return (
      quote && {
        command: acceptQuote({quoteId: quote.id, revisionId: quote.revisionId, signature}),
        effect: ['quotes', "status IN ('accepted', 'converted') AND id", quote.id],
        isShared: true,
      }
    );
  },

  convertQuote(context) {
    const quote = context.pickRecord('quotes', ({status}) => status !== 'converted');
    return (
      quote && {
        command: convertQuote({quoteId: quote.id, revisionId: quote.revisionId}),
        effect: ['orders', 'id', getConvertedOrderId(quote.id)],
        isShared: true,
      }
    );
  },

  recordCash(context) {
    const order = context.pickRecord('orders', ({fulfillment}) => fulfillment !== 'cancelled');
    return (
      order && {command: buildCashPayment(order.id, 200, context.marker), effect: ['payments', 'note', context.marker]}
    );
  },

  cancelOrder(context) {
    const order = context.pickRecord('orders', ({fulfillment}) => fulfillment !== 'cancelled');
    return (
      order && {
        command: cancelOrder({orderId: order.id, reason: context.marker, restock: false, baseDeliveryCount: 0}),
        effect: ['orders', "fulfillment = 'cancelled' AND id", order.id],
        isShared: true,
      }
    );
  },
};
