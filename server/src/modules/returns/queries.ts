import type {BusinessContext} from '../../context.ts';
import type {StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {LotQuantity} from '../fulfillment/schemas.ts';
import type {OrderReturn} from './schemas.ts';

export function listReturns({database}: BusinessContext, orderId: string): OrderReturn[] {
  const rows = database.listRows<StoredRow<Omit<OrderReturn, 'lines'>, 'restock'>>(
    `SELECT id, kind, restock, credit / 1e4 AS credit, restocking_fee / 1e4 AS restockingFee, reason,
       occurred_at AS at, user_id AS "by"
     FROM returns WHERE order_id = ? ORDER BY rowid`,
    [orderId],
  );
  return rows.map(row => ({
    ...row,
    restock: row.restock === 1,
    lines: database.listRows<LotQuantity>(
      'SELECT line_id AS lineId, lot, qty / 1e4 AS qty FROM return_lines WHERE return_id = ? ORDER BY rowid',
      [row.id],
    ),
  }));
}

export function insertReturn(context: BusinessContext, orderId: string, orderReturn: OrderReturn): void {
  context.database.run(
    `INSERT INTO returns (id, order_id, kind, restock, credit, restocking_fee, reason, occurred_at, user_id, content_id)
     SELECT @id, id, @kind, @restock, round(@credit * 1e4), round(@restockingFee * 1e4), @reason, @at, @by, content_id
     FROM orders WHERE id = @orderId`,
    {...orderReturn, orderId, restock: Number(orderReturn.restock)},
  );
  for (const line of orderReturn.lines) {
    context.database.run(
      'INSERT INTO return_lines (return_id, line_id, lot, qty) VALUES (@id, @lineId, @lot, round(@qty * 1e4))',
      {...line, id: orderReturn.id},
    );
  }
  recordChange(context, 'orders', orderId);
}
