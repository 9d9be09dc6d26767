import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ChangeOrder} from './schemas.ts';

export function listChangeOrders(context: BusinessContext, orderId: string): ChangeOrder[] {
  const rows = context.database.listRows<Omit<ChangeOrder, 'signature'> & {signature: string | null}>(
    `SELECT number, reason, content.total / 1e4 AS total, (content.total - previous.total) / 1e4 AS difference, signature,
       occurred_at AS at, user_id AS "by"
     FROM change_orders
       JOIN document_contents content ON content.id = content_id
       JOIN document_contents previous ON previous.id = previous_content_id
     WHERE order_id = ? ORDER BY number`,
    [orderId],
  );
  return rows.map(row => ({...row, signature: row.signature === null ? null : JSON.parse(row.signature)}));
}

export function listChangeOrderContents(context: BusinessContext, orderId: string) {
  return context.database.listRows<{number: number; at: string; contentId: number; previousContentId: number}>(
    `SELECT number, occurred_at AS at, content_id AS contentId, previous_content_id AS previousContentId
     FROM change_orders WHERE order_id = ? ORDER BY number`,
    [orderId],
  );
}

/** Stores the change order and makes `contentId` the order's content. */
export function insertChangeOrder(
  context: BusinessContext,
  orderId: string,
  changeOrder: Omit<ChangeOrder, 'total' | 'difference'> & {contentId: number},
): void {
  const parameters = {
    ...changeOrder,
    signature: changeOrder.signature && JSON.stringify(changeOrder.signature),
    orderId,
    businessId: context.businessId,
  };
  context.database.run(
    `INSERT INTO change_orders (order_id, number, previous_content_id, content_id, reason, signature, occurred_at, user_id)
     SELECT id, @number, content_id, @contentId, @reason, @signature, @at, @by
     FROM orders WHERE id = @orderId AND business_id = @businessId`,
    parameters,
  );
  context.database.run(
    'UPDATE orders SET content_id = @contentId WHERE id = @orderId AND business_id = @businessId',
    parameters,
  );
  recordChange(context, 'orders', orderId);
}
