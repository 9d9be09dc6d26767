import {useSyncExternalStore} from 'react';
import {useSessionManager} from '../context/SessionContext';
import {LaunchScreen} from '../screens/shared/LaunchScreen';
import {SignedInApp} from './SignedInApp';
import {SignedOutApp} from './SignedOutApp';

export function RootNavigator() {
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignedOutApp serverUrl={state.serverUrl} />;
    case 'signedIn':
      return <SignedInApp key={state.session.identity.user.id} session={state.session} />;
  }
}
