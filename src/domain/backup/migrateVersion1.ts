import { groupByKey } from '../../utils/collections';
import type { JournalRecords } from '../records/journalRecords';
import { deriveSuggestionKey } from '../suggestions/suggestionKeys';

/** Adds `suggestionKey` to suggested tasks. The record schemas default the other new fields. */
export function migrateVersion1(records: JournalRecords): JournalRecords {
  const readingsByBatchId = groupByKey(records.readings, reading => reading.batchId);
  const tasks = records.tasks.map(task => {
    if (task.source !== 'suggested' || task.batchId === null) return task;
    const readings = readingsByBatchId.get(task.batchId) ?? [];
    return { ...task, suggestionKey: deriveSuggestionKey(task, { ...records, readings }) };
  });
  return { ...records, tasks };
}
