import type {Request} from 'express';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {runIdempotently} from '../../http/idempotency.ts';
import {createRecordResponse} from '../../http/recordRoutes.ts';
import {defineRoute, type Route} from '../../http/route.ts';
import {runTransaction} from '../../transaction.ts';
import {storeUploadedImage} from '../images/storage.ts';
import {appointmentCollection, canReadAppointment} from './collection.ts';
import {addJobNoteSchema, appointmentSchema, jobActionSchema, receiptSchema, signOffSchema} from './schemas.ts';
import {addJobNote, addJobPhoto, assertPhotoAllowed, getAppointmentHeader, signOffJob} from './service.ts';

const declaration = {
  method: 'post',
  permission: 'jobs.work',
  response: z.union([appointmentSchema, receiptSchema]),
} as const;

/** Runs a command like `defineCommandRoute`, but answers a former assignee with only the id. */
function runSiteCommand(context: RequestContext, request: Request, execute: () => string): unknown {
  const id = runTransaction(context, () => runIdempotently(context, request, execute));
  return canReadAppointment(getAppointmentHeader(context, id), context.user)
    ? createRecordResponse(context, appointmentCollection, id)
    : {id};
}

/** The routes for what was recorded on site, which also accept a former assignee. */
export const siteRoutes: Route[] = [
  defineRoute({
    ...declaration,
    path: '/appointments/:id/notes',
    operationId: 'addJobNote',
    summary: 'Add a note to a job',
    body: addJobNoteSchema,
    handle: (context, {params, body, request}) =>
      runSiteCommand(context, request, () => addJobNote(context, params.id, body)),
  }),
  defineRoute({
    ...declaration,
    path: '/appointments/:id/photos',
    operationId: 'addJobPhoto',
    summary: 'Add a JPEG, PNG or WebP photo to a job',
    bodyEncoding: 'multipart',
    body: jobActionSchema,
    async handle(context, {params, body, request}) {
      assertPhotoAllowed(context, params.id);
      const url = await storeUploadedImage(context.runtime, request);
      return runSiteCommand(context, request, () => addJobPhoto(context, params.id, url, body));
    },
  }),
  defineRoute({
    ...declaration,
    path: '/appointments/:id/sign-off',
    operationId: 'signOffJob',
    summary: "Record the customer's sign-off",
    body: signOffSchema,
    handle: (context, {params, body, request}) =>
      runSiteCommand(context, request, () => signOffJob(context, params.id, body)),
  }),
];
