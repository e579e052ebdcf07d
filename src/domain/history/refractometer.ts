import { countCalendarDays } from '../dates';
import {
  calculateSgDrop,
  convertBrixToSg,
  convertSgToBrix,
  correctRefractometerBrix,
} from '../gravity';
import { clampToRange, SG_RANGE } from '../ranges';
import type { Addition } from '../records/addition';
import type { Reading } from '../records/reading';
import { filterAdditions, type BatchHistory } from './batchHistory';

type Measurement = Pick<Reading, 'sg' | 'measuredBrix'>;

/** True for a reading dated after the start date, or lower than an earlier reading. */
export function hasFermentationStarted(
  { batch, readings }: Pick<BatchHistory, 'batch' | 'readings'>,
  takenAt: string,
  sg: number | null,
): boolean {
  return (
    countCalendarDays(batch.startDate, takenAt) > 0 ||
    (sg !== null &&
      readings.some(reading => reading.takenAt <= takenAt && calculateSgDrop(reading.sg, sg) > 0))
  );
}

function getObservedBrix({ sg, measuredBrix }: Measurement): number {
  return measuredBrix ?? convertSgToBrix(sg);
}

/** Returns the reading that a correction starts from: the one with the most sugar. */
export function findOriginalReading<Item extends Measurement>(
  earlierReadings: Item[],
): Item | undefined {
  return earlierReadings.reduce<Item | undefined>(
    (original, reading) =>
      original && getObservedBrix(original) >= getObservedBrix(reading) ? original : reading,
    undefined,
  );
}

/** Brix at or above the original's shows no alcohol, so it converts without a correction. */
export function calculateRefractometerSg(
  currentBrix: number,
  originalReading: Measurement | undefined,
): number {
  const originalBrix = originalReading ? getObservedBrix(originalReading) : currentBrix;
  const sg =
    currentBrix < originalBrix
      ? correctRefractometerBrix({ originalBrix, currentBrix })
      : convertBrixToSg(currentBrix);
  return clampToRange(sg, SG_RANGE);
}

/** Returns the refractometer readings whose SG no longer follows from the readings before them. */
export function recalculateRefractometerReadings(readings: Reading[]): Reading[] {
  let originalReading: Reading | undefined;
  return readings.flatMap(reading => {
    const sg =
      reading.measuredBrix === null
        ? reading.sg
        : calculateRefractometerSg(reading.measuredBrix, originalReading);
    originalReading = findOriginalReading(originalReading ? [originalReading, reading] : [reading]);
    return sg === reading.sg ? [] : { ...reading, sg };
  });
}

/** The correction does not hold once sugar, water or spirit went in after the original reading's day. */
export function canCorrectRefractometer(
  {
    readings,
    additions,
  }: { readings: (Measurement & { takenAt: string })[]; additions: Addition[] },
  takenAt: string,
): boolean {
  const originalReading = findOriginalReading(
    readings.filter(reading => reading.takenAt <= takenAt),
  );
  return (
    !originalReading ||
    !filterAdditions(additions, 'sugar', 'water', 'spirit').some(
      ({ addedAt }) =>
        addedAt <= takenAt && countCalendarDays(originalReading.takenAt, addedAt) > 0,
    )
  );
}
