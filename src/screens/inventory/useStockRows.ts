import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {searchCatalog} from '../../features/catalog/search';
import {selectCatalogIndex} from '../../features/catalog/selectors';
import {selectLocations} from '../../features/session/selectors';
import {selectLocationStock} from '../../features/stock/selectors';
import {buildStockRows, sortStockRows, type StockRow, type StockSortOrder} from '../../features/stock/stockRows';
import {useAppSelector} from '../../hooks/useStore';

interface StockFilter {
  query: string;
  isLowOnly: boolean;
  sortOrder: StockSortOrder;
  /** `null` sums all locations. */
  locationId: string | null;
}

export function useStockRows({query, isLowOnly, sortOrder, locationId}: StockFilter): readonly StockRow[] {
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const levelsByLocationId = useAppSelector(state => {
    const locationIds = locationId === null ? selectLocations(state).map(location => location.id) : [locationId];
    return Object.fromEntries(locationIds.map(id => [id, selectLocationStock(state, id)]));
  }, shallowEqual);

  return useMemo(() => {
    const products = [false, true].flatMap(isArchived => searchCatalog(catalogIndex, {query, isArchived}));
    const rows = buildStockRows(products, levelsByLocationId);
    return sortStockRows(isLowOnly ? rows.filter(row => row.isLow) : rows, sortOrder);
  }, [catalogIndex, query, levelsByLocationId, isLowOnly, sortOrder]);
}
