import {z} from 'zod';
import {NOTIFICATION_KINDS} from '../../domain/notifications.ts';
import {actionSchema, nameSchema, recordSchema, type Unversioned} from '../../http/schemas.ts';

/** The values from which the app builds the text in the user's language. */
const detailsSchema = z
  .object({
    /** The name of the customer or the product. */
    name: z.string(),
    /** The number of the document. */
    number: z.string(),
    amount: z.number(),
    /** The start of the job. */
    start: z.string(),
    /** A reason, or the subject of a message. */
    text: z.string(),
  })
  .partial();

export const notificationSchema = recordSchema
  .extend({
    userId: z.string(),
    kind: z.enum(NOTIFICATION_KINDS).meta({id: 'NotificationKind'}),
    locationId: z.string().nullable(),
    /** The record to open; `kind` implies its collection. */
    recordId: z.string().nullable(),
    details: detailsSchema,
    createdAt: z.string(),
    readAt: z.string().nullable(),
  })
  .meta({id: 'Notification'});
export type Notification = Unversioned<typeof notificationSchema>;

export const readNotificationSchema = actionSchema
  .extend({includesEarlier: z.boolean().optional()})
  .meta({id: 'ReadNotificationInput'});
export type ReadNotificationInput = z.infer<typeof readNotificationSchema>;

export const pushTokenSchema = z.object({pushToken: nameSchema.nullable()});
