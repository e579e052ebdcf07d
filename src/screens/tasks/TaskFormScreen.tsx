import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FormScreen } from '../../components/common/form/FormScreen';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { BatchField } from '../../components/tasks/BatchField';
import { ReminderSwitch } from '../../components/tasks/ReminderSwitch';
import { RepeatField } from '../../components/tasks/RepeatField';
import { TaskStatusCard } from '../../components/tasks/TaskStatusCard';
import { useNow } from '../../context/ClockContext';
import { isRackingTask } from '../../domain/tasks/completion';
import { useTaskForm, type TaskFormSource } from '../../hooks/useTaskForm';
import { useDeleteTask, useTask } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/types';

const COMMON_TITLE_KEYS = [
  'tasks.suggestions.reading.title',
  'tasks.form.commonTitles.punchDown',
  'tasks.form.commonTitles.stir',
  'tasks.suggestions.rack.title',
  'tasks.form.commonTitles.airlock',
  'tasks.form.commonTitles.bottle',
] as const;

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { taskId, batchId } = route.params ?? {};
  return taskId === undefined ? <TaskForm batchId={batchId} /> : <StoredTaskForm taskId={taskId} />;
}

function StoredTaskForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tasks.form.editTitle')} query={useTask(taskId)}>
      {task => <TaskForm task={task} />}
    </QueryScreen>
  );
}

function TaskForm({ task, batchId }: TaskFormSource): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const deleteTask = useDeleteTask();
  const { control, submission, formState } = useTaskForm({ task, batchId });
  const dueAt = useWatch({ control, name: 'dueAt' });
  const { field: titleField } = useController({ control, name: 'title' });
  const { field: batchField } = useController({ control, name: 'batchId' });
  const { field: remindField } = useController({ control, name: 'remind' });
  const recordsRacking = isRackingTask({
    title: titleField.value,
    batchId: batchField.value,
    suggestionKey: task?.suggestionKey ?? null,
  });

  return (
    <FormScreen
      title={t(task ? 'tasks.form.editTitle' : 'tasks.addTask')}
      saveLabel={t('tasks.form.save')}
      submission={submission}
      onDelete={task && (() => deleteTask(task))}
    >
      {task && (
        <TaskStatusCard
          task={task}
          hasUnsavedChanges={formState.isDirty}
          closeAfter={submission.closeAfter}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        autoFocus={!task}
      />
      {!task && (
        <ChipRow isScrollable>
          {COMMON_TITLE_KEYS.map(key => (
            <Chip
              key={key}
              role="button"
              label={t(key)}
              onPress={() => titleField.onChange(t(key))}
            />
          ))}
        </ChipRow>
      )}
      <DateTimeFields control={control} name="dueAt" allowsFuture />
      <BatchField
        batchId={batchField.value}
        hint={recordsRacking ? t('tasks.form.rackingHint') : undefined}
        onChange={batchField.onChange}
      />
      <RepeatField control={control} />
      <RowGroup>
        <ReminderSwitch
          isOn={remindField.value}
          isDueTimePast={new Date(dueAt) <= now}
          onChange={remindField.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}
