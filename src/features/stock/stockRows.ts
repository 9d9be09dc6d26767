import {sumDecimals} from '../../../server/src/domain/decimal';
import {getStockId, isLowStock} from '../../../server/src/domain/stock';
import type {Product, StockLevel} from '../../services/api.generated';
import type {RecordsById} from '../../sync/records';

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

export type LevelsByLocationId = Readonly<Record<string, RecordsById<StockLevel>>>;

function sumLevels(levels: readonly StockLevel[], figure: StockFigure | 'outgoing'): number {
  // Exact arithmetic is slow on a large catalog, and a single level needs none.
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

/** One row for each of the goods among `products`. An archived product has a row only while it has stock. */
export function buildStockRows(products: readonly Product[], levelsByLocationId: LevelsByLocationId): StockRow[] {
  const locationEntries = Object.entries(levelsByLocationId);
  const listLevels = (productId: string) =>
    locationEntries.flatMap(([locationId, levels]) => levels[getStockId(productId, locationId)] ?? []);
  return products
    .filter(product => product.kind === 'goods')
    .map(product => buildStockRow(product, listLevels(product.id)))
    .filter(row => !row.product.archived || STOCK_FIGURES.some(figure => row[figure] !== 0));
}

/** Compares the figures as shown, in boxes for boxed goods: least available first, otherwise most first. */
export function sortStockRows(rows: readonly StockRow[], sortOrder: StockSortOrder): readonly StockRow[] {
  if (sortOrder === 'name') {
    return rows;
  }
  const direction = sortOrder === 'available' ? 1 : -1;
  const getShownFigure = (row: StockRow) => row[sortOrder] / (row.product.coveragePerBox ?? 1);
  return [...rows].sort((left, right) => direction * (getShownFigure(left) - getShownFigure(right)));
}
