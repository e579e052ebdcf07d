import { getDayIndex } from '../dates';
import { calculateSgDrop } from '../gravity';
import type { Reading } from '../records/reading';
import { filterAdditions, type BatchHistory } from './batchHistory';

export type BatchStage = 'fermenting' | 'ageing' | 'bottled' | 'finished';

export const DRY_SG = 1;
const DRY_DAY_COUNT = 3;
const PLATEAU_MAX_SG = 1.02;
const PLATEAU_DAY_COUNT = 14;
const PLATEAU_MAX_MOVEMENT = 0.001;
export const REFERMENTATION_DROP = 0.003;
/** A rise of this size is sweetening, not measurement noise. */
export const SWEETENING_RISE = 0.003;

interface DatedReading extends Reading {
  dayIndex: number;
}

export function deriveStage(history: BatchHistory): BatchStage {
  if (history.batch.status === 'finished') return 'finished';
  if (history.lotCount > 0) return 'bottled';
  return findAgeingStart(history) === null ? 'fermenting' : 'ageing';
}

/** Returns the time at which the current period of ageing began, or null while fermenting. */
export function findAgeingStart({ readings, additions }: BatchHistory): string | null {
  const stabilizerTimes = filterAdditions(additions, 'sorbate', 'spirit').map(
    addition => addition.addedAt,
  );
  const sugarTimes = filterAdditions(additions, 'sugar').map(addition => addition.addedAt);
  let remainingReadings = readings.map(reading => ({
    ...reading,
    dayIndex: getDayIndex(reading.takenAt),
  }));
  let fermentingSince = '';

  // Each iteration covers one fermentation and the ageing that follows it.
  for (;;) {
    const ageingStart = [
      findDryReading(remainingReadings)?.takenAt,
      findPlateauReading(remainingReadings, sugarTimes)?.takenAt,
      stabilizerTimes.find(time => time > fermentingSince),
    ]
      .filter(time => time !== undefined)
      .sort()[0];
    if (ageingStart === undefined) return null;

    const restartIndex = findRefermentationIndex(remainingReadings, ageingStart, sugarTimes);
    const restartReading = remainingReadings[restartIndex];
    if (!restartReading) return ageingStart;
    fermentingSince = restartReading.takenAt;
    remainingReadings = remainingReadings.slice(restartIndex);
  }
}

/** Returns the first reading at or under 1.000 that follows another by 3 or more days. */
export function findDryReading(readings: Reading[]): Reading | undefined {
  const dryReadings = readings.filter(reading => calculateSgDrop(reading.sg, DRY_SG) <= 0);
  const firstDryReading = dryReadings[0];
  if (!firstDryReading) return undefined;
  const firstDayIndex = getDayIndex(firstDryReading.takenAt);
  return dryReadings.find(reading => getDayIndex(reading.takenAt) - firstDayIndex >= DRY_DAY_COUNT);
}

/**
 * Returns the first reading that ends 14 days at or under 1.020 with at most 0.001 of movement. Equal
 * readings on either side of a sugar addition show that the sugar fermented, so they do not count.
 */
function findPlateauReading(readings: DatedReading[], sugarTimes: string[]): Reading | undefined {
  let startIndex = 0;
  return readings.find(reading => {
    const lastStartDayIndex = reading.dayIndex - PLATEAU_DAY_COUNT;
    while ((readings[startIndex + 1]?.dayIndex ?? Infinity) <= lastStartDayIndex) startIndex += 1;
    const startReading = readings[startIndex];
    return (
      startReading !== undefined &&
      startReading.dayIndex <= lastStartDayIndex &&
      startReading.sg <= PLATEAU_MAX_SG &&
      Math.abs(calculateSgDrop(startReading.sg, reading.sg)) <= PLATEAU_MAX_MOVEMENT &&
      !sugarTimes.some(time => time > startReading.takenAt && time < reading.takenAt)
    );
  });
}

/** Returns the index of the reading that shows sweetened wine fermenting again, or −1. */
function findRefermentationIndex(
  readings: Reading[],
  ageingStart: string,
  sugarTimes: string[],
): number {
  let lowestSg = Infinity;
  let sweetenedSg: number | null = null;
  return readings.findIndex(({ takenAt, sg }) => {
    if (takenAt <= ageingStart) {
      lowestSg = sg;
      return false;
    }
    if (sweetenedSg !== null) {
      sweetenedSg = Math.max(sweetenedSg, sg);
      return calculateSgDrop(sweetenedSg, sg) >= REFERMENTATION_DROP;
    }
    const followsSugar = sugarTimes.some(time => time >= ageingStart && time <= takenAt);
    lowestSg = Math.min(lowestSg, sg);
    if (followsSugar || calculateSgDrop(sg, lowestSg) >= SWEETENING_RISE) sweetenedSg = sg;
    return false;
  });
}
