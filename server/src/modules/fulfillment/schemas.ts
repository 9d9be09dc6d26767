import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {actionSchema, decimalSchema, idSchema, qtySchema} from '../../http/schemas.ts';

export const lotQuantitySchema = z
  .object({lineId: z.string(), lot: z.string().nullable(), qty: z.number()})
  .meta({id: 'LotQuantity'});
export type LotQuantity = z.infer<typeof lotQuantitySchema>;

export const deliverySchema = z
  .object({id: z.string(), at: z.string(), by: z.string(), lines: z.array(lotQuantitySchema)})
  .meta({id: 'Delivery'});
export type Delivery = z.infer<typeof deliverySchema>;

export const lineQuantitySchema = z.object({lineId: idSchema, qty: qtySchema});

function createLineListSchema<Line extends {lineId: string}>(lineSchema: z.ZodType<Line>) {
  return z
    .array(lineSchema)
    .min(1)
    .max(LIMITS.linesPerDocument)
    .refine(lines => new Set(lines.map(line => line.lineId)).size === lines.length, 'Expected unique lineId values');
}

/** The confirmations that the reservation check accepts when the goods are not reserved yet. */
const reservationOptionsSchema = z.object({
  allowNegative: z.boolean().optional(),
  allowMixedLots: z.boolean().optional(),
});
export type ReservationOptions = z.infer<typeof reservationOptionsSchema>;

const fulfillmentActionSchema = actionSchema.extend(reservationOptionsSchema.shape);

const pickLineSchema = lineQuantitySchema.extend({
  basePickedQty: decimalSchema.min(0).optional().describe('The `pickedQty` that the user saw'),
});

export const pickOrderSchema = fulfillmentActionSchema
  .extend({lines: createLineListSchema(pickLineSchema).optional()})
  .meta({id: 'PickOrderInput'});
export type PickOrderInput = z.infer<typeof pickOrderSchema>;

const deliveryLineSchema = lineQuantitySchema.extend({
  baseDeliveredQty: decimalSchema.min(0).optional().describe('The `deliveredQty` that the user saw'),
});

export const deliverOrderSchema = fulfillmentActionSchema
  .extend({
    id: idSchema.optional(),
    lines: createLineListSchema(deliveryLineSchema).optional(),
    allowChanged: z
      .boolean()
      .optional()
      .describe('Posts although `baseDeliveredQty` changed or the order was cancelled'),
  })
  .meta({id: 'DeliverOrderInput'});
export type DeliverOrderInput = z.infer<typeof deliverOrderSchema>;
