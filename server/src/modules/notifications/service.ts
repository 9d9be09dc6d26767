import {v7 as createId} from 'uuid';
import type {AuthenticatedUser, BusinessContext, RequestContext} from '../../context.ts';
import {NOTIFICATION_PERMISSIONS} from '../../domain/notifications.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {createNotFoundError} from '../../http/apiError.ts';
import {listUsers} from '../users/queries.ts';
import type {User} from '../users/schemas.ts';
import {exchangeState, findNotification, insertNotification, updateReadAt} from './queries.ts';
import type {Notification, ReadNotificationInput} from './schemas.ts';

export type NotificationEvent = Pick<Notification, 'kind' | 'locationId' | 'recordId' | 'details'>;

export function canReadEvent(event: NotificationEvent, user: Pick<AuthenticatedUser, 'role' | 'locationIds'>): boolean {
  return (
    hasPermission(user.role, NOTIFICATION_PERMISSIONS[event.kind]) &&
    (event.locationId === null || user.locationIds.includes(event.locationId))
  );
}

/** Notifies the active users that `isRecipient` selects and that may read the event, except the one who caused it. */
export function notifyUsers(
  context: BusinessContext,
  event: NotificationEvent,
  isRecipient: (user: User) => boolean,
): void {
  for (const user of listUsers(context)) {
    if (user.isActive && user.id !== context.user?.id && isRecipient(user) && canReadEvent(event, user)) {
      insertNotification(context, {...event, id: createId(), userId: user.id, createdAt: context.now});
    }
  }
}

/** True once for each new non-empty `state` of a record's topic. */
export function hasEnteredState(
  context: BusinessContext,
  recordId: string,
  topic: string,
  state: string | null | undefined,
): boolean {
  const previousState = exchangeState(context, recordId, topic, state ?? '');
  return Boolean(state) && state !== previousState;
}

export function readNotification(context: RequestContext, id: string, input: ReadNotificationInput): string {
  if (findNotification(context, id)?.userId !== context.user.id) {
    throw createNotFoundError('notifications', id);
  }
  updateReadAt(context, id, input.includesEarlier ?? false, clampOccurredAt(input.occurredAt, context.now));
  return id;
}
