import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {actionSchema, idSchema, moneySchema, nameSchema, textSchema} from '../../http/schemas.ts';
import {lineQuantitySchema, lotQuantitySchema} from '../fulfillment/schemas.ts';

export const orderReturnSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['return', 'cancellation']),
    lines: z.array(lotQuantitySchema),
    restock: z.boolean(),
    credit: z.number().describe('After the restocking fee, tax included'),
    restockingFee: z.number(),
    reason: z.string(),
    at: z.string(),
    by: z.string(),
  })
  .meta({id: 'OrderReturn'});
export type OrderReturn = z.infer<typeof orderReturnSchema>;

const creditInputSchema = actionSchema.extend({
  restock: z.boolean().optional().describe('`false` writes the goods off. Defaults to `true`'),
  reason: textSchema.optional(),
});

export const returnGoodsSchema = creditInputSchema
  .extend({
    id: idSchema.optional(),
    lines: z
      .array(lineQuantitySchema.extend({lot: nameSchema.nullable().optional()}))
      .min(1)
      .max(LIMITS.linesPerDocument),
    restockingFee: moneySchema.optional(),
  })
  .meta({id: 'ReturnGoodsInput'});
export type ReturnGoodsInput = z.infer<typeof returnGoodsSchema>;

export const cancelOrderSchema = creditInputSchema
  .extend({
    baseDeliveryCount: z.int().min(0).optional().describe('The number of deliveries that the user saw'),
  })
  .meta({id: 'CancelOrderInput'});
export type CancelOrderInput = z.infer<typeof cancelOrderSchema>;
