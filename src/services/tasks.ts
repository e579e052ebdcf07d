import { v4 as createUuid } from 'uuid';
import {
  deleteCellarOperation,
  listCellarOperations,
  upsertCellarOperation,
} from '../database/cellarOperationRepository';
import type { Database } from '../database/client';
import {
  deleteTask,
  filterAddedSuggestionKeys,
  findTask,
  insertTask,
  updateTask,
} from '../database/taskRepository';
import { countCalendarDays } from '../domain/dates';
import type { CellarOperation } from '../domain/records/cellarOperation';
import { taskSchema, type Task } from '../domain/records/task';
import type { Suggestion } from '../domain/suggestions/suggestion';
import { createCompletionRecords, type CompletionRecords } from '../domain/tasks/completion';
import type { TaskDetails } from '../domain/tasks/taskList';
import { calculateDefaultDueAt } from '../domain/tasks/taskSchedule';
import { includesValues } from '../utils/objects';
import type { AppServices } from './appServices';
import { enableReminder, type ReminderOutcome } from './reminders';

/** Creates the task, or edits it when `taskId` exists. The write precedes any permission prompt. */
export async function saveTask(
  services: AppServices,
  { taskId, details }: { taskId: string; details: TaskDetails },
): Promise<ReminderOutcome> {
  const { database } = services;
  const storedTask = await findTask(database, taskId);
  if (storedTask && includesValues(storedTask, details)) return 'asRequested';

  if (storedTask) await updateTask(database, taskId, details);
  else {
    const task = taskSchema.parse({ ...details, id: taskId, done: false, source: 'user' });
    await insertTask(database, task);
  }
  return details.remind && !storedTask?.done ? enableReminder(services, taskId) : 'asRequested';
}

/** Resolves to null when a task already has the suggestion's key. */
export async function addSuggestedTask(
  services: AppServices,
  { suggestion, title }: { suggestion: Suggestion; title: string },
): Promise<{ taskId: string; outcome: ReminderOutcome } | null> {
  const task = taskSchema.parse({
    id: createUuid(),
    batchId: suggestion.batch.id,
    title,
    dueAt: calculateDefaultDueAt(services.clock.getNow()),
    remind: true,
    done: false,
    source: 'suggested',
    suggestionKey: suggestion.key,
  });
  const isInserted = await services.database.transaction(async transaction => {
    const addedKeys = await filterAddedSuggestionKeys(transaction, [suggestion.key]);
    if (addedKeys.size === 0) await insertTask(transaction, task);
    return addedKeys.size === 0;
  });
  return isInserted ? { taskId: task.id, outcome: await enableReminder(services, task.id) } : null;
}

export async function setSuggestionDismissed(
  { settings }: AppServices,
  suggestionKey: string,
  isDismissed: boolean,
): Promise<void> {
  await settings.updateSettings(({ dismissedSuggestions }) => {
    const otherKeys = dismissedSuggestions.filter(key => key !== suggestionKey);
    return { dismissedSuggestions: isDismissed ? [...otherKeys, suggestionKey] : otherKeys };
  });
}

/** Resolves to the records that it created, or to null when the task is missing or already done. */
export function completeTask(
  { database, clock }: AppServices,
  taskId: string,
): Promise<CompletionRecords | null> {
  const doneAt = clock.getNow().toISOString();
  return database.transaction(async transaction => {
    const task = await findTask(transaction, taskId);
    if (!task || task.done) return null;
    await updateTask(transaction, taskId, { done: true, doneAt });

    const { racking, nextTask } = createCompletionRecords(task, doneAt);
    const isNewRacking = racking !== null && !(await isRackingLogged(transaction, racking));
    const isNewTask = nextTask !== null && (await findTask(transaction, nextTask.id)) === null;
    if (isNewRacking) await upsertCellarOperation(transaction, racking);
    if (isNewTask) await insertTask(transaction, nextTask);
    return { racking: isNewRacking ? racking : null, nextTask: isNewTask ? nextTask : null };
  });
}

/** Also deletes the records that completing the task created, unless the user has changed them. */
export function reopenTask({ database }: AppServices, taskId: string): Promise<void> {
  return database.transaction(async transaction => {
    const task = await findTask(transaction, taskId);
    if (!task?.done) return;
    await updateTask(transaction, taskId, { done: false, doneAt: null });

    const { racking, nextTask } = createCompletionRecords(task, task.doneAt ?? task.dueAt);
    if (racking) {
      const operations = await listCellarOperations(transaction, racking.batchId);
      const isUnchanged = operations.some(operation => includesValues(operation, racking));
      if (isUnchanged) await deleteCellarOperation(transaction, racking.id);
    }
    if (nextTask) {
      // Scheduling changes these two fields without the user.
      const { remind, notificationId, ...userFields } = nextTask;
      const storedTask = await findTask(transaction, nextTask.id);
      if (storedTask && includesValues(storedTask, userFields)) {
        await deleteTask(transaction, nextTask.id);
      }
    }
  });
}

/** Resolves to the deleted task, for `restoreTask`. Its suggestion, if any, stays dismissed. */
export async function removeTask(services: AppServices, taskId: string): Promise<Task | null> {
  const task = await findTask(services.database, taskId);
  if (!task) return null;
  if (task.suggestionKey !== null) await setSuggestionDismissed(services, task.suggestionKey, true);
  await deleteTask(services.database, taskId);
  if (task.notificationId !== null) {
    // Reconciliation cannot see a delivered notification once its task is gone. It does retry a
    // pending one, so a failure here does not fail the deletion.
    await services.reminders
      .cancelReminder(task.notificationId)
      .catch(error => console.warn(`Cancelling notification ${task.notificationId} failed`, error));
  }
  return task;
}

export async function restoreTask({ database }: AppServices, task: Task): Promise<void> {
  await insertTask(database, { ...task, notificationId: null });
}

/** Whether this racking, or another on the same day, is already stored. */
async function isRackingLogged(database: Database, racking: CellarOperation): Promise<boolean> {
  const operations = await listCellarOperations(database, racking.batchId);
  return operations.some(
    ({ id, kind, performedAt }) =>
      id === racking.id ||
      (kind === 'racking' && countCalendarDays(performedAt, racking.performedAt) === 0),
  );
}
