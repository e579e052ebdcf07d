import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow } from '../../context/ClockContext';
import type { Task } from '../../domain/records/task';
import { isOverdue } from '../../domain/tasks/taskSchedule';
import type { FormSubmission } from '../../hooks/useRecordForm';
import { useToggleTask } from '../../hooks/useTasks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useTaskTimeText } from './TaskRow';

interface TaskStatusCardProps extends Pick<FormSubmission, 'closeAfter'> {
  task: Task;
  /** The button closes the form, so it is disabled while that would discard changes. */
  hasUnsavedChanges: boolean;
}

/** Heads the edit form, so that a task opened from its notification is one tap from done. */
export function TaskStatusCard({
  task,
  hasUnsavedChanges,
  closeAfter,
}: TaskStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const toggleTask = useToggleTask();
  const timeText = useTaskTimeText(task);
  const isLate = isOverdue(task, useNow());

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(task.done ? 'tasks.status.done' : 'tasks.status.open')}
        </AppText>
        <AppText
          variant="caption"
          color={isLate && !hasUnsavedChanges ? 'danger' : 'textSecondary'}
        >
          {hasUnsavedChanges ? t('tasks.status.saveFirst') : timeText}
        </AppText>
      </View>
      <Button
        variant="secondary"
        isCompact
        icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
        label={t(task.done ? 'tasks.markNotDone' : 'tasks.markDone')}
        isDisabled={hasUnsavedChanges}
        onPress={() => closeAfter(() => toggleTask(task))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
