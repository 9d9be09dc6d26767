import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useSessionManager} from '../../context/SessionContext';
import {useAction} from '../../hooks/useAction';

export function SignOutButton() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const {runAction} = useAction();
  return (
    <Button
      isLarge
      variant="secondary"
      icon="logout"
      label={t('navigation.signOut')}
      onPress={() => runAction(() => sessionManager.signOut())}
    />
  );
}
