import type { JournalRecords } from '../../../src/domain/records/journalRecords';

export const sampleTasks: Partial<JournalRecords> = {};
