import {multiplyDecimals, roundToCents, subtractDecimals, sumDecimals} from './decimal.ts';
import {takeFromLots, type LotQty} from './lots.ts';
import type {ReceivedGoods} from './reservations.ts';

export const TRANSFER_STATUSES = ['draft', 'sent', 'received', 'cancelled'] as const;
export const PURCHASE_ORDER_STATUSES = ['draft', 'sent', 'partial', 'received', 'cancelled'] as const;
/** A transfer has the same statuses without `partial`. */
export type SupplyStatus = (typeof PURCHASE_ORDER_STATUSES)[number];

interface ReceivableLine {
  qtyOrdered: number;
  qtyReceived: number;
}

interface CostedLine {
  qtyOrdered: number;
  unitCost?: number | null;
}

export function isAwaitingReceipt({status}: {status: SupplyStatus}): boolean {
  return status === 'sent' || status === 'partial';
}

export function isOpenSupply(document: {status: SupplyStatus}): boolean {
  return document.status === 'draft' || isAwaitingReceipt(document);
}

export function isOverdue(document: {status: SupplyStatus; expectedAt: string | null}, now: string): boolean {
  return isAwaitingReceipt(document) && document.expectedAt !== null && document.expectedAt < now;
}

export function getUnreceivedQty(line: ReceivableLine): number {
  return Math.max(0, subtractDecimals(line.qtyOrdered, line.qtyReceived));
}

export function isClosedShort({status, lines}: {status: SupplyStatus; lines: readonly ReceivableLine[]}): boolean {
  return status === 'received' && lines.some(line => getUnreceivedQty(line) > 0);
}

/** Returns the purchase order with `receiptLines` added. One that was cancelled or closed short does not reopen. */
export function applyReceipt<Document extends {status: SupplyStatus; lines: (ReceivableLine & {id: string})[]}>(
  purchaseOrder: Document,
  receiptLines: readonly {lineId: string; qty: number}[],
): Document {
  const lines = purchaseOrder.lines.map(line => {
    const receivedQtys = receiptLines.filter(({lineId}) => lineId === line.id).map(({qty}) => qty);
    return {...line, qtyReceived: sumDecimals([line.qtyReceived, ...receivedQtys])};
  });
  const staysOpen = isAwaitingReceipt(purchaseOrder) && lines.some(line => getUnreceivedQty(line) > 0);
  return {...purchaseOrder, lines, status: staysOpen ? 'partial' : 'received'};
}

/** A short line is filled from its `sentLots` in their order. */
export function listReceivedTransferGoods(
  lines: readonly {productId: string; sentLots: readonly LotQty[]; qtyReceived: number}[],
): ReceivedGoods[] {
  return lines.flatMap(({productId, sentLots, qtyReceived}) =>
    takeFromLots(sentLots, qtyReceived).map(lotQty => ({...lotQty, productId})),
  );
}

export function calculateLineCost({qtyOrdered, unitCost}: CostedLine): number {
  return roundToCents(multiplyDecimals(qtyOrdered, unitCost ?? 0)).toNumber();
}

export function calculateTotalCost(lines: readonly CostedLine[]): number {
  return sumDecimals(lines.map(calculateLineCost));
}
