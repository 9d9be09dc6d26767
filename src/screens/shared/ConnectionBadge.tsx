import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Badge} from '../../components/Badge';
import {selectFirstSyncPercent, selectRejectedEntries, selectUnsentCount} from '../../features/sync/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {joinDetails} from '../../utils/formatters';

function useConnectionAppearance(): ComponentProps<typeof Badge> {
  const {t} = useTranslation();
  const connection = useAppSelector(state => state.syncStatus.connection);
  const rejectedCount = useAppSelector(selectRejectedEntries).length;
  const unsentCount = useAppSelector(selectUnsentCount);
  const percent = useAppSelector(selectFirstSyncPercent);

  if (connection === 'offline') {
    const label = joinDetails(t('sync.connection.offline'), unsentCount > 0 && String(unsentCount));
    return {tone: rejectedCount > 0 ? 'danger' : 'warning', icon: 'cloud-off-outline', label};
  }
  if (rejectedCount > 0) {
    return {tone: 'danger', icon: 'alert-circle-outline', label: t('sync.connection.rejected', {count: rejectedCount})};
  }
  if (percent !== undefined) {
    return {tone: 'primary', icon: 'cloud-download-outline', label: t('sync.connection.downloading', {percent})};
  }
  return connection === 'online'
    ? {tone: 'success', icon: 'circle-medium', label: t('sync.connection.online')}
    : {tone: 'neutral', icon: 'sync', label: t('sync.connection.connecting')};
}

/** The header's connection status. It opens the Sync screen. */
export function ConnectionBadge() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appearance = useConnectionAppearance();
  return (
    <Pressable
      role="button"
      aria-label={t('sync.connection.label', {status: appearance.label})}
      onPress={() => navigation.navigate('Sync')}
      className="min-h-11 justify-center active:opacity-70">
      <Badge {...appearance} />
    </Pressable>
  );
}
