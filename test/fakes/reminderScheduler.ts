import type { Reminder, ReminderScheduler } from '../../src/device/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** `failing` grants permission and rejects each `scheduleReminder` call. */
  behavior: 'granted' | 'denied' | 'failing';
  /** The reminders that the operating system holds, by notification id. */
  pendingReminders: Map<string, Reminder>;
  /** The id of each successful `scheduleReminder` call, in order. */
  scheduledIds: string[];
  /** The id of each `cancelReminder` call, in order. */
  cancelledIds: string[];
  permissionRequestCount: number;
  /** Discards a pending reminder without an error, as an operating system can. */
  dropReminder(notificationId: string): void;
  /** Simulates a tap. Without a subscriber it is the tap that launches the app. */
  pressReminder(taskId: string): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  let pressListener: ((taskId: string) => void) | null = null;
  let launchTaskId: string | null = null;

  const scheduler: FakeReminderScheduler = {
    behavior: 'granted',
    pendingReminders: new Map(),
    scheduledIds: [],
    cancelledIds: [],
    permissionRequestCount: 0,

    requestPermission: async () => {
      scheduler.permissionRequestCount += 1;
      return scheduler.hasPermission();
    },
    hasPermission: async () => scheduler.behavior !== 'denied',
    // As in notifee, scheduling does not check the permission.
    scheduleReminder: async reminder => {
      if (scheduler.behavior === 'failing') {
        throw new Error(`Cannot schedule notification ${reminder.notificationId}`);
      }
      scheduler.scheduledIds.push(reminder.notificationId);
      scheduler.pendingReminders.set(reminder.notificationId, reminder);
    },
    cancelReminder: async notificationId => {
      scheduler.cancelledIds.push(notificationId);
      scheduler.pendingReminders.delete(notificationId);
    },
    listScheduledIds: async () => [...scheduler.pendingReminders.keys()],
    subscribeToPresses: listener => {
      pressListener = listener;
      if (launchTaskId !== null) void Promise.resolve(launchTaskId).then(listener);
      launchTaskId = null;
      return () => {
        pressListener = null;
      };
    },

    dropReminder: notificationId => void scheduler.pendingReminders.delete(notificationId),
    pressReminder: taskId => {
      if (pressListener) pressListener(taskId);
      else launchTaskId = taskId;
    },
  };
  return scheduler;
}
