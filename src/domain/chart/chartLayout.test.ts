import { buildReading, buildReadings, getDaysAgo } from '../../../test/factories';
import { layOutChart } from './chartLayout';
import { createCurvePath } from './series';

const AREA = { left: 0, right: 100, top: 0, bottom: 100 };

function buildLongSeries() {
  return Array.from({ length: 10_000 }, (_, index) =>
    buildReading({
      takenAt: new Date(index * 900_000).toISOString(),
      sg: { 1234: 1.15, 7777: 0.985 }[index] ?? 1.09 - index / 120_000,
    }),
  );
}

test('the time axis is proportional to time', () => {
  const readings = [0, 1, 10].map(day =>
    buildReading({ takenAt: new Date(day * 86_400_000).toISOString() }),
  );
  expect(layOutChart({ readings }, 'sg', AREA).readingPoints.map(({ x }) => x)).toEqual([
    0, 10, 100,
  ]);
});

test.each([
  ['one reading', [[1, 1.09]]],
  [
    'equal values',
    [
      [3, 1.05],
      [2, 1.05],
      [1, 1.05],
    ],
  ],
  [
    'equal times',
    [
      [1, 1.09],
      [1, 1.05],
      [1, 1.07],
    ],
  ],
])('%s stays inside the plot area', (_description, pairs) => {
  const { readingPoints, gravityTicks } = layOutChart(
    { readings: buildReadings(...pairs) },
    'sg',
    AREA,
  );
  const coordinates = [
    ...readingPoints.flatMap(({ x, y }) => [x, y]),
    ...gravityTicks.map(({ position }) => position),
  ];
  expect(coordinates.filter(value => !(value >= 0 && value <= 100))).toEqual([]);
  expect(createCurvePath(readingPoints)).not.toMatch(/NaN|Infinity/);
});

test('10,000 readings and a second series draw at most 300 points', () => {
  const readings = buildLongSeries();
  const secondSeries = {
    minSpan: 1,
    samples: readings.map(({ takenAt, sg }) => ({ takenAt, value: sg })),
  };
  const { readingPoints, secondPoints } = layOutChart({ readings, secondSeries }, 'sg', AREA);
  expect(readingPoints.length + secondPoints.length).toBeLessThanOrEqual(300);
});

test('a reduced series keeps its extremes', () => {
  const { readingPoints } = layOutChart({ readings: buildLongSeries() }, 'sg', AREA);
  expect(readingPoints.map(({ sample }) => sample.sg)).toEqual(
    expect.arrayContaining([1.15, 0.985]),
  );
});

test('ticks are round numbers in the selected unit', () => {
  const { gravityTicks } = layOutChart(
    { readings: buildReadings([9, 1.092], [1, 0.995]) },
    'brix',
    AREA,
  );
  expect(gravityTicks.map(({ value }) => value)).toEqual([0, 10, 20]);
});

test('only additions inside the time axis get a mark', () => {
  const data = {
    readings: buildReadings([4, 1.09], [0, 1]),
    additionTimes: [getDaysAgo(9), getDaysAgo(2)],
  };
  expect(layOutChart(data, 'sg', AREA).additionPositions).toEqual([50]);
});
