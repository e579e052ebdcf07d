import { eq } from 'drizzle-orm';
import { insertionOrder } from '../src/database/client';
import { readings } from '../src/database/schema';

/** Returns the oldest readings first. */
export function listAllReadings(database, batchId) {
  return database
    .select()
    .from(readings)
    .where(eq(readings.batchId, batchId))
    .orderBy(readings.takenAt, insertionOrder);
}
