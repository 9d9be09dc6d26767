import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createApp} from '../../server/src/app.ts';
import {createBusinessContext} from '../../server/src/context.ts';
import {openDatabase} from '../../server/src/database/database.ts';
import {migrateDatabase} from '../../server/src/database/migrate.ts';
import {createWarningLogger} from '../../server/src/logger.ts';
import {startSession} from '../../server/src/modules/sessions/service.ts';
import {findUserById} from '../../server/src/modules/users/queries.ts';
import {runTransaction} from '../../server/src/transaction.ts';
import {createHttpClient} from '../../src/services/httpClient.ts';

export const START_TIME = '2027-02-20T15:00:00.000Z';

/** The real server with a clock that the caller moves. `databaseSource` is a file path or a snapshot. */
export async function startServer(databaseSource = ':memory:') {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'floorwright-integration-'));
  let nowMs = Date.parse(START_TIME);
  let app;
  const httpServer = createServer((request, response) => app.requestHandler(request, response)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const publicClient = createHttpClient(url, {synchronize() {}});

  function openApp(source) {
    const database = openDatabase(source);
    migrateDatabase(database);
    app = createApp({
      database,
      clock: {now: () => new Date(nowMs)},
      logger: createWarningLogger(),
      mailer: null,
      smsGateway: null,
      settings: {
        publicUrl: url,
        dataDirectory,
        secretKey: 'a-secret-key-for-tests-of-32-characters',
        registrationMode: 'open',
        allowedPrivateHosts: [],
      },
    });
  }
  openApp(databaseSource);

  const server = {
    url,
    getDatabase: () => app.runtime.database,
    getTimeMs: () => nowMs,
    advanceClock: durationMs => void (nowMs += durationMs),
    createSnapshot: () => app.runtime.database.connection.serialize(),
    issueTokens: userId => startSession(app.runtime, userId),

    /** Sends a request from a reliable computer, as `userId` when given, and returns the body. */
    async sendRequest(userId, method, requestPath, data) {
      const headers = userId && {authorization: `Bearer ${(await server.issueTokens(userId)).accessToken}`};
      return (await publicClient.send({method, url: requestPath, data, headers})).body;
    },

    /** Runs server code in one transaction, for data that would take thousands of requests. */
    runAsUser(userId, callback) {
      const context = createBusinessContext(app.runtime, findUserById(app.runtime.database, userId).businessId);
      return runTransaction(context, () => callback(context));
    },

    /** Keeps only the committed data, or replaces it with `restoredSnapshot`. */
    restart(restoredSnapshot = server.createSnapshot()) {
      app.runtime.database.close();
      openApp(restoredSnapshot);
    },

    stop() {
      httpServer.close().closeAllConnections();
      app.runtime.database.close();
      rmSync(dataDirectory, {recursive: true});
    },
  };
  return server;
}
