import {
  buildAddition,
  buildBatch,
  buildHistory,
  buildOperation,
  buildReading,
  buildReadings,
  getDaysAgo,
} from '../../../test/factories';
import { buildNoisyLog } from '../../../test/noisyLog';
import { calculateAdjustedAbv, estimateAbv } from './abv';
import { calculateFirstToLatestAbv } from './batchHistory';

function buildSugar(dayCount, amount, overrides = {}) {
  return buildAddition({
    ingredient: 'Sugar',
    category: 'sugar',
    addedAt: getDaysAgo(dayCount, 11),
    amount,
    ...overrides,
  });
}

function calculateFigures(readings, additions, overrides = {}) {
  const history = buildHistory({ readings, additions, ...overrides });
  return [calculateFirstToLatestAbv(readings), calculateAdjustedAbv(history)?.abvPercent ?? null];
}

test('back-sweetening does not lower the ABV beyond its dilution', () => {
  expect(
    calculateFigures(buildReadings([30, 1.09], [5, 0.995], [4, 1.01]), [buildSugar(5, 900)]),
  ).toEqual([10.5, 12.2]);
});

test('step feeding counts both fermentations', () => {
  const readings = buildReadings([30, 1.08], [20, 1.004], [19, 1.038], [5, 1.018]);
  expect(calculateFigures(readings, [buildSugar(20, 2150)])).toEqual([8.1, 12.1]);
});

test.each([
  ['on the first day', 30],
  ['on the next day', 29],
])('sugar %s counts when a later reading shows it', (_description, dayCount) => {
  const readings = [
    ...buildReadings([30, 1.07]),
    buildReading({ takenAt: getDaysAgo(dayCount, 12), sg: 1.092 }),
    ...buildReadings([5, 0.995]),
  ];
  expect(calculateFigures(readings, [buildSugar(dayCount, 1560)])).toEqual([9.8, 12.7]);
});

test("sugar logged later on the first reading's day is not counted twice", () => {
  expect(
    calculateFigures(buildReadings([30, 1.09], [5, 0.995]), [buildSugar(30, 5, { unit: 'kg' })]),
  ).toEqual([12.5, null]);
});

test('noise in a dense log does not add up', () => {
  expect(
    calculateFigures(buildNoisyLog([1.084, 1.062, 1.048, 1.031, 1.014, 1.003, 1.001]), []),
  ).toEqual([10.9, null]);
});

test('sugar with no reading around it counts by its mass', () => {
  // Effective OG: 1 + (0.080 × 23 + 0.000384 × 1000) / 23.62 = 1.0942.
  expect(calculateFigures(buildReadings([30, 1.08], [5, 0.995]), [buildSugar(25, 1000)])).toEqual([
    11.2, 13,
  ]);
});

test('honey counts as 80% sugar', () => {
  const readings = buildReadings([30, 1.08], [5, 0.995]);
  expect(calculateFigures(readings, [buildSugar(25, 1000, { ingredient: 'Honey' })])).toEqual([
    11.2, 12.5,
  ]);
});

test('water dilutes by the volume recorded at the last racking', () => {
  const water = buildAddition({ category: 'water', amount: 2, unit: 'L', addedAt: getDaysAgo(2) });
  const operations = [buildOperation({ performedAt: getDaysAgo(3), volumeAfterL: 18 })];
  expect(calculateFigures(buildReadings([30, 1.09], [5, 0.995]), [water], { operations })).toEqual([
    12.5, 11.2,
  ]);
});

test('the fall in SG that a spirit causes is not counted as fermentation', () => {
  const brandy = buildAddition({
    category: 'spirit',
    amount: 8,
    unit: 'L',
    abvPercent: 40,
    addedAt: getDaysAgo(4),
  });
  const readings = buildReadings([10, 1.093], [5, 1.04], [1, 1.015]);
  expect(calculateFigures(readings, [brandy], { batch: buildBatch({ volume: 20 }) })[1]).toBe(16.4);
});

test('without a volume, the readings around the sugar give the figure', () => {
  const readings = buildReadings([30, 1.08], [20, 1.06], [19, 1.075], [5, 0.99]);
  expect(
    calculateFigures(readings, [buildSugar(20, 900)], { batch: buildBatch({ volume: 0 }) }),
  ).toEqual([11.8, 13.8]);
});

test.each([
  ['one reading', [[5, 1.09]]],
  [
    'a rising series',
    [
      [5, 1.07],
      [4, 1.09],
    ],
  ],
])('%s gives no ABV', (_description, pairs) => {
  expect(estimateAbv(buildHistory({ readings: buildReadings(...pairs) }))).toBeNull();
});

test('sugar logged after the same-day reading that shows it counts before that reading', () => {
  const readings = buildReadings([30, 1.09], [6, 0.995], [5, 1.01]);
  expect(calculateFigures(readings, [buildSugar(5, 900)])).toEqual([10.5, 12.2]);
});

test('a second dose of sugar stays after the reading that shows the first', () => {
  const readings = buildReadings([30, 1.09], [7, 0.995], [5, 1.01]);
  expect(calculateFigures(readings, [buildSugar(6, 900), buildSugar(5, 900)])).toEqual([
    10.5, 11.9,
  ]);
});

test('fermentation that ended unmeasured before sorbate and sugar still counts', () => {
  const sorbate = buildAddition({ category: 'sorbate', addedAt: getDaysAgo(6) });
  const readings = buildReadings([60, 1.09], [57, 1.06], [4, 1.01]);
  const [, adjustedAbv] = calculateFigures(readings, [sorbate, buildSugar(5, 900)]);
  expect(Math.abs(adjustedAbv - 12.2)).toBeLessThan(0.25);
});

test('a small rise in stabilised wine is not counted as fermented sugar', () => {
  const sorbate = buildAddition({ category: 'sorbate', addedAt: getDaysAgo(21) });
  const readings = buildReadings([60, 1.09], [22, 0.995], [4, 1.002]);
  expect(calculateFigures(readings, [sorbate, buildSugar(20, 900)])).toEqual([11.6, 12.2]);
});

test('back-sweetening that ferments again adds its alcohol', () => {
  const readings = buildReadings([60, 1.09], [30, 0.995], [29, 1.01], [1, 0.995]);
  expect(calculateFigures(readings, [buildSugar(30, 900)])).toEqual([12.5, 14.1]);
});

test('a must diluted on its first day starts from the reading after the water', () => {
  const water = buildAddition({ category: 'water', unit: 'L', addedAt: getDaysAgo(30, 10) });
  const readings = [
    ...buildReadings([30, 1.12]),
    buildReading({ takenAt: getDaysAgo(30, 11), sg: 1.09 }),
    ...buildReadings([5, 0.995]),
  ];
  expect(calculateFigures(readings, [water])).toEqual([16.4, 12.5]);
});
