import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useNow, useToday } from '../../context/ClockContext';
import { countCalendarDays } from '../../domain/dates';
import type { Task } from '../../domain/records/task';
import type { ListedTask } from '../../domain/tasks/taskList';
import { isOverdue } from '../../domain/tasks/taskSchedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useReportFailure } from '../../hooks/useReportFailure';
import { useToggleTask } from '../../hooks/useTasks';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Under this width, in points at the default text size, the badge moves beneath the text. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

interface TaskRowProps {
  task: ListedTask;
  showsBatchName?: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  showsBatchName = true,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleTask = useToggleTask();
  const reportFailure = useReportFailure();
  const { width } = useTextRelativeSize();
  const isLate = isOverdue(task, useNow());
  const timeText = useTaskTimeText(task);

  const batchName = showsBatchName ? task.batchName : null;
  const repeatText =
    !task.done &&
    task.repeatIntervalDays !== null &&
    t('tasks.repeat.interval', { count: task.repeatIntervalDays });
  const reminderText = t(task.remind ? 'tasks.row.reminderOn' : 'tasks.row.reminderOff');
  const badge = !task.done && !task.remind && <Badge tone="warning" label={reminderText} />;
  const isBadgeTrailing = width >= MIN_WIDTH_FOR_TRAILING_BADGE;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={() => void toggleTask(task).catch(reportFailure)}
        style={styles.checkbox}
      >
        <Icon
          name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={task.done ? colors.accent : colors.textSecondary}
        />
      </Touchable>
      <Touchable
        aria-label={[task.title, batchName, timeText, repeatText, !task.done && reminderText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
        style={styles.body}
      >
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={task.done ? 'textSecondary' : 'text'}
            style={task.done && styles.doneTitle}
          >
            {task.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {batchName !== null && `${batchName} · `}
            <AppText variant="caption" color={isLate ? 'danger' : 'textSecondary'}>
              {timeText}
            </AppText>
          </AppText>
          {repeatText && (
            <View style={styles.repeat}>
              <Icon name="repeat" size={15} color={colors.textSecondary} />
              <AppText variant="caption" color="textSecondary">
                {repeatText}
              </AppText>
            </View>
          )}
          {!isBadgeTrailing && badge && <View style={styles.stackedBadge}>{badge}</View>}
        </View>
        {isBadgeTrailing && badge}
        {!task.done && task.remind && (
          <Icon name="notifications" size={16} color={colors.textSecondary} />
        )}
      </Touchable>
    </View>
  );
});

/** `Today, 18:00` or `Overdue, 7:00`; for a done task, the day on which it was done. */
export function useTaskTimeText(task: Task): string {
  const { t } = useTranslation();
  const { formatRelativeDate, formatDate, formatTime } = useFormatter();
  const now = useNow();
  const isDueToday = countCalendarDays(useToday(), task.dueAt) === 0;
  const time = formatTime(task.dueAt);

  if (task.done) return formatRelativeDate(task.doneAt ?? task.dueAt);
  if (isOverdue(task, now)) {
    return t('tasks.row.overdue', { when: isDueToday ? time : formatDate(task.dueAt) });
  }
  return t('tasks.row.dateAndTime', { date: formatRelativeDate(task.dueAt), time });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.md },
  checkbox: {
    width: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
  repeat: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedBadge: { alignSelf: 'flex-start', paddingTop: spacing.xs },
});
