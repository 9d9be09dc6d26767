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
  /** For a caller that renders `OnlineOnlyNotice` where there is more room. */
  isNoticeHidden?: boolean;
  children(isDisabled: boolean): ReactNode;
  className?: string;
}

/** Says why an action that needs the server is disabled. Renders nothing while it is enabled or only waits for a sync. */
export function OnlineOnlyNotice({reason, recordId}: Pick<OnlineOnlyProps, 'reason' | 'recordId'>) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isRejected = useAppSelector(state => recordId && selectRecordSyncStatus(state, recordId)) === 'rejected';
  if (isOffline) {
    return <Notice icon="cloud-off-outline" message={reason} />;
  }
  return isRejected && <Notice icon="alert-circle-outline" message={t('sync.resolveFirst')} />;
}

/** Disables an action that needs the server, and shows the reason above it. */
export function OnlineOnly({reason, recordId, isNoticeHidden, children, className = ''}: OnlineOnlyProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const syncStatus = useAppSelector(state => recordId && selectRecordSyncStatus(state, recordId));
  return (
    <View className={`gap-2 ${className}`}>
      {!isNoticeHidden && <OnlineOnlyNotice reason={reason} recordId={recordId} />}
      {children(isOffline || Boolean(syncStatus))}
    </View>
  );
}
