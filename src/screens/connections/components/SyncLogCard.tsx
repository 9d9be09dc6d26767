import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {ChipGroup} from '../../../components/Chips';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {
  useListSyncLogQuery,
  useRetrySyncRecordsMutation,
  type Integration,
  type SyncLogEntry,
} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {QueryPlaceholder} from '../../shared/QueryPlaceholder';

type SyncStatus = SyncLogEntry['status'];

const ENTRY_LIMIT = 30;
const STATUSES = ['synced', 'pending', 'failed'] as const;
const STATUS_ICONS = {
  synced: {name: 'check', tone: 'success'},
  pending: {name: 'clock-outline', tone: 'neutral'},
  failed: {name: 'alert-outline', tone: 'warning'},
} as const;

interface SyncLogEntriesProps {
  kind: Integration['kind'];
  status: SyncStatus;
  onRetry?(entryId: number): void;
}

function SyncLogEntries({kind, status, onRetry}: SyncLogEntriesProps) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const {data, error, refetch} = useListSyncLogQuery({kind, status, limit: ENTRY_LIMIT}, {skip: isOffline});

  /** Replaces our server's technical causes. Every other cause is the outside system's own text. */
  function describeRefusal(entry: SyncLogEntry): string | null {
    if (entry.errorCode) {
      return t(`connections.errors.${entry.errorCode}`);
    }
    return entry.error && entry.resource === 'sales' ? t('connections.log.invalidSale') : entry.error;
  }

  if (!data) {
    return <QueryPlaceholder error={error} offlineTitle={t('connections.offline')} onRetry={refetch} />;
  }
  if (data.items.length === 0) {
    return (
      <ListRow
        leading={<IconBox name="tray" tone="neutral" size={32} />}
        title={t(`connections.log.empty.${status}`)}
      />
    );
  }
  return data.items.map(entry => (
    <ListRow
      key={entry.id}
      title={entry.label}
      subtitle={joinDetails(
        t(`connections.log.resources.${entry.resource}`),
        formatDayAndTime(entry.updatedAt),
        describeRefusal(entry),
      )}
      leading={<IconBox {...STATUS_ICONS[status]} size={32} />}
      trailing={
        status === 'failed' &&
        onRetry && (
          <Button
            variant="tinted"
            label={t('connections.log.retry')}
            isDisabled={isOffline}
            onPress={() => onRetry(entry.id)}
          />
        )
      }
    />
  ));
}

export function SyncLogCard({integration, onChange}: {integration: Integration; onChange(): unknown}) {
  const {t} = useTranslation();
  const {runAction} = useAction();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [retrySyncRecords] = useRetrySyncRecordsMutation();
  const [selectedStatus, setSelectedStatus] = useState<SyncStatus>();
  const {kind, url, syncedCount, pendingCount, failedCount, lastSyncAt, lastError} = integration;
  const counts = {synced: syncedCount, pending: pendingCount, failed: failedCount};
  const status = selectedStatus ?? (failedCount > 0 ? 'failed' : 'synced');

  function retryEntries(entryId?: number): void {
    runAction(async () => {
      await retrySyncRecords({kind, body: {entryId}}).unwrap();
      showToast(t('connections.log.retrying'));
      onChange();
    });
  }

  return (
    <SectionCard
      title={t('connections.log.title')}
      action={
        url !== null &&
        failedCount > 1 && (
          <Button variant="link" label={t('connections.log.retryAll')} isDisabled={isOffline} onPress={retryEntries} />
        )
      }>
      <View className="px-4 pb-2">
        <ChipGroup
          options={STATUSES.map(value => ({
            value,
            label: t(`connections.log.statuses.${value}`, {entryCount: counts[value]}),
          }))}
          value={status}
          onChange={setSelectedStatus}
        />
      </View>
      {/* The key reloads the entries after each sync. */}
      <SyncLogEntries
        key={`${status} ${counts[status]} ${lastSyncAt} ${lastError}`}
        kind={kind}
        status={status}
        onRetry={url === null ? undefined : retryEntries}
      />
      {counts[status] > ENTRY_LIMIT && (
        <Text variant="caption" className="border-t border-border p-4 text-center">
          {t('connections.log.truncated', {limit: ENTRY_LIMIT})}
        </Text>
      )}
    </SectionCard>
  );
}
