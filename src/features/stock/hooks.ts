import {useAppSelector} from '../../hooks/useStore';
import type {StockLevel} from '../../services/api.generated';
import {selectCurrentLocationId} from '../session/selectors';
import {selectStockLevel} from './selectors';

/** The product's level at `locationId`, by default at the current location. */
export function useStockLevel(productId: string | null, locationId?: string): StockLevel | undefined {
  return useAppSelector(state =>
    productId === null ? undefined : selectStockLevel(state, productId, locationId ?? selectCurrentLocationId(state)),
  );
}
