import {useEffect, useSyncExternalStore} from 'react';
import {useDevice} from '../context/DeviceContext';
import {useSessionManager} from '../context/SessionContext';

/** Hides the splash screen once the stored session is read, and gives crash reports the signed-in user's id. */
export function DeviceSessionBridge() {
  const {splashScreen, crashReporter} = useDevice();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const isRestored = state.status !== 'restoring';
  const userId = state.status === 'signedIn' ? state.session.identity.user.id : null;

  useEffect(() => {
    if (isRestored) {
      void splashScreen.hide();
    }
  }, [isRestored, splashScreen]);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [userId, crashReporter]);

  return null;
}
