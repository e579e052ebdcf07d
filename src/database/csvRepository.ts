import { and, between, eq, sql } from 'drizzle-orm';
import type { CsvRecords } from '../domain/csv/csvTypes';
import type { BatchEntries } from '../domain/csv/formatBatchCsv';
import type { StoredIdentities } from '../domain/csv/newRecords';
import { insertionOrder, type Database } from './client';
import * as tables from './schema';

/** Loads the stored records that could equal one of `records`. */
export async function loadStoredIdentities(
  database: Database,
  batchId: string,
  records: CsvRecords,
): Promise<StoredIdentities> {
  const { readings, labTests } = tables;
  const startTime = records.readings[0]?.takenAt ?? '';
  const endTime = records.readings.at(-1)?.takenAt ?? '';
  // Raw rows, because drizzle's row mapping takes seconds for 100,000 rows on Hermes.
  const readingRows = await database.values<[string, number, number | null]>(sql`
    select ${readings.takenAt}, ${readings.sg}, ${readings.measuredBrix} from ${readings}
    where ${and(eq(readings.batchId, batchId), between(readings.takenAt, startTime, endTime))}`);

  return {
    readings: readingRows.map(row => ({ takenAt: row[0], sg: row[1], measuredBrix: row[2] })),
    labTests: await database.select().from(labTests).where(eq(labTests.batchId, batchId)),
  };
}

/** Returns each kind of entry in insertion order. Call it inside a transaction for one snapshot. */
export async function loadBatchEntries(database: Database, batchId: string): Promise<BatchEntries> {
  function selectEntries<Table extends (typeof tables)[keyof BatchEntries]>(table: Table) {
    return database.select().from(table).where(eq(table.batchId, batchId)).orderBy(insertionOrder);
  }

  return {
    readings: await selectEntries(tables.readings),
    labTests: await selectEntries(tables.labTests),
    additions: await selectEntries(tables.additions),
    cellarOperations: await selectEntries(tables.cellarOperations),
    tastingNotes: await selectEntries(tables.tastingNotes),
    bottleLots: await selectEntries(tables.bottleLots),
    tasks: await selectEntries(tables.tasks),
    photos: await selectEntries(tables.photos),
  };
}
