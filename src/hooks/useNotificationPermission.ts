import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { createOverviewKey } from './journalCache';
import { useReportFailure } from './useReportFailure';

interface NotificationPermission {
  /** Undefined until the operating system has answered. */
  hasPermission: boolean | undefined;
  refreshPermission(): Promise<unknown>;
  /** Prompts, and opens the system settings when the permission is still missing afterwards. */
  requestPermission(): void;
}

export function useNotificationPermission(): NotificationPermission {
  const { reminders, shell } = useServices();
  const reportFailure = useReportFailure();
  // An overview key, because saving a task can prompt for the permission.
  const { data, refetch } = useQuery({
    queryKey: createOverviewKey('notificationPermission'),
    queryFn: () => reminders.hasPermission(),
  });

  async function promptOrOpenSettings(): Promise<void> {
    if (await reminders.requestPermission()) await refetch();
    else await shell.openAppSettings();
  }

  return {
    hasPermission: data,
    refreshPermission: refetch,
    requestPermission: () => void promptOrOpenSettings().catch(reportFailure),
  };
}
