import {subtractDecimals, sumDecimals} from '../decimal.ts';
import type {DocumentContent, PricedLine} from '../documentContent.ts';
import {formatDate, formatMoney, formatNumber} from '../formatting.ts';
import {getUndeliveredQty, type LineProgress} from '../fulfillment.ts';
import {
  getBalanceDue,
  getRefundDue,
  PAYMENT_METHOD_NAMES,
  type PaymentMethod,
  type PaymentTotals,
} from '../payments.ts';
import {getDueDate} from '../reports.ts';
import type {Signature} from '../signature.ts';
import type {Branding} from './branding.ts';
import type {LabeledValue, PrintedDocument} from './layout.ts';
import {buildCustomerParties, buildSalesTable, type CustomerContact, type ThumbnailUrls} from './salesContent.ts';

export interface DocumentIssuer {
  branding: Branding;
  currency: string;
  location: {name: string; address: string | null; timeZone: string};
}

interface PrintedPayment {
  id: string;
  method: PaymentMethod;
  amount: number;
  note: string;
  at: string;
}

interface PrintedOrder extends DocumentContent, PaymentTotals {
  number: string;
  createdAt: string;
  paymentTermsDays: number;
  payments: readonly PrintedPayment[];
  returns: readonly {kind: 'return' | 'cancellation'; credit: number; restockingFee: number; at: string}[];
  changeOrders: readonly {
    number: number;
    reason: string;
    difference: number;
    signature: Signature | null;
    at: string;
  }[];
}

export interface OrderDocumentInput extends DocumentIssuer {
  order: PrintedOrder;
  customer: CustomerContact;
  paymentInstructions: string;
  terms: string;
  thumbnailUrls?: ThumbnailUrls;
}

interface PickListLine extends LineProgress, Pick<PricedLine, 'name' | 'sku' | 'unit' | 'coveragePerBox'> {
  reservations: readonly {lot: string | null; qty: number}[];
}

export interface PrintedPickList {
  number: string;
  createdAt: string;
  customerName: string;
  customerPhone: string | null;
  address: string | null;
  lines: readonly PickListLine[];
}

function buildHeader({branding, location}: DocumentIssuer, title: string, number: string) {
  return {branding, issuerDetails: [location.name, location.address ?? ''], title, number};
}

function buildBalanceRow(totals: PaymentTotals, currency: string): LabeledValue {
  return getRefundDue(totals) > 0
    ? {label: 'Refund due', value: formatMoney(getRefundDue(totals), currency), isEmphasized: true}
    : {label: 'Balance due', value: formatMoney(getBalanceDue(totals), currency), isEmphasized: true};
}

function buildLedgerRows({order, currency, location}: OrderDocumentInput): LabeledValue[] {
  const buildRow = (name: string, at: string, amount: number) => ({
    label: `${name}, ${formatDate(at, location.timeZone)}`,
    // subtractDecimals avoids a negative zero, which would print a minus sign.
    value: formatMoney(subtractDecimals(0, amount), currency),
  });
  return [
    ...order.returns.flatMap(({kind, at, credit, restockingFee}) => [
      buildRow(kind === 'return' ? 'Return' : 'Cancelled', at, sumDecimals([credit, restockingFee])),
      ...(restockingFee > 0 ? [{label: 'Restocking fee', value: formatMoney(restockingFee, currency)}] : []),
    ]),
    ...order.payments.map(({method, at, amount}) => buildRow(PAYMENT_METHOD_NAMES[method], at, amount)),
  ];
}

function describeDueDate(order: PrintedOrder, timeZone: string): string {
  return order.paymentTermsDays === 0 ? 'On receipt' : formatDate(`${getDueDate(order, timeZone)}T00:00:00Z`, 'UTC');
}

