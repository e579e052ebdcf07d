import type { AppServices } from '../appServices';
import { loadReminderTasks } from '../reminders';

/**
 * Prompts for notifications when a reminder is upcoming, because a new phone has never been asked.
 * It never rejects: the restore is already committed, and the To Do tab offers the prompt again.
 */
export async function requestReminderPermission(services: AppServices): Promise<void> {
  try {
    const { upcomingTasks } = await loadReminderTasks(services);
    if (upcomingTasks.length > 0) await services.reminders.requestPermission();
  } catch (error) {
    console.warn('Requesting the notification permission failed', error);
  }
}
