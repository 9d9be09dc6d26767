import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {useWorkspace} from '../../context/WorkspaceContext';
import {selectLoadStatus} from '../../features/records/selectors';
import {useAction} from '../../hooks/useAction';
import {useAppSelector} from '../../hooks/useStore';

/** Shows `children` after the first sync of `partitionName`. For content that is not a `RecordList`. */
export function LoadedContent({partitionName, children}: {partitionName: string; children: ReactNode}) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const {runAction, isRunning} = useAction();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, partitionName));
  if (loadStatus === 'loaded') {
    return children;
  }
  if (loadStatus === 'loading') {
    return <RowSkeletons />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('common.unavailable.title')}
      hint={t('common.unavailable.hint')}
      action={{label: t('common.retry'), onPress: () => runAction(() => engine.synchronize()), isBusy: isRunning}}
    />
  );
}
