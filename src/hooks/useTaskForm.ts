import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { REPEAT_INTERVAL_DAYS_RANGE, TASK_TITLE_MAX_LENGTH } from '../domain/ranges';
import type { Task } from '../domain/records/task';
import type { TaskDetails } from '../domain/tasks/taskList';
import { calculateDefaultDueAt } from '../domain/tasks/taskSchedule';
import { saveTask } from '../services/tasks';
import { useFieldSchemas } from './useFieldSchemas';
import { useJournalMutation } from './useJournalMutation';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { useShowTaskSaved } from './useTasks';

export interface TaskFormValues extends Omit<TaskDetails, 'repeatIntervalDays'> {
  /** Empty for a task that does not repeat. */
  repeatIntervalDays: string;
}

export interface TaskFormSource {
  /** The task to edit. */
  task?: Task;
  /** The batch that a new task starts with. */
  batchId?: string;
}

export function useTaskForm({
  task,
  batchId,
}: TaskFormSource): RecordForm<TaskFormValues, TaskDetails> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const fields = useFieldSchemas();
  const showTaskSaved = useShowTaskSaved();
  const save = useJournalMutation(saveTask, ({ details }) => details.batchId);
  // One id for the form's lifetime, so that a retry after a failure cannot create a second task.
  const [taskId] = useState(() => task?.id ?? createUuid());

  return useRecordForm<TaskFormValues, TaskDetails>({
    schema: z.object({
      title: fields.createRequiredText(
        t('tasks.form.titleRequired', { max: TASK_TITLE_MAX_LENGTH }),
        TASK_TITLE_MAX_LENGTH,
      ),
      dueAt: z.string(),
      batchId: z.string().nullable(),
      remind: z.boolean(),
      repeatIntervalDays: fields.createOptionalNumber({
        range: REPEAT_INTERVAL_DAYS_RANGE,
        isInteger: true,
      }),
    }),
    defaultValues: {
      title: task?.title ?? '',
      dueAt: task?.dueAt ?? calculateDefaultDueAt(clock.getNow()),
      batchId: task?.batchId ?? batchId ?? null,
      remind: task?.remind ?? true,
      repeatIntervalDays: String(task?.repeatIntervalDays ?? ''),
    },
    onSave: async details => showTaskSaved(await save({ taskId, details })),
  });
}
