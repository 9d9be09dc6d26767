import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useRefresh} from '../../hooks/useRefresh';

/** Shown in place of records whose first sync has not finished while the server is unreachable. */
export function UnavailableState() {
  const {t} = useTranslation();
  const {refreshing, onRefresh} = useRefresh();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('common.unavailable.title')}
      hint={t('common.unavailable.hint')}
      action={{label: t('common.retry'), onPress: onRefresh, isBusy: refreshing}}
    />
  );
}
