import {z} from 'zod';
import {actionSchema, idSchema, recordSchema, textSchema, type Unversioned} from '../../http/schemas.ts';

export const commEntrySchema = recordSchema
  .extend({
    customerId: z.string(),
    channel: z.enum(['email', 'sms', 'call', 'note']),
    summary: z.string(),
    deliveryStatus: z.enum(['queued', 'sent', 'failed', 'shared']).nullable(),
    at: z.string(),
    by: z.string().nullable(),
  })
  .meta({id: 'CommEntry'});
export type CommEntry = Unversioned<typeof commEntrySchema>;

export const createCommEntrySchema = actionSchema
  .extend({
    id: idSchema.optional(),
    channel: commEntrySchema.shape.channel.default('note'),
    summary: textSchema.min(1),
    deliveryStatus: z.literal('shared').optional().describe('The message left through the share sheet'),
  })
  .meta({id: 'CreateCommEntryInput'});
export type CreateCommEntryInput = z.infer<typeof createCommEntrySchema>;
