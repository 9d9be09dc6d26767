import {z} from 'zod';
import {LIMITS} from '../../domain/limits.ts';
import {PURCHASE_ORDER_STATUSES} from '../../domain/supply.ts';
import {baseValuesSchema, idSchema, nameSchema, priceSchema, qtySchema, type Unversioned} from '../../http/schemas.ts';
import {nonNegativeQtySchema} from '../stock/schemas.ts';
import {
  editableSupplyFieldsSchema,
  newSupplyDocumentSchema,
  receiptActionSchema,
  supplyDocumentSchema,
} from '../supply/schemas.ts';

const lineWithoutCostSchema = z.object({
  id: z.string(),
  productId: z.string(),
  qtyOrdered: z.number(),
  qtyReceived: z.number(),
});

const lineSchema = lineWithoutCostSchema
  .extend({unitCost: z.number().nullable().optional()})
  .meta({id: 'PurchaseOrderLine'});
export type PurchaseOrderLine = z.infer<typeof lineSchema>;

const receiptSchema = z
  .object({productId: z.string(), qty: z.number(), lot: z.string().nullable(), at: z.string(), by: z.string()})
  .meta({id: 'GoodsReceipt'});
export type GoodsReceipt = z.infer<typeof receiptSchema>;

export const purchaseOrderWithoutCostSchema = supplyDocumentSchema.extend({
  /** `null` only in a draft whose vendor is not chosen yet. */
  vendorId: z.string().nullable(),
  locationId: z.string(),
  status: z.enum(PURCHASE_ORDER_STATUSES),
  lines: z.array(lineWithoutCostSchema),
  receipts: z.array(receiptSchema),
});

export const purchaseOrderSchema = purchaseOrderWithoutCostSchema
  .extend({lines: z.array(lineSchema), emailedTo: z.string().nullable().optional()})
  .meta({id: 'PurchaseOrder'});
export type PurchaseOrder = Required<Unversioned<typeof purchaseOrderSchema>>;

const lineInputSchema = z
  .object({
    id: idSchema.optional(),
    productId: idSchema,
    qtyOrdered: qtySchema,
    /** Defaults to the product's cost. */
    unitCost: priceSchema.nullable().optional(),
  })
  .meta({id: 'PurchaseOrderLineInput'});
export type PurchaseOrderLineInput = z.infer<typeof lineInputSchema>;

const linesInputSchema = z.array(lineInputSchema).min(1).max(LIMITS.linesPerDocument);
const vendorIdSchema = idSchema.nullable().optional();

export const createPurchaseOrderSchema = newSupplyDocumentSchema
  .extend({vendorId: vendorIdSchema, locationId: idSchema, lines: linesInputSchema})
  .meta({id: 'CreatePurchaseOrderInput'});
export type CreatePurchaseOrderInput = z.infer<typeof createPurchaseOrderSchema>;

export const updatePurchaseOrderSchema = editableSupplyFieldsSchema
  .extend({vendorId: vendorIdSchema, lines: linesInputSchema.optional(), base: baseValuesSchema})
  .meta({id: 'UpdatePurchaseOrderInput'});
export type UpdatePurchaseOrderInput = z.infer<typeof updatePurchaseOrderSchema>;

const receiptLineSchema = z.object({
  lineId: idSchema,
  qty: qtySchema,
  lot: nameSchema.nullable().optional(),
  /** The line's `qtyReceived` that the user saw. */
  baseQtyReceived: nonNegativeQtySchema.optional(),
});

export const receivePurchaseOrderSchema = receiptActionSchema
  .extend({
    /** A line that arrived in several lots is listed once for each. */
    lines: z.array(receiptLineSchema).min(1).max(LIMITS.linesPerDocument),
    allowOverReceipt: z.boolean().optional(),
    /** Confirms a receipt after another one, a cancellation or a close that the user had not seen. */
    allowChanged: z.boolean().optional(),
  })
  .meta({id: 'ReceivePurchaseOrderInput'});
export type ReceivePurchaseOrderInput = z.infer<typeof receivePurchaseOrderSchema>;
