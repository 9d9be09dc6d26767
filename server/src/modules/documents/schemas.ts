import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {
  decimalSchema,
  idSchema,
  moneySchema,
  nameSchema,
  newestFirstQuerySchema,
  percentSchema,
  priceSchema,
  qtySchema,
  recordSchema,
  taxRateSchema,
  textSchema,
  timeSchema,
} from '../../http/schemas.ts';
import {productKindSchema, unitSchema} from '../products/schemas.ts';

const lengthSchema = decimalSchema.positive().max(LIMITS.maxLengthInches);
const rollDirectionSchema = z.enum(['length', 'width']);

export const roomSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    rectangles: z
      .array(z.object({lengthInches: lengthSchema, widthInches: lengthSchema, isSubtracted: z.boolean()}))
      .min(1)
      .max(LIMITS.rectanglesPerRoom),
  })
  .meta({id: 'Room'});

export const lineWithoutCostSchema = z.object({
  id: z.string(),
  productId: z.string().nullable(),
  sku: z.string().nullable(),
  name: z.string(),
  kind: productKindSchema,
  unit: unitSchema,
  requestedQty: z.number(),
  wastePercent: z.number(),
  rooms: z.array(roomSchema),
  coveragePerBox: z.number().nullable(),
  rollWidth: z.number().nullable(),
  rollDirection: rollDirectionSchema.nullable(),
  boxes: z.number().nullable(),
  qty: z.number(),
  unitPrice: z.number(),
  listPrice: z.number(),
  taxable: z.boolean(),
  amount: z.number(),
});

export const lineSchema = lineWithoutCostSchema
  .extend({cost: z.number().nullable().optional()})
  .meta({id: 'DocumentLine'});

/** The fields that quotes and orders share, without `lines`. */
export const salesDocumentSchema = recordSchema.extend({
  number: z.string(),
  customerId: z.string(),
  locationId: z.string(),
  salespersonId: z.string(),
  createdAt: z.string(),
  discountPercent: z.number().nullable(),
  discountAmount: z.number().nullable(),
  taxRate: z.number(),
  jobSiteAddress: z.string().nullable(),
  notes: z.string(),
  subtotal: z.number(),
  discount: z.number(),
  tax: z.number(),
  total: z.number(),
});

/** An omitted field takes the product's current value. A line without `productId` needs `name` and `unitPrice`. */
const lineInputSchema = z
  .object({
    id: idSchema,
    productId: idSchema.nullable(),
    name: nameSchema,
    kind: productKindSchema,
    unit: unitSchema,
    wastePercent: decimalSchema.min(0).max(LIMITS.maxWastePercent),
    rooms: z.array(roomSchema).max(LIMITS.roomsPerLine),
    coveragePerBox: qtySchema.nullable(),
    rollWidth: qtySchema.nullable(),
    rollDirection: rollDirectionSchema.nullable(),
    unitPrice: priceSchema,
    listPrice: priceSchema,
    taxable: z.boolean(),
  })
  .partial()
  .extend({requestedQty: qtySchema})
  .meta({id: 'LineInput'});
export type LineInput = z.infer<typeof lineInputSchema>;

export const contentInputSchema = z.object({
  lines: z.array(lineInputSchema).min(1).max(LIMITS.linesPerDocument),
  discountPercent: percentSchema.nullable().optional(),
  discountAmount: moneySchema.nullable().optional(),
  taxRate: taxRateSchema.optional(),
  jobSiteAddress: textSchema.nullable().optional(),
  notes: textSchema.optional(),
});
export type ContentInput = z.infer<typeof contentInputSchema>;

export const salesDocumentInputSchema = contentInputSchema.extend({
  id: idSchema.optional(),
  customerId: idSchema,
  locationId: idSchema,
  occurredAt: timeSchema.optional(),
});
export type SalesDocumentInput = z.infer<typeof salesDocumentInputSchema>;

export const documentQuerySchema = newestFirstQuerySchema.extend({
  locationId: idSchema.optional(),
  customerId: idSchema.optional(),
  search: nameSchema
    .optional()
    .describe("A short reference, or words that each match any part of the customer's name or the start of the number"),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
