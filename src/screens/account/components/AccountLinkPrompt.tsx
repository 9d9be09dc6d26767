import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/Sheet';
import {useSessionManager} from '../../../context/SessionContext';
import {setPendingAccountLink, usePendingAccountLink} from '../../../features/account/pendingAccountLink';
import {selectCurrentUser} from '../../../features/session/selectors';
import {useAction} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';

/** Offers to sign out when an invitation or a reset link is opened on a device where someone is signed in. */
export function AccountLinkPrompt() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const link = usePendingAccountLink();
  const {name} = useAppSelector(selectCurrentUser);
  const {runAction} = useAction();
  if (!link) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('account.linkPrompt.title')}
      message={t('account.linkPrompt.message', {name})}
      confirmLabel={t('navigation.signOut')}
      onConfirm={() => runAction(() => sessionManager.signOut())}
      onClose={() => setPendingAccountLink(undefined)}
    />
  );
}
