import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../components/Notice';
import {selectIsOffline, selectRecordSyncStatus} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';

interface OnlineOnlyProps {
  /** Shown offline, such as "Reserving needs a connection." */
  reason: string;
  /** The record that the action needs on the server. The action also waits while it has queued edits. */
  recordId?: string;
  children(isDisabled: boolean): ReactNode;
  className?: string;
}

/** Disables an action that needs the server, and shows the reason above it. */
export function OnlineOnly({reason, recordId, children, className = ''}: OnlineOnlyProps) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const syncStatus = useAppSelector(state => recordId && selectRecordSyncStatus(state, recordId));
  return (
    <View className={`gap-2 ${className}`}>
      {isOffline && <Notice icon="cloud-off-outline" message={reason} />}
      {!isOffline && syncStatus === 'rejected' && (
        <Notice icon="alert-circle-outline" message={t('sync.resolveFirst')} />
      )}
      {children(isOffline || Boolean(syncStatus))}
    </View>
  );
}
