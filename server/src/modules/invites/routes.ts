import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute} from '../../http/recordRoutes.ts';
import {definePublicRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {sessionTokensSchema} from '../sessions/schemas.ts';
import {acceptInviteSchema, createInviteSchema, inviteSchema, type Invite} from './schemas.ts';
import {acceptInvite, createInvite, findInvite} from './service.ts';

const collection: Collection<Invite> = {
  name: 'invites',
  schema: inviteSchema,
  views: {admin: inviteSchema},
  findRecord: findInvite,
};

export const invitesModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/invites',
      operationId: 'createInvite',
      summary: 'Invite a team member by email',
      status: 201,
      permission: 'business.manage',
      rateLimit: 'outgoingMessage',
      collection,
      body: createInviteSchema,
      execute: (context, {body}) => createInvite(context, body),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/accept-invite',
      operationId: 'acceptInvite',
      summary: 'Join a business with an invitation token',
      rateLimit: 'credentials',
      body: acceptInviteSchema,
      response: sessionTokensSchema,
      handle: (runtime, {body}) => acceptInvite(runtime, body),
    }),
  ],
};
