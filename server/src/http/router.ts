import {Router, type Request, type RequestHandler, type Response} from 'express';
import type {z} from 'zod';
import {createRequestContext, type AuthenticatedUser, type Runtime} from '../context.ts';
import {authenticateAccessToken} from '../modules/sessions/service.ts';
import {assertPermission} from './access.ts';
import {ApiError} from './apiError.ts';
import {BODY_PARSERS} from './bodyParsers.ts';
import {createRateLimiters} from './rateLimits.ts';
import {CustomResponse, type AuthenticatedRoute, type Route, type RouteInput} from './route.ts';
import {DOCUMENT_SECURITY_HEADERS} from './securityHeaders.ts';

export function parseInput<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = result.error.issues.slice(0, 20).map(issue => [issue.path.join('.') || 'body', issue.message]);
  const detail = fieldErrors.map(fieldError => fieldError.join(': ')).join('; ');
  throw new ApiError(422, 'validation_failed', detail, {errors: Object.fromEntries(fieldErrors)});
}

function readInput(route: Route, request: Request): RouteInput {
  return {
    params: request.params,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    request,
  };
}

function sendResult(route: Route, response: Response, result: unknown): void {
  const {body, headers, status} = result instanceof CustomResponse ? result : new CustomResponse(result, {});
  response.status(status ?? route.status ?? 200);
  if (typeof route.response === 'string') {
    response.type(route.response).set(headers).send(body);
  } else {
    // A Buffer holds JSON that is already encoded.
    response.setHeader('content-type', 'application/json; charset=utf-8');
    response.set(headers).end(body instanceof Buffer ? body : JSON.stringify(body));
  }
}

/** Runs before the body parser, so that an upload without permission is never buffered. */
function createAuthorizer(runtime: Runtime, route: AuthenticatedRoute): RequestHandler {
  return async (request, response, next) => {
    const user = await authenticateAccessToken(runtime, request.get('authorization')?.replace(/^Bearer /i, '') ?? '');
    assertPermission(user, route.permission);
    response.locals.user = user;
    next();
  };
}

function createHandler(runtime: Runtime, route: Route): RequestHandler {
  return async (request, response) => {
    const input = readInput(route, request);
    const result =
      route.permission === 'public'
        ? route.handle(runtime, input)
        : route.handle(createRequestContext(runtime, response.locals.user as AuthenticatedUser), input);
    sendResult(route, response, await result);
  };
}

function getFirstSegment(path: string): string {
  return path.split('/', 2)[1]?.toLowerCase() ?? '';
}

/** An Express router tries its routes one by one, so each first path segment gets its own router. */
export function createRouter(runtime: Runtime): RequestHandler {
  const rateLimiters = createRateLimiters();
  const routersBySegment = new Map<string, Router>();
  for (const route of runtime.modules.flatMap(serverModule => serverModule.routes ?? [])) {
    const router = routersBySegment.get(getFirstSegment(route.path)) ?? Router();
    routersBySegment.set(getFirstSegment(route.path), router);
    router[route.method](route.path, [
      ...(typeof route.response === 'string' ? [DOCUMENT_SECURITY_HEADERS] : []),
      ...(route.permission === 'public' ? [] : [createAuthorizer(runtime, route)]),
      ...(route.rateLimit ? [rateLimiters[route.rateLimit]] : []),
      ...(route.method === 'get' ? [] : BODY_PARSERS[route.bodyEncoding ?? 'json']),
      createHandler(runtime, route),
    ]);
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
