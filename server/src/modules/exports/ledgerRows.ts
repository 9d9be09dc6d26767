import type {BusinessContext} from '../../context.ts';
import {getLocalDate} from '../../domain/time.ts';
import {getPaymentMethodGroup} from '../reports/groups.ts';
import {calculateInvoicedShares, calculateKeptShares, sumCents} from '../reports/orderShares.ts';
import {iterateOrders, iteratePayments, listOrderLines, type OrderRow} from '../reports/queries.ts';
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
];
const PAYMENT_HEADERS = ['Date', 'Invoice number', 'Customer', 'Method', 'Amount', 'Reference', 'Note', 'Location'];

function buildDeductionCells(item: string, description: string, netCents: number, taxCents: number): CsvRow[] {
  return netCents === 0 && taxCents === 0
    ? []
    : [[item, description, 1, -netCents / 100, -netCents / 100, -taxCents / 100]];
}

/** The cells from Item to Tax. Amount and Tax sum to the order's `amountOwed`. */
function buildItemCells(context: BusinessContext, order: OrderRow): CsvRow[] {
  const lines = listOrderLines(context, order);
  const keptTaxCents = sumCents(calculateKeptShares(order, lines).shares.map(share => share.taxCents));
  const creditedTaxCents = order.taxCents - keptTaxCents;
  const creditDescription = order.isCancelled ? 'Order cancelled' : 'Returned goods';
  return [
    ...calculateInvoicedShares(order, lines).map(({line, taxCents}) => {
      return [line.sku ?? line.name, line.name, line.qty, line.unitPrice, line.amountCents / 100, taxCents / 100];
    }),
    ...buildDeductionCells('Discount', 'Discount', order.discountCents, 0),
    ...buildDeductionCells('Credit', creditDescription, order.creditCents - creditedTaxCents, creditedTaxCents),
  ];
}

export async function* iterateInvoiceRows(context: BusinessContext, scopes: LocationScope[]): AsyncGenerator<CsvRow[]> {
  yield [INVOICE_HEADERS];
  for (const scope of scopes) {
    for await (const orders of iterateOrders(context, scope)) {
      yield orders.flatMap(order => {
        // An invoice is due on receipt.
        const date = getLocalDate(order.at, scope.timeZone);
        const invoiceCells = [order.number, order.customerName, date, date];
        return buildItemCells(context, order).map(itemCells => [...invoiceCells, ...itemCells, scope.locationName]);
      });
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
