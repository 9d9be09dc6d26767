import {z} from 'zod';
import {FULFILLMENT_STATUSES} from '../../domain/fulfillment.ts';
import type {Unversioned} from '../../http/schemas.ts';
import {
  lineSchema,
  lineWithoutCostSchema,
  salesDocumentInputSchema,
  salesDocumentSchema,
} from '../documents/schemas.ts';

const fulfillmentSchema = z.enum(FULFILLMENT_STATUSES).meta({id: 'Fulfillment'});

const lineProgressShape = {
  reservedQty: z.number(),
  deliveredQty: z.number(),
  reservations: z.array(z.object({lot: z.string().nullable(), qty: z.number()})),
};

const orderLineSchema = z.object({...lineSchema.shape, ...lineProgressShape}).meta({id: 'OrderLine'});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderEventSchema = z
  .object({fulfillment: fulfillmentSchema, at: z.string(), by: z.string()})
  .meta({id: 'OrderEvent'});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderWithoutCostSchema = salesDocumentSchema.extend({
  quoteId: z.string().nullable(),
  fulfillment: fulfillmentSchema,
  timeline: z.array(orderEventSchema),
  externalId: z.string().nullable(),
  lines: z.array(lineWithoutCostSchema.extend(lineProgressShape)),
});

export const orderSchema = orderWithoutCostSchema.extend({lines: z.array(orderLineSchema)}).meta({id: 'Order'});
export type Order = Unversioned<typeof orderSchema>;

export const createOrderSchema = salesDocumentInputSchema.meta({id: 'CreateOrderInput'});
