import {useEffect, useState} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';

const UPDATE_INTERVAL_MS = 30_000;

/** The current ISO time by the server's clock, updated twice a minute. */
export function useNow(): string {
  const {clock} = useWorkspace();
  const [now, setNow] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
