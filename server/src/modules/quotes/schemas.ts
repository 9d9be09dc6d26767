import {z} from 'zod';
import {QUOTE_STATUSES} from '../../domain/quotes.ts';
import {actionSchema, idSchema, timeSchema, type Unversioned} from '../../http/schemas.ts';
import {
  lineSchema,
  lineWithoutCostSchema,
  salesDocumentInputSchema,
  salesDocumentSchema,
} from '../documents/schemas.ts';

export const quoteWithoutCostSchema = salesDocumentSchema.extend({
  status: z.enum(QUOTE_STATUSES),
  revision: z.number(),
  expiresAt: z.string(),
  lines: z.array(lineWithoutCostSchema),
});

export const quoteSchema = quoteWithoutCostSchema.extend({lines: z.array(lineSchema)}).meta({id: 'Quote'});
export type Quote = Unversioned<typeof quoteSchema>;

export const createQuoteSchema = salesDocumentInputSchema
  .extend({expiresAt: timeSchema.optional()})
  .meta({id: 'CreateQuoteInput'});
export type CreateQuoteInput = z.infer<typeof createQuoteSchema>;

export const convertQuoteSchema = actionSchema
  .extend({revision: z.int().min(1).optional()})
  .meta({id: 'ConvertQuoteInput'});
export type ConvertQuoteInput = z.infer<typeof convertQuoteSchema>;

export const duplicateQuoteSchema = z.object({id: idSchema.optional()});
