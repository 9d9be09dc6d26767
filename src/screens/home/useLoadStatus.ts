import {selectLoadStatus, type LoadStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';

/** `loaded` once every partition is: a figure that is computed from a part of its records would be wrong. */
export function useLoadStatus(partitionNames: readonly string[]): LoadStatus {
  return useAppSelector(
    state => partitionNames.map(name => selectLoadStatus(state, name)).find(status => status !== 'loaded') ?? 'loaded',
  );
}
