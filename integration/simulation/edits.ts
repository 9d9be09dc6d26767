import {randomUUID} from 'node:crypto';
import {getConvertedOrderId} from '../../server/src/domain/quotes.ts';
import {addJobNote, addJobPhoto} from '../../src/features/appointments/commands.ts';
import {createOrder} from '../../src/features/orders/commands.ts';
import {cancelOrder} from '../../src/features/orders/fulfillmentCommands.ts';
import {acceptQuote, convertQuote, createQuote} from '../../src/features/quotes/commands.ts';
import {adjustStock} from '../../src/features/stock/commands.ts';
import {buildCashPayment, buildCustomerEdit, buildDocument, buildNewCustomer, buildNote} from '../support/dealer.ts';

/** An update leaves no trace once it is overwritten, so this trigger logs each one. */
export const PHONE_LOG_SQL = `
  CREATE TABLE phone_log (phone TEXT);
  CREATE TRIGGER log_phone AFTER UPDATE ON customers WHEN new.phone IS NOT old.phone
  BEGIN INSERT INTO phone_log VALUES (new.phone); END`;

function pickRecord({device, random}, collectionName, isEligible = _record => true) {
  return random.pickItem(device.listRecords(collectionName).filter(isEligible));
}

function buildSale(context) {
  const {dealer, device, marker} = context;
  const product = device.findRecord('products', dealer.product.id) ?? dealer.product;
  const customer = pickRecord(context, 'customers') ?? dealer.customer;
  return buildDocument({...dealer, product, customer}, {notes: marker});
}

/**
 * Each builder returns the command and its `effect`: the table, column and value of the row that it
 * adds. `isShared` marks an effect that another device's command can also have. It returns `undefined`
 * when the device shows no suitable record. `marker` is text that is unique to the edit.
 */
const EDIT_BUILDERS = {
  createCustomer: ({marker}) => ({command: buildNewCustomer({name: marker}), effect: ['customers', 'name', marker]}),

  changePhone(context) {
    const customer = pickRecord(context, 'customers');
    return (
      customer && {
        command: buildCustomerEdit(customer, {phone: context.marker}),
        effect: ['phone_log', 'phone', context.marker],
      }
    );
  },

  addNote(context) {
    const customer = pickRecord(context, 'customers');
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
    const quote = pickRecord(context, 'quotes', ({status}) => status === 'draft');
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
    const quote = pickRecord(context, 'quotes', ({status}) => status !== 'converted');
    return (
      quote && {
        command: convertQuote({quoteId: quote.id, revisionId: quote.revisionId}),
        effect: ['orders', 'id', getConvertedOrderId(quote.id)],
        isShared: true,
      }
    );
  },

  recordCash(context) {
    const order = pickRecord(context, 'orders', ({fulfillment}) => fulfillment !== 'cancelled');
    return (
      order && {command: buildCashPayment(order.id, 200, context.marker), effect: ['payments', 'note', context.marker]}
    );
  },

  cancelOrder(context) {
    const order = pickRecord(context, 'orders', ({fulfillment}) => fulfillment !== 'cancelled');
    return (
      order && {
        command: cancelOrder({orderId: order.id, reason: context.marker, restock: false, baseDeliveryCount: 0}),
        effect: ['orders', "fulfillment = 'cancelled' AND id", order.id],
        isShared: true,
      }
    );
  },

  /** The server refuses this from a Sales user, which exercises rejection. */
  adjustStock({dealer, random, marker}) {
    const adjustment = {
      id: randomUUID(),
      productId: dealer.product.id,
      locationId: dealer.locationId,
      lot: null,
      note: marker,
    };
    return {
      command: adjustStock({...adjustment, delta: random.pickItem([-30, -5, 10, 25])}),
      effect: ['stock_movements', 'note', marker],
    };
  },

  addJobNote: ({dealer, marker}) => ({
    command: addJobNote({id: randomUUID(), appointmentId: dealer.job.id, text: marker}),
    effect: ['appointment_events', 'text', marker],
  }),

  async addJobPhoto({dealer, device}) {
    const id = randomUUID();
    return {
      command: addJobPhoto({id, appointmentId: dealer.job.id, photoPath: await device.takePhoto()}),
      effect: ['appointment_photos', 'id', id],
    };
  },
};

const EDIT_WEIGHTS = {
  createCustomer: 2,
  changePhone: 6,
  addNote: 3,
  createQuote: 4,
  createOrder: 2,
  signQuote: 2,
  convertQuote: 4,
  recordCash: 4,
  cancelOrder: 1,
  adjustStock: 3,
  addJobNote: 1,
  addJobPhoto: 1,
};

export async function buildRandomEdit(context) {
  return EDIT_BUILDERS[context.random.pickKey(EDIT_WEIGHTS)](context);
}
