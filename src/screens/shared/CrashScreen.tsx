import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/EmptyState';

/** Shown after a render error. Carts and the outbox are in device storage, so the remounted app loads them again. */
export function CrashScreen({onReset}: {onReset(): void}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={{flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{label: t('crash.reset'), onPress: onReset}}
      />
    </ScrollView>
  );
}
