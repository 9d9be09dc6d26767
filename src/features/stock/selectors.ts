import {getPartitionName} from '../../../server/src/domain/protocol';
import {getStockId} from '../../../server/src/domain/stock';
import type {StockLevel} from '../../services/api.generated';
import type {RootState} from '../../store';
import type {RecordsById} from '../../sync/records';

const NO_STOCK_LEVELS: RecordsById<StockLevel> = {};

/** The server's figures by stock id. Queued commands are never applied to them. */
export function selectLocationStock(state: RootState, locationId: string): RecordsById<StockLevel> {
  return (
    (state.cache[getPartitionName('stock', locationId)]?.records as RecordsById<StockLevel> | undefined) ??
    NO_STOCK_LEVELS
  );
}

/** `undefined` for a product that was never stocked at the location. */
export function selectStockLevel(state: RootState, productId: string, locationId: string): StockLevel | undefined {
  return selectLocationStock(state, locationId)[getStockId(productId, locationId)];
}
