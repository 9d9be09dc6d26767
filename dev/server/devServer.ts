import {once} from 'node:events';
import {mkdirSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import {createApp} from '../../server/src/app.ts';
import {openDatabase} from '../../server/src/database/database.ts';
import {migrateDatabase} from '../../server/src/database/migrate.ts';
import {PARTITION_HEADER, SERVER_TIME_HEADER} from '../../server/src/domain/protocol.ts';
import {createWarningLogger} from '../../server/src/logger.ts';
import {fakeServices} from './fakes/index.ts';
import {createInbox} from './inbox.ts';

interface DevServerOptions {
  dataDirectory: string;
  /** The prefix of links that open the app. */
  appUrl?: string;
  host?: string;
  port?: number;
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The real app with an inbox, the fake outside systems and a clock that can be moved. */
export async function startDevServer({dataDirectory, appUrl, host = '127.0.0.1', port = 0}: DevServerOptions) {
  mkdirSync(dataDirectory, {recursive: true});
  const database = openDatabase(path.join(dataDirectory, 'floorwright.sqlite'));
  migrateDatabase(database);
  const httpServer = createServer().listen(port, host);
  await once(httpServer, 'listening');
  const url = `http://${host}:${(httpServer.address() as AddressInfo).port}`;
  const inbox = createInbox();
  let clockOffsetMs = 0;

  const settings = {
    publicUrl: url,
    appUrl,
    dataDirectory,
    allowedPrivateHosts: [host],
    secretKey: 'a-secret-key-for-development-only',
    registrationMode: 'open' as const,
  };
  const app = createApp({
    database,
    settings,
    clock: {now: () => new Date(Date.now() + clockOffsetMs)},
    logger: createWarningLogger(),
    mailer: inbox.mailer,
    smsGateway: inbox.smsGateway,
  });
  // The preview runs on another origin than the API. The phone app needs no CORS.
  const allowPreview = cors({exposedHeaders: [SERVER_TIME_HEADER, PARTITION_HEADER], maxAge: 600});
  httpServer.on(
    'request',
    express().use(
      allowPreview,
      inbox.router,
      ...fakeServices.map(createFake => createFake(app.runtime)),
      app.requestHandler,
    ),
  );
  const stopApp = app.start(httpServer);

  return {
    url,
    app,
    inbox: inbox.messages,
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs;
    },
    async stop() {
      await stopApp();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
      database.close();
    },
  };
}
