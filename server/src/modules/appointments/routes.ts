import {defineCommandRoute, defineGetRoute, defineListRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {appointmentCollection as collection} from './collection.ts';
import {handleAppointmentChange, handleCustomerChange, handleJobSiteChange, handleOrderChange} from './listeners.ts';
import {listAppointmentPositions} from './queries.ts';
import {
  appointmentQuerySchema,
  createAppointmentSchema,
  jobActionSchema,
  reportProblemSchema,
  updateAppointmentSchema,
} from './schemas.ts';
import {changeAppointmentStatus, createAppointment, updateAppointment} from './service.ts';
import {siteRoutes} from './siteRoutes.ts';

export const appointmentsModule: ServerModule = {
  collections: [collection],
  changeListeners: {
    appointments: handleAppointmentChange,
    customers: handleCustomerChange,
    jobSites: handleJobSiteChange,
    orders: handleOrderChange,
  },
  routes: [
    defineListRoute({
      path: '/appointments',
      operationId: 'listAppointments',
      summary: 'List appointments, newest first. An installer gets only their own',
      permission: 'jobs.work',
      collection,
      query: appointmentQuerySchema,
      listPositions: (context, {query}) => listAppointmentPositions(context, query),
    }),
    defineGetRoute({
      path: '/appointments/:id',
      operationId: 'getAppointment',
      summary: 'Read an appointment',
      permission: 'jobs.work',
      collection,
    }),
    defineCommandRoute({
      method: 'post',
      path: '/appointments',
      operationId: 'createAppointment',
      summary: 'Book a consultation, measurement or installation',
      status: 201,
      permission: 'schedule.manage',
      collection,
      body: createAppointmentSchema,
      execute: (context, {body}) => createAppointment(context, body),
    }),
    defineCommandRoute({
      method: 'patch',
      path: '/appointments/:id',
      operationId: 'updateAppointment',
      summary: 'Move, reassign or edit an appointment',
      permission: 'schedule.manage',
      collection,
      body: updateAppointmentSchema,
      execute: (context, {params, body}) => updateAppointment(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/appointments/:id/cancel',
      operationId: 'cancelAppointment',
      summary: 'Cancel an appointment',
      permission: 'schedule.manage',
      collection,
      body: jobActionSchema,
      execute: (context, {params, body}) => changeAppointmentStatus(context, params.id, 'cancelled', body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/appointments/:id/start',
      operationId: 'startJob',
      summary: 'Start a job, or resume it after a problem',
      permission: 'jobs.work',
      collection,
      body: jobActionSchema,
      execute: (context, {params, body}) => changeAppointmentStatus(context, params.id, 'in_progress', body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/appointments/:id/complete',
      operationId: 'completeJob',
      summary: 'Complete a job',
      permission: 'jobs.work',
      collection,
      body: jobActionSchema,
      execute: (context, {params, body}) => changeAppointmentStatus(context, params.id, 'done', body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/appointments/:id/problem',
      operationId: 'reportJobProblem',
      summary: 'Report a problem with a job',
      permission: 'jobs.work',
      collection,
      body: reportProblemSchema,
      execute: (context, {params, body}) => changeAppointmentStatus(context, params.id, 'problem', body),
    }),
    ...siteRoutes,
  ],
};
