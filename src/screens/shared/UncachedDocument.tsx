import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {describeError} from '../../locales/describeError';
import {getProblem} from '../../services/requestError';

interface UncachedDocumentProps {
  kind: 'quotes' | 'orders' | 'supply';
  /** The request for the document. Its response enters the cache, which replaces this view. */
  query: {error?: unknown; isFetching: boolean; refetch(): unknown};
}

/** The loading, not-permitted or error state of a quote or an order that the device does not hold. */
export function UncachedDocument({kind, query: {error, isFetching, refetch}}: UncachedDocumentProps) {
  const {t} = useTranslation();
  if (!error) {
    return <RowSkeletons />;
  }
  if (getProblem(error).status === 403) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t(`${kind}.missing.otherLocation`)}
        hint={t('common.notPermitted.hint')}
      />
    );
  }
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="warning"
      title={t(`${kind}.missing.title`)}
      hint={describeError(error, t)}
      action={{label: t('common.retry'), onPress: refetch, isBusy: isFetching}}
    />
  );
}
