import {useAppSelector} from '../../hooks/useStore';
import type {StockLevel} from '../../services/api.generated';
import {selectCurrentLocationId} from '../session/selectors';
import {selectStockLevel} from './selectors';
import {selectIsStockLoaded} from './stockList';

/** The product's level at `locationId`, by default at the current location. */
export function useStockLevel(productId: string | null, locationId?: string): StockLevel | undefined {
  return useAppSelector(state =>
    productId === null ? undefined : selectStockLevel(state, productId, locationId ?? selectCurrentLocationId(state)),
  );
}

/** Whether the first sync of the stock at `locationId`, by default at the current location, has finished. */
export function useIsStockLoaded(locationId?: string): boolean {
  return useAppSelector(state => selectIsStockLoaded(state, locationId ?? selectCurrentLocationId(state)));
}
