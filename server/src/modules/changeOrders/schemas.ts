import {z} from 'zod';
import {actionSchema, textSchema} from '../../http/schemas.ts';
import {contentInputSchema} from '../documents/schemas.ts';
import {signatureSchema} from '../signatures/schemas.ts';

export const changeOrderSchema = z
  .object({
    number: z.number(),
    reason: z.string(),
    total: z.number(),
    difference: z.number(),
    signature: z.object(signatureSchema.shape).nullable(),
    at: z.string(),
    by: z.string(),
  })
  .meta({id: 'ChangeOrder'});
export type ChangeOrder = z.infer<typeof changeOrderSchema>;

/** `lines` replaces the order's lines. An omitted field, also of an existing line, keeps its value. */
export const createChangeOrderSchema = contentInputSchema
  .extend({
    ...actionSchema.shape,
    reason: textSchema.min(1),
    signature: signatureSchema.optional(),
    baseChangeOrderCount: z.int().min(0).optional().describe('The number of change orders that the user saw'),
  })
  .meta({id: 'CreateChangeOrderInput'});
export type CreateChangeOrderInput = z.infer<typeof createChangeOrderSchema>;
