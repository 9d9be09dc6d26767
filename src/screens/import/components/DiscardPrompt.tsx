import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/Sheet';

/** Asks before the screen is left while `isEnabled`. */
export function DiscardPrompt({isEnabled}: {isEnabled: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t('imports.discard.title')}
      message={t('imports.discard.message')}
      confirmLabel={t('imports.discard.confirm')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
