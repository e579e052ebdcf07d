import { inArray } from 'drizzle-orm';
import type { BatchHistory } from '../domain/history/batchHistory';
import { groupByKey } from '../utils/collections';
import { insertionOrder, type Database } from './client';
import { loadReadingSeries } from './readingSeriesRepository';
import { additions, batches, bottleLots, cellarOperations, labTests } from './schema';

export async function findBatchHistory(
  database: Database,
  batchId: string,
): Promise<BatchHistory | null> {
  const [history] = await listBatchHistories(database, [batchId]);
  return history ?? null;
}

/** Runs one query per table, whatever the length of `batchIds`. */
export async function listBatchHistories(
  database: Database,
  batchIds: string[],
): Promise<BatchHistory[]> {
  if (batchIds.length === 0) return [];
  const matchingBatches = await database
    .select()
    .from(batches)
    .where(inArray(batches.id, batchIds));

  const [seriesByBatchId, additionGroups, operationGroups, labTestGroups, lotGroups] =
    await Promise.all([
      loadReadingSeries(database, batchIds),
      database
        .select()
        .from(additions)
        .where(inArray(additions.batchId, batchIds))
        .orderBy(additions.addedAt, insertionOrder)
        .then(groupByBatchId),
      database
        .select()
        .from(cellarOperations)
        .where(inArray(cellarOperations.batchId, batchIds))
        .orderBy(cellarOperations.performedAt, insertionOrder)
        .then(groupByBatchId),
      database
        .select()
        .from(labTests)
        .where(inArray(labTests.batchId, batchIds))
        .orderBy(labTests.testedAt, insertionOrder)
        .then(groupByBatchId),
      database
        .select({ batchId: bottleLots.batchId })
        .from(bottleLots)
        .where(inArray(bottleLots.batchId, batchIds))
        .then(groupByBatchId),
    ]);

  return matchingBatches.map(batch => ({
    batch,
    ...(seriesByBatchId.get(batch.id) ?? { readings: [], readingCount: 0 }),
    additions: additionGroups.get(batch.id) ?? [],
    operations: operationGroups.get(batch.id) ?? [],
    labTests: labTestGroups.get(batch.id) ?? [],
    lotCount: lotGroups.get(batch.id)?.length ?? 0,
  }));
}

function groupByBatchId<Row extends { batchId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupByKey(rows, row => row.batchId);
}
