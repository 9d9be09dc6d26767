import {subtractDecimals, sumDecimals} from './decimal.ts';
import {isStockLine, type DraftLine} from './documentContent.ts';

export function getStockId(productId: string, locationId: string): string {
  return `${productId}:${locationId}`;
}

export function isLowStock(level: {available: number; reorderPoint: number | null} | undefined): boolean {
  return level !== undefined && level.reorderPoint !== null && level.available <= level.reorderPoint;
}

interface ReservableLine extends Pick<DraftLine, 'productId' | 'kind'> {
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
