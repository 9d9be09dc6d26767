import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Names the route's pattern and never the URL, headers or body, which can hold link tokens and customer data. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    // Every device polls /health to detect connectivity.
    if (logger.isLevelEnabled('info') && request.path !== '/health') {
      const startTime = performance.now();
      // The socket forgets its address when it closes.
      const clientAddress = request.ip;
      response.on('close', () => {
        const entry = {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          responseTimeMs: Math.round(performance.now() - startTime),
          clientAddress,
          userId: response.locals.user?.id,
        };
        logger.info(entry, response.writableEnded ? 'Request completed' : 'Request aborted');
      });
    }
    next();
  };
}
