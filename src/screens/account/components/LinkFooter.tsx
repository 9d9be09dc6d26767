import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {AccountLink} from '../../../features/account/accountLink';
import {setPendingAccountLink} from '../../../features/account/pendingAccountLink';

/** Names the server that will receive the password, and leads back to Sign in. */
export function LinkFooter({link}: {link: AccountLink}) {
  const {t} = useTranslation();
  return (
    <>
      <Button variant="link" label={t('auth.backToSignIn')} onPress={() => setPendingAccountLink(undefined)} />
      <Text variant="caption" className="text-center">
        {t('account.linkServer', {address: link.serverUrl.replace(/^https?:\/\//, '')})}
      </Text>
    </>
  );
}
