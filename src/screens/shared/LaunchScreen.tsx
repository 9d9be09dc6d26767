import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';

/** Shown while the session is read from the device. `onRetry` is present when that failed. */
export function LaunchScreen({onRetry}: {onRetry?(): void}) {
  const {t} = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-background">
      {onRetry ? (
        <EmptyState
          icon="database-alert-outline"
          tone="danger"
          title={t('common.launchFailed.title')}
          hint={t('common.launchFailed.hint')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <Logo size={88} />
      )}
    </View>
  );
}
