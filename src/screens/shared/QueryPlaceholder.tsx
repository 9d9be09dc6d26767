import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {selectIsOffline} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {describeError} from '../../locales/describeError';

interface QueryPlaceholderProps {
  error: unknown;
  offlineTitle: string;
  onRetry(): unknown;
}

/** The offline, error or loading state of an online-only read that has no data. */
export function QueryPlaceholder({error, offlineTitle, onRetry}: QueryPlaceholderProps) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return <EmptyState icon="cloud-off-outline" tone="warning" title={offlineTitle} hint={t('reports.offlineHint')} />;
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('reports.loadFailed')}
        hint={describeError(error, t)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return <RowSkeletons />;
}
