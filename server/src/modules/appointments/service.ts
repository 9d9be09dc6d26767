import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {APPOINTMENT_LIMITS, canChangeAppointmentStatus, isOpenAppointmentStatus} from '../../domain/appointments.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {addDaysToTime, clampOccurredAt} from '../../domain/time.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {ApiError, createFieldError, requireRecord} from '../../http/apiError.ts';
import {getCustomer} from '../customers/service.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {getAssignedOrder} from '../orders/service.ts';
import {getUser} from '../users/service.ts';
import {canReadAppointment} from './collection.ts';
import {
  findAppointmentHeader,
  insertAppointment,
  insertJobEvent,
  insertJobPhoto,
  listJobPhotos,
  listOrderAppointments,
  saveAppointment,
  wasEverAssigned,
  type AppointmentHeader,
} from './queries.ts';
import type {
  AddJobNoteInput,
  CreateAppointmentInput,
  JobActionInput,
  JobEvent,
  SignOffInput,
  UpdateAppointmentInput,
} from './schemas.ts';

export function getAppointmentHeader(context: BusinessContext, id: string): AppointmentHeader {
  return requireRecord(findAppointmentHeader(context, id), 'appointments', id);
}

export function getReadableAppointment(context: RequestContext, id: string): AppointmentHeader {
  const appointment = getAppointmentHeader(context, id);
  if (!canReadAppointment(appointment, context.user)) {
    throw new ApiError(403, 'forbidden', `userId=${context.user.id} may not change appointments id=${id}`);
  }
  return appointment;
}

/** Also admits a former assignee, whose device may have queued the request before the reassignment. */
function getAppointmentForSiteRecord(context: RequestContext, id: string): AppointmentHeader {
  const appointment = getAppointmentHeader(context, id);
  return wasEverAssigned(context, id, context.user.id) ? appointment : getReadableAppointment(context, id);
}

function assertValidRange({start, end}: AppointmentHeader): void {
  if (end <= start) {
    throw createFieldError('end', `end=${end} is not after start=${start}`);
  }
  if (end > addDaysToTime(start, APPOINTMENT_LIMITS.dayCount)) {
    throw createFieldError('end', `end=${end} is more than ${APPOINTMENT_LIMITS.dayCount} days after start=${start}`);
  }
}

function assertAssignable(context: BusinessContext, userIds: string[], locationId: string): void {
  for (const userId of userIds) {
    const user = getUser(context, userId);
    if (!user.isActive || !hasPermission(user.role, 'jobs.work') || !user.locationIds.includes(locationId)) {
      throw createFieldError(
        'assigneeIds',
        `userId=${userId} cannot work at locationId=${locationId}`,
        'invalid_assignee',
      );
    }
  }
}

function assertCustomerOrder(context: RequestContext, {orderId, customerId}: AppointmentHeader): void {
  if (orderId !== null && getAssignedOrder(context, orderId).customerId !== customerId) {
    throw createFieldError('orderId', `orderId=${orderId} does not belong to customerId=${customerId}`);
  }
}

export function createAppointment(context: RequestContext, input: CreateAppointmentInput): string {
  const {id = createId(), orderId = null, notes = '', occurredAt, ...fields} = input;
  getAssignedLocation(context, input.locationId);
  getCustomer(context, input.customerId);
  const appointment: AppointmentHeader = {
    ...fields,
    id,
    orderId,
    notes,
    status: 'scheduled',
    signOff: null,
    createdBy: context.user.id,
    createdAt: clampOccurredAt(occurredAt, context.now),
  };
  assertValidRange(appointment);
  assertAssignable(context, input.assigneeIds, input.locationId);
  assertCustomerOrder(context, appointment);
  insertAppointment(context, appointment);
  return id;
}

export function updateAppointment(context: RequestContext, id: string, input: UpdateAppointmentInput): string {
  const current = getReadableAppointment(context, id);
  if (!isOpenAppointmentStatus(current.status)) {
    throw new ApiError(409, 'invalid_transition', `id=${id} has status=${current.status} and cannot be edited`);
  }
  const appointment = mergeFieldEdits(context, current, input);
  const addedAssigneeIds = appointment.assigneeIds.filter(userId => !current.assigneeIds.includes(userId));
  assertValidRange(appointment);
  assertAssignable(context, addedAssigneeIds, appointment.locationId);
  if (appointment.orderId !== current.orderId) {
    assertCustomerOrder(context, appointment);
  }
  saveAppointment(context, appointment);
  return id;
}

function buildLogFields(context: RequestContext, input: JobActionInput) {
  return {id: input.id ?? createId(), at: clampOccurredAt(input.occurredAt, context.now), by: context.user.id};
}

/**
 * Two assignees may send the same step, or a late Start after the other's Complete. Neither is an
 * error, and neither changes the appointment.
 */
export function changeAppointmentStatus(
  context: RequestContext,
  id: string,
  status: Exclude<JobEvent['kind'], 'note'>,
  input: JobActionInput & {reason?: string},
): string {
  const appointment = getReadableAppointment(context, id);
  if (canChangeAppointmentStatus(appointment.status, status)) {
    saveAppointment(context, {...appointment, status});
    insertJobEvent(context, id, {...buildLogFields(context, input), kind: status, text: input.reason ?? ''});
    return id;
  }
  const isLateStart = appointment.status === 'done' && status === 'in_progress';
  if (appointment.status === status || isLateStart) {
    return id;
  }
  throw new ApiError(
    409,
    'invalid_transition',
    `id=${id} cannot change from status=${appointment.status} to ${status}`,
  );
}

export function addJobNote(context: RequestContext, id: string, input: AddJobNoteInput): string {
  getAppointmentForSiteRecord(context, id);
  insertJobEvent(context, id, {...buildLogFields(context, input), kind: 'note', text: input.text});
  return id;
}

/** Call it before storing the upload, so that a refused request leaves no file. */
export function assertPhotoAllowed(context: RequestContext, id: string): void {
  getAppointmentForSiteRecord(context, id);
  if (listJobPhotos(context, id).length >= APPOINTMENT_LIMITS.photoCount) {
    throw createFieldError('file', `id=${id} already has ${APPOINTMENT_LIMITS.photoCount} photos`, 'too_many_photos');
  }
}

export function addJobPhoto(context: RequestContext, id: string, url: string, input: JobActionInput): string {
  insertJobPhoto(context, id, {...buildLogFields(context, input), url});
  return id;
}

/** The first sign-off is kept. */
export function signOffJob(context: RequestContext, id: string, input: SignOffInput): string {
  const appointment = getAppointmentForSiteRecord(context, id);
  if (appointment.signOff === null) {
    const signOff = {signature: input.signature, at: clampOccurredAt(input.occurredAt, context.now)};
    saveAppointment(context, {...appointment, signOff});
  }
  return id;
}

/** True when the order has an installation that is done, and none that is open. */
export function areInstallationsDone(context: BusinessContext, orderId: string): boolean {
  const statuses = listOrderAppointments(context, orderId)
    .filter(appointment => appointment.type === 'installation')
    .map(appointment => appointment.status);
  return statuses.includes('done') && !statuses.some(isOpenAppointmentStatus);
}
