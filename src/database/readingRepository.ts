import { and, desc, eq, isNotNull } from 'drizzle-orm';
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

/** Returns the oldest readings first. */
export async function listAllReadings(database: Database, batchId: string): Promise<Reading[]> {
  return database
    .select()
    .from(readings)
    .where(eq(readings.batchId, batchId))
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
