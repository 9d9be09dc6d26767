import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getLocalDate} from '../../../server/src/domain/time';
import {useWorkspace} from '../../context/WorkspaceContext';
import {describeNotification, parseNotificationLink} from '../../features/notifications/presentation';
import {selectCurrency, selectLocations, selectTimeZone} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/useStore';
import type {Notification} from '../../services/api.generated';
import {createFormatters} from '../../utils/formatters';

/** Returns a function that words a notification, with times in the time zone of its own location. */
export function useDescribeNotification(): (notification: Notification) => {title: string; body: string} {
  const {t} = useTranslation();
  const {clock} = useWorkspace();
  const locations = useAppSelector(selectLocations);
  const currency = useAppSelector(selectCurrency);
  const currentTimeZone = useAppSelector(selectTimeZone);
  return useCallback(
    notification => {
      const location = locations.find(({id}) => id === notification.locationId);
      const timeZone = location?.timeZone ?? currentTimeZone;
      const formatters = createFormatters({t, currency, timeZone, today: getLocalDate(clock.getTime(), timeZone)});
      return describeNotification(notification, location?.name, formatters, t);
    },
    [locations, currency, currentTimeZone, clock, t],
  );
}

export function useOpenLink(): (link: string) => void {
  const navigation = useNavigation();
  return useCallback(
    link => {
      const target = parseNotificationLink(link);
      if (target) {
        navigation.dispatch(CommonActions.navigate(target.screenName, target.params));
      }
    },
    [navigation],
  );
}
