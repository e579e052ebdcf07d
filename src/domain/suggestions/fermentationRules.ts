import { countCalendarDays, getDayIndex } from '../dates';
import { calculateOneThirdBreakSg, calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from '../history/batchHistory';
import type { AdditionCategory } from '../records/addition';
import {
  FERMENTED_DROP,
  findWindowStart,
  type DailyGravity,
  type GravityTrend,
} from './gravityTrend';
import type { Finding } from './suggestion';
import { READING_INTERVAL_DAYS, START_CAUSE } from './suggestionKeys';

const LAG_DAY_COUNT = 3;
const STARTED_DROP = 0.003;
/** A first reading at or under this SG is of wine that has already fermented. */
const MAX_FERMENTED_SG = 1.02;

const STUCK_DAY_COUNT = 3;
const STUCK_MIN_SG = 1.005;
const STUCK_MAX_DAILY_DROP = 0.001;
/** A stall at least this far below the previous one is a new cause. */
const NEW_STALL_DROP = 0.005;

/** A first reading under this SG is not an original gravity. */
const MIN_ORIGINAL_SG = 1.04;

export function checkReadingDue({ batch, readings }: BatchHistory, today: string): Finding | null {
  const latestReading = readings.at(-1);
  const dayCount = countCalendarDays(latestReading?.takenAt ?? batch.startDate, today);
  if (dayCount < READING_INTERVAL_DAYS) return null;
  return { cause: latestReading?.id ?? START_CAUSE, dayCount };
}

export function checkNotStarted(history: BatchHistory, trend: GravityTrend): Finding | null {
  // Days before the yeast was pitched, such as a cold soak, are not part of the lag phase.
  const pitchDayIndex = getLatestAdditionDayIndex(history, 'yeast');
  const [firstDay] = trend.days;
  const latestDay = trend.days.at(-1);
  if (!firstDay || !latestDay || latestDay.sg <= MAX_FERMENTED_SG) return null;

  const hasStarted =
    trend.hasEarlierFermentation || calculateSgDrop(firstDay.sg, latestDay.sg) >= STARTED_DROP;
  const dayCount = latestDay.dayIndex - Math.max(firstDay.dayIndex, pitchDayIndex);
  return !hasStarted && dayCount >= LAG_DAY_COUNT ? { dayCount, sg: latestDay.sg } : null;
}

export function checkStuck({ days, restartCount }: GravityTrend): Finding | null {
  const latestDay = days.at(-1);
  const stallStart = latestDay && findStallStart(days, latestDay);
  if (!latestDay || !stallStart) return null;
  return {
    cause: `${restartCount}-${countStalls(days)}`,
    dayCount: latestDay.dayIndex - stallStart.dayIndex,
    sg: latestDay.sg,
  };
}

export function checkNutrientDue(
  history: BatchHistory,
  { days, hasEarlierFermentation }: GravityTrend,
  today: string,
): Finding | null {
  const [firstDay] = days;
  const latestDay = days.at(-1);
  if (!firstDay || !latestDay) return null;
  if (hasEarlierFermentation || firstDay.sg < MIN_ORIGINAL_SG) return null;

  const breakSg = calculateOneThirdBreakSg(firstDay.sg);
  const breakDay = days.find(day => calculateSgDrop(breakSg, day.sg) >= 0);
  if (!breakDay || getLatestAdditionDayIndex(history, 'nutrient') >= breakDay.dayIndex) return null;

  // Late nutrient feeds spoilage organisms, so the wine must be known to be in its first half.
  const isInFirstHalf = calculateSgDrop(latestDay.sg, (firstDay.sg + 1) / 2) >= 0;
  const isReadingCurrent = getDayIndex(today) - latestDay.dayIndex < READING_INTERVAL_DAYS;
  return isInFirstHalf && isReadingCurrent ? { sg: breakSg } : null;
}

/** Returns the start of the window that shows a stall on `day`, or undefined without a stall. */
function findStallStart(days: DailyGravity[], day: DailyGravity): DailyGravity | undefined {
  const hasSugarLeft = calculateSgDrop(day.sg, STUCK_MIN_SG) > 0;
  const hasStarted = calculateSgDrop(days[0]?.sg ?? day.sg, day.sg) >= FERMENTED_DROP;
  const start = hasSugarLeft && hasStarted ? findWindowStart(days, day, STUCK_DAY_COUNT) : null;
  if (!start) return undefined;
  const slowestHealthySg = start.sg - STUCK_MAX_DAILY_DROP * (day.dayIndex - start.dayIndex);
  return calculateSgDrop(day.sg, slowestHealthySg) > 0 ? start : undefined;
}

function countStalls(days: DailyGravity[]): number {
  let stallCount = 0;
  let previousStallSg: number | null = null;
  for (const day of days) {
    if (!findStallStart(days, day)) continue;
    if (previousStallSg === null || calculateSgDrop(previousStallSg, day.sg) >= NEW_STALL_DROP) {
      stallCount += 1;
      previousStallSg = day.sg;
    }
  }
  return stallCount;
}

/** Returns −Infinity when the batch has no addition of `category`. */
function getLatestAdditionDayIndex(history: BatchHistory, category: AdditionCategory): number {
  const latestAddition = filterAdditions(history.additions, category).at(-1);
  return latestAddition ? getDayIndex(latestAddition.addedAt) : -Infinity;
}
