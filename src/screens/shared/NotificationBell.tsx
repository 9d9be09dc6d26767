import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Text} from '../../components/Text';
import {selectUnreadNotifications} from '../../features/notifications/selectors';
import {useAppSelector} from '../../hooks/useStore';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAppSelector(state => selectUnreadNotifications(state).length);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('notifications.bellUnread', {count: unreadCount}) : t('notifications.bell')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1.5 -top-1.5 min-w-5 items-center rounded-full bg-primary px-1 py-0.5">
          <Text variant="captionStrong" color="on-primary">
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
