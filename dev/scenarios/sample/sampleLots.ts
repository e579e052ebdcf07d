import type { JournalRecords } from '../../../src/domain/records/journalRecords';

export const sampleLots: Partial<JournalRecords> = {};
