import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {selectBlockedEntries} from '../../../features/sync/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {useEntryDescription} from '../useEntryDescription';

function EntryBadge({entry}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const isBlocked = useAppSelector(state => selectBlockedEntries(state).has(entry));
  const isSending = useAppSelector(
    ({syncStatus}) => syncStatus.connection === 'online' && syncStatus.sendingEntryIds.includes(entry.id),
  );
  if (entry.status === 'acknowledged') {
    const record = entry.result?.record;
    const label = record && 'number' in record ? String(record.number) : t('sync.queue.sent');
    return <Badge tone="success" icon="check" label={label} />;
  }
  if (isBlocked) {
    return <Badge tone="warning" label={t('sync.queue.blocked')} />;
  }
  return isSending ? <Badge tone="primary" label={t('sync.queue.sending')} /> : <Badge label={t('sync.pending')} />;
}

export function QueuedEntryRow({
  entry,
  isFirst,
  hasBadge = true,
}: {
  entry: OutboxEntry;
  isFirst: boolean;
  hasBadge?: boolean;
}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const {icon, title} = useEntryDescription(entry);
  return (
    <ListRow
      isFirst={isFirst}
      title={title}
      subtitle={t('sync.queue.savedAt', {time: formatDayAndTime(entry.meta.occurredAt)})}
      leading={<IconBox name={icon} tone="neutral" />}
      trailing={hasBadge && <EntryBadge entry={entry} />}
    />
  );
}
