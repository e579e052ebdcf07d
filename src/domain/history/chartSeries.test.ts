import { buildHistory, buildReading, getDaysAgo } from '../../../test/factories';
import { createTemperatureSeries } from './chartSeries';

const READINGS = [18, 25, 20].map((tempC, index) =>
  buildReading({ takenAt: getDaysAgo(1, 9 + index), tempC }),
);

function listTemperatures(readingCount) {
  const history = buildHistory({ readings: READINGS, readingCount });
  return createTemperatureSeries(history, 'C').samples.map(({ value }) => value);
}

test('a journal shows every temperature', () => {
  expect(listTemperatures(READINGS.length)).toEqual([18, 25, 20]);
});

test("a dense log shows each day's median temperature", () => {
  expect(listTemperatures(10_000)).toEqual([20]);
});
