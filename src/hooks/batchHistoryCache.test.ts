import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { buildBatch, buildReading } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { upsertReading } from '../database/readingRepository';
import { loadActiveHistories } from './batchHistoryCache';
import { createOverviewKey, createQueryClient, invalidateJournal } from './journalCache';

/** Observes two active batches, writes a reading to each, and invalidates only the first. */
async function writeAndInvalidate({ isFirstLoadPending }) {
  const { database } = await createTestServices({
    records: { batches: [buildBatch({ id: 'changed' }), buildBatch({ id: 'other' })] },
  });
  const queryClient = createQueryClient();
  const loadedHistories = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: createOverviewKey('activeHistories'),
    queryFn: async context => {
      loadedHistories.push(await loadActiveHistories(database, context));
      if (isFirstLoadPending && loadedHistories.length === 1) await new Promise(() => undefined);
      return loadedHistories.at(-1);
    },
  });
  observer.subscribe(() => undefined);
  await waitFor(() => expect(loadedHistories).toHaveLength(1));

  await upsertReading(database, buildReading({ batchId: 'changed' }));
  await upsertReading(database, buildReading({ batchId: 'other' }));
  await invalidateJournal(queryClient, 'changed');
  return Object.fromEntries(
    observer.getCurrentResult().data.map(({ batch, readingCount }) => [batch.id, readingCount]),
  );
}

test('invalidating one batch reloads only that batch', async () => {
  expect(await writeAndInvalidate({ isFirstLoadPending: false })).toEqual({ changed: 1, other: 0 });
});

test('a write during the first load restarts the load', async () => {
  expect(await writeAndInvalidate({ isFirstLoadPending: true })).toMatchObject({ changed: 1 });
});
