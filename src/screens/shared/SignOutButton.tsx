import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/Sheet';
import {useSessionManager} from '../../context/SessionContext';
import {selectUnsentCount} from '../../features/sync/selectors';
import {useRunAction} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useAppSelector} from '../../hooks/useStore';

export function SignOutButton() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const runAction = useRunAction();
  const unsentCount = useAppSelector(selectUnsentCount);
  const warning = useDisclosure();
  const signOut = () => runAction(() => sessionManager.signOut());
  return (
    <>
      <Button
        isLarge
        variant="secondary"
        icon="logout"
        label={t('navigation.signOut')}
        onPress={unsentCount > 0 ? warning.open : signOut}
      />
      {warning.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('sync.signOut.title', {count: unsentCount})}
          message={t('sync.signOut.message')}
          confirmLabel={t('sync.signOut.confirm')}
          cancelLabel={t('sync.signOut.cancel')}
          onConfirm={signOut}
          onClose={warning.close}
        />
      )}
    </>
  );
}
