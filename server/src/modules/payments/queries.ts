import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Payment} from './schemas.ts';

export function listOrderPayments(context: BusinessContext, orderId: string): Payment[] {
  return context.database.listRows(
    `SELECT id, method, amount / 1e4 AS amount, note, payment_request_id AS paymentRequestId, provider_ref AS providerRef,
       occurred_at AS at, user_id AS "by"
     FROM payments WHERE order_id = ? ORDER BY rowid`,
    [orderId],
  );
}

export function hasProviderPayment(context: BusinessContext, providerRef: string): boolean {
  const row = context.database.findRow('SELECT 1 FROM payments WHERE business_id = ? AND provider_ref = ?', [
    context.businessId,
    providerRef,
  ]);
  return row !== undefined;
}

export function insertPayment(context: BusinessContext, orderId: string, payment: Payment): void {
  context.database.run(
    `INSERT INTO payments (id, business_id, order_id, method, amount, note, payment_request_id, provider_ref, occurred_at, user_id)
     VALUES (@id, @businessId, @orderId, @method, round(@amount * 1e4), @note, @paymentRequestId, @providerRef, @at, @by)`,
    {...payment, orderId, businessId: context.businessId},
  );
  recordChange(context, 'orders', orderId);
}
