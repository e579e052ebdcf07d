import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

const OVERVIEW_SCOPE = 'overview';

export function createQueryClient(): QueryClient {
  // Local data changes only through mutations, which invalidate it, so it never goes stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** The key of a query that reads only one batch's records. */
export function createBatchKey(batchId: string, ...parts: unknown[]): QueryKey {
  return ['batch', batchId, ...parts];
}

/** The key of a query that reads across batches. */
export function createOverviewKey(...parts: unknown[]): QueryKey {
  return [OVERVIEW_SCOPE, ...parts];
}

/** Refreshes one batch's queries and every overview, or all queries when `batchId` is null. */
export async function invalidateJournal(
  queryClient: QueryClient,
  batchId: string | null,
): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean =>
    batchId === null || queryKey[0] === OVERVIEW_SCOPE || queryKey[1] === batchId;
  // Unobserved results are removed, so that a form never opens with outdated values.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone would keep a first load that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
