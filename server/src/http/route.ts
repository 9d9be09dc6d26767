import type {Request} from 'express';
import type {z} from 'zod';
import type {RequestContext, Runtime} from '../context.ts';
import type {Permission} from '../domain/permissions.ts';
import type {RateLimitName} from './rateLimits.ts';

type PathParameterNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface RouteInput<Path = string, Query = unknown, Body = unknown> {
  params: Record<PathParameterNames<Path>, string>;
  query: Query;
  body: Body;
  request: Request;
}

export interface RouteDeclaration<Path extends string = string, Query = unknown, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: Path;
  operationId: string;
  summary: string;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to `json`. `multipart` adds one upload named `file`; `raw` leaves `request.body` a Buffer. */
  bodyEncoding?: 'json' | 'multipart' | 'form' | 'raw';
  /** Defaults to 200. */
  status?: number;
  rateLimit?: RateLimitName;
}

/** A response with its own headers or a body that is not JSON: a page, a file or a redirect. */
export class CustomResponse {
  readonly body: unknown;
  readonly headers: Record<string, string>;
  readonly status: number | undefined;

  constructor(body: unknown, headers: Record<string, string>, status?: number) {
    this.body = body;
    this.headers = headers;
    this.status = status;
  }
}

/** The schema of a JSON response, or the media type of any other. */
type ResponseDeclaration = z.ZodType | string;

export interface AuthenticatedRoute<
  Path extends string = string,
  Query = unknown,
  Body = unknown,
> extends RouteDeclaration<Path, Query, Body> {
  permission: Permission;
  response: ResponseDeclaration;
  handle(context: RequestContext, input: RouteInput<Path, Query, Body>): unknown;
}

export interface PublicRoute<Path extends string = string, Query = unknown, Body = unknown> extends RouteDeclaration<
  Path,
  Query,
  Body
> {
  permission: 'public';
  response: ResponseDeclaration;
  handle(runtime: Runtime, input: RouteInput<Path, Query, Body>): unknown;
}

export type Route = AuthenticatedRoute | PublicRoute;

/** Declares a route for signed-in users. A write that answers with a record uses `defineCommandRoute`. */
export function defineRoute<Path extends string, Query, Body>(route: AuthenticatedRoute<Path, Query, Body>): Route {
  return route as AuthenticatedRoute;
}

export function definePublicRoute<Path extends string, Query, Body>(
  route: Omit<PublicRoute<Path, Query, Body>, 'permission'>,
): Route {
  return {...route, permission: 'public'} as PublicRoute;
}
