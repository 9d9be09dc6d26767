import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {readNotification} from '../../features/notifications/commands';
import {selectNotifications, selectUnreadNotifications} from '../../features/notifications/selectors';
import {useSubmitCommand} from '../../hooks/useAction';
import {useAppSelector} from '../../hooks/useStore';
import {RecordList} from '../shared/RecordList';
import {Screen} from '../shared/Screen';
import {NotificationRow} from './components/NotificationRow';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const notifications = useAppSelector(selectNotifications);
  const unreadIds = useAppSelector(selectUnreadNotifications).map(({id}) => id);
  const [latestUnreadId, ...earlierIds] = unreadIds;

  return (
    <Screen title={t('notifications.title')}>
      <View className="w-full max-w-[720px] flex-1 self-center">
        {notifications.length > 0 && (
          <View className="min-h-11 flex-row items-center justify-between px-1">
            <Text variant="label">
              {latestUnreadId ? t('notifications.unreadCount', {count: unreadIds.length}) : t('notifications.allRead')}
            </Text>
            {latestUnreadId !== undefined && (
              <Button
                variant="link"
                label={t('notifications.readAll')}
                onPress={() => submitCommand(readNotification({id: latestUnreadId, earlierIds}))}
              />
            )}
          </View>
        )}
        <Card className="flex-1">
          <RecordList
            partitionName="notifications"
            data={notifications}
            renderItem={({item, index}) => <NotificationRow notification={item} isFirst={index === 0} />}
            emptyState={{
              icon: 'bell-outline',
              title: t('notifications.empty.title'),
              hint: t('notifications.empty.hint'),
            }}
          />
        </Card>
      </View>
    </Screen>
  );
}
