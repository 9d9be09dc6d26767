import type {BusinessContext} from '../../context.ts';
import {subtractDecimals} from '../../domain/decimal.ts';
import {recordChange} from '../../feed/changes.ts';
import {addToStockLevel} from '../stock/queries.ts';
import {insertReservation, listOrderReservations, updateReservationQty, type Reservation} from './queries.ts';

export function addReservation(context: BusinessContext, reservation: Omit<Reservation, 'id'>): void {
  insertReservation(context, reservation);
  addToStockLevel(context, reservation, reservation.lot, {reserved: reservation.qty});
  recordChange(context, 'orders', reservation.orderId);
}

function reduceReservation(context: BusinessContext, reservation: Reservation, qty: number): void {
  updateReservationQty(context, reservation.id, subtractDecimals(reservation.qty, qty));
  addToStockLevel(context, reservation, reservation.lot, {reserved: -qty});
  recordChange(context, 'orders', reservation.orderId);
}

/** Releases up to `qty` of one order line, oldest reservation first, and returns what was released by lot. */
export function releaseLineReservations(
  context: BusinessContext,
  orderId: string,
  lineId: string,
  qty: number,
): Pick<Reservation, 'lot' | 'qty'>[] {
  const releases = [];
  let remainingQty = qty;
  for (const reservation of listOrderReservations(context, orderId)) {
    if (reservation.lineId === lineId && remainingQty > 0) {
      const releasedQty = Math.min(reservation.qty, remainingQty);
      reduceReservation(context, reservation, releasedQty);
      releases.push({lot: reservation.lot, qty: releasedQty});
      remainingQty = subtractDecimals(remainingQty, releasedQty);
    }
  }
  return releases;
}

export function releaseOrderReservations(context: BusinessContext, orderId: string): void {
  for (const reservation of listOrderReservations(context, orderId)) {
    reduceReservation(context, reservation, reservation.qty);
  }
}
