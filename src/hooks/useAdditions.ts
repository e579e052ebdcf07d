import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { deleteAddition, findAddition, upsertAddition } from '../database/additionRepository';
import type { Addition } from '../domain/records/addition';
import { createBatchKey } from './journalCache';
import { useEntryMutations, type EntryMutations } from './useEntryMutations';

/** The data is null when `additionId` names no addition. */
export function useAddition(batchId: string, additionId: string): UseQueryResult<Addition | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'addition', additionId),
    queryFn: () => findAddition(database, additionId),
  });
}

export function useAdditionMutations(): EntryMutations<Addition> {
  const { t } = useTranslation();
  return useEntryMutations<Addition>({
    upsertEntry: upsertAddition,
    deleteEntry: (database, { id }) => deleteAddition(database, id),
    deletedMessage: t('additions.deleted'),
  });
}
