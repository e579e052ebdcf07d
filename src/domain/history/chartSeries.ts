import { groupByKey } from '../../utils/collections';
import type { SecondSeries } from '../chart/chartLayout';
import { countCalendarDays, getDayIndex, MS_PER_DAY } from '../dates';
import { convertFromCelsius, type TemperatureUnit } from '../units';
import type { BatchHistory } from './batchHistory';
import { calculateMedian, type GravitySample } from './dailyGravity';

/** A dense log gives one median a day, because its swings would hide the gravity curve. */
export function createTemperatureSeries(
  { readings, readingCount }: BatchHistory,
  unit: TemperatureUnit,
): SecondSeries {
  const samples = readings.flatMap(({ takenAt, tempC }) =>
    tempC === null ? [] : { takenAt, value: convertFromCelsius(tempC, unit) },
  );
  const isDense = readingCount > readings.length;
  return { samples: isDense ? calculateDailyMedians(samples) : samples, minSpan: 6 };
}

/** Each median takes the time of its day's first sample. */
function calculateDailyMedians(samples: SecondSeries['samples']): SecondSeries['samples'] {
  const days = groupByKey(samples, ({ takenAt }) => getDayIndex(takenAt));
  return [...days.values()].flatMap(daySamples => {
    const [firstSample] = daySamples;
    const value = calculateMedian(daySamples.map(sample => sample.value));
    return firstSample ? { ...firstSample, value } : [];
  });
}

/** Combines the pH of readings and lab tests. */
export function createPhSeries({ readings, labTests }: BatchHistory): SecondSeries {
  const samples = [...readings, ...labTests.map(({ testedAt, ph }) => ({ takenAt: testedAt, ph }))]
    .flatMap(({ takenAt, ph }) => (ph === null ? [] : { takenAt, value: ph }))
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
  return { samples, minSpan: 0.4 };
}

const MIN_COMPARED_DAY_COUNT = 21;

/**
 * Moves `other`'s readings so that both batches start on the same day. Readings far beyond this
 * batch's own are left out, since months of ageing would compress both fermentations.
 */
export function alignReadingsByDay(
  other: BatchHistory,
  { batch, readings }: BatchHistory,
): GravitySample[] {
  const offsetMs = countCalendarDays(other.batch.startDate, batch.startDate) * MS_PER_DAY;
  const ownDayCount = countCalendarDays(
    batch.startDate,
    readings.at(-1)?.takenAt ?? batch.startDate,
  );
  const maxDayCount = Math.max(MIN_COMPARED_DAY_COUNT, ownDayCount * 2);
  return other.readings
    .filter(
      ({ takenAt }, index) =>
        index < 2 || countCalendarDays(other.batch.startDate, takenAt) <= maxDayCount,
    )
    .map(({ takenAt, sg }) => ({
      takenAt: new Date(Date.parse(takenAt) + offsetMs).toISOString(),
      sg,
    }));
}
