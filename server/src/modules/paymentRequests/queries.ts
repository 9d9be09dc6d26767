import type {BusinessContext} from '../../context.ts';
import type {Database} from '../../database/database.ts';
import {applyRequestExpiry} from '../../domain/payments.ts';
import {recordChange} from '../../feed/changes.ts';
import {deriveToken, hashToken} from '../../security/tokens.ts';
import type {PaymentRequest} from './schemas.ts';

type PaymentRequestRow = Omit<PaymentRequest, 'link'>;

const SELECT_REQUESTS = `
  SELECT id, order_id AS orderId, amount / 1e4 AS amount, channel, provider_ref AS providerRef, status,
    delivery_status AS deliveryStatus, created_at AS createdAt, sent_at AS sentAt, expires_at AS expiresAt, user_id AS "by"
  FROM payment_requests`;

function getLinkToken({runtime, businessId}: BusinessContext, id: string): string {
  return deriveToken(runtime.settings.secretKey, 'paymentRequest', `${businessId}:${id}`);
}

export function getPaymentLink(context: BusinessContext, id: string): string {
  return `${context.runtime.settings.publicUrl}/pay/${getLinkToken(context, id)}`;
}

function toPaymentRequest(context: BusinessContext, row: PaymentRequestRow): PaymentRequest {
  return applyRequestExpiry({...row, link: getPaymentLink(context, row.id)}, context.now);
}

export function findPaymentRequest(context: BusinessContext, id: string): PaymentRequest | undefined {
  const row = context.database.findRow<PaymentRequestRow>(`${SELECT_REQUESTS} WHERE id = ? AND business_id = ?`, [
    id,
    context.businessId,
  ]);
  return row && toPaymentRequest(context, row);
}

export function findLinkTarget(database: Database, token: string): {id: string; businessId: string} | undefined {
  return database.findRow('SELECT id, business_id AS businessId FROM payment_requests WHERE token_hash = ?', [
    hashToken(token),
  ]);
}

/** Oldest first. */
export function listOrderPaymentRequests(context: BusinessContext, orderId: string): PaymentRequest[] {
  return context.database
    .listRows<PaymentRequestRow>(`${SELECT_REQUESTS} WHERE order_id = ? ORDER BY rowid`, [orderId])
    .map(row => toPaymentRequest(context, row));
}

export function insertPaymentRequest(context: BusinessContext, request: PaymentRequestRow): void {
  context.database.run(
    `INSERT INTO payment_requests (id, business_id, order_id, amount, channel, token_hash, provider_ref, status,
       delivery_status, created_at, sent_at, expires_at, user_id)
     VALUES (@id, @businessId, @orderId, round(@amount * 1e4), @channel, @tokenHash, @providerRef, @status,
       @deliveryStatus, @createdAt, @sentAt, @expiresAt, @by)`,
    {...request, businessId: context.businessId, tokenHash: hashToken(getLinkToken(context, request.id))},
  );
  recordChange(context, 'orders', request.orderId);
}

export function savePaymentRequest(context: BusinessContext, request: PaymentRequest): void {
  context.database.run(
    `UPDATE payment_requests SET channel = @channel, provider_ref = @providerRef, status = @status,
       delivery_status = @deliveryStatus, sent_at = @sentAt, expires_at = @expiresAt
     WHERE id = @id AND business_id = @businessId`,
    {...request, businessId: context.businessId},
  );
  recordChange(context, 'orders', request.orderId);
}
