import type { Database } from '../database/client';
import {
  deleteReading,
  hasRefractometerReading,
  listCorrectionReadings,
  upsertReading,
} from '../database/readingRepository';
import { recalculateRefractometerReadings } from '../domain/history/refractometer';
import type { Reading } from '../domain/records/reading';

export function saveReading(database: Database, reading: Reading): Promise<void> {
  return database.transaction(async transaction => {
    await upsertReading(transaction, reading);
    await updateRefractometerReadings(transaction, reading.batchId);
  });
}

export function removeReading(database: Database, reading: Reading): Promise<void> {
  return database.transaction(async transaction => {
    await deleteReading(transaction, reading.id);
    await updateRefractometerReadings(transaction, reading.batchId);
  });
}

/** Call it in the transaction of any write that can change a batch's original reading. */
export async function updateRefractometerReadings(
  transaction: Database,
  batchId: string,
): Promise<void> {
  if (!(await hasRefractometerReading(transaction, batchId))) return;
  const readings = await listCorrectionReadings(transaction, batchId);
  for (const reading of recalculateRefractometerReadings(readings)) {
    await upsertReading(transaction, reading);
  }
}
