import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineListRoute} from '../../http/recordRoutes.ts';
import {newestFirstQuerySchema} from '../../http/schemas.ts';
import type {ServerModule} from '../../module.ts';
import {getCustomer} from '../customers/service.ts';
import {findCommEntry, listCommEntryPositions} from './queries.ts';
import {commEntrySchema, createCommEntrySchema, type CommEntry} from './schemas.ts';
import {createCommEntry} from './service.ts';

const collection: Collection<CommEntry> = {
  name: 'commEntries',
  schema: commEntrySchema,
  views: {admin: commEntrySchema, sales: commEntrySchema},
  findRecord: findCommEntry,
};

export const commEntriesModule: ServerModule = {
  collections: [collection],
  routes: [
    defineListRoute({
      path: '/customers/:id/comm-entries',
      operationId: 'listCommEntries',
      summary: "List a customer's communication log",
      permission: 'customers.manage',
      collection,
      query: newestFirstQuerySchema,
      listPositions: (context, {params, query}) =>
        listCommEntryPositions(context, getCustomer(context, params.id).id, query),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/customers/:id/comm-entries',
      operationId: 'createCommEntry',
      summary: "Add a note or a call to a customer's log",
      status: 201,
      permission: 'customers.manage',
      collection,
      body: createCommEntrySchema,
      execute: (context, {params, body}) => createCommEntry(context, params.id, body),
    }),
  ],
};
