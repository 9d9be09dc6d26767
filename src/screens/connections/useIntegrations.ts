import {useIsFocused} from '@react-navigation/native';
import {selectIsOffline} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {useListIntegrationsQuery} from '../../services/api.generated';

/** Syncs run in the background on the server, and their status is not in the change feed. */
const POLLING_INTERVAL_MS = 2000;

export function useIntegrations() {
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const {data, error, refetch} = useListIntegrationsQuery(undefined, {
    skip: isOffline,
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
  });
  return {integrations: data?.items, error, refetch};
}
