import {v7 as createId} from 'uuid';
import type {AuthenticatedUser, BusinessContext, RequestContext} from '../../context.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {recordChange} from '../../feed/changes.ts';
import {isAtUserLocation} from '../../feed/collection.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {ApiError, createFieldError, requireRecord} from '../../http/apiError.ts';
import {getReadableAppointment} from '../appointments/service.ts';
import {getCustomer} from '../customers/service.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {getAssignedOrder} from '../orders/service.ts';
import {getUser} from '../users/service.ts';
import {
  findTask,
  insertTask,
  listJobTasks,
  listCustomerTasks,
  saveTask,
  type StoredTask,
  type TaskFields,
} from './queries.ts';
import type {CreateTaskInput, UpdateTaskInput} from './schemas.ts';

const DEFAULT_FIELDS = {
  assigneeId: null,
  dueDate: null,
  customerId: null,
  orderId: null,
  appointmentId: null,
  completedAt: null,
  archived: false,
};

export function canReadTask(task: StoredTask, user: AuthenticatedUser): boolean {
  const isAssigned = task.assigneeId === user.id || task.jobAssigneeIds.includes(user.id);
  return (isAssigned || hasPermission(user.role, 'schedule.manage')) && isAtUserLocation(task, user);
}

function getReadableTask(context: RequestContext, id: string): StoredTask {
  const task = requireRecord(findTask(context, id), 'tasks', id);
  if (!canReadTask(task, context.user)) {
    throw new ApiError(403, 'forbidden', `userId=${context.user.id} may not change tasks id=${id}`);
  }
  return task;
}

/** Checks only the references in `input`, so that a task of a deactivated user can still be edited. */
function assertValidReferences(context: RequestContext, task: TaskFields, input: UpdateTaskInput): void {
  if (task.assigneeId === null && task.appointmentId === null) {
    throw createFieldError('assigneeId', 'Expected assigneeId for a task without appointmentId');
  }
  const assignee = input.assigneeId ? getUser(context, input.assigneeId) : undefined;
  if (assignee && !(assignee.isActive && assignee.locationIds.includes(task.locationId))) {
    throw createFieldError(
      'assigneeId',
      `userId=${assignee.id} cannot work at locationId=${task.locationId}`,
      'invalid_assignee',
    );
  }
  if (input.customerId) {
    getCustomer(context, input.customerId);
  }
  if (input.orderId) {
    getAssignedOrder(context, input.orderId);
  }
}

export function createTask(context: RequestContext, input: CreateTaskInput): string {
  const {id = createId(), occurredAt, ...fields} = input;
  const createdAt = clampOccurredAt(occurredAt, context.now);
  const task = {...DEFAULT_FIELDS, ...fields, id, createdBy: context.user.id, createdAt};
  getAssignedLocation(context, task.locationId);
  if (task.appointmentId && getReadableAppointment(context, task.appointmentId).locationId !== task.locationId) {
    throw createFieldError('locationId', `appointmentId=${task.appointmentId} is not at locationId=${task.locationId}`);
  }
  assertValidReferences(context, task, input);
  insertTask(context, task);
  return id;
}

export function updateTask(context: RequestContext, id: string, input: UpdateTaskInput): string {
  const task = mergeFieldEdits(context, getReadableTask(context, id), input);
  assertValidReferences(context, task, input);
  saveTask(context, task);
  return id;
}

export function completeTask(context: RequestContext, id: string, occurredAt?: string): string {
  const task = getReadableTask(context, id);
  saveTask(context, {...task, completedAt: task.completedAt ?? clampOccurredAt(occurredAt, context.now)});
  return id;
}

export function reopenTask(context: RequestContext, id: string): string {
  saveTask(context, {...getReadableTask(context, id), completedAt: null});
  return id;
}

/** A reassignment changes who may read the job's checklist. */
export function publishJobTasks(context: BusinessContext, appointmentId: string): void {
  listJobTasks(context, appointmentId).forEach(task => recordChange(context, 'tasks', task.id));
}

/** A task holds a copy of its customer's name. */
export function publishCustomerTasks(context: BusinessContext, customerId: string): void {
  listCustomerTasks(context, customerId).forEach(task => recordChange(context, 'tasks', task.id));
}
