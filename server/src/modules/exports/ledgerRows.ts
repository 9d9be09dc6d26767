import type {BusinessContext} from '../../context.ts';
import {getChangeDueDate} from '../../domain/reports.ts';
import {getLocalDate} from '../../domain/time.ts';
import {sumCents} from '../reports/cents.ts';
import {getPaymentMethodGroup, RECORD_TYPE_LABELS} from '../reports/groups.ts';
import {iteratePayments} from '../reports/queries.ts';
import {iterateOrderEntries, type OrderEntry} from '../reports/salesEntries.ts';
import type {LocationScope} from '../reports/scope.ts';
import type {CsvRow} from './csv.ts';

const INVOICE_HEADERS = [
  'Invoice number',
  'Customer',
  'Invoice date',
  'Due date',
  'Item',
  'Description',
  'Quantity',
  'Rate',
  'Amount',
  'Tax',
  'Location',
  'Type',
];
const PAYMENT_HEADERS = ['Date', 'Invoice number', 'Customer', 'Method', 'Amount', 'Reference', 'Note', 'Location'];

function buildAdjustmentCells(item: string, amountCents: number, taxCents: number): CsvRow[] {
  return amountCents === 0 && taxCents === 0
    ? []
    : [[item, item, 1, amountCents / 100, amountCents / 100, taxCents / 100]];
}

/** The cells from Item to Tax. Amount and Tax sum to the entry's total. */
function buildItemCells({shares, feeCents}: OrderEntry): CsvRow[] {
  const itemShares = shares.filter(share => share.qty !== 0);
  // A change order moves discount and tax on lines whose quantity it keeps.
  const otherShares = shares.filter(share => share.qty === 0);
  const discountCents =
    sumCents(otherShares.map(share => share.netCents)) - sumCents(itemShares.map(share => share.discountCents));
  const otherTaxCents = sumCents(otherShares.map(share => share.taxCents));
  return [
    ...itemShares.map(({line, qty, netCents, discountCents: lineDiscountCents, taxCents}) => {
      const amount = (netCents + lineDiscountCents) / 100;
      return [line.sku ?? line.name, line.name, qty, line.unitPrice, amount, taxCents / 100];
    }),
    ...buildAdjustmentCells(discountCents === 0 ? 'Tax adjustment' : 'Discount', discountCents, otherTaxCents),
    ...buildAdjustmentCells('Restocking fee', feeCents, 0),
  ];
}

function buildInvoiceRows(entry: OrderEntry, {timeZone, locationName}: LocationScope): CsvRow[] {
  const {orderedAt, paymentTermsDays, customerName} = entry.order;
  const dueDate = getChangeDueDate({createdAt: orderedAt, paymentTermsDays}, entry.at, timeZone);
  const documentCells = [entry.number, customerName, getLocalDate(entry.at, timeZone), dueDate];
  const type = RECORD_TYPE_LABELS[entry.kind];
  return buildItemCells(entry).map(itemCells => [...documentCells, ...itemCells, locationName, type]);
}

/** A change order, return or cancellation is a document of its own, so an exported invoice never changes. */
export async function* iterateInvoiceRows(context: BusinessContext, scopes: LocationScope[]): AsyncGenerator<CsvRow[]> {
  yield [INVOICE_HEADERS];
  for (const scope of scopes) {
    for await (const entries of iterateOrderEntries(context, scope)) {
      yield entries.flatMap(entry => buildInvoiceRows(entry, scope));
    }
  }
}

export async function* iteratePaymentRows(context: BusinessContext, scopes: LocationScope[]): AsyncGenerator<CsvRow[]> {
  yield [PAYMENT_HEADERS];
  for (const scope of scopes) {
    for await (const payments of iteratePayments(context, scope)) {
      yield payments.map(payment => [
        getLocalDate(payment.at, scope.timeZone),
        payment.number,
        payment.customerName,
        getPaymentMethodGroup(payment.method).label,
        payment.amountCents / 100,
        payment.providerRef,
        payment.note,
        scope.locationName,
      ]);
    }
  }
}
