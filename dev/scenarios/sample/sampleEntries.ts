import type { JournalRecords } from '../../../src/domain/records/journalRecords';

export const sampleEntries: Partial<JournalRecords> = {};
