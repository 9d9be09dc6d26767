import {z} from 'zod';
import {PAYMENT_REQUEST_STATUSES} from '../../domain/payments.ts';
import {idSchema} from '../../http/schemas.ts';
import {messageChannelSchema} from '../messages/schemas.ts';
import {paymentAmountSchema} from '../payments/schemas.ts';

export const paymentRequestSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    amount: z.number(),
    channel: messageChannelSchema,
    link: z.string(),
    providerRef: z.string().nullable(),
    status: z.enum(PAYMENT_REQUEST_STATUSES),
    deliveryStatus: z.enum(['queued', 'shared']).describe('`shared` when the channel is not connected'),
    createdAt: z.string(),
    sentAt: z.string(),
    expiresAt: z.string(),
    by: z.string(),
  })
  .meta({id: 'PaymentRequest'});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

export const createPaymentRequestSchema = z
  .object({id: idSchema.optional(), amount: paymentAmountSchema, channel: messageChannelSchema})
  .meta({id: 'CreatePaymentRequestInput'});
export type CreatePaymentRequestInput = z.infer<typeof createPaymentRequestSchema>;

export const resendPaymentRequestSchema = z
  .object({channel: messageChannelSchema.optional()})
  .meta({id: 'ResendPaymentRequestInput'});
