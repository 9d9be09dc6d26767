import type {BusinessContext} from '../../context.ts';

export interface Reservation {
  id: number;
  orderId: string;
  lineId: string;
  productId: string;
  locationId: string;
  lot: string | null;
  qty: number;
}

export function listOrderReservations(context: BusinessContext, orderId: string): Reservation[] {
  return context.database.listRows(
    `SELECT id, order_id AS orderId, line_id AS lineId, product_id AS productId, location_id AS locationId, lot, qty / 1e4 AS qty
     FROM reservations WHERE order_id = ? ORDER BY id`,
    [orderId],
  );
}

export function insertReservation(context: BusinessContext, reservation: Omit<Reservation, 'id'>): void {
  context.database.run(
    `INSERT INTO reservations (order_id, line_id, product_id, location_id, lot, qty)
     VALUES (@orderId, @lineId, @productId, @locationId, @lot, round(@qty * 1e4))`,
    reservation,
  );
}

/** Deletes the reservation when `qty` is 0. */
export function updateReservationQty(context: BusinessContext, id: number, qty: number): void {
  if (qty === 0) {
    context.database.run('DELETE FROM reservations WHERE id = ?', [id]);
  } else {
    context.database.run('UPDATE reservations SET qty = round(? * 1e4) WHERE id = ?', [qty, id]);
  }
}
