import {z} from 'zod';
import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {accountingSyncJob, posSyncJob} from './recordSync.ts';
import {
  INTEGRATION_KINDS,
  integrationSchema,
  retrySchema,
  savedIntegrationSchema,
  saveIntegrationSchema,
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

function parseKind(value: string): IntegrationKind {
  return requireRecord(
    INTEGRATION_KINDS.find(kind => kind === value),
    'integrations',
    value,
  );
}

export const integrationsModule: ServerModule = {
  jobHandlers: [posSyncJob, accountingSyncJob],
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
      handle: (context, {params, body}) => saveIntegration(context, parseKind(params.kind), body),
    }),
    defineRoute({
      method: 'delete',
      path: '/integrations/:kind',
      operationId: 'disconnectIntegration',
      summary: 'Disconnect an outside system and erase its credentials',
      permission: 'business.manage',
      response: integrationSchema,
      handle: (context, {params}) => disconnectIntegration(context, parseKind(params.kind)),
    }),
    defineRoute({
      method: 'post',
      path: '/integrations/:kind/test',
      operationId: 'testIntegration',
      summary: 'Check the address and credentials of a connection',
      permission: 'business.manage',
      rateLimit: 'outgoingMessage',
      response: integrationSchema,
      handle: (context, {params}) => testIntegration(context, parseKind(params.kind)),
    }),
    defineRoute({
      method: 'post',
      path: '/integrations/:kind/sync',
      operationId: 'syncIntegration',
      summary: 'Start a sync of a connection in the background',
      permission: 'business.manage',
      response: integrationSchema,
      handle: (context, {params}) => requestSync(context, parseKind(params.kind)),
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
        items: listSyncLog(context, parseKind(params.kind), query),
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
      handle: (context, {params, body}) => retryFailedRecords(context, parseKind(params.kind), body.entryId),
    }),
  ],
};
