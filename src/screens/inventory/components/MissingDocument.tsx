import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {RowSkeletons} from '../../../components/Skeleton';

/** Shown while a document that is not in the cache loads, or after that has failed. */
export function MissingDocument({isError, onRetry}: {isError: boolean; onRetry(): unknown}) {
  const {t} = useTranslation();
  return isError ? (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('supply.missing.title')}
      hint={t('supply.missing.hint')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  ) : (
    <RowSkeletons />
  );
}
