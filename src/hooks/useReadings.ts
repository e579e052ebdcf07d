import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { findBatchHistory } from '../database/batchHistoryRepository';
import { findReading, listReadingPage } from '../database/readingRepository';
import type { BatchHistory } from '../domain/history/batchHistory';
import type { Reading } from '../domain/records/reading';
import { removeReading, saveReading } from '../services/readings';
import { createBatchKey } from './journalCache';
import { useEntryMutations, type EntryMutations } from './useEntryMutations';

const PAGE_SIZE = 50;

/** The loaded pages as one list, newest first. */
export function useReadingPages(batchId: string): UseInfiniteQueryResult<Reading[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: createBatchKey(batchId, 'readingPages'),
    queryFn: ({ pageParam }) =>
      listReadingPage(database, batchId, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: flattenPages,
  });
}

function flattenPages({ pages }: { pages: Reading[][] }): Reading[] {
  return pages.flat();
}

export interface ReadingFormSource {
  history: BatchHistory;
  /** The reading to edit. */
  reading: Reading | null;
}

/** The data is null when the batch, or the reading that `readingId` names, does not exist. */
export function useReadingFormSource(
  batchId: string,
  readingId: string | undefined,
): UseQueryResult<ReadingFormSource | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'readingForm', readingId),
    queryFn: async () => {
      const history = await findBatchHistory(database, batchId);
      const reading = readingId === undefined ? null : await findReading(database, readingId);
      return history && (reading || readingId === undefined) ? { history, reading } : null;
    },
  });
}

export function useReadingMutations(): EntryMutations<Reading> {
  const { t } = useTranslation();
  return useEntryMutations({
    upsertEntry: saveReading,
    deleteEntry: removeReading,
    deletedMessage: t('readings.deleted'),
  });
}
