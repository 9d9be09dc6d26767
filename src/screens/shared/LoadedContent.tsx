import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {RowSkeletons} from '../../components/Skeleton';
import {selectLoadStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {UnavailableState} from './UnavailableState';

/** Shows `children` after the first sync of `partitionName`. For content that is not a `RecordList`. */
export function LoadedContent({partitionName, children}: {partitionName: string; children: ReactNode}) {
  const loadStatus = useAppSelector(state => selectLoadStatus(state, partitionName));
  if (loadStatus === 'loaded') {
    return children;
  }
  return loadStatus === 'loading' ? (
    <Card>
      <RowSkeletons />
    </Card>
  ) : (
    <UnavailableState />
  );
}
