import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {PushMessage, PushService, Reminder} from './deviceServices';
import {permissions} from './permissions';

const ANDROID_CHANNEL = {id: 'updates', name: 'Updates and reminders', importance: AndroidImportance.HIGH};
// Android allows 50 trigger notifications and iOS 64.
const MAX_REMINDER_COUNT = 50;
// notifee rejects a timestamp that is in the past when the trigger is created.
const MIN_REMINDER_DELAY_MS = 5000;

function buildNotification({id, title, body, link}: PushMessage): Notification {
  return {
    id,
    title,
    body,
    data: link ? {link} : {},
    android: {channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  };
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const upcomingReminders = reminders
    .filter(reminder => reminder.showAtMs > Date.now() + MIN_REMINDER_DELAY_MS)
    .sort((first, second) => first.showAtMs - second.showAtMs)
    .slice(0, MAX_REMINDER_COUNT);
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const reminder of upcomingReminders) {
    await notifee.createTriggerNotification(buildNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.showAtMs,
      // An inexact alarm fires during Doze and needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

/** Call once from the entry point: notifee needs its background handler before React renders. */
export function createPushService(): PushService {
  const openListeners = new Set<(link: string) => void>();
  let undeliveredLink: string | null = null;
  let lastReminderUpdate = Promise.resolve();

  async function handleEvent({type, detail}: Event): Promise<void> {
    const link = detail.notification?.data?.link;
    if (type !== EventType.PRESS || typeof link !== 'string') {
      return;
    }
    undeliveredLink = openListeners.size === 0 ? link : null;
    openListeners.forEach(listener => listener(link));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    // iOS reports the tap that launched the app as an event; Android needs this query.
    void notifee.getInitialNotification().then(detail => detail && handleEvent({type: EventType.PRESS, detail}));
  }

  return {
    register: () => permissions.requestPermission('notifications'),
    // The product has no push vendor. Notifications arrive through the change feed and are shown with `showLocal`.
    onMessage: () => () => {},
    onOpen(listener) {
      openListeners.add(listener);
      if (undeliveredLink) {
        listener(undeliveredLink);
        undeliveredLink = null;
      }
      return () => openListeners.delete(listener);
    },
    async showLocal(message) {
      await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification(buildNotification(message));
    },
    setReminders(reminders) {
      // Updates run in sequence, whether or not the previous one failed, so that the last call wins.
      const runUpdate = () => replaceReminders(reminders);
      lastReminderUpdate = lastReminderUpdate.then(runUpdate, runUpdate);
      return lastReminderUpdate;
    },
  };
}
