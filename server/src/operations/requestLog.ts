import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Names the route's pattern and never the URL, headers or body, which can hold link tokens and customer data. */
function describeRequest(request: Request, response: Response, responseTimeMs: number): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTimeMs,
    clientAddress: request.ip,
    userId: response.locals.user?.id,
  };
}

export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietResLogger: true,
    // Every device polls /health to detect connectivity.
    autoLogging: {ignore: request => request.path === '/health'},
    customSuccessObject: (request, response, {responseTime}) => describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, {responseTime}) => describeRequest(request, response, responseTime),
  });
}
