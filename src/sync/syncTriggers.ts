import {AppState} from 'react-native';
import {io} from 'socket.io-client';
import {PULL_EVENT} from '../../server/src/domain/protocol';
import type {Connectivity} from '../device/deviceServices';
import type {Session} from '../services/sessionManager';
import type {SyncEngine} from './syncEngine';

/** Also covers networks that block WebSockets. */
const POLL_INTERVAL_MS = 30_000;
const MAX_RECONNECT_DELAY_MS = 3000;

/** Synchronizes on a socket event, a network change, a return to the foreground and a timer. Returns a function that stops. */
export function startSyncTriggers(
  engine: SyncEngine,
  {identity, client}: Session,
  connectivity: Connectivity,
): () => void {
  let isStopped = false;
  const socket = io(identity.serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendCredentials => sendCredentials({accessToken: client.getAccessToken()}),
  });

  async function synchronize(): Promise<void> {
    await engine.synchronize();
    // The socket stops reconnecting after a refused token, which the request above has refreshed.
    if (!isStopped && !socket.active) {
      socket.connect();
    }
  }

  socket.on(PULL_EVENT, synchronize).on('connect', synchronize).on('disconnect', synchronize);
  socket.on('connect_error', () => socket.active || setTimeout(synchronize, MAX_RECONNECT_DELAY_MS));
  const unsubscribeFromNetwork = connectivity.subscribe(identity.serverUrl, synchronize);
  const appStateSubscription = AppState.addEventListener('change', state =>
    state === 'active' ? synchronize() : engine.flushCache(),
  );
  const pollTimer = setInterval(synchronize, POLL_INTERVAL_MS);
  void synchronize();

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    socket.off().close();
  };
}
