import {z} from 'zod';
import {MANUAL_PAYMENT_METHODS, PAYMENT_METHODS} from '../../domain/payments.ts';
import {actionSchema, idSchema, moneySchema, textSchema} from '../../http/schemas.ts';

export const paymentAmountSchema = moneySchema.positive();

export const paymentSchema = z
  .object({
    id: z.string(),
    method: z.enum(PAYMENT_METHODS),
    amount: z.number().describe('Negative for a refund'),
    note: z.string(),
    paymentRequestId: z.string().nullable(),
    providerRef: z.string().nullable(),
    at: z.string(),
    by: z.string().nullable(),
  })
  .meta({id: 'Payment'});
export type Payment = z.infer<typeof paymentSchema>;

const ledgerEntrySchema = actionSchema.extend({
  id: idSchema.optional(),
  amount: paymentAmountSchema,
  note: textSchema.optional(),
  sendReceipt: z.boolean().optional(),
});

export const recordRefundSchema = ledgerEntrySchema.meta({id: 'RecordRefundInput'});
export type RecordRefundInput = z.infer<typeof recordRefundSchema>;

export const recordPaymentSchema = ledgerEntrySchema
  .extend({
    method: z.enum(MANUAL_PAYMENT_METHODS),
    allowOverpayment: z.boolean().optional().describe('Records money that was taken while the balance was higher'),
  })
  .meta({id: 'RecordPaymentInput'});
export type RecordPaymentInput = z.infer<typeof recordPaymentSchema>;

export const sendReceiptSchema = z.object({paymentId: idSchema}).meta({id: 'SendReceiptInput'});
