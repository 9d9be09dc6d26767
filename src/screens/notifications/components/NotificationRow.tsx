import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {readNotification} from '../../../features/notifications/commands';
import {getNotificationLink, NOTIFICATION_APPEARANCES} from '../../../features/notifications/presentation';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Notification} from '../../../services/api.generated';
import {useDescribeNotification, useOpenLink} from '../hooks';

export function NotificationRow({notification, isFirst}: {notification: Notification; isFirst: boolean}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const submitCommand = useSubmitCommand();
  const openLink = useOpenLink();
  const {title, body} = useDescribeNotification()(notification);
  const {icon, tone} = NOTIFICATION_APPEARANCES[notification.kind];
  const link = getNotificationLink(notification);
  const isUnread = notification.readAt === null;
  const receivedLabel = t('notifications.receivedAt', {time: formatDayAndTime(notification.createdAt)});

  function openNotification(): void {
    if (isUnread) {
      void submitCommand(readNotification({id: notification.id, earlierIds: []}));
    }
    if (link) {
      openLink(link);
    }
  }

  return (
    <ListRow
      isFirst={isFirst}
      title={title}
      subtitle={`${body}\n${receivedLabel}`}
      leading={<IconBox name={icon} tone={tone} size={44} />}
      trailing={
        isUnread && (
          <View role="img" aria-label={t('notifications.unread')} className="h-2.5 w-2.5 rounded-full bg-primary" />
        )
      }
      hasChevron={link !== undefined}
      onPress={link || isUnread ? openNotification : undefined}
    />
  );
}
