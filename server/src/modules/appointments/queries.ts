import type {BusinessContext, RequestContext} from '../../context.ts';
import {APPOINTMENT_LIMITS} from '../../domain/appointments.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor} from '../../http/schemas.ts';
import type {Appointment, AppointmentQuery, JobEvent, JobPhoto} from './schemas.ts';

/** The stored fields of an appointment, without those copied from its customer and order. */
export type AppointmentHeader = Omit<
  Appointment,
  | 'customerName'
  | 'customerPhone'
  | 'orderNumber'
  | 'isOrderCancelled'
  | 'materials'
  | 'siteRooms'
  | 'events'
  | 'photos'
  | 'photoUrls'
>;

const SELECT_APPOINTMENTS = `
  SELECT id, type, status, location_id AS locationId, customer_id AS customerId, order_id AS orderId, address,
    starts_at AS start, ends_at AS "end", notes, sign_off AS signOff, created_by AS createdBy, created_at AS createdAt,
    (SELECT json_group_array(user_id ORDER BY assignee_index) FROM appointment_assignees
     WHERE appointment_id = appointments.id AND assignee_index IS NOT NULL) AS assigneeIds
  FROM appointments WHERE +business_id = ?`;

type AppointmentRow = Omit<AppointmentHeader, 'assigneeIds' | 'signOff'> & {
  assigneeIds: string;
  signOff: string | null;
};

function parseAppointmentRow(row: AppointmentRow): AppointmentHeader {
  return {...row, assigneeIds: JSON.parse(row.assigneeIds), signOff: JSON.parse(row.signOff ?? 'null')};
}

export function findAppointmentHeader(context: BusinessContext, id: string): AppointmentHeader | undefined {
  const row = context.database.findRow<AppointmentRow>(`${SELECT_APPOINTMENTS} AND id = ?`, [context.businessId, id]);
  return row && parseAppointmentRow(row);
}

export function listOrderAppointments(context: BusinessContext, orderId: string): AppointmentHeader[] {
  return context.database
    .listRows<AppointmentRow>(`${SELECT_APPOINTMENTS} AND order_id = ?`, [context.businessId, orderId])
    .map(parseAppointmentRow);
}

export function listCustomerAppointments(context: BusinessContext, customerId: string): AppointmentHeader[] {
  return context.database
    .listRows<AppointmentRow>(`${SELECT_APPOINTMENTS} AND customer_id = ?`, [context.businessId, customerId])
    .map(parseAppointmentRow);
}

export function listAppointmentPositions(context: RequestContext, query: AppointmentQuery): ListPosition[] {
  const conditions = [
    // A unary plus keeps SQLite from choosing the index of that column.
    query.customerId ? '+business_id = @businessId' : 'business_id = @businessId',
    query.from ? '+rowid < @cursor' : 'rowid < @cursor',
    'location_id IN (SELECT value FROM json_each(@locationIds))',
    query.locationId && 'location_id = @locationId',
    query.customerId && 'customer_id = @customerId',
    query.from && 'ends_at > @from AND starts_at >= @earliestStart',
    query.to && 'starts_at < @to',
    !hasPermission(context.user.role, 'schedule.manage') &&
      `EXISTS (SELECT 1 FROM appointment_assignees
               WHERE appointment_id = appointments.id AND user_id = @userId AND assignee_index IS NOT NULL)`,
  ];
  return context.database.listRows(
    `SELECT id, rowid AS cursor FROM appointments WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY rowid DESC LIMIT @limit`,
    {
      ...query,
      businessId: context.businessId,
      earliestStart: query.from ? addDaysToTime(query.from, -APPOINTMENT_LIMITS.dayCount) : null,
      userId: context.user.id,
      locationIds: JSON.stringify(context.user.locationIds),
      cursor: parseRowidCursor(query.cursor),
    },
  );
}

export function wasEverAssigned(context: BusinessContext, appointmentId: string, userId: string): boolean {
  const sql = 'SELECT 1 FROM appointment_assignees WHERE appointment_id = ? AND user_id = ?';
  return context.database.findRow(sql, [appointmentId, userId]) !== undefined;
}

export function listJobEvents(context: BusinessContext, appointmentId: string): JobEvent[] {
  return context.database.listRows(
    `SELECT id, kind, text, occurred_at AS at, user_id AS "by" FROM appointment_events
     WHERE appointment_id = ? ORDER BY occurred_at, rowid`,
    [appointmentId],
  );
}

export function listJobPhotos(context: BusinessContext, appointmentId: string): JobPhoto[] {
  return context.database.listRows(
    'SELECT id, url, occurred_at AS at, user_id AS "by" FROM appointment_photos WHERE appointment_id = ? ORDER BY rowid',
    [appointmentId],
  );
}

function replaceAssignees({database}: BusinessContext, {id, assigneeIds}: AppointmentHeader): void {
  database.run('UPDATE appointment_assignees SET assignee_index = NULL WHERE appointment_id = ?', [id]);
  assigneeIds.forEach((userId, assigneeIndex) => {
    database.run(
      'INSERT OR REPLACE INTO appointment_assignees (appointment_id, user_id, assignee_index) VALUES (?, ?, ?)',
      [id, userId, assigneeIndex],
    );
  });
}

export function insertAppointment(context: BusinessContext, header: AppointmentHeader): void {
  context.database.run(
    `INSERT INTO appointments (id, business_id, location_id, customer_id, order_id, type, status, address, starts_at, ends_at,
       notes, created_by, created_at)
     VALUES (@id, @businessId, @locationId, @customerId, @orderId, @type, @status, @address, @start, @end,
       @notes, @createdBy, @createdAt)`,
    {...header, businessId: context.businessId},
  );
  replaceAssignees(context, header);
  recordChange(context, 'appointments', header.id);
}

export function saveAppointment(context: BusinessContext, header: AppointmentHeader): void {
  context.database.run(
    `UPDATE appointments SET order_id = @orderId, type = @type, status = @status, address = @address, starts_at = @start,
       ends_at = @end, notes = @notes, sign_off = @signOff
     WHERE id = @id AND business_id = @businessId`,
    {...header, signOff: header.signOff && JSON.stringify(header.signOff), businessId: context.businessId},
  );
  replaceAssignees(context, header);
  recordChange(context, 'appointments', header.id);
}

export function insertJobEvent(context: BusinessContext, appointmentId: string, event: JobEvent): void {
  context.database.run(
    `INSERT INTO appointment_events (id, appointment_id, kind, text, occurred_at, user_id)
     VALUES (@id, @appointmentId, @kind, @text, @at, @by)`,
    {...event, appointmentId},
  );
  recordChange(context, 'appointments', appointmentId);
}

export function insertJobPhoto(context: BusinessContext, appointmentId: string, photo: JobPhoto): void {
  context.database.run(
    'INSERT INTO appointment_photos (id, appointment_id, url, occurred_at, user_id) VALUES (@id, @appointmentId, @url, @at, @by)',
    {...photo, appointmentId},
  );
  recordChange(context, 'appointments', appointmentId);
}
