import {getLinkToken} from '../support/accounts.ts';
import {signEvent} from '../support/payments.ts';
import {
  ADMIN,
  expectBusinessRecord,
  expectLocationList,
  expectLocationRecord,
  expectOwnBusiness,
  expectPublic,
  INVENTORY,
  OFFICE,
  SALES,
  SIGNATURE,
  targetRecord,
} from './routeCase.ts';

const targetQuoteLink =
  body =>
  ({quote, quoteToken}) => ({params: {token: quoteToken}, body: {revision: quote.revision, ...body}});
const targetPaymentLink = ({paymentRequest}) => ({params: {token: getLinkToken(paymentRequest.link)}});

export const SALES_CASES = {
  listCustomers: expectOwnBusiness(SALES),
  getCustomer: expectBusinessRecord(SALES, targetRecord('customer')),
  createCustomer: expectOwnBusiness(SALES, () => ({body: {name: 'Ola Berg'}})),
  updateCustomer: expectBusinessRecord(SALES, targetRecord('customer', {name: 'Ola Berg'})),
  saveJobSite: expectBusinessRecord(SALES, targetRecord('customer', {address: '92 Quarry Road'})),
  listCommEntries: expectBusinessRecord(SALES, targetRecord('customer')),
  createCommEntry: expectBusinessRecord(SALES, targetRecord('customer', {summary: 'Called back'})),

  listLeads: expectLocationList(SALES),
  getLead: expectLocationRecord(SALES, targetRecord('lead')),
  createLead: expectLocationRecord(SALES, ({customer, locationId}) => ({
    body: {customerId: customer.id, locationId, source: 'Web'},
  })),
  updateLead: expectLocationRecord(SALES, targetRecord('lead', {notes: 'Prefers oak'})),
  moveLead: expectLocationRecord(SALES, targetRecord('lead', {stage: 'measured'})),

  listQuotes: expectLocationList(SALES),
  getQuote: expectLocationRecord(SALES, targetRecord('quote')),
  getQuoteRevision: expectLocationRecord(SALES, ({quote}) => ({params: {id: quote.id, revision: quote.revision}})),
  createQuote: expectLocationRecord(SALES, ({documentInput}) => ({body: documentInput})),
  reviseQuote: expectLocationRecord(
    SALES,
    targetRecord('quote', ({documentInput: {customerId, lines}}) => ({customerId, lines})),
  ),
  convertQuote: expectLocationRecord(SALES, targetRecord('quote')),
  duplicateQuote: expectLocationRecord(SALES, targetRecord('quote')),
  activateQuoteLink: expectLocationRecord(SALES, targetRecord('quote')),
  sendQuote: expectLocationRecord(SALES, targetRecord('quote', {channel: 'email'})),
  acceptQuote: expectLocationRecord(SALES, targetRecord('quote', {signature: SIGNATURE})),
  declineQuote: expectLocationRecord(SALES, targetRecord('quote', {reason: 'Price'})),
  getQuotePage: expectPublic(targetQuoteLink()),
  markQuoteViewed: expectPublic(targetQuoteLink()),
  acceptQuoteByLink: expectPublic(targetQuoteLink(SIGNATURE)),
  declineQuoteByLink: expectPublic(targetQuoteLink({reason: 'Price'})),

  listOrders: expectLocationList(SALES),
  listOrderSummaries: expectLocationList(SALES, ({locationId}) => ({query: {locationId}})),
  getOrder: expectLocationRecord(SALES, targetRecord('order')),
  createOrder: expectLocationRecord(SALES, ({documentInput}) => ({body: documentInput})),
  createChangeOrder: expectLocationRecord(
    SALES,
    targetRecord('order', ({documentInput: {lines}}) => ({lines, reason: 'Remeasured'})),
  ),
  reserveOrder: expectLocationRecord(SALES, targetRecord('order')),
  cancelOrder: expectLocationRecord(SALES, targetRecord('order')),
  pickOrder: expectLocationRecord(OFFICE, targetRecord('order')),
  deliverOrder: expectLocationRecord(
    OFFICE,
    targetRecord('order', ({order}) => ({lines: [{lineId: order.lines[0].id, qty: 10}]})),
  ),
  returnGoods: expectLocationRecord(
    SALES,
    targetRecord('deliveredOrder', ({deliveredOrder}) => ({lines: [{lineId: deliveredOrder.lines[0].id, qty: 10}]})),
  ),
  listPickLists: expectLocationList(INVENTORY),
  getPickList: expectLocationRecord(INVENTORY, targetRecord('order')),

  recordPayment: expectLocationRecord(SALES, targetRecord('order', {method: 'cash', amount: 50})),
  recordRefund: expectLocationRecord(ADMIN, targetRecord('deliveredOrder', {amount: 50})),
  sendReceipt: expectLocationRecord(
    SALES,
    targetRecord('deliveredOrder', ({deliveredOrder}) => ({paymentId: deliveredOrder.payments[0].id})),
  ),
  createPaymentRequest: expectLocationRecord(SALES, targetRecord('order', {amount: 50, channel: 'email'})),
  resendPaymentRequest: expectLocationRecord(SALES, targetRecord('paymentRequest')),
  withdrawPaymentRequest: expectLocationRecord(SALES, targetRecord('paymentRequest')),
  getPaymentPage: expectPublic(targetPaymentLink),
  startCheckout: expectPublic(targetPaymentLink),
  receivePaymentEvent: expectPublic(({paymentConnection, paymentRequest}) => ({
    params: {businessId: getLinkToken(paymentConnection.webhookUrl)},
    body: {type: 'payment.succeeded', data: {paymentRequestId: paymentRequest.id, providerRef: 'ref-1', amount: 200}},
    signBody: json => signEvent(paymentConnection.webhookSecret, json),
  })),
};
