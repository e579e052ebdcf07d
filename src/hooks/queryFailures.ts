import type { UseQueryResult } from '@tanstack/react-query';

/** The error state of a view that needs several queries. `retry` refetches those that failed. */
export function summarizeFailures(...queries: UseQueryResult[]): {
  hasFailed: boolean;
  retry(): void;
} {
  const failedQueries = queries.filter(query => query.isError);
  return {
    hasFailed: failedQueries.length > 0,
    retry: () => failedQueries.forEach(query => void query.refetch()),
  };
}
