import {z} from 'zod';
import {FULFILLMENT_STATUSES} from '../../domain/fulfillment.ts';
import {PAYMENT_STATUSES} from '../../domain/payments.ts';
import type {Unversioned} from '../../http/schemas.ts';
import {changeOrderSchema} from '../changeOrders/schemas.ts';
import {
  lineSchema,
  lineWithoutCostSchema,
  salesDocumentInputSchema,
  salesDocumentSchema,
} from '../documents/schemas.ts';
import {deliverySchema} from '../fulfillment/schemas.ts';
import {paymentRequestSchema} from '../paymentRequests/schemas.ts';
import {paymentSchema} from '../payments/schemas.ts';
import {orderReturnSchema} from '../returns/schemas.ts';

export const fulfillmentSchema = z.enum(FULFILLMENT_STATUSES).meta({id: 'Fulfillment'});

export const lineProgressShape = {
  reservedQty: z.number(),
  pickedQty: z.number(),
  deliveredQty: z.number(),
  returnedQty: z.number(),
  reservations: z.array(z.object({lot: z.string().nullable(), qty: z.number()})),
};

const orderLineSchema = z.object({...lineSchema.shape, ...lineProgressShape}).meta({id: 'OrderLine'});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderEventSchema = z
  .object({fulfillment: fulfillmentSchema, at: z.string(), by: z.string()})
  .meta({id: 'OrderEvent'});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderWithoutCostSchema = salesDocumentSchema.extend({
  quoteId: z.string().nullable(),
  fulfillment: fulfillmentSchema,
  timeline: z.array(orderEventSchema),
  externalId: z.string().nullable(),
  lines: z.array(lineWithoutCostSchema.extend(lineProgressShape)),
  paymentTermsDays: z.number().describe('The days from the order date to the due date'),
  paid: z.number(),
  amountOwed: z.number().describe('`total` minus the credits in `returns`'),
  paymentStatus: z.enum(PAYMENT_STATUSES).meta({id: 'PaymentStatus'}),
  payments: z.array(paymentSchema),
  paymentRequests: z.array(paymentRequestSchema),
  deliveries: z.array(deliverySchema),
  returns: z.array(orderReturnSchema),
  changeOrders: z.array(changeOrderSchema),
});

export const orderSchema = orderWithoutCostSchema.extend({lines: z.array(orderLineSchema)}).meta({id: 'Order'});
export type Order = Unversioned<typeof orderSchema>;

export const orderSummarySchema = orderSchema
  .pick({
    id: true,
    number: true,
    customerId: true,
    fulfillment: true,
    total: true,
    paid: true,
    paymentStatus: true,
    createdAt: true,
  })
  .extend({customerName: z.string()})
  .meta({id: 'OrderSummary'});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const createOrderSchema = salesDocumentInputSchema.meta({id: 'CreateOrderInput'});
