import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';

const MAX_AGE_MS = 30_000;
const CHECK_INTERVAL_MS = 2000;

/** The current ISO time by the server's clock, updated twice a minute. A hidden screen is not updated. */
export function useNow(): string {
  const {clock} = useWorkspace();
  const navigation = useContext(NavigationContext);
  const [now, setNow] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => {
      const time = clock.getTime();
      const isVisible = navigation?.isFocused() ?? true;
      if (isVisible && Math.abs(Date.parse(time) - Date.parse(now)) >= MAX_AGE_MS) {
        setNow(time);
      }
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, navigation, now]);
  return now;
}
