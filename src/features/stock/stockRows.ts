import {sumDecimals} from '../../../server/src/domain/decimal';
import {isLowStock} from '../../../server/src/domain/stock';
import type {Product, StockLevel} from '../../services/api.generated';

export const STOCK_FIGURES = ['onHand', 'reserved', 'available', 'incoming'] as const;
export const STOCK_SORT_ORDERS = ['name', ...STOCK_FIGURES] as const;
export type StockFigure = (typeof STOCK_FIGURES)[number];
export type StockSortOrder = (typeof STOCK_SORT_ORDERS)[number];

/** A product's figures summed over one or more locations. It is low when any of them is. */
export interface StockRow extends Record<StockFigure | 'outgoing', number> {
  id: string;
  product: Product;
  isLow: boolean;
}

function sumLevels(levels: readonly StockLevel[], figure: StockFigure | 'outgoing'): number {
  // Exact arithmetic is slow, and a single level needs none.
  return levels.length > 1 ? sumDecimals(levels.map(level => level[figure])) : (levels[0]?.[figure] ?? 0);
}

export function buildStockRow(product: Product, levels: readonly StockLevel[]): StockRow {
  return {
    id: product.id,
    product,
    onHand: sumLevels(levels, 'onHand'),
    reserved: sumLevels(levels, 'reserved'),
    available: sumLevels(levels, 'available'),
    incoming: sumLevels(levels, 'incoming'),
    outgoing: sumLevels(levels, 'outgoing'),
    isLow: !product.archived && levels.some(isLowStock),
  };
}
