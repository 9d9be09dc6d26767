import type {Lead, LeadStage} from '../../services/api.generated';
import {defineCommand, type RecordReader} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    leads: Lead;
  }
}

export type LeadFields = Pick<Lead, 'source' | 'value' | 'notes'>;

function findCustomerName(records: RecordReader, leadId: string): string | undefined {
  const lead = records.find('leads', leadId);
  return lead && records.find('customers', lead.customerId)?.name;
}

export const createLead = defineCommand<LeadFields & Pick<Lead, 'id' | 'customerId' | 'locationId'>>({
  type: 'lead.create',
  buildRequest: (lead, {occurredAt}) => ({method: 'POST', url: '/leads', body: {...lead, occurredAt}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, lead, {userId, occurredAt}) =>
    view.insert('leads', {
      ...lead,
      stage: 'consultation',
      salespersonId: userId,
      lostReason: null,
      quoteId: null,
      orderId: null,
      productId: null,
      stageChangedAt: occurredAt,
      createdAt: occurredAt,
      updatedAt: occurredAt,
    }),
  describe: ({id}, records, t) => ({
    icon: 'account-plus-outline',
    title: t('pipeline.commands.create', {name: findCustomerName(records, id)}),
  }),
});

export const updateLead = defineCommand<FieldUpdate<LeadFields>>({
  type: 'lead.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/leads/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('leads', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('pipeline.commands.update', {name: findCustomerName(records, id)}),
  }),
});

export const moveLead = defineCommand<{id: string; stage: LeadStage; lostReason?: string}>({
  type: 'lead.move',
  buildRequest: ({id, ...body}, {occurredAt}) => ({
    method: 'POST',
    url: `/leads/${id}/move`,
    body: {...body, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, stage, lostReason = null}, {occurredAt}) =>
    view.update('leads', id, lead => (lead.stage === stage ? {} : {stage, lostReason, stageChangedAt: occurredAt})),
  describe: ({id, stage}, records, t) => ({
    icon: 'view-column-outline',
    title: t('pipeline.commands.move', {name: findCustomerName(records, id), stage: t(`pipeline.stages.${stage}`)}),
  }),
});
