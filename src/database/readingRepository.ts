import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Reading } from '../domain/records/reading';
import { insertionOrder, type Database } from './client';
import { readings } from './schema';

export async function findReading(database: Database, readingId: string): Promise<Reading | null> {
  const [reading] = await database.select().from(readings).where(eq(readings.id, readingId));
  return reading ?? null;
}

/** Returns the newest readings first. */
export async function listReadingPage(
  database: Database,
  batchId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<Reading[]> {
  return database
    .select()
    .from(readings)
    .where(eq(readings.batchId, batchId))
    .orderBy(desc(readings.takenAt), desc(insertionOrder))
    .limit(limit)
    .offset(offset);
}

/**
 * Returns the refractometer readings, and each other reading whose SG is the highest so far, oldest
 * first. No other reading can be the original of a correction.
 */
export async function listCorrectionReadings(
  database: Database,
  batchId: string,
): Promise<Reading[]> {
  return database
    .select()
    .from(readings)
    .where(
      sql`rowid in (
        select rowid from (
          select rowid, sg, measured_brix, max(sg) filter (where measured_brix is null) over (
            order by taken_at, rowid rows between unbounded preceding and 1 preceding
          ) as earlier_max_sg
          from readings where batch_id = ${batchId}
        ) where measured_brix is not null or sg > coalesce(earlier_max_sg, 0)
      )`,
    )
    .orderBy(readings.takenAt, insertionOrder);
}

export async function hasRefractometerReading(
  database: Database,
  batchId: string,
): Promise<boolean> {
  return (
    (await database.$count(
      readings,
      and(eq(readings.batchId, batchId), isNotNull(readings.measuredBrix)),
    )) > 0
  );
}

export async function upsertReading(database: Database, reading: Reading): Promise<void> {
  await database
    .insert(readings)
    .values(reading)
    .onConflictDoUpdate({ target: readings.id, set: reading });
}

export async function deleteReading(database: Database, readingId: string): Promise<void> {
  await database.delete(readings).where(eq(readings.id, readingId));
}
