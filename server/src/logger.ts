import {pino, type Logger} from 'pino';

/** For entry points that need no request log. */
export function createWarningLogger(): Logger {
  return pino({level: 'warn'});
}
