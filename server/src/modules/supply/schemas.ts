import {z} from 'zod';
import {
  actionSchema,
  idSchema,
  newestFirstQuerySchema,
  recordSchema,
  textSchema,
  timeSchema,
} from '../../http/schemas.ts';

/** The fields that transfers and purchase orders share. */
export const supplyDocumentSchema = recordSchema.extend({
  number: z.string(),
  /** The order that the goods are reserved for on receipt. */
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  isOrderCancelled: z.boolean(),
  expectedAt: z.string().nullable(),
  notes: z.string(),
  createdAt: z.string(),
  createdBy: z.string(),
  sentAt: z.string().nullable(),
  sentBy: z.string().nullable(),
});

export const editableSupplyFieldsSchema = z.object({expectedAt: timeSchema.nullable(), notes: textSchema}).partial();

export const newSupplyDocumentSchema = editableSupplyFieldsSchema.extend({
  id: idSchema.optional(),
  orderId: idSchema.nullable().optional(),
  occurredAt: timeSchema.optional(),
});
export type NewSupplyDocument = z.infer<typeof newSupplyDocumentSchema>;

export const receiptActionSchema = actionSchema.extend({
  allowMixedLots: z
    .boolean()
    .optional()
    .describe('Also reserves goods that add a dye lot to a line of the order. Without it they are stocked unreserved'),
});

export const supplyQuerySchema = newestFirstQuerySchema.extend({locationId: idSchema.optional()});
export type SupplyQuery = z.infer<typeof supplyQuerySchema>;
