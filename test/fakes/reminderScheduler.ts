import type { Reminder, ReminderScheduler } from '../../src/device/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  behavior: 'granted' | 'denied' | 'failing';
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const reminders = new Map<string, Reminder>();
  const scheduler: FakeReminderScheduler = {
    behavior: 'granted',
    requestPermission: async () => scheduler.behavior !== 'denied',
    scheduleReminder: async reminder => void reminders.set(reminder.notificationId, reminder),
    cancelReminder: async notificationId => void reminders.delete(notificationId),
    listScheduledIds: async () => [...reminders.keys()],
    subscribeToPresses: () => () => undefined,
  };
  return scheduler;
}
