import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addDaysToTime} from '../../../../server/src/domain/time';
import {Button} from '../../../components/Button';
import {useToast} from '../../../components/Toast';
import {useRecord} from '../../../features/records/hooks';
import {selectIsOffline, selectRecord} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import {api} from '../../../services/api.generated';
import {recordsReceived} from '../../../sync/cacheSlice';

const PAGE_SIZE = 200;
const CACHED_DAY_COUNT = 90;

/** Adds the server's next page to the cache, which holds only open and recent orders. Remount it to start again. */
export function OlderOrdersButton({locationId, query}: {locationId: string; query: string}) {
  const {t} = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const now = useNow();
  const location = useRecord('locations', locationId);
  const {runAction, isRunning} = useAction();
  const isOffline = useAppSelector(selectIsOffline);
  const [cursor, setCursor] = useState<string | null>();

  /** Skips the pages that the cache already holds. */
  async function loadOlderOrders(pageCursor: string | undefined): Promise<void> {
    const parameters = {locationId, limit: PAGE_SIZE, search: query || undefined, cursor: pageCursor};
    const request = api.endpoints.listOrders.initiate(parameters, {subscribe: false, forceRefetch: true});
    const {items, nextCursor} = await store.dispatch(request).unwrap();
    const olderOrders = items.filter(({id}) => !selectRecord(store.getState(), 'orders', id));
    setCursor(nextCursor);
    if (olderOrders.length > 0) {
      store.dispatch(recordsReceived({partitionName: 'orders', records: olderOrders}));
    } else if (nextCursor !== null) {
      await loadOlderOrders(nextCursor);
    } else {
      showToast(t('orders.older.none'));
    }
  }

  const mayHaveOlderOrders = location !== undefined && location.createdAt < addDaysToTime(now, -CACHED_DAY_COUNT);
  if (isOffline || cursor === null || !mayHaveOlderOrders) {
    return null;
  }
  return (
    <Button
      variant="link"
      label={t(query ? 'orders.older.search' : 'orders.older.load')}
      isBusy={isRunning}
      onPress={() => runAction(() => loadOlderOrders(cursor))}
      className="my-1"
    />
  );
}
