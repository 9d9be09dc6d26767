import type {Collection} from '../../feed/collection.ts';
import {defineGetRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {findUser} from './queries.ts';
import {userSchema, type User} from './schemas.ts';

const collection: Collection<User> = {
  name: 'users',
  schema: userSchema,
  views: {admin: userSchema, sales: userSchema, inventory: userSchema, installer: userSchema},
  findRecord: findUser,
};

export const usersModule: ServerModule = {
  collections: [collection],
  routes: [
    defineGetRoute({
      path: '/users/:id',
      operationId: 'getUser',
      summary: 'Read a team member',
      permission: 'account.use',
      collection,
    }),
  ],
};
