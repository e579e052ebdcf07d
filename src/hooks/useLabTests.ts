import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { deleteLabTest, findLabTest, upsertLabTest } from '../database/labTestRepository';
import type { LabTest } from '../domain/records/labTest';
import { createBatchKey } from './journalCache';
import { useEntryMutations, type EntryMutations } from './useEntryMutations';

/** The data is null when `labTestId` is undefined or names no lab test. */
export function useLabTest(
  batchId: string,
  labTestId: string | undefined,
): UseQueryResult<LabTest | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'labTest', labTestId),
    queryFn: () => (labTestId === undefined ? null : findLabTest(database, labTestId)),
  });
}

export function useLabTestMutations(): EntryMutations<LabTest> {
  const { t } = useTranslation();
  return useEntryMutations<LabTest>({
    upsertEntry: upsertLabTest,
    deleteEntry: (database, labTest) => deleteLabTest(database, labTest.id),
    deletedMessage: t('readings.labTest.deleted'),
  });
}
