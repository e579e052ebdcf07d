import { desc, eq } from 'drizzle-orm';
import type { Batch } from '../domain/records/batch';
import { insertionOrder, type Database } from './client';
import { batches } from './schema';

/** Returns active batches before finished ones, each group by latest start date first. */
export async function listBatches(database: Database): Promise<Batch[]> {
  return database
    .select()
    .from(batches)
    .orderBy(batches.status, desc(batches.startDate), desc(insertionOrder));
}

export async function findBatch(database: Database, batchId: string): Promise<Batch | null> {
  const [batch] = await database.select().from(batches).where(eq(batches.id, batchId));
  return batch ?? null;
}

export async function listActiveBatchIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: batches.id })
    .from(batches)
    .where(eq(batches.status, 'active'))
    .orderBy(batches.startDate, insertionOrder);
  return rows.map(row => row.id);
}

export async function countActiveBatches(database: Database): Promise<number> {
  return database.$count(batches, eq(batches.status, 'active'));
}

export async function insertBatch(database: Database, batch: Batch): Promise<void> {
  await database.insert(batches).values(batch);
}

export async function updateBatch(
  database: Database,
  batchId: string,
  changes: Partial<Omit<Batch, 'id'>>,
): Promise<void> {
  await database.update(batches).set(changes).where(eq(batches.id, batchId));
}

/** Foreign keys delete the batch's entries and detach its tasks. */
export async function deleteBatch(database: Database, batchId: string): Promise<void> {
  await database.delete(batches).where(eq(batches.id, batchId));
}
