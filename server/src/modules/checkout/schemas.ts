import {z} from 'zod';
import {idSchema, nameSchema} from '../../http/schemas.ts';
import {paymentAmountSchema} from '../payments/schemas.ts';

export const checkoutResponseSchema = z.object({checkoutUrl: z.url({protocol: /^https?$/}), providerRef: nameSchema});

/** Only `id` is checked here, so that one invalid event does not block the others. */
export const lookupResponseSchema = z.object({events: z.array(z.looseObject({id: nameSchema}))});

export const eventEnvelopeSchema = z.object({type: z.string()});

export const succeededEventSchema = z.object({
  data: z.object({paymentRequestId: idSchema, providerRef: nameSchema, amount: paymentAmountSchema}),
});
export type SucceededPayment = z.infer<typeof succeededEventSchema>['data'];

export const failedEventSchema = z.object({data: z.object({paymentRequestId: idSchema})});

export const paymentPageQuerySchema = z.object({checkout: z.string().optional()});
