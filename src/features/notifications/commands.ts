import type {Notification} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';

declare module '../../sync/records' {
  interface RecordTypes {
    notifications: Notification;
  }
}

/** With `earlierIds`, the server marks every notification before `id` too. */
export const readNotification = defineCommand<{id: string; earlierIds: string[]}>({
  type: 'notification.read',
  buildRequest: ({id, earlierIds}, {occurredAt}) => ({
    method: 'POST',
    url: `/notifications/${id}/read`,
    body: {includesEarlier: earlierIds.length > 0, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  applyToRelated(view, {id, earlierIds}, {occurredAt}) {
    for (const readId of [id, ...earlierIds]) {
      view.update('notifications', readId, ({readAt}) => ({readAt: readAt ?? occurredAt}));
    }
  },
  describe: (_payload, _records, t) => ({icon: 'bell-check-outline', title: t('notifications.commands.read')}),
});
