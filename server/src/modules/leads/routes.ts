import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {handleAppointmentChange, handleOrderChange, handleQuoteChange} from './listeners.ts';
import {findLead, listLeadPositions} from './queries.ts';
import {createLeadSchema, leadQuerySchema, leadSchema, moveLeadSchema, updateLeadSchema, type Lead} from './schemas.ts';
import {createLead, moveLead, updateLead} from './service.ts';

const collection: Collection<Lead> = {
  name: 'leads',
  schema: leadSchema,
  views: {admin: leadSchema, sales: leadSchema},
  findRecord: findLead,
  isVisible: isAtUserLocation,
  openCondition: `EXISTS (SELECT 1 FROM leads WHERE id = record_id AND stage NOT IN ('completed', 'lost'))`,
};

export const leadsModule: ServerModule = {
  collections: [collection],
  changeListeners: {appointments: handleAppointmentChange, orders: handleOrderChange, quotes: handleQuoteChange},
  routes: [
    defineListRoute({
      path: '/leads',
      operationId: 'listLeads',
      summary: 'List leads, newest first',
      permission: 'sales.manage',
      collection,
      query: leadQuerySchema,
      listPositions: (context, {query}) => listLeadPositions(context, query),
    }),
    defineGetRoute({
      path: '/leads/:id',
      operationId: 'getLead',
      summary: 'Read a lead',
      permission: 'sales.manage',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/leads',
      operationId: 'createLead',
      summary: 'Add a lead at the consultation stage',
      status: 201,
      permission: 'sales.manage',
      collection,
      body: createLeadSchema,
      execute: (context, {body}) => createLead(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/leads/:id',
      operationId: 'updateLead',
      summary: "Change a lead's source, value or notes",
      permission: 'sales.manage',
      collection,
      body: updateLeadSchema,
      execute: (context, {params, body}) => updateLead(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/leads/:id/move',
      operationId: 'moveLead',
      summary: 'Move a lead to any stage. Lost needs a reason',
      permission: 'sales.manage',
      collection,
      body: moveLeadSchema,
      execute: (context, {params, body}) => moveLead(context, params.id, body),
    }),
  ],
};
