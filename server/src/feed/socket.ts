import type {Server as HttpServer} from 'node:http';
import {Server as SocketServer} from 'socket.io';
import type {AuthenticatedUser, Runtime} from '../context.ts';
import {PULL_EVENT} from '../domain/protocol.ts';
import {authenticateAccessToken, findSessionUser} from '../modules/sessions/service.ts';

type FeedSocketServer = SocketServer<object, Record<typeof PULL_EVENT, () => void>, object, {user: AuthenticatedUser}>;

/** Commits within this interval share one event. */
const EVENT_DELAY_MS = 20;

function announceChanges(runtime: Runtime, socketServer: FeedSocketServer, businessId: string): void {
  for (const socket of socketServer.sockets.sockets.values()) {
    if (socket.data.user.businessId !== businessId) {
      continue;
    }
    if (findSessionUser(runtime.database, socket.data.user.sessionId)) {
      socket.emit(PULL_EVENT);
    } else {
      socket.disconnect(true);
    }
  }
}

/** Tells each signed-in device to pull after a commit in its business. Returns a function that closes the sockets. */
export function attachFeedSocket(runtime: Runtime, httpServer: HttpServer): () => void {
  // A WebSocket handshake carries the access token, not a cookie, so any origin may connect.
  const socketServer: FeedSocketServer = new SocketServer(httpServer, {transports: ['websocket'], serveClient: false});
  const timersByBusinessId = new Map<string, NodeJS.Timeout>();

  socketServer.use((socket, next) => {
    authenticateAccessToken(runtime, String(socket.handshake.auth.accessToken)).then(user => {
      socket.data.user = user;
      next();
    }, next);
  });

  runtime.events.on('commit', (businessId, changes) => {
    if (changes.length === 0 || timersByBusinessId.has(businessId)) {
      return;
    }
    const timer = setTimeout(() => {
      timersByBusinessId.delete(businessId);
      announceChanges(runtime, socketServer, businessId);
    }, EVENT_DELAY_MS);
    timersByBusinessId.set(businessId, timer);
  });

  return () => {
    timersByBusinessId.forEach(clearTimeout);
    socketServer.engine.close();
  };
}
