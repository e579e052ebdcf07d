import { MS_PER_DAY } from '../dates';
import { calculateOneThirdBreakSg, calculateSgDrop } from '../gravity';
import { filterAdditions, type BatchHistory } from './batchHistory';
import { calculateMedian, smoothByDay, type GravitySample } from './dailyGravity';
import { deriveStage, SWEETENING_RISE } from './stage';

export interface DryForecast {
  /** ISO datetimes. */
  expectedAt: string;
  earliestAt: string;
  latestAt: string;
  /** The SG that counts as nearly dry. */
  targetSg: number;
}

const MIN_DAY_COUNT = 3;
/** The rate comes from this many recent days, so that one slow day does not decide it. */
const RATE_DAY_COUNT = 4;
const MIN_PAIR_INTERVAL_DAYS = 0.9;
const PROGRESS_INTERVAL_DAYS = 1.9;
const MIN_PROGRESS_DROP = 0.002;
const MAX_HORIZON_DAYS = 90;

/**
 * Forecasts when SG reaches the dry target, or returns null with too little data. In the model the
 * square root of the remaining gravity falls linearly with time.
 */
export function forecastDryDate(readings: GravitySample[]): DryForecast | null {
  const samples = [...readings].sort((first, second) => getDay(first) - getDay(second));
  const days = takeSinceLastRise(smoothByDay(samples, 2));
  const latestDay = days.at(-1);
  if (!latestDay || days.length < MIN_DAY_COUNT) return null;

  const originalSg = Math.max(samples[0]?.sg ?? 0, days[0]?.sg ?? 0);
  const floorSg = Math.min(0.998, 0.9955 - 0.187 * (originalSg - 1.07));
  const targetSg = originalSg < 1.06 ? 1 : 0.998;
  const isBeforeBreak = calculateSgDrop(latestDay.sg, calculateOneThirdBreakSg(originalSg)) > 0;
  const isNearlyDry = calculateSgDrop(latestDay.sg, targetSg) <= 0.001;
  if (isBeforeBreak || isNearlyDry || !isProgressing(days, latestDay)) return null;

  const linearizeSg = (sg: number): number => Math.sqrt(Math.max(0, sg - floorSg));
  const ratePerDay = estimateFallRate(days.slice(-RATE_DAY_COUNT), linearizeSg);
  const dayCount = (linearizeSg(latestDay.sg) - linearizeSg(targetSg)) / ratePerDay;
  if (!(dayCount > 0 && dayCount <= MAX_HORIZON_DAYS)) return null;

  const addDays = (count: number): string =>
    new Date((getDay(latestDay) + count) * MS_PER_DAY).toISOString();
  return {
    expectedAt: addDays(dayCount),
    earliestAt: addDays(Math.max(0, 0.6 * dayCount - 0.5)),
    latestAt: addDays(1.75 * dayCount + 0.5),
    targetSg,
  };
}

/** Forecasts a fermenting batch from its readings since the last sugar or water addition. */
export function forecastBatch(history: BatchHistory, now: Date): DryForecast | null {
  if (deriveStage(history) !== 'fermenting') return null;
  const restartedAt = filterAdditions(history.additions, 'sugar', 'water').at(-1)?.addedAt ?? '';
  const forecast = forecastDryDate(
    history.readings.filter(({ takenAt }) => takenAt >= restartedAt),
  );
  const hasExpired = forecast !== null && new Date(forecast.latestAt) < now;
  return hasExpired ? null : forecast;
}

/** Returns the sample's time in fractional days. */
function getDay({ takenAt }: GravitySample): number {
  return Date.parse(takenAt) / MS_PER_DAY;
}

function takeSinceLastRise(days: GravitySample[]): GravitySample[] {
  const riseFlags = days.map(
    (day, index) => calculateSgDrop(day.sg, days[index - 1]?.sg ?? day.sg) >= SWEETENING_RISE,
  );
  return days.slice(Math.max(0, riseFlags.lastIndexOf(true)));
}

/** False for a stall: SG has hardly moved since the last sample that is about two days older. */
function isProgressing(days: GravitySample[], latestDay: GravitySample): boolean {
  const earlierDay =
    days.filter(day => getDay(latestDay) - getDay(day) >= PROGRESS_INTERVAL_DAYS).at(-1) ?? days[0];
  return (
    earlierDay !== undefined && calculateSgDrop(earlierDay.sg, latestDay.sg) >= MIN_PROGRESS_DROP
  );
}

/** Returns the median fall per day over all pairs of samples (the Theil–Sen estimator). */
function estimateFallRate(days: GravitySample[], linearizeSg: (sg: number) => number): number {
  const rates = days.flatMap(start =>
    days
      .filter(end => getDay(end) - getDay(start) >= MIN_PAIR_INTERVAL_DAYS)
      .map(end => (linearizeSg(start.sg) - linearizeSg(end.sg)) / (getDay(end) - getDay(start))),
  );
  return calculateMedian(rates);
}
