import type {BusinessContext} from '../../context.ts';
import type {NotificationKind} from '../../domain/notifications.ts';
import {findAppointmentHeader, listJobEvents, type AppointmentHeader} from '../appointments/queries.ts';
import {getCustomer} from '../customers/service.ts';
import {findOrderHeader} from '../orders/queries.ts';
import {deleteRecordNotifications, exchangeState} from './queries.ts';
import {hasEnteredState, notifyUsers, type NotificationEvent} from './service.ts';

/** Installers receive these events, so they hold no amount. */
function buildEvent(
  context: BusinessContext,
  job: AppointmentHeader,
  kind: NotificationKind,
  text?: string,
): NotificationEvent {
  return {
    kind,
    locationId: job.locationId,
    // A former assignee may no longer open the job.
    recordId: kind === 'jobUnassigned' ? null : job.id,
    details: {name: getCustomer(context, job.customerId).name, start: job.start, text},
  };
}

function notifyAssignees(context: BusinessContext, job: AppointmentHeader): void {
  const previousIds = exchangeState(context, job.id, 'assignees', job.assigneeIds.join()).split(',').filter(Boolean);
  const addedIds = job.assigneeIds.filter(id => !previousIds.includes(id));
  const keptIds = job.assigneeIds.filter(id => previousIds.includes(id));
  const removedIds = previousIds.filter(id => !job.assigneeIds.includes(id));

  function notifyJobUsers(kind: NotificationKind, userIds: string[]): void {
    if (userIds.length > 0) {
      notifyUsers(context, buildEvent(context, job, kind), user => userIds.includes(user.id));
    }
  }

  removedIds.forEach(userId => deleteRecordNotifications(context, userId, job.id));
  notifyJobUsers('jobUnassigned', removedIds);
  notifyJobUsers('jobAssigned', addedIds);
  if (hasEnteredState(context, job.id, 'jobMoved', `${job.start} ${job.end} ${job.address}`)) {
    notifyJobUsers('jobMoved', keptIds);
  }
  if (job.status === 'cancelled' && hasEnteredState(context, job.id, 'jobCancelled', job.status)) {
    notifyJobUsers('jobCancelled', job.assigneeIds);
  }
}

function notifyProblems(context: BusinessContext, job: AppointmentHeader): void {
  for (const event of listJobEvents(context, job.id)) {
    if (event.kind === 'problem' && hasEnteredState(context, event.id, 'jobProblem', event.at)) {
      const order = job.orderId === null ? undefined : findOrderHeader(context, job.orderId);
      const salespersonId = order?.salespersonId ?? job.createdBy;
      notifyUsers(
        context,
        buildEvent(context, job, 'jobProblem', event.text),
        user => user.role === 'admin' || user.id === salespersonId,
      );
    }
  }
}

export function notifyJobChange(context: BusinessContext, appointmentId: string): void {
  const job = findAppointmentHeader(context, appointmentId);
  if (job) {
    notifyAssignees(context, job);
    notifyProblems(context, job);
  }
}
