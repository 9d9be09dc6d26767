import {useTranslation} from 'react-i18next';
import {RowSkeletons} from '../../components/Skeleton';
import {selectLoadStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {EmptyRow} from './EmptyRow';

/** The body of a `SectionCard` without rows. It shows `emptyMessage` only after the first sync of `partitionName`. */
export function SectionPlaceholder({partitionName, emptyMessage}: {partitionName: string; emptyMessage: string}) {
  const {t} = useTranslation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, partitionName));
  if (loadStatus === 'loading') {
    return <RowSkeletons rowCount={2} />;
  }
  return <EmptyRow message={loadStatus === 'loaded' ? emptyMessage : t('common.unavailable.title')} />;
}
