import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';
import {useSessionManager} from '../context/SessionContext';
import type {Session} from '../services/sessionManager';
import {startSyncTriggers} from '../sync/syncTriggers';
import {startThumbnailPrefetch} from '../sync/thumbnailPrefetch';
import {openWorkspace, type Workspace} from '../workspace';

/** Opens the user's store and keeps it in sync while mounted. `retry` is present when device storage could not be read. */
export function useOpenedWorkspace(session: Session): {workspace?: Workspace; retry?: () => void} {
  const device = useDevice();
  const sessionManager = useSessionManager();
  const [workspace, setWorkspace] = useState<Workspace>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      openWorkspace(session, device, sessionManager.clock).then(setWorkspace, () => setHasFailed(true));
    }
  }, [session, device, sessionManager, hasFailed]);

  useEffect(() => {
    if (!workspace) {
      return undefined;
    }
    const stopTriggers = startSyncTriggers(workspace.engine, workspace.session, device.connectivity);
    const stopPrefetch = startThumbnailPrefetch(workspace.store, workspace.imageCache);
    return () => {
      stopTriggers();
      stopPrefetch();
      workspace.engine.stop();
      if (sessionManager.getState().status === 'signedOut') {
        // The cache is scoped to its user, so no other user reads one that could not be removed.
        workspace.engine.clearCache().catch(() => undefined);
      }
    };
  }, [workspace, device, sessionManager]);

  return {workspace, retry: hasFailed ? () => setHasFailed(false) : undefined};
}
