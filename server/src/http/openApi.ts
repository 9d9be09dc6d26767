import {OpenApiGeneratorV3, type RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {hasPermission, ROLES} from '../domain/permissions.ts';
import type {Route} from './route.ts';

const problemSchema = z
  .looseObject({
    status: z.number(),
    code: z.string(),
    detail: z.string(),
    errors: z.record(z.string(), z.string()).optional(),
  })
  .meta({id: 'Problem'});

const MEDIA_TYPES = {
  json: 'application/json',
  raw: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};
const PATH_PARAMETER = /:(\w+)/g;

function describeRequest(route: Route): RouteConfig['request'] {
  const parameterNames = [...route.path.matchAll(PATH_PARAMETER)].map(match => match[1]);
  const fileSchema = z.object({file: z.string().meta({format: 'binary'})});
  const body = route.bodyEncoding === 'multipart' ? (route.body ? fileSchema.and(route.body) : fileSchema) : route.body;
  return {
    params: z.object(Object.fromEntries(parameterNames.map(name => [name, z.string()]))),
    query: route.query,
    body: body && {required: true, content: {[MEDIA_TYPES[route.bodyEncoding ?? 'json']]: {schema: body}}},
  };
}

function describeRoute(route: Route): RouteConfig {
  const {permission, response} = route;
  const content = typeof response === 'string' ? {[response]: {}} : {'application/json': {schema: response}};
  return {
    method: route.method,
    path: route.path.replace(PATH_PARAMETER, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    description:
      permission === 'public'
        ? 'No access token.'
        : `Roles: ${ROLES.filter(role => hasPermission(role, permission)).join(', ')}.`,
    security: permission === 'public' ? [] : [{accessToken: []}],
    request: describeRequest(route),
    responses: {
      [route.status ?? 200]: {description: 'Success', content},
      '4XX': {description: 'Refusal', content: {'application/problem+json': {schema: problemSchema}}},
    },
  };
}

export function buildOpenApiDocument(routes: readonly Route[]): object {
  const generator = new OpenApiGeneratorV3([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
    },
    ...routes.map(route => ({type: 'route' as const, route: describeRoute(route)})),
  ]);
  return generator.generateDocument({openapi: '3.0.3', info: {title: 'Floorwright API', version: '1.0.0'}});
}
