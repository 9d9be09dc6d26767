import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {api} from '../../../services/api.generated';
import {recordsReceived} from '../../../sync/cacheSlice';

const PAGE_SIZE = 200;

/** Adds the server's next page to the cache, which holds only open and recent orders. Remount it to start again. */
export function OlderOrdersButton({locationId, query}: {locationId: string; query: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();
  const isOffline = useAppSelector(selectIsOffline);
  const [cursor, setCursor] = useState<string | null>();

  async function loadNextPage(): Promise<void> {
    const parameters = {locationId, limit: PAGE_SIZE, search: query || undefined, cursor: cursor ?? undefined};
    const page = await dispatch(
      api.endpoints.listOrders.initiate(parameters, {subscribe: false, forceRefetch: true}),
    ).unwrap();
    dispatch(recordsReceived({partitionName: 'orders', records: page.items}));
    setCursor(page.nextCursor);
  }

  if (isOffline || cursor === null) {
    return null;
  }
  return (
    <Button
      variant="link"
      label={t(query ? 'orders.older.search' : 'orders.older.load')}
      isBusy={isRunning}
      onPress={() => runAction(loadNextPage)}
      className="my-1"
    />
  );
}
