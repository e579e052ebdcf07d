import { calculateSgDrop } from '../gravity';
import { convertToLocalDate } from '../dates';
import { filterAdditions, type BatchHistory } from './batchHistory';
import { smoothByDay, type GravitySample } from './dailyGravity';
import { SWEETENING_RISE } from './stage';

export interface SugarRise {
  /** The key under which the question is dismissed. */
  key: string;
  before: GravitySample;
  after: GravitySample;
}

/** This many readings in a day come from a logger, whose single values are noisy. */
const LOGGED_DAY_SAMPLE_COUNT = 4;

/** Returns the latest rise in SG that no logged sugar explains. */
export function findUnexplainedRise({
  batch,
  readings,
  readingCount,
  additions,
}: BatchHistory): SugarRise | null {
  const isReduced = readingCount > readings.length;
  const samples = smoothByDay(readings, isReduced ? 2 : LOGGED_DAY_SAMPLE_COUNT);
  // Dates, not times: sugar is often logged hours before or after the reading that shows it.
  const sugarDates = filterAdditions(additions, 'sugar').map(({ addedAt }) =>
    convertToLocalDate(addedAt),
  );

  const rises = samples.flatMap((after, index) => {
    const before = samples[index - 1];
    if (!before || calculateSgDrop(after.sg, before.sg) < SWEETENING_RISE) return [];
    const startDate = index === 1 ? '' : convertToLocalDate(before.takenAt);
    const endDate = convertToLocalDate(after.takenAt);
    const isExplained = sugarDates.some(date => date >= startDate && date <= endDate);
    return isExplained ? [] : { key: `sugarRise:${batch.id}:${after.takenAt}`, before, after };
  });
  return rises.at(-1) ?? null;
}
