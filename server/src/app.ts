// Compiles each zod schema on its first use. It must load before the modules that declare schemas.
import 'zod/compile';
import {EventEmitter} from 'node:events';
import type {Server as HttpServer} from 'node:http';
import express, {type Express} from 'express';
import type {Runtime} from './context.ts';
import type {Dependencies} from './dependencies.ts';
import {SERVER_TIME_HEADER} from './domain/protocol.ts';
import {attachFeedSocket} from './feed/socket.ts';
import {ApiError} from './http/apiError.ts';
import {createErrorHandler} from './http/errorHandler.ts';
import {createRouter} from './http/router.ts';
import {BASE_SECURITY_HEADERS} from './http/securityHeaders.ts';
import {createJobRunner, type JobRunner} from './jobs/jobRunner.ts';
import {serverModules} from './modules/index.ts';
import {createRequestLog} from './operations/requestLog.ts';

export interface App {
  requestHandler: Express;
  runtime: Runtime;
  jobRunner: JobRunner;
  /** Attaches the socket to `httpServer` and starts the job runner. Returns a function that stops both. */
  start(httpServer: HttpServer): () => Promise<void>;
}

function createRequestHandler(runtime: Runtime): Express {
  const app = express();
  app.set('etag', false);
  app.set('x-powered-by', false);
  app.set('trust proxy', runtime.settings.trustProxy ?? false);
  app.use(createRequestLog(runtime.logger));
  app.use(BASE_SECURITY_HEADERS);
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, runtime.clock.now().toISOString());
    response.setHeader('cache-control', 'no-store');
    next();
  });
  app.use(createRouter(runtime));
  app.use(request => {
    throw new ApiError(404, 'unknown_route', `No route matches method=${request.method} path=${request.path}`);
  });
  app.use(createErrorHandler(runtime.logger));
  return app;
}

export function createApp(dependencies: Dependencies): App {
  const runtime: Runtime = {...dependencies, modules: serverModules, events: new EventEmitter()};
  const jobRunner = createJobRunner(runtime);
  return {
    requestHandler: createRequestHandler(runtime),
    runtime,
    jobRunner,
    start(httpServer) {
      const closeSockets = attachFeedSocket(runtime, httpServer);
      jobRunner.start();
      return () => {
        closeSockets();
        return jobRunner.stop();
      };
    },
  };
}
