import { RECORD_TYPES, type JournalRecords } from '../domain/records/journalRecords';
import { insertRows } from './bulkInsert';
import type { Database } from './client';
import * as tables from './schema';

/** Call it inside a transaction to insert all records or none. */
export async function insertJournalRecords(
  database: Database,
  records: Partial<JournalRecords>,
): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    await insertRows(database, tables[recordType], records[recordType] ?? []);
  }
}
