import {z} from 'zod';
import {defineCommandRoute} from '../../http/recordRoutes.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {usersCollection} from '../users/routes.ts';
import {changePasswordSchema, signedInDeviceSchema, updateProfileSchema} from './schemas.ts';
import {changePassword, listSignedInDevices, signOutDevice, updateProfile} from './service.ts';

export const profileModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'patch',
      path: '/profile',
      operationId: 'updateProfile',
      summary: 'Change the caller’s name',
      permission: 'account.use',
      collection: usersCollection,
      body: updateProfileSchema,
      execute: (context, {body}) => updateProfile(context, body.name),
    }),
    defineRoute({
      method: 'post',
      path: '/profile/password',
      operationId: 'changePassword',
      summary: 'Change the caller’s password, and sign out every other device',
      permission: 'account.use',
      rateLimit: 'credentials',
      body: changePasswordSchema,
      response: z.object({}),
      async handle(context, {body}) {
        await changePassword(context, body);
        return {};
      },
    }),
    defineRoute({
      method: 'get',
      path: '/profile/devices',
      operationId: 'listSignedInDevices',
      summary: 'List the devices on which the caller is signed in',
      permission: 'account.use',
      response: z.object({items: z.array(signedInDeviceSchema)}),
      handle: context => ({items: listSignedInDevices(context)}),
    }),
    defineRoute({
      method: 'delete',
      path: '/profile/devices/:id',
      operationId: 'signOutDevice',
      summary: 'Sign out one of the caller’s devices',
      permission: 'account.use',
      response: z.object({}),
      handle(context, {params}) {
        signOutDevice(context, params.id);
        return {};
      },
    }),
  ],
};
