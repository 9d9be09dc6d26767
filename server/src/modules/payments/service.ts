import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {getBalanceDue, type PaymentMethod} from '../../domain/payments.ts';
import {createFieldError} from '../../http/apiError.ts';
import type {Order} from '../orders/schemas.ts';
import {getAssignedOrder} from '../orders/service.ts';
import {getPostingTime} from '../reports/closing.ts';
import {insertPayment} from './queries.ts';
import {sendReceiptIfPossible} from './receipts.ts';
import type {RecordPaymentInput, RecordRefundInput} from './schemas.ts';

export function assertWithinBalance(order: Order, amount: number): void {
  const balanceDue = getBalanceDue(order);
  if (amount > balanceDue) {
    throw createFieldError('amount', `amount=${amount} exceeds balanceDue=${balanceDue}`, 'amount_exceeds_balance');
  }
}

function appendLedgerEntry(
  context: RequestContext,
  order: Order,
  entry: RecordRefundInput & {method: PaymentMethod},
): void {
  const payment = {
    id: entry.id ?? createId(),
    method: entry.method,
    amount: entry.amount,
    note: entry.note ?? '',
    paymentRequestId: null,
    providerRef: null,
    at: getPostingTime(context, order.locationId, entry.occurredAt),
    by: context.user.id,
  };
  insertPayment(context, order.id, payment);
  if (entry.sendReceipt) {
    sendReceiptIfPossible(context, order.id, payment);
  }
}

export function recordPayment(context: RequestContext, orderId: string, input: RecordPaymentInput): string {
  const order = getAssignedOrder(context, orderId);
  if (!input.allowOverpayment) {
    assertWithinBalance(order, input.amount);
  }
  appendLedgerEntry(context, order, input);
  return orderId;
}

export function recordRefund(context: RequestContext, orderId: string, input: RecordRefundInput): string {
  const order = getAssignedOrder(context, orderId);
  if (input.amount > order.paid) {
    throw createFieldError('amount', `amount=${input.amount} exceeds paid=${order.paid}`, 'refund_exceeds_paid');
  }
  appendLedgerEntry(context, order, {...input, method: 'refund', amount: -input.amount});
  return orderId;
}
