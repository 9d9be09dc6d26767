import {z} from 'zod';
import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {deleteIntegration} from './queries.ts';
import {
  INTEGRATION_KINDS,
  integrationSchema,
  savedIntegrationSchema,
  saveIntegrationSchema,
  type IntegrationKind,
} from './schemas.ts';
import {getIntegration, saveIntegration} from './service.ts';

function parseKind(value: string): IntegrationKind {
  return requireRecord(
    INTEGRATION_KINDS.find(kind => kind === value),
    'integrations',
    value,
  );
}

export const integrationsModule: ServerModule = {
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
      handle(context, {params}) {
        const kind = parseKind(params.kind);
        deleteIntegration(context, kind);
        return getIntegration(context, kind);
      },
    }),
  ],
};
