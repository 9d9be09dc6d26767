import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {selectIsOffline} from '../../../features/records/selectors';
import {
  countRecords,
  selectFirstSyncPercent,
  selectIsCacheComplete,
  selectUnsentCount,
} from '../../../features/sync/selectors';
import {useAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';

const COUNTED_PARTITIONS = ['products', 'customers', 'quotes', 'orders', 'appointments'] as const;

function CacheRow() {
  const {t} = useTranslation();
  const cache = useAppSelector(state => state.cache);
  const isComplete = useAppSelector(selectIsCacheComplete);
  const isOffline = useAppSelector(selectIsOffline);
  const percent = useAppSelector(selectFirstSyncPercent) ?? 0;
  const contents = COUNTED_PARTITIONS.map(name => ({name, count: countRecords(cache[name])}))
    .filter(({count}) => count > 0)
    .map(({name, count}) => t(`sync.cache.${name}`, {count, value: formatNumber(count)}))
    .join(', ');

  if (isComplete) {
    return (
      <ListRow
        title={t('sync.cache.ready')}
        subtitle={contents}
        leading={<IconBox name="cloud-check-outline" tone="success" />}
      />
    );
  }
  return (
    <>
      <ListRow
        title={t(isOffline ? 'sync.cache.paused' : 'sync.cache.downloading', {percent})}
        subtitle={t(isOffline ? 'sync.cache.pausedHint' : 'sync.cache.downloadingHint')}
        leading={<IconBox name="cloud-download-outline" />}
      />
      <View
        role="progressbar"
        aria-label={t('sync.cache.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mx-4 mb-4 h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 rounded-full bg-primary" style={{width: `${percent}%`}} />
      </View>
    </>
  );
}

export function SyncStatusCard() {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const {runAction, isRunning} = useAction();
  const {formatDayAndTime} = useFormatters();
  const lastSyncedAt = useAppSelector(state => state.syncStatus.lastSyncedAt);
  const isOffline = useAppSelector(selectIsOffline);
  const hasUnsentEntries = useAppSelector(selectUnsentCount) > 0;
  const onlineTitle = t(hasUnsentEntries || !lastSyncedAt ? 'sync.status.connected' : 'sync.status.allSent');
  return (
    <Card>
      <ListRow
        isFirst
        title={isOffline ? t('sync.status.offline') : onlineTitle}
        subtitle={
          lastSyncedAt ? t('sync.status.lastSync', {time: formatDayAndTime(lastSyncedAt)}) : t('sync.status.never')
        }
        leading={<IconBox name={isOffline ? 'cloud-off-outline' : 'sync'} tone={isOffline ? 'warning' : 'primary'} />}
        trailing={
          <Button
            variant="secondary"
            label={t('sync.status.syncNow')}
            isBusy={isRunning}
            onPress={() => runAction(() => engine.synchronize())}
          />
        }
      />
      <CacheRow />
    </Card>
  );
}
