import { z } from 'zod';
import { groupByKey } from '../../utils/collections';
import { inferCategory } from '../additions/ingredients';
import { convertToLocalDate } from '../dates';
import { localDateSchema } from '../records/fields';
import type { JournalRecords } from '../records/journalRecords';
import { deriveSuggestionKey } from '../suggestions/suggestionKeys';

/** A date becomes local noon, so that a later change of time zone rarely changes its day. */
const instantSchema = z
  .union([
    localDateSchema.transform(date => `${date}T12:00:00`),
    z.iso.datetime({ offset: true, local: true }),
  ])
  .transform(text => new Date(text).toISOString());

/**
 * Version 1 allows a date or a datetime, with or without an offset, in each field named `…At`.
 * Converts them to the form that the record schemas require, and leaves any other value unchanged.
 */
export function normalizeVersion1Times(element: unknown): unknown {
  if (typeof element !== 'object' || element === null) return element;
  return Object.fromEntries(
    Object.entries(element).map(([key, value]) => {
      const instant = key.endsWith('At') && instantSchema.safeParse(value).data;
      if (!instant) return [key, value];
      return [key, key === 'finishedAt' ? convertToLocalDate(instant) : instant];
    }),
  );
}

/** Derives `category` and `suggestionKey`. The record schemas default the other new fields. */
export function migrateVersion1(records: JournalRecords): JournalRecords {
  const additions = records.additions.map(addition => ({
    ...addition,
    category: addition.category ?? inferCategory(addition.ingredient),
  }));
  const readingsByBatchId = groupByKey(records.readings, reading => reading.batchId);
  const tasks = records.tasks.map(task => {
    if (task.source !== 'suggested' || task.batchId === null) return task;
    const readings = readingsByBatchId.get(task.batchId) ?? [];
    return { ...task, suggestionKey: deriveSuggestionKey(task, { ...records, readings }) };
  });
  return { ...records, additions, tasks };
}
