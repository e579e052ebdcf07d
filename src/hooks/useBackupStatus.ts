import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { countRecords } from '../database/journalRepository';
import { isBackupDue } from '../domain/backup/backupDue';
import type { RecordType } from '../domain/records/journalRecords';
import { createOverviewKey } from './journalCache';
import { useSetting } from './useSetting';

export interface BackupStatus {
  lastBackupAt: string | null;
  hasUnsavedChanges: boolean;
  isDue: boolean;
}

export function useBackupStatus(): BackupStatus {
  const lastBackupAt = useSetting('lastBackupAt');
  const unsavedChangesSince = useSetting('unsavedChangesSince');
  return {
    lastBackupAt,
    hasUnsavedChanges: unsavedChangesSince !== null,
    isDue: isBackupDue({ lastBackupAt, unsavedChangesSince }, useToday()),
  };
}

export function useRecordCounts(): UseQueryResult<Record<RecordType, number>> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('recordCounts'),
    queryFn: () => countRecords(database),
  });
}
