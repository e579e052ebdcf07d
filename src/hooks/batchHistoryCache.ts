import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';
import { listBatchHistories } from '../database/batchHistoryRepository';
import { listActiveBatchIds } from '../database/batchRepository';
import type { Database } from '../database/client';
import type { BatchHistory } from '../domain/history/batchHistory';
import { createBatchKey } from './journalCache';

export function createHistoryKey(batchId: string): QueryKey {
  return createBatchKey(batchId, 'history');
}

/** Reads only the histories that the cache lacks, so a write to one batch reloads one batch. */
export async function loadActiveHistories(
  database: Database,
  { client, signal }: QueryFunctionContext,
): Promise<BatchHistory[]> {
  const batchIds = await listActiveBatchIds(database);
  const historiesById = new Map<string, BatchHistory>();
  for (const batchId of batchIds) {
    const state = client.getQueryState<BatchHistory | null>(createHistoryKey(batchId));
    if (state?.data && !state.isInvalidated) historiesById.set(batchId, state.data);
  }

  const missingIds = batchIds.filter(batchId => !historiesById.has(batchId));
  for (const history of await listBatchHistories(database, missingIds)) {
    historiesById.set(history.batch.id, history);
    // A write during the load aborts it, and `history` can then be outdated.
    if (!signal.aborted) client.setQueryData(createHistoryKey(history.batch.id), history);
  }
  return batchIds.flatMap(batchId => historiesById.get(batchId) ?? []);
}
