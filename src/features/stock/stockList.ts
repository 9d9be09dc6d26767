import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {getPartitionName} from '../../../server/src/domain/protocol';
import {getStockId, isLowStock} from '../../../server/src/domain/stock';
import type {Product, StockLevel} from '../../services/api.generated';
import type {RootState} from '../../store';
import type {RecordsById} from '../../sync/records';
import {searchCatalog} from '../catalog/search';
import {selectCatalogIndex} from '../catalog/selectors';
import {selectLoadStatus} from '../records/selectors';
import {selectLocationStock} from './selectors';
import {STOCK_FIGURES, type StockFigure, type StockSortOrder} from './stockRows';

export interface StockFilter {
  query: string;
  isLowOnly: boolean;
  sortOrder: StockSortOrder;
  /** The locations whose figures are summed. */
  locationIds: readonly string[];
}

type LocationStock = {locationId: string; levels: RecordsById<StockLevel>};

/** An array with the same elements keeps its identity, so that dependent selectors and the list do no work. */
const STABLE_ARRAY = {memoizeOptions: {resultEqualityCheck: shallowEqual}};

export const selectLowStockLevels = createSelector(
  [selectLocationStock],
  levels => Object.values(levels).filter(isLowStock),
  STABLE_ARRAY,
);

/** Until this is true, a missing level does not mean that the location has none of the product. */
export function selectIsStockLoaded(state: RootState, locationId: string): boolean {
  return selectLoadStatus(state, getPartitionName('stock', locationId)) === 'loaded';
}

function listLevels(productId: string, stocks: readonly LocationStock[]): StockLevel[] {
  return stocks.flatMap(({locationId, levels}) => levels[getStockId(productId, locationId)] ?? []);
}

/** Compares the figures as shown, in boxes for boxed goods: least available first, otherwise most first. */
function sortByFigure(products: readonly Product[], stocks: readonly LocationStock[], figure: StockFigure): Product[] {
  const direction = figure === 'available' ? 1 : -1;
  // Floating-point sums are precise enough for an order, and far faster than exact ones.
  const qtysByProductId = new Map<string, number>();
  for (const {levels} of stocks) {
    for (const level of Object.values(levels)) {
      qtysByProductId.set(level.productId, (qtysByProductId.get(level.productId) ?? 0) + level[figure]);
    }
  }
  return products
    .map(product => ({product, shownQty: (qtysByProductId.get(product.id) ?? 0) / (product.coveragePerBox ?? 1)}))
    .sort((left, right) => direction * (left.shownQty - right.shownQty))
    .map(({product}) => product);
}

/**
 * Returns a selector of the goods in the stock table. An archived product is listed only while it has stock.
 * The result holds no figures, so a stock change alters it only when a row appears, disappears or moves.
 */
export function createStockListSelector({
  query,
  isLowOnly,
  sortOrder,
  locationIds,
}: StockFilter): (state: RootState) => readonly Product[] {
  const selectActiveGoods = createGoodsSelector(query, false);
  const selectArchivedGoods = createGoodsSelector(query, true);
  const selectStocks = createSelector(
    locationIds.map(locationId => (state: RootState) => selectLocationStock(state, locationId)),
    (...levelMaps): LocationStock[] =>
      locationIds.map((locationId, index) => ({locationId, levels: levelMaps[index] ?? {}})),
  );
  const selectStockedArchivedGoods = createSelector(
    [selectArchivedGoods, selectStocks],
    (products, stocks) =>
      products.filter(({id}) => listLevels(id, stocks).some(level => STOCK_FIGURES.some(name => level[name] !== 0))),
    STABLE_ARRAY,
  );
  const selectLowProductIds = createSelector(
    locationIds.map(locationId => (state: RootState) => selectLowStockLevels(state, locationId)),
    (...levelLists) => levelLists.flat().map(level => level.productId),
    STABLE_ARRAY,
  );
  const selectGoods = isLowOnly
    ? createSelector([selectActiveGoods, selectLowProductIds], filterByIds)
    : createSelector([selectActiveGoods, selectStockedArchivedGoods], (active, archived) => active.concat(archived));

  return sortOrder === 'name'
    ? selectGoods
    : createSelector(
        [selectGoods, selectStocks],
        (products, stocks) => sortByFigure(products, stocks, sortOrder),
        STABLE_ARRAY,
      );
}

function createGoodsSelector(query: string, isArchived: boolean) {
  return createSelector([selectCatalogIndex], index => searchCatalog(index, {query, isArchived, kind: 'goods'}));
}

function filterByIds(products: readonly Product[], ids: readonly string[]): Product[] {
  const idSet = new Set(ids);
  return products.filter(({id}) => idSet.has(id));
}
