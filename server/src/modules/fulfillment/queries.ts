import type {BusinessContext} from '../../context.ts';
import type {LineQuantity} from '../../domain/fulfillment.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Delivery, LotQuantity} from './schemas.ts';

export function listPickedLines(context: BusinessContext, orderId: string): LineQuantity[] {
  return context.database.listRows('SELECT line_id AS lineId, qty / 1e4 AS qty FROM picked_lines WHERE order_id = ?', [
    orderId,
  ]);
}

export function savePickedQty(context: BusinessContext, orderId: string, {lineId, qty}: LineQuantity): void {
  context.database.run('INSERT OR REPLACE INTO picked_lines (order_id, line_id, qty) VALUES (?, ?, round(? * 1e4))', [
    orderId,
    lineId,
    qty,
  ]);
  recordChange(context, 'orders', orderId);
}

export function listDeliveries({database}: BusinessContext, orderId: string): Delivery[] {
  const headers = database.listRows<Omit<Delivery, 'lines'>>(
    'SELECT id, occurred_at AS at, user_id AS "by" FROM deliveries WHERE order_id = ? ORDER BY rowid',
    [orderId],
  );
  return headers.map(header => ({
    ...header,
    lines: database.listRows<LotQuantity>(
      'SELECT line_id AS lineId, lot, qty / 1e4 AS qty FROM delivery_lines WHERE delivery_id = ? ORDER BY rowid',
      [header.id],
    ),
  }));
}

export function insertDelivery(context: BusinessContext, orderId: string, delivery: Delivery): void {
  context.database.run('INSERT INTO deliveries (id, order_id, occurred_at, user_id) VALUES (@id, @orderId, @at, @by)', {
    ...delivery,
    orderId,
  });
  for (const line of delivery.lines) {
    context.database.run(
      'INSERT INTO delivery_lines (delivery_id, line_id, lot, qty) VALUES (@id, @lineId, @lot, round(@qty * 1e4))',
      {...line, id: delivery.id},
    );
  }
  recordChange(context, 'orders', orderId);
}
