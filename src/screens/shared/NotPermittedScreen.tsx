import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from './Screen';

export function NotPermittedScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.notPermitted.screenTitle')}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('common.notPermitted.title')}
        hint={t('common.notPermitted.hint')}
      />
    </Screen>
  );
}
