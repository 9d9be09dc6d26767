import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {once} from 'node:events';
import {pino} from 'pino';
import request from 'supertest';
import {onTestFinished} from 'vitest';
import {createApp} from '../../src/app.ts';
import {openDatabase} from '../../src/database/database.ts';
import {migrateDatabase} from '../../src/database/migrate.ts';

/** Starts the real app with a clock that the caller sets, by default on its own in-memory database. */
export async function startServer({settings = {}, database = openDatabase(':memory:'), ...dependencies} = {}) {
  migrateDatabase(database);
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'floorwright-test-'));
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const sentEmails = [];
  const sentSms = [];
  let now = new Date('2027-02-20T15:00:00Z');

  const app = createApp({
    database,
    clock: {now: () => now},
    logger: pino({level: 'error'}),
    mailer: {sendEmail: async email => void sentEmails.push(email)},
    smsGateway: {sendSms: async sms => void sentSms.push(sms)},
    settings: {
      publicUrl: url,
      secretKey: 'a-secret-key-for-tests-of-32-characters',
      dataDirectory,
      registrationMode: 'open',
      allowedPrivateHosts: [],
      ...settings,
    },
    ...dependencies,
  });
  httpServer.on('request', app.requestHandler);
  const stopApp = app.start(httpServer);

  return {
    url,
    app,
    database,
    sentEmails,
    sentSms,
    publicClient: request(url),
    runDueJobs: app.jobRunner.runDueJobs,
    setTime: time => void (now = new Date(time)),
    async stop() {
      await stopApp();
      httpServer.close().closeAllConnections();
      rmSync(dataDirectory, {recursive: true});
    },
  };
}

/** Stops when the test ends. */
export async function startTestServer(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}
