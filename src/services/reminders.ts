import { v5 as createNameUuid } from 'uuid';
import {
  findTask,
  listTasksWithNotification,
  listUpcomingReminderTasks,
  updateTask,
} from '../database/taskRepository';
import type { Reminder } from '../device/reminderScheduler';
import { TASK_ID_NAMESPACE } from '../domain/tasks/completion';
import type { ListedTask } from '../domain/tasks/taskList';
import { isOverdue } from '../domain/tasks/taskSchedule';
import { i18n } from '../i18n';
import { createSerialQueue } from '../utils/serialQueue';
import type { AppServices } from './appServices';

/** Android keeps about 50 pending notifications for an app, and iOS 64. */
const MAX_SCHEDULED_REMINDER_COUNT = 50;

export type ReminderOutcome = 'asRequested' | 'permissionDenied' | 'schedulingFailed';

/** The tasks that determine what is scheduled. A task can be in both arrays. */
interface ReminderTasks {
  upcomingTasks: ListedTask[];
  tasksWithNotification: ListedTask[];
}

const enqueueReconciliation = createSerialQueue();

export async function loadReminderTasks({ database, clock }: AppServices): Promise<ReminderTasks> {
  const now = clock.getNow().toISOString();
  const [upcomingTasks, tasksWithNotification] = await Promise.all([
    listUpcomingReminderTasks(database, now, MAX_SCHEDULED_REMINDER_COUNT),
    listTasksWithNotification(database),
  ]);
  return { upcomingTasks, tasksWithNotification };
}

/**
 * Asks for permission and schedules a saved task's reminder. A denial or a scheduling failure sets
 * the task's `remind` to false and is returned, not thrown.
 */
export async function enableReminder(
  services: AppServices,
  taskId: string,
): Promise<ReminderOutcome> {
  const outcome = await requestReminder(services, taskId).catch(
    (): ReminderOutcome => 'schedulingFailed',
  );
  if (outcome !== 'asRequested') await updateTask(services.database, taskId, { remind: false });
  return outcome;
}

/**
 * Makes the scheduled notifications match the tasks. It never prompts for permission. Resolves to
 * the number of reminders that it turned off because scheduling failed.
 */
export function reconcileReminders(services: AppServices): Promise<number> {
  return enqueueReconciliation(async () => {
    const [reminderTasks, scheduledIds, hasPermission] = await Promise.all([
      loadReminderTasks(services),
      services.reminders.listScheduledIds(),
      services.reminders.hasPermission(),
    ]);
    // Cancelling comes first, to free slots under the platform's limit.
    await cancelOutdatedReminders(services, reminderTasks, scheduledIds);
    if (!hasPermission) return 0;
    return scheduleMissingReminders(services, reminderTasks.upcomingTasks, scheduledIds);
  });
}

async function requestReminder(services: AppServices, taskId: string): Promise<ReminderOutcome> {
  if (!(await services.reminders.requestPermission())) return 'permissionDenied';
  await reconcileReminders(services);
  const task = await findTask(services.database, taskId);
  return task?.remind ? 'asRequested' : 'schedulingFailed';
}

async function cancelOutdatedReminders(
  { database, reminders, clock }: AppServices,
  { upcomingTasks, tasksWithNotification }: ReminderTasks,
  scheduledIds: string[],
): Promise<void> {
  // An overdue task keeps its notification: it is on display, or Android has yet to deliver it.
  const overdueTasks = tasksWithNotification.filter(
    task => task.remind && isOverdue(task, clock.getNow()),
  );
  const currentIds = new Set(
    [...upcomingTasks, ...overdueTasks].map(task => createReminder(task).notificationId),
  );
  const storedIds = tasksWithNotification.flatMap(task => task.notificationId ?? []);

  for (const notificationId of new Set([...scheduledIds, ...storedIds])) {
    if (!currentIds.has(notificationId)) await reminders.cancelReminder(notificationId);
  }
  for (const { id, notificationId } of tasksWithNotification) {
    if (notificationId !== null && !currentIds.has(notificationId)) {
      await updateTask(database, id, { notificationId: null });
    }
  }
}

async function scheduleMissingReminders(
  { database, reminders }: AppServices,
  upcomingTasks: ListedTask[],
  scheduledIds: string[],
): Promise<number> {
  let failureCount = 0;
  for (const task of upcomingTasks) {
    const reminder = createReminder(task);
    const { notificationId } = reminder;
    try {
      if (!scheduledIds.includes(notificationId)) await reminders.scheduleReminder(reminder);
    } catch {
      failureCount += 1;
      await updateTask(database, task.id, { remind: false, notificationId: null });
      continue;
    }
    if (task.notificationId !== notificationId) {
      await updateTask(database, task.id, { notificationId });
    }
  }
  return failureCount;
}

/**
 * The notification id is a hash of the content, so any change yields a new id and a reschedule. It
 * covers the UTC offset because iOS stores a trigger as local calendar components.
 */
function createReminder({ id: taskId, title, dueAt, batchName }: ListedTask): Reminder {
  const body =
    batchName === null
      ? i18n.t('tasks.notification.body')
      : i18n.t('tasks.notification.bodyWithBatch', { name: batchName });
  const content = { taskId, title, body, dueAt };
  const utcOffset = new Date(dueAt).getTimezoneOffset();
  const notificationId = createNameUuid(JSON.stringify([content, utcOffset]), TASK_ID_NAMESPACE);
  return { ...content, notificationId };
}