export function buildInvoice(input: OrderDocumentInput): PrintedDocument {
  const {order, customer, currency, location} = input;
  const table = buildSalesTable(order, currency, input.thumbnailUrls);
  const changeDescriptions = order.changeOrders.map(
    ({number, reason, difference, at}) =>
      `${number}. ${formatDate(at, location.timeZone)}: ${reason} (${difference > 0 ? '+' : ''}${formatMoney(difference, currency)})`,
  );
  const latestChange = order.changeOrders[order.changeOrders.length - 1];
  return {
    ...buildHeader(input, 'Invoice', order.number),
    ...table,
    parties: buildCustomerParties('Bill to', customer, order.jobSiteAddress),
    facts: [
      {label: 'Order date', value: formatDate(order.createdAt, location.timeZone)},
      {label: 'Payment due', value: describeDueDate(order, location.timeZone)},
    ],
    totals: [...table.totals, ...buildLedgerRows(input), buildBalanceRow(order, currency)],
    notes: [
      {title: 'Change orders', text: changeDescriptions.join('\n')},
      {title: 'Notes', text: order.notes},
      {title: 'How to pay', text: getBalanceDue(order) > 0 ? input.paymentInstructions : ''},
      {title: 'Terms', text: input.terms},
    ],
    signatureBlock: latestChange?.signature
      ? {signature: latestChange.signature, caption: `Approved change order ${latestChange.number}`}
      : undefined,
  };
}

/** The balance is the one after `payment`, so that a later payment does not alter the receipt. */
export function buildReceipt(input: OrderDocumentInput, payment: PrintedPayment): PrintedDocument {
  const {order, customer, currency, location} = input;
  const paymentCount = order.payments.findIndex(({id}) => id === payment.id) + 1;
  const paid = sumDecimals(order.payments.slice(0, paymentCount).map(({amount}) => amount));
  const isRefund = payment.method === 'refund';
  return {
    ...buildHeader(input, isRefund ? 'Refund receipt' : 'Receipt', `${order.number}-${paymentCount}`),
    parties: buildCustomerParties(isRefund ? 'Refunded to' : 'Received from', customer, null),
    facts: [
      {label: 'Date', value: formatDate(payment.at, location.timeZone)},
      {label: 'Order', value: order.number},
    ],
    columns: ['Amount'],
    rows: [
      {
        name: PAYMENT_METHOD_NAMES[payment.method],
        details: [payment.note].filter(Boolean),
        cells: [formatMoney(payment.amount, currency)],
      },
    ],
    totals: [
      {label: 'Order total', value: formatMoney(order.amountOwed, currency)},
      {label: 'Paid so far', value: formatMoney(paid, currency)},
      buildBalanceRow({amountOwed: order.amountOwed, paid}, currency),
    ],
    notes: [],
  };
}

function formatPickQty({coveragePerBox, unit}: PickListLine, qty: number): string {
  if (coveragePerBox === null) {
    return unit === 'sqft' ? `${formatNumber(qty)} sq ft` : formatNumber(qty);
  }
  const boxCount = formatNumber(qty / coveragePerBox);
  return `${boxCount} ${boxCount === '1' ? 'box' : 'boxes'}`;
}

export function buildPickList(issuer: DocumentIssuer, pickList: PrintedPickList): PrintedDocument {
  return {
    ...buildHeader(issuer, 'Pick list', pickList.number),
    parties: [{label: 'Deliver to', name: pickList.customerName, details: [pickList.address, pickList.customerPhone]}],
    facts: [{label: 'Order date', value: formatDate(pickList.createdAt, issuer.location.timeZone)}],
    columns: ['Ordered', 'Delivered', 'To deliver'],
    rows: pickList.lines.map(line => ({
      name: line.name,
      details: [
        line.sku ?? '',
        ...line.reservations.map(({lot, qty}) => (lot === null ? '' : `Lot ${lot}: ${formatPickQty(line, qty)}`)),
      ].filter(Boolean),
      cells: [line.qty, line.deliveredQty, getUndeliveredQty(line)].map(qty => formatPickQty(line, qty)),
    })),
    totals: [],
    notes: [],
    signatureBlock: {signature: null, caption: 'Received by, and date'},
  };
}
