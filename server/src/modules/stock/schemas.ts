import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {
  actionSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  newestFirstQuerySchema,
  pageQuerySchema,
  recordSchema,
  textSchema,
  type Unversioned,
} from '../../http/schemas.ts';

export const stockLevelSchema = recordSchema
  .extend({
    productId: z.string(),
    locationId: z.string(),
    onHand: z.number(),
    reserved: z.number(),
    available: z.number(),
    incoming: z.number(),
    reorderPoint: z.number().nullable(),
  })
  .meta({id: 'StockLevel'});
export type StockLevel = Unversioned<typeof stockLevelSchema>;

export const stockMovementSchema = recordSchema
  .extend({
    productId: z.string(),
    locationId: z.string(),
    delta: z.number(),
    reason: z.enum(['sale', 'transfer', 'receipt', 'adjust', 'return']),
    refId: z.string().nullable(),
    lot: z.string().nullable(),
    note: z.string(),
    at: z.string(),
    by: z.string().nullable(),
  })
  .meta({id: 'StockMovement'});
export type StockMovement = Unversioned<typeof stockMovementSchema>;

export const adjustStockSchema = actionSchema
  .extend({
    id: idSchema.optional(),
    productId: idSchema,
    locationId: idSchema,
    delta: decimalSchema
      .min(-LIMITS.maxQty)
      .max(LIMITS.maxQty)
      .refine(delta => delta !== 0, 'Expected a value other than 0'),
    note: textSchema.min(1),
    lot: nameSchema.nullable().optional(),
  })
  .meta({id: 'AdjustStockInput'});
export type AdjustStockInput = z.infer<typeof adjustStockSchema>;

export const stockQuerySchema = pageQuerySchema.extend({
  productId: idSchema.optional(),
  locationId: idSchema.optional(),
});
export type StockQuery = z.infer<typeof stockQuerySchema>;

export const movementQuerySchema = newestFirstQuerySchema.extend({
  productId: idSchema,
  locationId: idSchema.optional(),
});
export type MovementQuery = z.infer<typeof movementQuerySchema>;
