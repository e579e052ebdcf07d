import { MS_PER_DAY } from '../dates';
import { ABV_PER_SG, calculateSgDrop } from '../gravity';
import { roundToDigits } from '../numbers';
import type { Addition } from '../records/addition';
import type { Reading } from '../records/reading';
import { createAbvTimeline, filterReadings, type AbvTimeline } from './abvTimeline';
import { mixAddition, type WineState } from './additionMixing';
import { calculateFirstToLatestAbv, filterAdditions, type BatchHistory } from './batchHistory';
import { getCurrentVolumeL } from './cellarState';
import { DRY_SG } from './stage';

/** One line of the working. `abvPercent` is the running total after the step. */
export type AbvStep =
  | { kind: 'fermentation'; fromSg: number; toSg: number; abvPercent: number }
  | { kind: 'addition'; addition: Addition; abvPercent: number };

export interface AdjustedAbv {
  abvPercent: number;
  steps: AbvStep[];
}

/** Returns the adjusted ABV where additions change it, or else the first-to-latest figure. */
export function estimateAbv(history: BatchHistory): number | null {
  return calculateAdjustedAbv(history)?.abvPercent ?? calculateFirstToLatestAbv(history.readings);
}

/** Returns null unless a logged sugar, water or spirit addition changes the first-to-latest ABV. */
export function calculateAdjustedAbv(history: BatchHistory): AdjustedAbv | null {
  const timeline = createAbvTimeline(history);
  if (!timeline) return null;
  const steps = calculateSteps(history, timeline);
  const abvPercent = roundToDigits(steps.at(-1)?.abvPercent ?? 0, 1);
  const isChanged = abvPercent > 0 && abvPercent !== calculateFirstToLatestAbv(history.readings);
  return isChanged ? { abvPercent, steps } : null;
}

/** Alternates fermentation and additions in time order. Falls in SG are signed, so noise cancels. */
function calculateSteps(
  history: BatchHistory,
  { startReading, additions }: AbvTimeline,
): AbvStep[] {
  const steps: AbvStep[] = [];
  let wine: WineState = { volumeL: 0, sg: startReading.sg, abvPercent: 0 };

  // There is a period of fermentation before each addition, and one after the last.
  for (let index = 0; index <= additions.length; index += 1) {
    const previousAddition = additions[index - 1];
    const addition = additions[index];
    const startTime = previousAddition?.addedAt ?? startReading.takenAt;
    const readings = filterReadings(history.readings, startTime, addition?.addedAt);
    const [firstReading] = readings;
    const lastReading = readings.at(-1);

    if (firstReading && lastReading) {
      const fromSg = chooseStartSg(history, additions, wine.sg, firstReading);
      const drop = calculateSgDrop(fromSg, lastReading.sg);
      const abvPercent = wine.abvPercent + drop * ABV_PER_SG;
      wine = { ...wine, sg: lastReading.sg, abvPercent };
      if (drop !== 0) steps.push({ kind: 'fermentation', fromSg, toSg: wine.sg, abvPercent });
    }
    if (addition) {
      wine = {
        ...wine,
        volumeL: getVolumeBefore(history, addition, previousAddition, wine.volumeL),
      };
      if (wine.volumeL > 0) wine = mixAddition(wine, addition) ?? wine;
      steps.push({ kind: 'addition', addition, abvPercent: wine.abvPercent });
    }
  }
  return steps;
}

/**
 * Returns the SG from which a period's fall counts. After sugar, `reading` replaces `estimatedSg`
 * when it is higher, or when nothing can have fermented since the reading before it.
 */
function chooseStartSg(
  history: BatchHistory,
  additions: Addition[],
  estimatedSg: number,
  reading: Reading,
): number {
  const previousReading = history.readings[history.readings.indexOf(reading) - 1];
  if (!previousReading) return estimatedSg;
  const sugar = filterAdditions(additions, 'sugar').find(
    ({ addedAt }) => addedAt > previousReading.takenAt && addedAt <= reading.takenAt,
  );
  if (!sugar) return estimatedSg;

  const isStabilizedAt = (time: string): boolean =>
    filterAdditions(history.additions, 'sorbate').some(({ addedAt }) => addedAt <= time);
  const wasDry = previousReading.sg <= DRY_SG;
  const isWithinDay = Date.parse(reading.takenAt) - Date.parse(sugar.addedAt) <= MS_PER_DAY;
  const isUnfermented =
    isStabilizedAt(previousReading.takenAt) ||
    (wasDry && (isWithinDay || isStabilizedAt(sugar.addedAt)));
  return isUnfermented ? reading.sg : Math.max(estimatedSg, reading.sg);
}

/** Returns the volume recorded since the previous addition, or else `mixedVolumeL`. 0 means unknown. */
function getVolumeBefore(
  history: BatchHistory,
  addition: Addition,
  previousAddition: Addition | undefined,
  mixedVolumeL: number,
): number {
  const isRecordedSince = history.operations.some(
    ({ performedAt, volumeAfterL }) =>
      volumeAfterL !== null &&
      performedAt > (previousAddition?.addedAt ?? '') &&
      performedAt <= addition.addedAt,
  );
  return previousAddition && !isRecordedSince
    ? mixedVolumeL
    : (getCurrentVolumeL(history, addition.addedAt) ?? 0);
}
