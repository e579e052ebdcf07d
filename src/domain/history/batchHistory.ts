import { calculateAbv } from '../gravity';
import type { Addition, AdditionCategory } from '../records/addition';
import type { Batch } from '../records/batch';
import type { CellarOperation } from '../records/cellarOperation';
import type { LabTest } from '../records/labTest';
import type { Reading } from '../records/reading';

/** The input of every derived value. Each array is ordered oldest first. */
export interface BatchHistory {
  batch: Batch;
  /**
   * Every reading, except for a dense log, which is reduced to the first, last, lowest and highest
   * reading of each day.
   */
  readings: Reading[];
  /** The number of stored readings, before any reduction. */
  readingCount: number;
  additions: Addition[];
  operations: CellarOperation[];
  labTests: LabTest[];
  lotCount: number;
}

/** Returns the ABV from the first to the latest reading, or null when SG has not fallen. */
export function calculateFirstToLatestAbv(readings: Reading[]): number | null {
  const firstReading = readings[0];
  const latestReading = readings.at(-1);
  return firstReading && latestReading ? calculateAbv(firstReading.sg, latestReading.sg) : null;
}

export function filterAdditions(
  additions: Addition[],
  ...categories: AdditionCategory[]
): Addition[] {
  return additions.filter(({ category }) => category !== null && categories.includes(category));
}
