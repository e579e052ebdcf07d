import {
  buildAddition,
  buildHistory,
  buildReadings,
  getDaysAgo,
  NOW,
} from '../../../test/factories';
import { buildNoisyLog } from '../../../test/noisyLog';
import { MS_PER_DAY } from '../dates';
import { forecastBatch, forecastDryDate } from './forecast';

const SLOW_LAST_DAY = [1.084, 1.062, 1.048, 1.045];

function buildDailyReadings(values) {
  return buildReadings(...values.map((sg, index) => [values.length - 1 - index, sg]));
}

function countForecastDays(readings) {
  return (
    (Date.parse(forecastDryDate(readings).expectedAt) - Date.parse(readings.at(-1).takenAt)) /
    MS_PER_DAY
  );
}

test.each([
  ['daily readings', buildDailyReadings],
  ['a noisy 15-minute log', buildNoisyLog],
])('one slow day does not inflate the forecast from %s', (_description, buildSeries) => {
  const dayCount = countForecastDays(buildSeries(SLOW_LAST_DAY));
  expect(dayCount).toBeGreaterThan(4);
  expect(dayCount).toBeLessThan(9);
});

test('the range surrounds the expected time', () => {
  const { earliestAt, expectedAt, latestAt } = forecastDryDate(buildDailyReadings(SLOW_LAST_DAY));
  expect(earliestAt < expectedAt && expectedAt < latestAt).toBe(true);
});

test.each([
  ['no readings', []],
  ['two readings', [1.09, 1.04]],
  ['readings before the one-third break', [1.09, 1.085, 1.075]],
  ['a stall', [1.09, 1.06, 1.04, 1.04, 1.039]],
  ['a dry wine', [1.09, 1.04, 1.01, 0.998]],
  ['two readings since a rise', [1.09, 1.04, 1.01, 1.03, 1.018]],
])('there is no forecast from %s', (_description, values) => {
  expect(forecastDryDate(buildDailyReadings(values))).toBeNull();
});

test('a sugar addition restarts the series', () => {
  const additions = [buildAddition({ category: 'sugar', addedAt: getDaysAgo(1, 11) })];
  expect(
    forecastBatch(
      buildHistory({ readings: buildDailyReadings(SLOW_LAST_DAY), additions }),
      new Date(NOW),
    ),
  ).toBeNull();
});

test('a forecast whose range has passed is not shown', () => {
  expect(
    forecastBatch(
      buildHistory({ readings: buildDailyReadings(SLOW_LAST_DAY) }),
      new Date(getDaysAgo(-30)),
    ),
  ).toBeNull();
});
