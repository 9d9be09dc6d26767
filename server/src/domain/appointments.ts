import {sumDecimals} from './decimal.ts';
import {isStockLine, type PricedLine} from './documentContent.ts';

export const APPOINTMENT_TYPES = ['consultation', 'measurement', 'installation'] as const;

export const APPOINTMENT_STATUSES = ['scheduled', 'in_progress', 'done', 'problem', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const APPOINTMENT_LIMITS = {dayCount: 60, assigneeCount: 20, photoCount: 100} as const;

const NEXT_STATUSES: Record<AppointmentStatus, readonly AppointmentStatus[]> = {
  scheduled: ['in_progress', 'done', 'problem', 'cancelled'],
  in_progress: ['done', 'problem', 'cancelled'],
  problem: ['in_progress', 'done', 'problem', 'cancelled'],
  done: ['problem'],
  cancelled: [],
};

export function canChangeAppointmentStatus(current: AppointmentStatus, next: AppointmentStatus): boolean {
  return NEXT_STATUSES[current].includes(next);
}

export function isOpenAppointmentStatus(status: AppointmentStatus): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export interface TimeRange {
  start: string;
  end: string;
}

/** Ranges exclude their `end`, so consecutive ranges do not overlap. */
export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

interface Booking extends TimeRange {
  id: string;
  assigneeIds: readonly string[];
}

/** Returns each open appointment that overlaps `booking`, once per shared assignee. */
export function listDoubleBookings<Entity extends Booking & {status: AppointmentStatus}>(
  booking: Booking,
  appointments: readonly Entity[],
): {assigneeId: string; appointment: Entity}[] {
  return appointments
    .filter(other => other.id !== booking.id && isOpenAppointmentStatus(other.status) && hasOverlap(booking, other))
    .flatMap(appointment =>
      appointment.assigneeIds
        .filter(assigneeId => booking.assigneeIds.includes(assigneeId))
        .map(assigneeId => ({assigneeId, appointment})),
    );
}

interface OrderedLine extends PricedLine {
  reservedQty: number;
  deliveredQty: number;
}

export function isLineUnreserved(line: OrderedLine): boolean {
  return isStockLine(line) && sumDecimals([line.reservedQty, line.deliveredQty]) < line.qty;
}

/** Returns what an installer may know of an order line. It lists each field, so that no price is copied. */
export function buildJobMaterial(line: OrderedLine, lots: string[], imageUrl: string | null) {
  const {id, name, sku, kind, unit, qty, boxes, rooms} = line;
  return {id, name, sku, kind, unit, qty, boxes, rooms, lots, imageUrl, isUnreserved: isLineUnreserved(line)};
}
