import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { deriveBatchFacts, type BatchFacts } from '../domain/calculators/batchFacts';
import { createBatchHistoryQuery } from './useBatches';

/**
 * Returns a function that loads a batch into the cache that `useBatchHistory` reads. When the batch
 * cannot be loaded, it shows a toast and resolves to null.
 */
export function useLoadBatchFacts(): (batchId: string) => Promise<BatchFacts | null> {
  const { t } = useTranslation();
  const { database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async batchId => {
    try {
      const history = await queryClient.fetchQuery(createBatchHistoryQuery(database, batchId));
      if (history) return deriveBatchFacts(history);
      showToast({ message: t('common.states.missingMessage'), isError: true });
    } catch {
      showToast({ message: t('calculators.batch.loadFailed'), isError: true });
    }
    return null;
  };
}
