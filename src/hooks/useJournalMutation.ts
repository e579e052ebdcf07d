import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { AppServices } from '../services/appServices';
import { invalidateJournal } from './journalCache';

/**
 * Returns a function that runs `write` and then refreshes the affected queries. It rejects when
 * `write` fails. `getBatchId` returns null for a write that can affect any batch.
 */
export function useJournalMutation<Input, Result>(
  write: (services: AppServices, input: Input) => Promise<Result>,
  getBatchId: (input: Input) => string | null,
): (input: Input) => Promise<Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { changesJournal: true },
    mutationFn: (input: Input) => write(services, input),
    // The write resolves without waiting for the refresh.
    onSettled: (_result, _error, input) => void invalidateJournal(queryClient, getBatchId(input)),
  }).mutateAsync;
}
