import { mapRecordTypes } from '../domain/backup/format';
import {
  RECORD_TYPES,
  type JournalRecords,
  type RecordType,
} from '../domain/records/journalRecords';
import { insertRows } from './bulkInsert';
import { insertionOrder, type Database } from './client';
import * as tables from './schema';

/** Call it inside a transaction to insert all records or none. */
export async function insertJournalRecords(
  database: Database,
  records: Partial<JournalRecords>,
  onProgress?: (insertedRecordCount: number) => void,
): Promise<void> {
  let precedingCount = 0;
  for (const recordType of RECORD_TYPES) {
    const rows = records[recordType] ?? [];
    await insertRows(database, tables[recordType], rows, insertedRowCount =>
      onProgress?.(precedingCount + insertedRowCount),
    );
    precedingCount += rows.length;
  }
}

/** Returns every record in insertion order. Call it inside a transaction for one snapshot. */
export async function readJournalRecords(database: Database): Promise<JournalRecords> {
  return {
    batches: await database.select().from(tables.batches).orderBy(insertionOrder),
    readings: await database.select().from(tables.readings).orderBy(insertionOrder),
    additions: await database.select().from(tables.additions).orderBy(insertionOrder),
    tastingNotes: await database.select().from(tables.tastingNotes).orderBy(insertionOrder),
    photos: await database.select().from(tables.photos).orderBy(insertionOrder),
    tasks: await database.select().from(tables.tasks).orderBy(insertionOrder),
    bottleLots: await database.select().from(tables.bottleLots).orderBy(insertionOrder),
    labelSettings: await database.select().from(tables.labelSettings).orderBy(insertionOrder),
    cellarOperations: await database.select().from(tables.cellarOperations).orderBy(insertionOrder),
    labTests: await database.select().from(tables.labTests).orderBy(insertionOrder),
  };
}

export async function readRecordIds(database: Database): Promise<Record<RecordType, Set<string>>> {
  const recordIds = mapRecordTypes(() => new Set<string>());
  for (const recordType of RECORD_TYPES) {
    const table = tables[recordType];
    const rows = await database.select({ id: table.id }).from(table);
    recordIds[recordType] = new Set(rows.map(row => row.id));
  }
  return recordIds;
}

export async function readLabelledBatchIds(database: Database): Promise<Set<string>> {
  const { labelSettings } = tables;
  const rows = await database.select({ batchId: labelSettings.batchId }).from(labelSettings);
  return new Set(rows.map(row => row.batchId));
}

export async function countRecords(database: Database): Promise<Record<RecordType, number>> {
  const recordCounts = mapRecordTypes(() => 0);
  for (const recordType of RECORD_TYPES) {
    recordCounts[recordType] = await database.$count(tables[recordType]);
  }
  return recordCounts;
}
