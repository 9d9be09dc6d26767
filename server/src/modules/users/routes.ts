import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {findUser, listUserPositions} from './queries.ts';
import {updateUserSchema, userSchema, type User} from './schemas.ts';
import {updateUser} from './service.ts';

export const usersCollection: Collection<User> = {
  name: 'users',
  schema: userSchema,
  views: {admin: userSchema, sales: userSchema, inventory: userSchema, installer: userSchema},
  findRecord: findUser,
};

export const usersModule: ServerModule = {
  collections: [usersCollection],
  routes: [
    defineListRoute({
      path: '/users',
      operationId: 'listUsers',
      summary: 'List team members',
      permission: 'account.use',
      collection: usersCollection,
      query: newestFirstQuerySchema,
      listPositions: (context, {query}) => listUserPositions(context, query),
    }),
    defineGetRoute({
      path: '/users/:id',
      operationId: 'getUser',
      summary: 'Read a team member',
      permission: 'account.use',
      collection: usersCollection,
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/users/:id',
      operationId: 'updateUser',
      summary: 'Change a team member’s role or locations, or deactivate them',
      permission: 'business.manage',
      collection: usersCollection,
      body: updateUserSchema,
      execute: (context, {params, body}) => updateUser(context, params.id, body),
    }),
  ],
};
