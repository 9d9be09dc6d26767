import {z} from 'zod';
import {createBusinessContext, type Runtime} from '../../context.ts';
import {createAppLinkPage} from '../../http/appLinkPage.ts';
import {createLinkNotFoundPage} from '../../http/publicPage.ts';
import {definePublicRoute, defineRoute, type CustomResponse} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {sessionTokensSchema} from '../sessions/schemas.ts';
import {forgotPasswordSchema, resetPasswordSchema} from './schemas.ts';
import {createPasswordResetLink, findUserByResetToken, requestPasswordReset, resetPassword} from './service.ts';

function createResetPage(runtime: Runtime, token: string): CustomResponse {
  const user = findUserByResetToken(runtime, token);
  if (!user) {
    return createLinkNotFoundPage();
  }
  return createAppLinkPage(createBusinessContext(runtime, user.businessId), {
    title: 'Choose a new password',
    text: `Open the app to choose a new password for ${user.email}.`,
    appPath: `reset-password/${token}`,
  });
}

export const passwordResetsModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/forgot-password',
      operationId: 'requestPasswordReset',
      summary: 'Email a password reset link',
      rateLimit: 'publicLink',
      body: forgotPasswordSchema,
      response: z.object({}),
      handle(runtime, {body}) {
        requestPasswordReset(runtime, body.email);
        return {};
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/reset-password',
      operationId: 'resetPassword',
      summary: 'Set a new password with a reset token, and sign out every other device',
      rateLimit: 'credentials',
      body: resetPasswordSchema,
      response: sessionTokensSchema,
      handle: (runtime, {body}) => resetPassword(runtime, body),
    }),
    definePublicRoute({
      method: 'get',
      path: '/reset-password/:token',
      operationId: 'getPasswordResetPage',
      summary: 'The page of a password reset link, which opens the app',
      rateLimit: 'publicLink',
      response: 'text/html',
      handle: (runtime, {params}) => createResetPage(runtime, params.token),
    }),
    defineRoute({
      method: 'post',
      path: '/users/:id/password-reset-link',
      operationId: 'createPasswordResetLink',
      summary: 'Create a password reset link for the Admin to hand over',
      permission: 'business.manage',
      response: z.object({link: z.string()}),
      handle: (context, {params}) => ({link: createPasswordResetLink(context, params.id)}),
    }),
  ],
};
