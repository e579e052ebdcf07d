import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a skeleton while `query` loads and an error with Retry when it fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.isPending) return <SkeletonList />;
  return children(query.data);
}
