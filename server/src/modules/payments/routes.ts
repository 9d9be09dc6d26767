import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {orderCollection as collection} from '../orders/collection.ts';
import {sendReceipt} from './receipts.ts';
import {recordPaymentSchema, recordRefundSchema, sendReceiptSchema} from './schemas.ts';
import {recordPayment, recordRefund} from './service.ts';

export const paymentsModule: ServerModule = {
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/payments',
      operationId: 'recordPayment',
      summary: 'Record a cash, check, card terminal or financing payment',
      status: 201,
      permission: 'payments.manage',
      collection,
      body: recordPaymentSchema,
      execute: (context, {params, body}) => recordPayment(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/refunds',
      operationId: 'recordRefund',
      summary: 'Record money given back to the customer',
      status: 201,
      permission: 'payments.refund',
      collection,
      body: recordRefundSchema,
      execute: (context, {params, body}) => recordRefund(context, params.id, body),
    }),
    defineCommandRoute({
      method: 'post',
      path: '/orders/:id/receipts',
      operationId: 'sendReceipt',
      summary: 'Email the receipt of a payment to the customer',
      permission: 'payments.manage',
      rateLimit: 'outgoingMessage',
      collection,
      body: sendReceiptSchema,
      execute: (context, {params, body}) => sendReceipt(context, params.id, body.paymentId),
    }),
  ],
};
