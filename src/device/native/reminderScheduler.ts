import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'reminders';

let pressListener: ((taskId: string) => void) | null = null;
/** A press that arrived before the app subscribed. */
let pendingTaskId: string | null = null;

export const nativeReminderScheduler: ReminderScheduler = {
  requestPermission: async () => canShowNotifications(await notifee.requestPermission()),
  hasPermission: async () => canShowNotifications(await notifee.getNotificationSettings()),

  scheduleReminder: async ({ notificationId, taskId, title, body, dueAt }) => {
    // Creating an existing channel keeps the user's settings for it. iOS ignores the call.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('tasks.notification.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: notificationId,
        title: escapeText(title),
        body: escapeText(body),
        data: { taskId },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      // No `alarmManager`: without the exact-alarm permission it drops the reminder silently.
      { type: TriggerType.TIMESTAMP, timestamp: Date.parse(dueAt) },
    );
  },

  cancelReminder: notificationId => notifee.cancelNotification(notificationId),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),

  subscribeToPresses: listener => {
    pressListener = listener;
    const unsubscribeFromForeground = notifee.onForegroundEvent(handleEvent);
    if (pendingTaskId !== null) listener(pendingTaskId);
    pendingTaskId = null;
    notifee.getInitialNotification().then(
      initial => reportPress(initial?.notification),
      error => console.warn('getInitialNotification failed', error),
    );
    return () => {
      pressListener = null;
      unsubscribeFromForeground();
    };
  },
};

/** Call it from the entry point: notifee can deliver a background event before React mounts. */
export function registerBackgroundReminderHandler(): void {
  notifee.onBackgroundEvent(async event => handleEvent(event));
}

/** On Android, notifee parses a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function canShowNotifications(settings: NotificationSettings): Promise<boolean> {
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

function reportPress(notification: Notification | undefined): void {
  const taskId = notification?.data?.taskId;
  if (typeof taskId !== 'string') return;
  if (pressListener) pressListener(taskId);
  else pendingTaskId = taskId;
}
