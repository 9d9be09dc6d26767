import {z} from 'zod';
import {definePublicRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {loginSchema, refreshTokenSchema, sessionTokensSchema} from './schemas.ts';
import {logIn, logOut, refreshSession} from './service.ts';

export const sessionsModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/login',
      operationId: 'logIn',
      summary: 'Sign in with email and password',
      rateLimit: 'credentials',
      body: loginSchema,
      response: sessionTokensSchema,
      handle: (runtime, {body}) => logIn(runtime, body),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshSession',
      summary: 'Exchange a refresh token for new tokens',
      body: refreshTokenSchema,
      response: sessionTokensSchema,
      handle: (runtime, {body}) => refreshSession(runtime, body.refreshToken),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/logout',
      operationId: 'logOut',
      summary: 'Revoke the session of a refresh token',
      body: refreshTokenSchema,
      response: z.object({}),
      handle(runtime, {body}) {
        logOut(runtime, body.refreshToken);
        return {};
      },
    }),
  ],
};
