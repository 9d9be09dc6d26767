import {z} from 'zod';
import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {findPaymentRequest} from './queries.ts';
import {
  createPaymentRequestSchema,
  paymentRequestSchema,
  resendPaymentRequestSchema,
  type PaymentRequest,
} from './schemas.ts';
import {createPaymentRequest, expireExcessRequests, resendPaymentRequest, withdrawPaymentRequest} from './service.ts';

/** Not in the change feed: devices receive requests inside their order. */
const collection: Collection<PaymentRequest> = {
  name: 'paymentRequests',
  schema: paymentRequestSchema,
  views: {admin: paymentRequestSchema, sales: paymentRequestSchema},
  findRecord: findPaymentRequest,
};

export const paymentRequestsModule: ServerModule = {
  changeListeners: {orders: expireExcessRequests},
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/payment-requests',
      operationId: 'createPaymentRequest',
      summary: 'Send a payment link by email or SMS',
      status: 201,
      permission: 'payments.manage',
      rateLimit: 'outgoingMessage',
      collection,
      body: createPaymentRequestSchema,
      execute: (context, {params, body}) => createPaymentRequest(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/payment-requests/:id/send',
      operationId: 'resendPaymentRequest',
      summary: 'Send a pending or failed payment link again',
      permission: 'payments.manage',
      rateLimit: 'outgoingMessage',
      collection,
      body: resendPaymentRequestSchema,
      execute: (context, {params, body}) => resendPaymentRequest(context, params.id, body.channel),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/payment-requests/:id/withdraw',
      operationId: 'withdrawPaymentRequest',
      summary: 'Expire a payment link',
      permission: 'payments.manage',
      collection,
      body: z.object({}),
      execute: (context, {params}) => withdrawPaymentRequest(context, params.id),
    }),
  ],
};
