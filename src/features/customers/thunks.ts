import {api} from '../../services/api.generated';
import type {AppThunk} from '../../store';
import {recordsReceived} from '../../sync/cacheSlice';

const HISTORY_LIMIT = 200;

/** Adds the customer's older quotes and orders to the cache, which holds only open and recent ones. Never rejects. */
export function loadCustomerHistory(customerId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const parameters = {customerId, limit: HISTORY_LIMIT};
    const options = {subscribe: false, forceRefetch: true};
    const [quotes, orders] = await Promise.all([
      dispatch(api.endpoints.listQuotes.initiate(parameters, options)),
      dispatch(api.endpoints.listOrders.initiate(parameters, options)),
    ]);
    if (quotes.isSuccess && orders.isSuccess) {
      dispatch(recordsReceived({partitionName: 'quotes', records: quotes.data.items}));
      dispatch(recordsReceived({partitionName: 'orders', records: orders.data.items}));
    }
  };
}
