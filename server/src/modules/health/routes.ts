import {z} from 'zod';
import {definePublicRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';

export const healthModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server is running',
      response: z.object({status: z.literal('ok')}),
      handle: () => ({status: 'ok'}),
    }),
  ],
};
