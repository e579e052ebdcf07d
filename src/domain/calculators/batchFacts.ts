import { countCalendarDays } from '../dates';
import { calculateSgDrop } from '../gravity';
import { estimateAbv } from '../history/abv';
import type { BatchHistory } from '../history/batchHistory';
import {
  getCurrentVolumeL,
  getMalolacticState,
  type MalolacticState,
} from '../history/cellarState';
import { deriveStage } from '../history/stage';
import type { AdditionCategory } from '../records/addition';
import type { Batch } from '../records/batch';
import type { Reading } from '../records/reading';
import {
  findAdditions,
  listNutrientDoses,
  listSorbateDoses,
  listSulfiteDoses,
  sumDosesMgL,
  type EarlierDose,
} from './earlierDoses';
import type { Nutrient } from './nutrient';

/** A smaller fall in SG is measurement noise. */
const FERMENTATION_START_DROP = 0.003;
/** The additions that change SG. */
const GRAVITY_CATEGORIES: AdditionCategory[] = ['sugar', 'water', 'spirit'];

export interface Measurement {
  value: number;
  measuredAt: string;
}

/** What the calculators read from a batch. A null value is unknown. */
export interface BatchFacts {
  batch: Batch;
  volumeL: number | null;
  /** The highest SG before it first fell. */
  originalSg: number | null;
  latestReading: Reading | null;
  /** The latest SG, unless an addition has changed it since. */
  currentSg: number | null;
  abvPercent: number | null;
  ph: number | null;
  /** The latest TA, unless an addition has changed it since. */
  taGL: number | null;
  /** `addedSinceMgL` is the sulfite logged after the test. */
  freeSo2Test: (Measurement & { addedSinceMgL: number }) | null;
  malolacticState: MalolacticState;
  hasFermentationStarted: boolean;
  isFermenting: boolean;
  /** True when sugar, water or spirit was logged on a later day than `originalSg`. */
  wasMustAltered: boolean;
  sulfiteDoses: EarlierDose[];
  sorbateDoses: EarlierDose[];
  nutrientDoses: Record<Nutrient, EarlierDose[]>;
  /** Includes the additions whose product `nutrientDoses` does not recognize. */
  nutrientAdditionCount: number;
}

export function deriveBatchFacts(history: BatchHistory): BatchFacts {
  const { batch, readings, operations } = history;
  const latestReading = readings.at(-1) ?? null;
  const { originalReading, hasFermentationStarted } = findFermentationStart(readings);
  const volumeL = getCurrentVolumeL(history);
  const sulfiteDoses = listSulfiteDoses(history);
  const latestSg = latestReading && { value: latestReading.sg, measuredAt: latestReading.takenAt };

  return {
    batch,
    volumeL,
    originalSg: originalReading?.sg ?? null,
    latestReading,
    currentSg: getUnchangedValue(history, latestSg, GRAVITY_CATEGORIES),
    abvPercent: estimateAbv(history),
    ph: findLatestAcidity(history, 'ph')?.value ?? null,
    taGL: getUnchangedValue(history, findLatestAcidity(history, 'taGL'), ['acid', 'water']),
    freeSo2Test: findFreeSo2Test(history, sulfiteDoses, volumeL),
    malolacticState: getMalolacticState(operations),
    hasFermentationStarted,
    isFermenting: hasFermentationStarted && deriveStage(history) === 'fermenting',
    wasMustAltered:
      originalReading !== undefined &&
      findAdditions(history, ...GRAVITY_CATEGORIES).some(
        ({ addedAt }) => countCalendarDays(originalReading.takenAt, addedAt) > 0,
      ),
    sulfiteDoses,
    sorbateDoses: listSorbateDoses(history),
    nutrientDoses: {
      fermaidO: listNutrientDoses(history, 'fermaidO'),
      fermaidK: listNutrientDoses(history, 'fermaidK'),
      dap: listNutrientDoses(history, 'dap'),
    },
    nutrientAdditionCount: findAdditions(history, 'nutrient').length,
  };
}

function findFermentationStart(readings: Reading[]): {
  originalReading: Reading | undefined;
  hasFermentationStarted: boolean;
} {
  let originalReading: Reading | undefined;
  for (const reading of readings) {
    if (!originalReading || reading.sg > originalReading.sg) originalReading = reading;
    if (calculateSgDrop(originalReading.sg, reading.sg) >= FERMENTATION_START_DROP) {
      return { originalReading, hasFermentationStarted: true };
    }
  }
  return { originalReading, hasFermentationStarted: false };
}

function findLatestMeasurement(
  candidates: { value: number | null; measuredAt: string }[],
): Measurement | null {
  let latest: Measurement | null = null;
  for (const { value, measuredAt } of candidates) {
    if (value !== null && (!latest || measuredAt >= latest.measuredAt)) {
      latest = { value, measuredAt };
    }
  }
  return latest;
}

function findLatestAcidity(
  { readings, labTests }: BatchHistory,
  key: 'ph' | 'taGL',
): Measurement | null {
  return findLatestMeasurement([
    ...readings.map(reading => ({ value: reading[key], measuredAt: reading.takenAt })),
    ...labTests.map(labTest => ({ value: labTest[key], measuredAt: labTest.testedAt })),
  ]);
}

/** Returns null when an addition in `categories` follows `measurement`. */
function getUnchangedValue(
  history: BatchHistory,
  measurement: Measurement | null,
  categories: AdditionCategory[],
): number | null {
  if (!measurement) return null;
  const isOutdated = findAdditions(history, ...categories).some(
    ({ addedAt }) => addedAt > measurement.measuredAt,
  );
  return isOutdated ? null : measurement.value;
}

function findFreeSo2Test(
  { labTests }: BatchHistory,
  sulfiteDoses: EarlierDose[],
  volumeL: number | null,
): BatchFacts['freeSo2Test'] {
  const test = findLatestMeasurement(
    labTests.map(labTest => ({ value: labTest.freeSo2MgL, measuredAt: labTest.testedAt })),
  );
  if (!test) return null;
  const laterDoses = sulfiteDoses.filter(({ addedAt }) => addedAt >= test.measuredAt);
  if (laterDoses.length === 0) return { ...test, addedSinceMgL: 0 };
  // Without a volume, the later doses have no concentration and the current level is unknown.
  return volumeL === null ? null : { ...test, addedSinceMgL: sumDosesMgL(laterDoses, volumeL) };
}
