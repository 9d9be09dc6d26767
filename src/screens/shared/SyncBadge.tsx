import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {selectRecordSyncStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';

/** "Pending sync" or "Needs attention" while a queued command writes the record. */
export function SyncBadge({recordId}: {recordId: string}) {
  const {t} = useTranslation();
  const status = useAppSelector(state => selectRecordSyncStatus(state, recordId));
  if (status === 'rejected') {
    return <Badge tone="danger" icon="alert-circle-outline" label={t('sync.needsAttention')} />;
  }
  return status ? <Badge icon="cloud-sync-outline" label={t('sync.pending')} /> : null;
}
