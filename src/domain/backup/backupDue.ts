import { countCalendarDays } from '../dates';
import type { Settings } from '../settings';

const BACKUP_INTERVAL_DAYS = 30;

/** Counts from the last backup, or from the first change when there has been no backup. */
export function isBackupDue(
  { lastBackupAt, unsavedChangesSince }: Pick<Settings, 'lastBackupAt' | 'unsavedChangesSince'>,
  today: string,
): boolean {
  if (unsavedChangesSince === null) return false;
  return countCalendarDays(lastBackupAt ?? unsavedChangesSince, today) >= BACKUP_INTERVAL_DAYS;
}
