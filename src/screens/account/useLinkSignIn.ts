import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '../../context/SessionContext';
import type {AccountLink} from '../../features/account/accountLink';
import {setPendingAccountLink} from '../../features/account/pendingAccountLink';
import {describeError} from '../../locales/describeError';
import type {SessionTokens} from '../../services/api.generated';

/** Signs in at the link's server. The device remembers that server only after the link was accepted. */
export function useLinkSignIn({serverUrl}: AccountLink) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(requestTokens: () => Promise<SessionTokens>): Promise<void> {
    setErrorMessage(undefined);
    try {
      const tokens = await requestTokens();
      await sessionManager.changeServerUrl(serverUrl);
      await sessionManager.startSession(serverUrl, tokens);
      setPendingAccountLink(undefined);
    } catch (error) {
      setErrorMessage(describeError(error, t));
    }
  }

  return {signIn, errorMessage};
}
