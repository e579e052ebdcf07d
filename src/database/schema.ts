import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ADDITION_CATEGORIES, ADDITION_UNITS } from '../domain/records/addition';
import { BATCH_STATUSES, WINE_STYLES } from '../domain/records/batch';
import { OPERATION_KINDS } from '../domain/records/cellarOperation';
import { INSTRUMENTS } from '../domain/records/reading';
import { TASK_SOURCES } from '../domain/records/task';
import { VOLUME_UNITS } from '../domain/units';

export const batches = sqliteTable(
  'batches',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    style: text({ enum: WINE_STYLES }).notNull(),
    base: text().notNull(),
    startDate: text().notNull(),
    volume: real().notNull(),
    volumeUnit: text({ enum: VOLUME_UNITS }).notNull(),
    yeast: text(),
    notes: text(),
    status: text({ enum: BATCH_STATUSES }).notNull(),
    finishedAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  table => [
    index('batches_by_status').on(table.status, table.startDate),
    check('batches_name', sql`name <> ''`),
    check('batches_status', sql`status in ('active', 'finished')`),
    check('batches_volume', sql`volume >= 0`),
  ],
);

/** The key columns of a record that is deleted with its batch. */
function createEntryColumns() {
  return {
    id: text().primaryKey(),
    batchId: text()
      .notNull()
      .references(() => batches.id, { onDelete: 'cascade' }),
  };
}

export const readings = sqliteTable(
  'readings',
  {
    ...createEntryColumns(),
    takenAt: text().notNull(),
    sg: real().notNull(),
    tempC: real(),
    ph: real(),
    taGL: real('ta_gl'),
    note: text(),
    instrument: text({ enum: INSTRUMENTS }),
    measuredBrix: real(),
  },
  table => [
    index('readings_by_batch').on(table.batchId, table.takenAt, table.sg),
    index('readings_with_acidity')
      .on(table.batchId, table.takenAt)
      .where(sql`ph is not null or ta_gl is not null`),
    check('readings_sg', sql`sg between 0.98 and 1.2`),
    check('readings_ph', sql`ph between 2.5 and 4.5`),
  ],
);

export const additions = sqliteTable(
  'additions',
  {
    ...createEntryColumns(),
    addedAt: text().notNull(),
    ingredient: text().notNull(),
    amount: real().notNull(),
    unit: text({ enum: ADDITION_UNITS }).notNull(),
    note: text(),
    category: text({ enum: ADDITION_CATEGORIES }),
    abvPercent: real(),
  },
  table => [
    index('additions_by_batch').on(table.batchId, table.addedAt),
    check('additions_amount', sql`amount > 0`),
  ],
);

export const tastingNotes = sqliteTable(
  'tasting_notes',
  {
    ...createEntryColumns(),
    tastedAt: text().notNull(),
    appearance: text(),
    aroma: text(),
    palate: text(),
    score: integer(),
    notes: text(),
  },
  table => [
    index('tasting_notes_by_batch').on(table.batchId, table.tastedAt),
    check('tasting_notes_score', sql`score between 1 and 5`),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...createEntryColumns(),
    fileName: text().notNull(),
    caption: text(),
    takenAt: text().notNull(),
  },
  table => [
    index('photos_by_batch').on(table.batchId, table.takenAt),
    index('photos_by_file_name').on(table.fileName),
  ],
);

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    batchId: text().references(() => batches.id, { onDelete: 'set null' }),
    title: text().notNull(),
    dueAt: text().notNull(),
    remind: integer({ mode: 'boolean' }).notNull(),
    notificationId: text(),
    done: integer({ mode: 'boolean' }).notNull(),
    doneAt: text(),
    source: text({ enum: TASK_SOURCES }).notNull(),
    suggestionKey: text(),
    repeatIntervalDays: integer(),
  },
  table => [
    index('tasks_by_batch').on(table.batchId),
    index('tasks_by_due_time').on(table.done, table.dueAt),
    index('tasks_by_done_time').on(table.done, table.doneAt),
    index('tasks_by_suggestion').on(table.suggestionKey),
    check('tasks_title', sql`title <> ''`),
  ],
);

export const bottleLots = sqliteTable(
  'bottle_lots',
  {
    ...createEntryColumns(),
    bottledAt: text().notNull(),
    sizeMl: integer().notNull(),
    countStart: integer().notNull(),
    countLeft: integer().notNull(),
  },
  table => [
    index('bottle_lots_by_batch').on(table.batchId, table.bottledAt),
    check('bottle_lots_counts', sql`count_start >= 1 and count_left >= 0`),
  ],
);

export const labelSettings = sqliteTable('label_settings', {
  id: text().primaryKey(),
  batchId: text()
    .notNull()
    .unique('label_settings_by_batch')
    .references(() => batches.id, { onDelete: 'cascade' }),
  template: text().notNull(),
  title: text().notNull(),
  vintage: integer(),
  styleText: text().notNull(),
  abvText: text().notNull(),
  freeText: text().notNull(),
  bgColor: text().notNull(),
  textColor: text().notNull(),
  font: text().notNull(),
  textScale: real().notNull(),
  imageFile: text(),
  updatedAt: text().notNull(),
});

export const cellarOperations = sqliteTable(
  'cellar_operations',
  {
    ...createEntryColumns(),
    performedAt: text().notNull(),
    kind: text({ enum: OPERATION_KINDS }).notNull(),
    volumeAfterL: real(),
    note: text(),
  },
  table => [
    index('cellar_operations_by_batch').on(table.batchId, table.performedAt),
    check('cellar_operations_volume', sql`volume_after_l > 0`),
  ],
);

export const labTests = sqliteTable(
  'lab_tests',
  {
    ...createEntryColumns(),
    testedAt: text().notNull(),
    ph: real(),
    taGL: real('ta_gl'),
    freeSo2MgL: real('free_so2_mgl'),
    note: text(),
  },
  table => [
    index('lab_tests_by_batch').on(table.batchId, table.testedAt),
    check('lab_tests_measurement', sql`coalesce(ph, ta_gl, free_so2_mgl) is not null`),
  ],
);
