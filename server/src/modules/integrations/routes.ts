import {z} from 'zod';
import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {SYNC_JOBS} from './jobs.ts';
import {
  INTEGRATION_KINDS,
  integrationSchema,
  retrySchema,
  savedIntegrationSchema,
  saveIntegrationSchema,
  SYNC_KINDS,
  syncLogEntrySchema,
  syncLogQuerySchema,
  type IntegrationKind,
} from './schemas.ts';
import {
  disconnectIntegration,
  getIntegration,
  requestSync,
  retryFailedRecords,
  saveIntegration,
  testIntegration,
} from './service.ts';
import {listSyncLog} from './syncQueries.ts';

function parseKind<Kind extends IntegrationKind>(value: string, kinds: readonly Kind[]): Kind {
  return requireRecord(
    kinds.find(kind => kind === value),
    'integrations',
    value,
  );
}

export const integrationsModule: ServerModule = {
  jobHandlers: SYNC_JOBS,
  routes: [
    defineRoute({
      method: 'get',
      path: '/integrations',
      operationId: 'listIntegrations',
      summary: 'List the payment, POS and accounting connections',
      permission: 'business.manage',
      response: z.object({items: z.array(integrationSchema)}),
      handle: context => ({items: INTEGRATION_KINDS.map(kind => getIntegration(context, kind))}),
    }),
    defineRoute({
      method: 'put',
      path: '/integrations/:kind',
      operationId: 'saveIntegration',
      summary: 'Connect an outside system, or change its address or credentials',
      permission: 'business.manage',
      body: saveIntegrationSchema,
      response: savedIntegrationSchema,
      handle: (context, {params, body}) => saveIntegration(context, parseKind(params.kind, INTEGRATION_KINDS), body),
    }),
    defineRoute({
      method: 'delete',
      path: '/integrations/:kind',
      operationId: 'disconnectIntegration',
      summary: 'Disconnect an outside system and erase its credentials',
      permission: 'business.manage',
      response: integrationSchema,
      handle: (context, {params}) => disconnectIntegration(context, parseKind(params.kind, INTEGRATION_KINDS)),
    }),
    defineRoute({
      method: 'post',
      path: '/integrations/:kind/test',
      operationId: 'testIntegration',
      summary: 'Check the address and credentials of a connection',
      permission: 'business.manage',
      rateLimit: 'outgoingMessage',
      response: integrationSchema,
      handle: (context, {params}) => testIntegration(context, parseKind(params.kind, INTEGRATION_KINDS)),
    }),
    defineRoute({
      method: 'post',
      path: '/integrations/:kind/sync',
      operationId: 'syncIntegration',
      summary: 'Start a POS or accounting sync in the background',
      permission: 'business.manage',
      response: integrationSchema,
      handle: (context, {params}) => requestSync(context, parseKind(params.kind, SYNC_KINDS)),
    }),
    defineRoute({
      method: 'get',
      path: '/integrations/:kind/log',
      operationId: 'listSyncLog',
      summary: 'List the records of a connection that have one status, newest first',
      permission: 'business.manage',
      query: syncLogQuerySchema,
      response: z.object({items: z.array(syncLogEntrySchema)}),
      handle: (context, {params, query}) => ({
        items: listSyncLog(context, parseKind(params.kind, INTEGRATION_KINDS), query),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/integrations/:kind/retry',
      operationId: 'retrySyncRecords',
      summary: 'Queue failed records again',
      permission: 'business.manage',
      body: retrySchema,
      response: integrationSchema,
      handle: (context, {params, body}) =>
        retryFailedRecords(context, parseKind(params.kind, SYNC_KINDS), body.entryId),
    }),
  ],
};
