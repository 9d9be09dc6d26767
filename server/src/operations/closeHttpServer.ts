import {once} from 'node:events';
import type {Server} from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 15_000;

/** Refuses new connections and lets requests in progress finish, for at most `DRAIN_TIMEOUT_MS`. */
export async function closeHttpServer(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle now; a busy one stays alive after its response.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
