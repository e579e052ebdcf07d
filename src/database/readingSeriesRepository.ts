import { count, inArray, sql, type SQL } from 'drizzle-orm';
import type { Reading } from '../domain/records/reading';
import { groupByKey } from '../utils/collections';
import { insertionOrder, type Database } from './client';
import { readings } from './schema';

/** A batch with more readings than this is a dense log, and is reduced in SQL. */
const MAX_UNREDUCED_READING_COUNT = 300;
const MAX_ACIDITY_READING_COUNT = 100;

export interface ReadingSeries {
  readings: Reading[];
  readingCount: number;
}

/** Returns the series by batch id, oldest reading first. A batch without readings has no entry. */
export async function loadReadingSeries(
  database: Database,
  batchIds: string[],
): Promise<Map<string, ReadingSeries>> {
  const counts = await database
    .select({ batchId: readings.batchId, readingCount: count() })
    .from(readings)
    .where(inArray(readings.batchId, batchIds))
    .groupBy(readings.batchId);

  const sparseBatchIds = counts
    .filter(({ readingCount }) => readingCount <= MAX_UNREDUCED_READING_COUNT)
    .map(({ batchId }) => batchId);
  const sparseReadings = groupByKey(
    await selectReadings(database, inArray(readings.batchId, sparseBatchIds)),
    reading => reading.batchId,
  );

  const seriesByBatchId = new Map<string, ReadingSeries>();
  for (const { batchId, readingCount } of counts) {
    seriesByBatchId.set(batchId, {
      readingCount,
      readings:
        sparseReadings.get(batchId) ??
        (await selectReadings(database, createReductionCondition(batchId))),
    });
  }
  return seriesByBatchId;
}

async function selectReadings(database: Database, condition: SQL): Promise<Reading[]> {
  return database
    .select()
    .from(readings)
    .where(condition)
    .orderBy(readings.takenAt, insertionOrder);
}

/**
 * Matches the first, last, lowest and highest reading of each UTC day, and the latest readings that
 * have pH or TA. `day || 'U'` sorts after every datetime of that day, since those continue with `T`.
 */
function createReductionCondition(batchId: string): SQL {
  const selectInDay = (order: SQL): SQL => sql`
    select (
      select rowid from readings
      where batch_id = ${batchId} and taken_at > day and taken_at < day || 'U'
      order by ${order} limit 1
    ) from days`;

  return sql`rowid in (
    with recursive days(day) as (
      select substr(min(taken_at), 1, 10) from readings where batch_id = ${batchId}
      union all
      select (
        select substr(min(taken_at), 1, 10) from readings
        where batch_id = ${batchId} and taken_at > day || 'U'
      ) from days where day is not null
    )
    ${selectInDay(sql`taken_at, rowid`)}
    union all ${selectInDay(sql`taken_at desc, rowid desc`)}
    union all ${selectInDay(sql`sg`)}
    union all ${selectInDay(sql`sg desc`)}
    union all select * from (
      select rowid from readings indexed by readings_with_acidity
      where batch_id = ${batchId} and (ph is not null or ta_gl is not null)
      order by taken_at desc limit ${MAX_ACIDITY_READING_COUNT}
    )
  )`;
}
