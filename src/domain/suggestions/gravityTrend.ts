import { groupByKey } from '../../utils/collections';
import { getDayIndex } from '../dates';
import { calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from '../history/batchHistory';
import { calculateMedian } from '../history/dailyGravity';
import { SWEETENING_RISE } from '../history/stage';
import type { Reading } from '../records/reading';

/** A log with at least this many readings a day comes from an automatic logger. */
const LOGGER_READINGS_PER_DAY = 12;
const MIN_LOGGED_DAY_SPAN_MS = 6 * 3_600_000;
/** A fall of this size is fermentation, not measurement noise. */
export const FERMENTED_DROP = 0.01;

/** The median SG of one local calendar day. */
export interface DailyGravity {
  dayIndex: number;
  sg: number;
}

export interface GravityTrend {
  /** The days since sugar was last added, oldest first. */
  days: DailyGravity[];
  /** The number of logged sugar additions and unexplained rises that restarted `days`. */
  restartCount: number;
  /** Whether the wine was already fermenting before the latest restart. */
  hasEarlierFermentation: boolean;
}

type TrendInput = Pick<BatchHistory, 'readings' | 'readingCount' | 'additions'>;

export function calculateGravityTrend(history: TrendInput): GravityTrend {
  const sugarDayIndices = filterAdditions(history.additions, 'sugar').map(addition =>
    getDayIndex(addition.addedAt),
  );
  const trend: GravityTrend = { days: [], restartCount: 0, hasEarlierFermentation: false };

  for (const day of calculateDailyGravities(history)) {
    const [firstDay] = trend.days;
    const previousDay = trend.days.at(-1);
    if (firstDay && previousDay) {
      const hasRisen = calculateSgDrop(day.sg, previousDay.sg) >= SWEETENING_RISE;
      // Sugar added on the first day is already in that day's gravity.
      const followsSugar = sugarDayIndices.some(
        dayIndex =>
          dayIndex > firstDay.dayIndex &&
          dayIndex >= previousDay.dayIndex &&
          dayIndex < day.dayIndex,
      );
      if (hasRisen || followsSugar) {
        trend.hasEarlierFermentation ||=
          calculateSgDrop(firstDay.sg, previousDay.sg) >= FERMENTED_DROP;
        trend.restartCount += 1;
        trend.days = [];
      }
    }
    trend.days.push(day);
  }
  return trend;
}

/** Returns the latest of `days` that lies at least `dayCount` days before `end`. */
export function findWindowStart(
  days: DailyGravity[],
  end: DailyGravity,
  dayCount: number,
): DailyGravity | undefined {
  return days.filter(day => day.dayIndex <= end.dayIndex - dayCount).at(-1);
}

function calculateDailyGravities({ readings, readingCount }: TrendInput): DailyGravity[] {
  const groups = [...groupByKey(readings, reading => getDayIndex(reading.takenAt))];

  // The first few samples of a logger's day are too noisy to stand for that day.
  const isLoggerData = readingCount >= groups.length * LOGGER_READINGS_PER_DAY;
  const [, latestReadings] = groups.at(-1) ?? [];
  if (isLoggerData && latestReadings && calculateSpanMs(latestReadings) < MIN_LOGGED_DAY_SPAN_MS) {
    groups.pop();
  }
  return groups.map(([dayIndex, dayReadings]) => ({
    dayIndex,
    sg: calculateMedian(dayReadings.map(reading => reading.sg)),
  }));
}

function calculateSpanMs(readings: Reading[]): number {
  const times = readings.map(reading => Date.parse(reading.takenAt));
  return Math.max(...times) - Math.min(...times);
}
