import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow } from '../../context/ClockContext';
import type { Task } from '../../domain/records/task';
import { isOverdue } from '../../domain/tasks/taskSchedule';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shown when reminders exist without the permission: after it is revoked, or after a restore. */
export function PermissionNotice({ openTasks }: { openTasks: Task[] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { hasPermission, requestPermission } = useNotificationPermission();
  const hasUpcomingReminder = openTasks.some(task => task.remind && !isOverdue(task, now));
  if (hasPermission !== false || !hasUpcomingReminder) return null;

  return (
    <View style={styles.container}>
      <Notice title={t('tasks.permission.title')} message={t('tasks.permission.message')}>
        <Button
          variant="neutral"
          isCompact
          label={t('tasks.permission.allow')}
          onPress={requestPermission}
          style={styles.button}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
