import {createContext, useEffect, useState, type ReactNode} from 'react';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {SessionManager} from '../services/sessionManager';
import {useDevice} from './DeviceContext';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({children}: {children: ReactNode}) {
  const device = useDevice();
  const [sessionManager] = useState(() => new SessionManager(device));
  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);
  return <SessionContext.Provider value={sessionManager}>{children}</SessionContext.Provider>;
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}
