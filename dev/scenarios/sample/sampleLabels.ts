import type { JournalRecords } from '../../../src/domain/records/journalRecords';

export const sampleLabels: Partial<JournalRecords> = {};
