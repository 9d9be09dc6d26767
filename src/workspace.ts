import {v5 as createNameBasedId} from 'uuid';
import type {DeviceServices} from './device/deviceServices';
import {loadCarts} from './features/cart/storage';
import {restoreSession} from './features/session/thunks';
import type {ServerClock} from './services/serverClock';
import type {Session} from './services/sessionManager';
import {createStore, type AppStore, type ThunkServices} from './store';
import {recordsReceived} from './sync/cacheSlice';
import {ImageCache} from './sync/imageCache';
import type {VersionedRecord} from './sync/records';
import {SyncEngine} from './sync/syncEngine';

/** The store and the sync engine of one signed-in user. */
export interface Workspace {
  session: Session;
  store: AppStore;
  engine: SyncEngine;
  imageCache: ImageCache;
  clock: ServerClock;
  storageScope: string;
}

type WorkspaceDevice = Pick<DeviceServices, 'keyValueStorage' | 'fileStorage'>;

/** Includes the server's address, so that a cache or an outbox is never sent to another server. */
function getStorageScope({identity}: Session): string {
  return `users/${createNameBasedId(`${identity.serverUrl}/${identity.user.id}`, createNameBasedId.URL)}`;
}

export async function openWorkspace(session: Session, device: WorkspaceDevice, clock: ServerClock): Promise<Workspace> {
  const storageScope = getStorageScope(session);
  const store: AppStore = createStore<ThunkServices>({
    client: session.client,
    keyValueStorage: device.keyValueStorage,
    storageScope,
    clock,
    submitCommand: command => engine.submitCommand(command),
    onFailure: problem => engine.reportFailure(problem),
    onResponse({body, partitionName}, isMutation) {
      if (partitionName) {
        store.dispatch(recordsReceived({partitionName, records: [body as VersionedRecord]}));
      }
      if (isMutation) {
        void engine.synchronize();
      }
    },
  });
  const engine: SyncEngine = new SyncEngine({
    store,
    client: session.client,
    clock,
    device,
    storageScope,
    userId: session.identity.user.id,
  });
  await store.dispatch(restoreSession(session.identity));
  try {
    await engine.start();
    await store.dispatch(loadCarts());
  } catch (error) {
    // A retry opens another engine on the same outbox.
    engine.stop();
    throw error;
  }
  const imageCache = new ImageCache({
    fileStorage: device.fileStorage,
    serverUrl: session.identity.serverUrl,
    storageScope,
  });
  return {session, store, engine, imageCache, clock, storageScope};
}
