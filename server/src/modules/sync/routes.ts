import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {pullRequestSchema, pullResponseSchema} from './schemas.ts';
import {pullChanges} from './service.ts';

export const syncModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/sync/pull',
      operationId: 'pullChanges',
      summary: 'Read the records that changed after the given cursors',
      permission: 'account.use',
      body: pullRequestSchema,
      response: pullResponseSchema,
      handle: async (context, {body}) => Buffer.from(await pullChanges(context, body.cursors)),
    }),
  ],
};
