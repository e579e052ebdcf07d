import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { findLabelSource, type LabelSource } from '../services/labels';
import { createBatchKey } from './journalCache';

/** The data is null when `batchId` names no batch. */
export function useLabelSource(batchId: string): UseQueryResult<LabelSource | null> {
  const services = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'label'),
    queryFn: () => findLabelSource(services, batchId),
  });
}
