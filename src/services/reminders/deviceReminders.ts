import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationData, createOpenDispatcher } from './createOpenDispatcher';
import { escapeHtml } from './escapeHtml';
import type { Reminder, Reminders } from './Reminders';

const CHANNEL = {
  id: 'meeting-reminders',
  name: 'Meeting reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Call once while the entry point loads: Android delivers background events before any render. */
export function createDeviceReminders(): Reminders {
  const dispatcher = createOpenDispatcher();

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) dispatcher.dispatchOpen(detail.notification?.data);
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    hasPermission: async () => canShowReminders(await notifee.getNotificationSettings()),
    requestPermission: async () => canShowReminders(await notifee.requestPermission()),
    schedule: scheduleReminder,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    addOpenListener(listener) {
      // iOS reports a cold-start tap as an ordinary event.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((initial) => dispatcher.dispatchOpen(initial?.notification.data));
      }
      return dispatcher.addListener(listener);
    },
  };
}

async function canShowReminders({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id));
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  // Idempotent, and without effect on iOS.
  await notifee.createChannel(CHANNEL);
  // Notifee throws for a past timestamp, which `at` can become after the caller's own check.
  if (reminder.at <= Date.now()) return notifee.cancelTriggerNotification(reminder.id);
  await notifee.createTriggerNotification(createNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    // An inexact alarm fires in Doze mode and does not require SCHEDULE_EXACT_ALARM.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

function createNotification(reminder: Reminder): Notification {
  // Notifee parses the title and the body as HTML on Android.
  const encodeText = (text: string): string =>
    Platform.OS === 'android' ? escapeHtml(text) : text;
  return {
    id: reminder.id,
    title: encodeText(reminder.title),
    body: encodeText(reminder.body),
    data: createNotificationData(reminder),
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: reminder.clubId },
  };
}
