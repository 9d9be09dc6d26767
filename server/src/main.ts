import {once} from 'node:events';
import {createServer} from 'node:http';
import {pino} from 'pino';
import {createApp} from './app.ts';
import {parseConfig} from './config.ts';
import {createMessageClasses} from './http/messageClasses.ts';
import {isJobQueuePaused} from './jobs/queuePause.ts';
import {closeHttpServer} from './operations/closeHttpServer.ts';
import {startMaintenance} from './operations/maintenance.ts';
import {createProductionDependencies} from './productionDependencies.ts';

/** Above the idle timeout of common reverse proxies, so that the proxy closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

const logger = pino({timestamp: pino.stdTimeFunctions.isoTime});

function exitWithError(error: unknown): never {
  logger.fatal({err: error}, 'Exiting after an error');
  process.exit(1);
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const app = createApp(createProductionDependencies(config, logger));
  const httpServer = createServer(
    {...createMessageClasses(app.requestHandler), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    app.requestHandler,
  );
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopApp = app.start(httpServer);
  const stopMaintenance = startMaintenance(app.runtime, config.BACKUP_DIRECTORY);
  logger.info({address: httpServer.address()}, 'Listening');
  if (isJobQueuePaused(app.runtime.database)) {
    logger.warn('Background jobs are paused after a restore; run the resume-jobs command');
  }

  logger.info({signal: await stopSignal}, 'Stopping');
  await Promise.all([closeHttpServer(httpServer), stopApp(), stopMaintenance()]);
  app.runtime.database.close();
  logger.info('Stopped');
}

process.on('uncaughtException', exitWithError);
await runServer().catch(exitWithError);
