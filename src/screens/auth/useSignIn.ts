import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '../../context/SessionContext';
import {describeError} from '../../locales/describeError';
import type {SessionTokens} from '../../services/api.generated';

/** Runs a request that answers with tokens and starts the session, or keeps the reason for its failure. */
export function useSignIn() {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const serverUrl = state.status === 'signedOut' ? state.serverUrl : '';
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(requestTokens: () => Promise<SessionTokens>): Promise<void> {
    setErrorMessage(serverUrl ? undefined : t('auth.server.missing'));
    try {
      if (serverUrl) {
        await sessionManager.startSession(serverUrl, await requestTokens());
      }
    } catch (error) {
      setErrorMessage(describeError(error, t));
    }
  }

  return {signIn, errorMessage, serverUrl, wasRevoked: state.status === 'signedOut' && state.wasRevoked};
}
