import {z} from 'zod';
import {APPOINTMENT_LIMITS, APPOINTMENT_STATUSES, APPOINTMENT_TYPES} from '../../domain/appointments.ts';
import {
  actionSchema,
  baseValuesSchema,
  idSchema,
  newestFirstQuerySchema,
  recordSchema,
  textSchema,
  timeSchema,
  type Unversioned,
} from '../../http/schemas.ts';
import {roomSchema} from '../documents/schemas.ts';
import {productKindSchema, unitSchema} from '../products/schemas.ts';
import {signatureSchema} from '../signatures/schemas.ts';

const appointmentTypeSchema = z.enum(APPOINTMENT_TYPES).meta({id: 'AppointmentType'});

const jobMaterialSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sku: z.string().nullable(),
    kind: productKindSchema,
    unit: unitSchema,
    qty: z.number(),
    boxes: z.number().nullable(),
    rooms: z.array(roomSchema),
    lots: z.array(z.string()),
    imageUrl: z.string().nullable(),
    isUnreserved: z.boolean(),
  })
  .meta({id: 'JobMaterial'});
export type JobMaterial = z.infer<typeof jobMaterialSchema>;

const jobEventSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['note', 'in_progress', 'done', 'problem', 'cancelled']),
    text: z.string(),
    at: z.string(),
    by: z.string(),
  })
  .meta({id: 'JobEvent'});
export type JobEvent = z.infer<typeof jobEventSchema>;

const jobPhotoSchema = z
  .object({id: z.string(), url: z.string(), at: z.string(), by: z.string()})
  .meta({id: 'JobPhoto'});
export type JobPhoto = z.infer<typeof jobPhotoSchema>;

/** Installers read this schema, so it must hold no price. */
export const appointmentSchema = recordSchema
  .extend({
    type: appointmentTypeSchema,
    status: z.enum(APPOINTMENT_STATUSES).meta({id: 'AppointmentStatus'}),
    locationId: z.string(),
    customerId: z.string(),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    orderId: z.string().nullable(),
    orderNumber: z.string().nullable(),
    isOrderCancelled: z.boolean(),
    address: z.string(),
    start: z.string(),
    end: z.string(),
    assigneeIds: z.array(z.string()),
    /** The office's instructions. Notes from the site are in `events`. */
    notes: z.string(),
    materials: z.array(jobMaterialSchema),
    /** The rooms that were measured at `address`. */
    siteRooms: z.array(roomSchema),
    events: z.array(jobEventSchema),
    photos: z.array(jobPhotoSchema),
    photoUrls: z.array(z.string()),
    signOff: z.object({signature: signatureSchema, at: z.string()}).nullable(),
    createdBy: z.string(),
    createdAt: z.string(),
  })
  .meta({id: 'Appointment'});
export type Appointment = Unversioned<typeof appointmentSchema>;

/** The answer to a former assignee, who may no longer read the appointment. */
export const receiptSchema = z.object({id: z.string()});

const appointmentFieldsSchema = z.object({
  type: appointmentTypeSchema,
  orderId: idSchema.nullable(),
  address: textSchema,
  start: timeSchema,
  end: timeSchema,
  assigneeIds: z.array(idSchema).max(APPOINTMENT_LIMITS.assigneeCount),
  notes: textSchema,
});

export const createAppointmentSchema = appointmentFieldsSchema
  .partial({orderId: true, notes: true})
  .extend({id: idSchema.optional(), customerId: idSchema, locationId: idSchema, occurredAt: timeSchema.optional()})
  .meta({id: 'CreateAppointmentInput'});
export type CreateAppointmentInput = z.infer<typeof createAppointmentSchema>;

export const updateAppointmentSchema = appointmentFieldsSchema
  .partial()
  .extend({base: baseValuesSchema})
  .meta({id: 'UpdateAppointmentInput'});
export type UpdateAppointmentInput = z.infer<typeof updateAppointmentSchema>;

/** `id` names the event or photo that the action adds. */
export const jobActionSchema = actionSchema.extend({id: idSchema.optional()});
export type JobActionInput = z.infer<typeof jobActionSchema>;

export const reportProblemSchema = jobActionSchema.extend({reason: textSchema.min(1)});

export const addJobNoteSchema = jobActionSchema.extend({text: textSchema.min(1)});
export type AddJobNoteInput = z.infer<typeof addJobNoteSchema>;

export const signOffSchema = actionSchema.extend({signature: signatureSchema});
export type SignOffInput = z.infer<typeof signOffSchema>;

export const appointmentQuerySchema = newestFirstQuerySchema.extend({
  locationId: idSchema.optional(),
  customerId: idSchema.optional(),
  /** Selects the appointments that overlap the range from `from` to `to`. */
  from: timeSchema.optional(),
  to: timeSchema.optional(),
});
export type AppointmentQuery = z.infer<typeof appointmentQuerySchema>;
