import { groupByKey } from '../../utils/collections';
import { getDayIndex } from '../dates';
import type { Reading } from '../records/reading';

export type GravitySample = Pick<Reading, 'takenAt' | 'sg'>;

export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
  const upper = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lower + upper) / 2;
}

/**
 * Replaces the samples of each local day that has at least `minSampleCount` with their median, which
 * removes the noise of a floating hydrometer. `samples` is ordered oldest first.
 */
export function smoothByDay(samples: GravitySample[], minSampleCount: number): GravitySample[] {
  const days = groupByKey(samples, sample => getDayIndex(sample.takenAt));
  return [...days.values()].flatMap(daySamples => {
    if (daySamples.length < minSampleCount) return daySamples;
    const medianTime = calculateMedian(daySamples.map(sample => Date.parse(sample.takenAt)));
    return {
      takenAt: new Date(medianTime).toISOString(),
      sg: calculateMedian(daySamples.map(sample => sample.sg)),
    };
  });
}
