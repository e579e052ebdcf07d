import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast, type ToastOptions } from '../context/ToastContext';
import { findEarliestOpenTask, findTask, loadTaskList } from '../database/taskRepository';
import type { Task } from '../domain/records/task';
import type { CompletionRecords } from '../domain/tasks/completion';
import type { ListedTask, TaskList, TaskScope } from '../domain/tasks/taskList';
import type { ReminderOutcome } from '../services/reminders';
import { completeTask, removeTask, reopenTask, restoreTask } from '../services/tasks';
import { createOverviewKey } from './journalCache';
import { useFormatter } from './useFormatter';
import { useJournalMutation } from './useJournalMutation';
import { useReportFailure } from './useReportFailure';
import { useShowUndoToast } from './useShowUndoToast';

// Task queries all have overview keys, because an edit can move a task between batches.

export function useTaskList(scope: TaskScope): UseQueryResult<TaskList> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('tasks', scope),
    queryFn: () => loadTaskList(database, scope),
    placeholderData: keepPreviousData,
  });
}

/** The data is null when `taskId` names no task. */
export function useTask(taskId: string): UseQueryResult<Task | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('task', taskId),
    queryFn: () => findTask(database, taskId),
  });
}

export function useEarliestOpenTask(): UseQueryResult<ListedTask | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('earliestOpenTask'),
    queryFn: () => findEarliestOpenTask(database),
  });
}

/** Returns a function that completes an open task, with Undo, or reopens a done one. */
export function useToggleTask(): (task: Task) => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDateTime } = useFormatter();
  const showUndoToast = useShowUndoToast();
  const complete = useJournalMutation(
    (services, task: Task) => completeTask(services, task.id),
    task => task.batchId,
  );
  const reopen = useJournalMutation(
    (services, task: Task) => reopenTask(services, task.id),
    task => task.batchId,
  );

  function describeCompletion({ racking, nextTask }: CompletionRecords): string {
    if (racking) return t('tasks.toast.doneWithRacking');
    if (nextTask) return t('tasks.toast.doneWithRepeat', { date: formatDateTime(nextTask.dueAt) });
    return t('tasks.toast.done');
  }

  return async task => {
    haptics.playLightImpact();
    if (task.done) return reopen(task);
    const records = await complete(task);
    if (records === null) return;
    showUndoToast(describeCompletion(records), () => reopen(task));
  };
}

/** Returns a function that deletes a task and shows a toast that offers Undo. */
export function useDeleteTask(): (task: Task) => Promise<void> {
  const { t } = useTranslation();
  const showUndoToast = useShowUndoToast();
  const remove = useJournalMutation(
    (services, task: Task) => removeTask(services, task.id),
    task => task.batchId,
  );
  const restore = useJournalMutation(restoreTask, task => task.batchId);

  return async task => {
    const deletedTask = await remove(task);
    if (deletedTask === null) return;
    showUndoToast(t('tasks.toast.deleted'), () => restore(deletedTask));
  };
}

/** Returns a function that confirms a save. A denied permission replaces `action` with Settings. */
export function useShowTaskSaved(): (
  outcome: ReminderOutcome,
  action?: ToastOptions['action'],
) => void {
  const { t } = useTranslation();
  const { shell } = useServices();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const settingsAction = {
    label: t('tasks.toast.settings'),
    onPress: () => void shell.openAppSettings().catch(reportFailure),
  };
  return (outcome, action) =>
    showToast({
      message: t(`tasks.toast.saved.${outcome}`),
      action: outcome === 'permissionDenied' ? settingsAction : action,
    });
}
