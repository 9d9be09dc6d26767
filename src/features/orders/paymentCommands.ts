import type {ManualPaymentMethod} from '../../../server/src/domain/payments';
import {defineCommand} from '../../sync/command';
import {findOrderNumber} from './describeOrder';
import {predictPayment} from './predictions';

interface LedgerEntry {
  id: string;
  orderId: string;
  amount: number;
  note: string;
  sendReceipt: boolean;
}

export const recordPayment = defineCommand<LedgerEntry & {method: ManualPaymentMethod}>({
  type: 'order.payment',
  buildRequest: ({orderId, ...payment}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/payments`,
    // The money has been taken, so it is recorded even if the balance fell before this command is sent.
    body: {...payment, allowOverpayment: true, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  apply: (view, payment, meta) => view.update('orders', payment.orderId, order => predictPayment(order, payment, meta)),
  describe: ({orderId}, records, t) => ({
    icon: 'cash',
    title: t('orders.commands.payment', {number: findOrderNumber(records, orderId, t)}),
  }),
});

export const recordRefund = defineCommand<LedgerEntry>({
  type: 'order.refund',
  buildRequest: ({orderId, ...refund}, {occurredAt}) => ({
    method: 'POST',
    url: `/orders/${orderId}/refunds`,
    body: {...refund, occurredAt},
  }),
  getWrittenIds: ({orderId}) => [orderId],
  apply: (view, refund, meta) =>
    view.update('orders', refund.orderId, order =>
      predictPayment(order, {...refund, method: 'refund', amount: -refund.amount}, meta),
    ),
  describe: ({orderId}, records, t) => ({
    icon: 'cash-refund',
    title: t('orders.commands.refund', {number: findOrderNumber(records, orderId, t)}),
  }),
});
