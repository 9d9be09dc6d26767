import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {TRANSFER_STATUSES} from '../../domain/supply.ts';
import {baseValuesSchema, idSchema, nameSchema, qtySchema, textSchema, type Unversioned} from '../../http/schemas.ts';
import {lotQtySchema, nonNegativeQtySchema} from '../stock/schemas.ts';
import {
  editableSupplyFieldsSchema,
  newSupplyDocumentSchema,
  receiptActionSchema,
  supplyDocumentSchema,
} from '../supply/schemas.ts';

const transferLineSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    qty: z.number(),
    /** The lot to send, or `null` for any. */
    lot: z.string().nullable(),
    /** The lots that left the source. */
    sentLots: z.array(lotQtySchema),
    qtyReceived: z.number(),
  })
  .meta({id: 'TransferLine'});
export type TransferLine = z.infer<typeof transferLineSchema>;

export const transferSchema = supplyDocumentSchema
  .extend({
    fromLocationId: z.string(),
    toLocationId: z.string(),
    status: z.enum(TRANSFER_STATUSES),
    lines: z.array(transferLineSchema),
    shortReason: z.string().nullable(),
    receivedAt: z.string().nullable(),
    receivedBy: z.string().nullable(),
  })
  .meta({id: 'Transfer'});
export type Transfer = Unversioned<typeof transferSchema>;

const lineInputSchema = z
  .object({id: idSchema.optional(), productId: idSchema, qty: qtySchema, lot: nameSchema.nullable().optional()})
  .meta({id: 'TransferLineInput'});
export type TransferLineInput = z.infer<typeof lineInputSchema>;

const linesInputSchema = z.array(lineInputSchema).min(1).max(LIMITS.linesPerDocument);

export const createTransferSchema = newSupplyDocumentSchema
  .extend({fromLocationId: idSchema, toLocationId: idSchema, lines: linesInputSchema})
  .meta({id: 'CreateTransferInput'});
export type CreateTransferInput = z.infer<typeof createTransferSchema>;

export const updateTransferSchema = editableSupplyFieldsSchema
  .extend({lines: linesInputSchema.optional(), base: baseValuesSchema})
  .meta({id: 'UpdateTransferInput'});
export type UpdateTransferInput = z.infer<typeof updateTransferSchema>;

export const sendTransferSchema = z.object({allowNegative: z.boolean().optional()}).meta({id: 'SendTransferInput'});
export type SendTransferInput = z.infer<typeof sendTransferSchema>;

export const receiveTransferSchema = receiptActionSchema
  .extend({
    /** A line that is not listed arrived in full. */
    lines: z
      .array(z.object({lineId: idSchema, qty: nonNegativeQtySchema}))
      .max(LIMITS.linesPerDocument)
      .optional(),
    /** Required when less arrived than was sent. */
    shortReason: textSchema.optional(),
    /** Confirms the receipt of a transfer that was cancelled after it was sent. */
    allowChanged: z.boolean().optional(),
  })
  .meta({id: 'ReceiveTransferInput'});
export type ReceiveTransferInput = z.infer<typeof receiveTransferSchema>;
