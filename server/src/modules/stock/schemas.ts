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
import {productSchema, productWithoutCostSchema} from '../products/schemas.ts';

export const lotQtySchema = z.object({lot: z.string().nullable(), qty: z.number()}).meta({id: 'LotQty'});

const stockTotalsSchema = z
  .object({
    locationId: z.string(),
    onHand: z.number(),
    reserved: z.number(),
    available: z.number(),
    incoming: z.number(),
    reorderPoint: z.number().nullable(),
  })
  .meta({id: 'StockTotals'});
export type StockTotals = z.infer<typeof stockTotalsSchema>;

const stockLevelsShape = {
  stockLevels: z.array(stockTotalsSchema).describe('One entry for each location that has had the product'),
};
export const stockedProductSchema = productSchema.extend(stockLevelsShape).meta({id: 'StockedProduct'});
export const stockedProductWithoutCostSchema = productWithoutCostSchema.extend(stockLevelsShape);
export type StockedProduct = Unversioned<typeof stockedProductSchema>;

const stockLotSchema = z
  .object({lot: z.string().nullable(), onHand: z.number(), reserved: z.number(), available: z.number()})
  .meta({id: 'StockLot'});
export type StockLot = z.infer<typeof stockLotSchema>;

const stockReservationSchema = z
  .object({orderId: z.string(), orderNumber: z.string(), lot: z.string().nullable(), qty: z.number()})
  .meta({id: 'StockReservation'});
export type StockReservation = z.infer<typeof stockReservationSchema>;

/** The unreceived remainder of one purchase order or transfer. */
const stockArrivalSchema = z
  .object({
    documentType: z.enum(['transfer', 'purchaseOrder']),
    documentId: z.string(),
    documentNumber: z.string(),
    orderId: z.string().nullable(),
    expectedAt: z.string().nullable(),
    qty: z.number(),
  })
  .meta({id: 'StockArrival'});
export type StockArrival = z.infer<typeof stockArrivalSchema>;

export const stockLevelSchema = recordSchema
  .extend({
    productId: z.string(),
    ...stockTotalsSchema.shape,
    /** Sent from this location and not yet received. */
    outgoing: z.number(),
    lots: z.array(stockLotSchema),
    reservations: z.array(stockReservationSchema),
    /** Earliest first. */
    arrivals: z.array(stockArrivalSchema),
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
    /** The number of the order, transfer or purchase order that `refId` names. */
    refNumber: z.string().nullable(),
    lot: z.string().nullable(),
    note: z.string(),
    at: z.string(),
    by: z.string().nullable(),
  })
  .meta({id: 'StockMovement'});
export type StockMovement = Unversioned<typeof stockMovementSchema>;

export const stockAdjustmentSchema = stockMovementSchema
  .extend({stockLevel: stockTotalsSchema})
  .meta({id: 'StockAdjustment'});
export type StockAdjustment = Unversioned<typeof stockAdjustmentSchema>;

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

export const nonNegativeQtySchema = decimalSchema.min(0).max(LIMITS.maxQty);

export const countStockSchema = actionSchema
  .extend({
    productId: idSchema,
    locationId: idSchema,
    qty: nonNegativeQtySchema,
    note: textSchema.min(1),
    /** Without a lot, the count covers every lot. */
    lot: nameSchema.nullable().optional(),
  })
  .meta({id: 'CountStockInput'});
export type CountStockInput = z.infer<typeof countStockSchema>;

export const setReorderPointSchema = z
  .object({productId: idSchema, locationId: idSchema, reorderPoint: nonNegativeQtySchema.nullable()})
  .meta({id: 'SetReorderPointInput'});
export type SetReorderPointInput = z.infer<typeof setReorderPointSchema>;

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
