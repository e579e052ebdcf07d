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
