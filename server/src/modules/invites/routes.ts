import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {definePublicRoute} from '../../http/route.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {sessionTokensSchema} from '../sessions/schemas.ts';
import {createInvitePage} from './page.ts';
import {listPendingInvitePositions} from './queries.ts';
import {acceptInviteSchema, createInviteSchema, invitePreviewSchema, inviteSchema, type Invite} from './schemas.ts';
import {acceptInvite, createInvite, findInvite, previewInvite, resendInvite, revokeInvite} from './service.ts';

const collection: Collection<Invite> = {
  name: 'invites',
  schema: inviteSchema,
  views: {admin: inviteSchema},
  findRecord: findInvite,
};

export const invitesModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/invites',
      operationId: 'listInvites',
      summary: 'List pending invitations',
      permission: 'business.manage',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listPendingInvitePositions(context, query),
    }),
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
    defineCommandRoute({
      method: 'post',
      path: '/invites/:id/resend',
      operationId: 'resendInvite',
      summary: 'Send an invitation again with a new link',
      permission: 'business.manage',
      rateLimit: 'outgoingMessage',
      collection,
      execute: (context, {params}) => resendInvite(context, params.id),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/invites/:id/revoke',
      operationId: 'revokeInvite',
      summary: 'Revoke an invitation',
      permission: 'business.manage',
      collection,
      execute: (context, {params}) => revokeInvite(context, params.id),
    }),
    definePublicRoute({
      method: 'get',
      path: '/invite/:token',
      operationId: 'getInvitePage',
      summary: 'The page of an invitation link, which opens the app',
      rateLimit: 'publicLink',
      response: 'text/html',
      handle: (runtime, {params}) => createInvitePage(runtime, params.token),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/preview-invite',
      operationId: 'previewInvite',
      summary: 'Read the business, email and role of an invitation token',
      rateLimit: 'credentials',
      body: acceptInviteSchema.pick({token: true}),
      response: invitePreviewSchema,
      handle: (runtime, {body}) => previewInvite(runtime, body.token),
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
