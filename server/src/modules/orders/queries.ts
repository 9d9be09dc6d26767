import type {BusinessContext, RequestContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {listDocumentRows} from '../documents/listQueries.ts';
import {allocateDocumentNumber} from '../documents/queries.ts';
import type {DocumentQuery} from '../documents/schemas.ts';
import type {Order, OrderEvent, OrderSummary} from './schemas.ts';

type NewOrder = Pick<Order, 'id' | 'quoteId' | 'customerId' | 'locationId' | 'salespersonId' | 'createdAt'> & {
  contentId: number;
};
export type OrderHeader = NewOrder & Pick<Order, 'number' | 'fulfillment' | 'externalId' | 'paymentTermsDays'>;
export type OrderSummaryRow = ListPosition &
  Omit<OrderSummary, 'paymentStatus'> & {credit: number; hasPaymentRequests: number};

const IS_UNDELIVERED = `fulfillment IN ('new', 'reserved', 'picked')`;

/** A condition on `changes.record_id`. */
export const UNDELIVERED_ORDER_CONDITION = `EXISTS (SELECT 1 FROM orders WHERE id = record_id AND ${IS_UNDELIVERED})`;

/** An order is open while goods are undelivered or while a balance or a refund is due. */
export const OPEN_ORDER_CONDITION = `EXISTS (
  SELECT 1 FROM orders WHERE id = record_id AND (${IS_UNDELIVERED}
    OR (SELECT total FROM document_contents WHERE id = content_id)
      != (SELECT ifnull(sum(amount), 0) FROM payments WHERE order_id = orders.id)
        + (SELECT ifnull(sum(credit), 0) FROM returns WHERE order_id = orders.id)))`;

export function listCustomerOrderIds(context: BusinessContext, customerId: string): string[] {
  return context.database
    .listRows<{id: string}>(`SELECT id FROM orders WHERE customer_id = ? AND +business_id = ?`, [
      customerId,
      context.businessId,
    ])
    .map(row => row.id);
}

export function findOrderHeader(context: BusinessContext, id: string): OrderHeader | undefined {
  return context.database.findRow(
    `SELECT id, number, quote_id AS quoteId, customer_id AS customerId, location_id AS locationId,
       salesperson_id AS salespersonId, content_id AS contentId, fulfillment, external_id AS externalId,
       payment_terms_days AS paymentTermsDays, created_at AS createdAt
     FROM orders WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function listOrderSummaryRows(context: RequestContext, query: DocumentQuery): OrderSummaryRow[] {
  const columns = `id, number, customer_id AS customerId, fulfillment, created_at AS createdAt,
    (SELECT name FROM customers WHERE id = customer_id) AS customerName,
    (SELECT total FROM document_contents WHERE id = content_id) / 1e4 AS total,
    (SELECT total(amount) FROM payments WHERE order_id = orders.id) / 1e4 AS paid,
    (SELECT total(credit) FROM returns WHERE order_id = orders.id) / 1e4 AS credit,
    EXISTS (SELECT 1 FROM payment_requests WHERE order_id = orders.id) AS hasPaymentRequests`;
  return listDocumentRows(context, 'orders', columns, query);
}

export function listOrderEvents(context: BusinessContext, orderId: string): OrderEvent[] {
  return context.database.listRows(
    'SELECT fulfillment, occurred_at AS at, user_id AS "by" FROM order_events WHERE order_id = ? ORDER BY rowid',
    [orderId],
  );
}

export function insertOrder(context: BusinessContext, order: NewOrder): void {
  context.database.run(
    `INSERT INTO orders (id, business_id, location_id, customer_id, salesperson_id, quote_id, number, content_id, fulfillment,
       payment_terms_days, created_at)
     VALUES (@id, @businessId, @locationId, @customerId, @salespersonId, @quoteId, @number, @contentId, 'new',
       (SELECT payment_terms_days FROM businesses WHERE id = @businessId), @createdAt)`,
    {...order, businessId: context.businessId, number: allocateDocumentNumber(context, 'SO')},
  );
  recordChange(context, 'orders', order.id);
}

export function updateFulfillment(context: BusinessContext, orderId: string, event: OrderEvent): void {
  const parameters = {...event, orderId, businessId: context.businessId};
  context.database.run(
    'UPDATE orders SET fulfillment = @fulfillment WHERE id = @orderId AND business_id = @businessId',
    parameters,
  );
  context.database.run(
    'INSERT INTO order_events (order_id, fulfillment, occurred_at, user_id) VALUES (@orderId, @fulfillment, @at, @by)',
    parameters,
  );
  recordChange(context, 'orders', orderId);
}
