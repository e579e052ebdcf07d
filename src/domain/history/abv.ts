import { countCalendarDays, MS_PER_DAY } from '../dates';
import { ABV_PER_SG, calculateSgDrop } from '../gravity';
import { roundToDigits } from '../numbers';
import type { Addition } from '../records/addition';
import type { Reading } from '../records/reading';
import { mixAddition, type WineState } from './additionMixing';
import { calculateFirstToLatestAbv, filterAdditions, type BatchHistory } from './batchHistory';
import { getCurrentVolumeL } from './cellarState';
import { SWEETENING_RISE } from './stage';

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
  const { readings } = history;
  const firstReading = readings[0];
  if (!firstReading || readings.length < 2) return null;

  const additions = filterAdditions(history.additions, 'sugar', 'water', 'spirit');
  // Sugar and water up to the first reading's day are in that reading, or in a later one that shows them.
  const isInitial = ({ category, addedAt }: Addition): boolean =>
    category === 'spirit'
      ? addedAt < firstReading.takenAt
      : countCalendarDays(firstReading.takenAt, addedAt) <= 0;
  const laterAdditions = additions.filter(addition => !isInitial(addition));
  const startReading = findMixedReading(
    firstReading,
    readings,
    additions.filter(isInitial),
    laterAdditions[0],
  );

  const steps = calculateSteps(history, startReading, laterAdditions);
  const abvPercent = roundToDigits(steps.at(-1)?.abvPercent ?? 0, 1);
  const isChanged = abvPercent > 0 && abvPercent !== calculateFirstToLatestAbv(readings);
  return isChanged ? { abvPercent, steps } : null;
}

/** Returns the first reading, or a later one that shows the effect of `initialAdditions`. */
function findMixedReading(
  firstReading: Reading,
  readings: Reading[],
  initialAdditions: Addition[],
  nextAddition: Addition | undefined,
): Reading {
  const candidates = readings.filter(
    ({ takenAt }) => !nextAddition || takenAt < nextAddition.addedAt,
  );
  const peakReading = candidates.reduce(
    (peak, reading) => (reading.sg > peak.sg ? reading : peak),
    firstReading,
  );
  const showsSugar =
    filterAdditions(initialAdditions, 'sugar').length > 0 &&
    calculateSgDrop(peakReading.sg, firstReading.sg) >= SWEETENING_RISE;
  if (showsSugar) return peakReading;

  const wateredAt = filterAdditions(initialAdditions, 'water').at(-1)?.addedAt;
  const dilutedReading = wateredAt && candidates.find(({ takenAt }) => takenAt >= wateredAt);
  const showsWater =
    dilutedReading && countCalendarDays(firstReading.takenAt, dilutedReading.takenAt) === 0;
  return showsWater ? dilutedReading : firstReading;
}

/** Processes fermentation and `additions` in time order. Falls in SG are signed, so noise cancels. */
function calculateSteps(
  history: BatchHistory,
  startReading: Reading,
  additions: Addition[],
): AbvStep[] {
  const steps: AbvStep[] = [];
  let wine: WineState = { volumeL: 0, sg: startReading.sg, abvPercent: 0 };
  let previousAddition: Addition | undefined;
  let sugarContext: SugarContext | null = null;

  function fermentUntil(endTime: string | undefined): void {
    const startTime = previousAddition?.addedAt ?? startReading.takenAt;
    const readings = history.readings.filter(
      ({ takenAt }) => takenAt >= startTime && (endTime === undefined || takenAt < endTime),
    );
    const [nextReading] = readings;
    const lastReading = readings.at(-1);
    if (!nextReading || !lastReading) return;

    const fromSg = sugarContext ? chooseSgAfterSugar(wine.sg, nextReading, sugarContext) : wine.sg;
    const drop = calculateSgDrop(fromSg, lastReading.sg);
    wine = { ...wine, sg: lastReading.sg, abvPercent: wine.abvPercent + drop * ABV_PER_SG };
    sugarContext = null;
    if (drop !== 0)
      steps.push({
        kind: 'fermentation',
        fromSg,
        toSg: lastReading.sg,
        abvPercent: wine.abvPercent,
      });
  }

  for (const addition of additions) {
    fermentUntil(addition.addedAt);
    const volumeL = getVolumeBefore(history, addition, previousAddition, wine.volumeL);
    const mixedWine = volumeL > 0 ? mixAddition({ ...wine, volumeL }, addition) : null;
    if (addition.category === 'sugar') {
      const isStabilized = filterAdditions(history.additions, 'sorbate').some(
        ({ addedAt }) => addedAt <= addition.addedAt,
      );
      sugarContext ??= { addedAt: addition.addedAt, wasDry: wine.sg <= 1, isStabilized };
    }
    wine = mixedWine ?? { ...wine, volumeL };
    previousAddition = addition;
    steps.push({ kind: 'addition', addition, abvPercent: wine.abvPercent });
  }
  fermentUntil(undefined);
  return steps;
}

interface SugarContext {
  addedAt: string;
  wasDry: boolean;
  isStabilized: boolean;
}

/** The next reading replaces the estimate when it is higher, or when nothing can have fermented since. */
function chooseSgAfterSugar(
  estimatedSg: number,
  nextReading: Reading,
  { addedAt, wasDry, isStabilized }: SugarContext,
): number {
  const isWithinDay = Date.parse(nextReading.takenAt) - Date.parse(addedAt) <= MS_PER_DAY;
  return isStabilized || (wasDry && isWithinDay)
    ? nextReading.sg
    : Math.max(estimatedSg, nextReading.sg);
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
