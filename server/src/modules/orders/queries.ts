import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import {allocateDocumentNumber} from '../documents/queries.ts';
import type {Order, OrderEvent} from './schemas.ts';

type NewOrder = Pick<Order, 'id' | 'quoteId' | 'customerId' | 'locationId' | 'salespersonId' | 'createdAt'> & {
  contentId: number;
};
export type OrderHeader = NewOrder & Pick<Order, 'number' | 'fulfillment' | 'externalId'>;

export function findOrderHeader(context: BusinessContext, id: string): OrderHeader | undefined {
  return context.database.findRow(
    `SELECT id, number, quote_id AS quoteId, customer_id AS customerId, location_id AS locationId,
       salesperson_id AS salespersonId, content_id AS contentId, fulfillment, external_id AS externalId, created_at AS createdAt
     FROM orders WHERE id = ? AND business_id = ?`,
    [id, context.businessId],
  );
}

export function listOrderEvents(context: BusinessContext, orderId: string): OrderEvent[] {
  return context.database.listRows(
    'SELECT fulfillment, occurred_at AS at, user_id AS "by" FROM order_events WHERE order_id = ? ORDER BY rowid',
    [orderId],
  );
}

export function insertOrder(context: BusinessContext, order: NewOrder): void {
  context.database.run(
    `INSERT INTO orders (id, business_id, location_id, customer_id, salesperson_id, quote_id, number, content_id, fulfillment, created_at)
     VALUES (@id, @businessId, @locationId, @customerId, @salespersonId, @quoteId, @number, @contentId, 'new', @createdAt)`,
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
