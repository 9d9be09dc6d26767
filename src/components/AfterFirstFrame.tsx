import {useEffect, useState, type ReactNode} from 'react';

/** Mounts secondary content one frame after its parent, so that a tap shows the main content sooner. */
export function AfterFirstFrame({children}: {children: ReactNode}) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
