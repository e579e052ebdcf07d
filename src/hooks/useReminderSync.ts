import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { loadReminderTasks, reconcileReminders } from '../services/reminders';
import { subscribeToForeground } from '../utils/foreground';
import { createOverviewKey, invalidateJournal } from './journalCache';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the scheduled notifications equal to the tasks, and opens the task of a tapped one. */
export function useReminderSync(): void {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { hasPermission, refreshPermission } = useNotificationPermission();
  // Every journal mutation refetches this query. Its data keeps its identity unless it changes.
  const { data: reminderTasks } = useQuery({
    queryKey: createOverviewKey('reminderTasks'),
    queryFn: () => loadReminderTasks(services),
  });

  const reconcile = useEffectEvent(() => {
    reconcileReminders(services).then(
      async failureCount => {
        if (failureCount > 0) await invalidateJournal(queryClient, null);
      },
      // No user action waits for this run, and the next foreground or task change repeats it.
      error => console.warn('Reminder reconciliation failed', error),
    );
  });
  const openTask = useEffectEvent((taskId: string) => navigation.navigate('TaskForm', { taskId }));

  useEffect(() => {
    if (reminderTasks !== undefined && hasPermission !== undefined) reconcile();
  }, [reminderTasks, hasPermission]);

  useEffect(
    () =>
      subscribeToForeground(() => {
        void refreshPermission();
        reconcile();
      }),
    [refreshPermission],
  );

  useEffect(() => services.reminders.subscribeToPresses(taskId => openTask(taskId)), [services]);
}
