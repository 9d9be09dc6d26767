import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';

const STALE_AFTER_MS = 2 * 60_000;

/** Says how old the stock figures are, when the device is offline or has not synced for two minutes. */
export function StockAgeNotice() {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const now = useNow();
  const lastSyncedAt = useAppSelector(state => state.syncStatus.lastSyncedAt);
  const isOffline = useAppSelector(state => state.syncStatus.connection === 'offline');
  if (!lastSyncedAt || (!isOffline && Date.parse(now) - Date.parse(lastSyncedAt) < STALE_AFTER_MS)) {
    return null;
  }
  return <Notice icon="clock-outline" message={t('sync.stockAge', {time: formatDayAndTime(lastSyncedAt)})} />;
}
