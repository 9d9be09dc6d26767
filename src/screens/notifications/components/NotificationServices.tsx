import {useEffect, useRef, useState} from 'react';
import {useDevice} from '../../../context/DeviceContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {getNotificationLink} from '../../../features/notifications/presentation';
import {savePushToken} from '../../../features/notifications/pushToken';
import {selectUnreadNotifications} from '../../../features/notifications/selectors';
import {selectLoadStatus} from '../../../features/records/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useDescribeNotification, useOpenLink} from '../hooks';

/** After a long time offline, only the latest few appear as banners. The bell lists all. */
const MAX_BANNER_COUNT = 3;

function usePushRegistration(): void {
  const {pushService, crashReporter} = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.syncStatus.connection === 'online');
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    pushService.register().then(result => setIsGranted(result === 'granted'), crashReporter.recordError);
  }, [pushService, crashReporter]);

  useEffect(() => {
    if (isGranted && isOnline) {
      dispatch(savePushToken()).catch(crashReporter.recordError);
    }
  }, [isGranted, isOnline, dispatch, crashReporter]);
}

/** Shows each notification that arrives after the list has loaded, but none while a customer looks at the screen. */
function useNotificationBanners(): void {
  const {pushService, crashReporter} = useDevice();
  const describeNotification = useDescribeNotification();
  const unreadNotifications = useAppSelector(selectUnreadNotifications);
  const isEnabled = useAppSelector(
    state => selectLoadStatus(state, 'notifications') === 'loaded' && !state.cart.isShowingCustomer,
  );
  const knownIdsRef = useRef<Set<string>>(undefined);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const knownIds = (knownIdsRef.current ??= new Set(unreadNotifications.map(({id}) => id)));
    const arrivals = unreadNotifications.filter(({id}) => !knownIds.has(id));
    arrivals.forEach(({id}) => knownIds.add(id));
    for (const notification of arrivals.slice(0, MAX_BANNER_COUNT).reverse()) {
      const message = {
        id: notification.id,
        ...describeNotification(notification),
        link: getNotificationLink(notification),
      };
      pushService.showLocal(message).catch(crashReporter.recordError);
    }
  }, [isEnabled, unreadNotifications, describeNotification, pushService, crashReporter]);
}

/** Connects `PushService` to the store and the navigator. Mount it after the navigator, inside its container. */
export function NotificationServices() {
  const {pushService, crashReporter} = useDevice();
  const {engine} = useWorkspace();
  const openLink = useOpenLink();
  usePushRegistration();
  useNotificationBanners();

  useEffect(() => pushService.onOpen(openLink), [pushService, openLink]);

  useEffect(
    () =>
      pushService.onMessage(message => {
        pushService.showLocal(message).catch(crashReporter.recordError);
        void engine.synchronize();
      }),
    [pushService, engine, crashReporter],
  );

  return null;
}
