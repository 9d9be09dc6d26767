import Big from 'big.js';
import {subtractDecimals, sumDecimals} from './decimal.ts';
import {isStockLine, type DraftLine} from './documentContent.ts';
import type {LotQty} from './lots.ts';

export function getStockId(productId: string, locationId: string): string {
  return `${productId}:${locationId}`;
}

export function isLowStock(level: {available: number; reorderPoint: number | null} | undefined): boolean {
  return level !== undefined && level.reorderPoint !== null && level.available <= level.reorderPoint;
}

export interface ReservableLine extends Pick<DraftLine, 'productId' | 'kind'> {
  qty: number;
  reservedQty: number;
  deliveredQty: number;
}

/** The quantity of an order line that is neither reserved nor delivered. */
export function getUnreservedQty(line: ReservableLine): number {
  return isStockLine(line)
    ? Math.max(0, subtractDecimals(line.qty, sumDecimals([line.reservedQty, line.deliveredQty])))
    : 0;
}

export interface ProductQty {
  productId: string;
  qty: number;
}

/** An entry of `shortages` in an `insufficient_stock` error. */
export interface Shortage {
  productId: string;
  /** Present when one lot is short rather than the product. */
  lot?: string;
  requiredQty: number;
  available: number;
}

/** An entry of `mixedLines` in a `mixed_lots` error. */
export interface MixedLine {
  lineId: string;
  productId: string;
  lots: LotQty[];
}

export function sumProductQty(entries: readonly ProductQty[], productId: string): number {
  return sumDecimals(entries.filter(entry => entry.productId === productId).map(entry => entry.qty));
}

/** Compares each product's sum over all `demands` with its available quantity. */
export function listShortages(demands: readonly ProductQty[], getAvailable: (productId: string) => number): Shortage[] {
  return [...new Set(demands.map(demand => demand.productId))]
    .map(productId => ({productId, requiredQty: sumProductQty(demands, productId), available: getAvailable(productId)}))
    .filter(shortage => shortage.requiredQty > shortage.available);
}

export function roundDownToBoxes(qty: number, coveragePerBox: number | null): number {
  return coveragePerBox === null ? qty : new Big(qty).minus(new Big(qty).mod(coveragePerBox)).toNumber();
}

export function roundUpToBoxes(qty: number, coveragePerBox: number | null): number {
  const roundedDownQty = roundDownToBoxes(qty, coveragePerBox);
  return roundedDownQty === qty ? qty : sumDecimals([roundedDownQty, coveragePerBox ?? 0]);
}
