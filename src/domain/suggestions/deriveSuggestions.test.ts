import {
  buildAddition,
  buildBatch,
  buildHistory,
  buildLabTest,
  buildOperation,
  buildReading,
  buildReadings,
  getDaysAgo,
  NOW,
} from '../../../test/factories';
import { convertToLocalDate } from '../dates';
import { deriveSuggestions } from './deriveSuggestions';

const TODAY = convertToLocalDate(NOW);

function findSuggestion(kind, overrides, today = TODAY) {
  return deriveSuggestions([buildHistory(overrides)], today).find(item => item.kind === kind);
}

const getLocalDate = dayCount => convertToLocalDate(getDaysAgo(dayCount));
const buildDatedAddition = (category, dayCount) =>
  buildAddition({ category, addedAt: getDaysAgo(dayCount, 10) });
const buildDatedOperation = (kind, dayCount) =>
  buildOperation({ kind, performedAt: getDaysAgo(dayCount, 10) });

test('the rules run once for the same history object and day', () => {
  const history = buildHistory();
  const getOperations = jest.fn(() => []);
  Object.defineProperty(history, 'operations', { get: getOperations });
  deriveSuggestions([history], TODAY);
  getOperations.mockClear();

  deriveSuggestions([history], TODAY);

  expect(getOperations).not.toHaveBeenCalled();
});

describe('Take SG reading', () => {
  test.each([
    [2, 0, false],
    [3, 23, true],
  ])('a reading %i calendar days ago at %i:00 raises it: %s', (dayCount, hour, isExpected) => {
    const readings = [buildReading({ takenAt: getDaysAgo(dayCount, hour) })];
    expect(findSuggestion('reading', { readings }) !== undefined).toBe(isExpected);
  });

  test.each([
    [2, undefined],
    [3, 'reading:batch-1:start'],
  ])('without readings, day %i has the key %s', (dayCount, expectedKey) => {
    const batch = buildBatch({ startDate: getLocalDate(dayCount) });
    expect(findSuggestion('reading', { batch })?.key).toBe(expectedKey);
  });

  test('is keyed by the latest reading', () => {
    const readings = buildReadings([8, 1.09], [4, 1.04]);
    expect(findSuggestion('reading', { readings }).key).toBe(`reading:batch-1:${readings[1].id}`);
  });

  test('is not raised while ageing', () => {
    const readings = buildReadings([9, 0.998], [5, 0.996]);
    expect(findSuggestion('reading', { readings })).toBeUndefined();
  });
});

describe('Rack', () => {
  test.each([
    ['1.000 twice, 3 days apart', buildReadings([3, 1], [0, 1]), 'rack:batch-1'],
    ['1.000 twice, 2 days apart', buildReadings([2, 1], [0, 1]), undefined],
    ['1.001 and then 1.000', buildReadings([3, 1.001], [0, 1]), undefined],
  ])('%s', (_name, readings, expectedKey) => {
    expect(findSuggestion('rack', { readings })?.key).toBe(expectedKey);
  });

  test.each([
    ['after the wine went dry satisfies it', 1, false],
    ['during fermentation does not satisfy it', 6, true],
  ])('a racking %s', (_name, dayCount, isExpected) => {
    const readings = buildReadings([9, 1.09], [4, 0.998], [0, 0.996]);
    const operations = [buildDatedOperation('racking', dayCount)];
    expect(findSuggestion('rack', { readings, operations }) !== undefined).toBe(isExpected);
  });
});

describe('Check topping', () => {
  test.each([
    [29, false],
    [30, true],
  ])('%i days after racking raises it: %s', (dayCount, isExpected) => {
    const operations = [buildDatedOperation('racking', dayCount)];
    expect(findSuggestion('topping', { operations }) !== undefined).toBe(isExpected);
  });

  test('is keyed by the latest racking', () => {
    const operations = [buildDatedOperation('racking', 70), buildDatedOperation('racking', 35)];
    expect(findSuggestion('topping', { operations }).key).toBe(
      `topping:batch-1:${operations[1].id}`,
    );
  });

  test.each([
    ['on racking day does not satisfy it', 31, true],
    ['once it is due satisfies it', 1, false],
  ])('a topping %s', (_name, dayCount, isExpected) => {
    const operations = [
      buildDatedOperation('racking', 31),
      buildDatedOperation('topping', dayCount),
    ];
    expect(findSuggestion('topping', { operations }) !== undefined).toBe(isExpected);
  });
});

describe('not started', () => {
  test.each([
    ['a drop of 0.002 in 3 days', buildReadings([3, 1.09], [0, 1.088]), true],
    ['a drop of 0.003 in 3 days', buildReadings([3, 1.09], [0, 1.087]), false],
    ['no drop in 2 days', buildReadings([2, 1.09], [0, 1.09]), false],
    ['a single old reading', buildReadings([6, 1.09]), false],
    ['a journal that starts on fermented wine', buildReadings([4, 1.004], [0, 1.004]), false],
    ['a step feed', buildReadings([9, 1.09], [5, 1.02], [4, 1.05], [0, 1.05]), false],
  ])('%s', (_name, readings, isExpected) => {
    expect(findSuggestion('notStarted', { readings }) !== undefined).toBe(isExpected);
  });

  test('counts from the day on which yeast was added', () => {
    const readings = buildReadings([4, 1.09], [0, 1.09]);
    const additions = [buildDatedAddition('yeast', 1)];
    expect(findSuggestion('notStarted', { readings, additions })).toBeUndefined();
  });
});

describe('stuck', () => {
  const STALL = [
    [20, 1.09],
    [14, 1.04],
    [11, 1.039],
  ];

  test.each([
    ['under 0.001 a day for 3 days', buildReadings([9, 1.09], [3, 1.03], [0, 1.028]), true],
    ['exactly 0.001 a day', buildReadings([9, 1.09], [3, 1.03], [0, 1.027]), false],
    ['two slow days', buildReadings([4, 1.09], [2, 1.03], [0, 1.03]), false],
    ['a stall at 1.005', buildReadings([9, 1.09], [3, 1.005], [0, 1.005]), false],
    ['a must that never started', buildReadings([9, 1.09], [3, 1.089], [0, 1.089]), false],
    ['sweetened wine', buildReadings([20, 1.09], [9, 0.998], [5, 1.012], [0, 1.012]), false],
  ])('%s', (_name, readings, isExpected) => {
    expect(findSuggestion('stuck', { readings }) !== undefined).toBe(isExpected);
  });

  test.each(['sorbate', 'spirit'])('is not raised after %s was added', category => {
    const additions = [buildDatedAddition(category, 13)];
    expect(
      findSuggestion('stuck', { readings: buildReadings(...STALL), additions }),
    ).toBeUndefined();
  });

  test('is not raised when logged sugar hides the drop', () => {
    const additions = [buildDatedAddition('sugar', 13)];
    expect(
      findSuggestion('stuck', { readings: buildReadings(...STALL), additions }),
    ).toBeUndefined();
  });

  test('keeps its key while the stall lasts', () => {
    const { key } = findSuggestion('stuck', { readings: buildReadings(...STALL) });
    const readings = buildReadings(...STALL, [5, 1.038], [0, 1.038]);
    expect(findSuggestion('stuck', { readings }).key).toBe(key);
  });

  test('has a new key for a second stall', () => {
    const { key } = findSuggestion('stuck', { readings: buildReadings(...STALL) });
    const readings = buildReadings(...STALL, [5, 1.025], [0, 1.025]);
    expect(findSuggestion('stuck', { readings }).key).not.toBe(key);
  });
});

describe('nutrient', () => {
  test.each([
    ['above the one-third break', [0, 1.061], false],
    ['at the one-third break', [0, 1.06], true],
    ['past half of the sugar', [0, 1.044], false],
    ['at the break 3 days ago', [3, 1.06], false],
  ])('%s', (_name, latestPair, isExpected) => {
    const readings = buildReadings([6, 1.09], latestPair);
    expect(findSuggestion('nutrient', { readings }) !== undefined).toBe(isExpected);
  });

  test.each([
    ['at the start does not satisfy it', 5, true],
    ['at the break satisfies it', 0, false],
  ])('nutrient added %s', (_name, dayCount, isExpected) => {
    const readings = buildReadings([6, 1.09], [0, 1.058]);
    const additions = [buildDatedAddition('nutrient', dayCount)];
    expect(findSuggestion('nutrient', { readings, additions }) !== undefined).toBe(isExpected);
  });
});

describe('Check sulfite', () => {
  const readings = buildReadings([123, 0.996], [120, 0.996]);

  test.each([
    [61, undefined],
    [60, 'sulfite:batch-1:ageing:1'],
    [1, 'sulfite:batch-1:ageing:1'],
    [0, 'sulfite:batch-1:ageing:2'],
  ])('%i days before day 120 of ageing has the key %s', (dayCount, expectedKey) => {
    expect(findSuggestion('sulfite', { readings }, getLocalDate(dayCount))?.key).toBe(expectedKey);
  });

  test.each([
    ['a sulfite addition', { additions: [buildDatedAddition('sulfite', 59)] }],
    ['a free SO2 test', { labTests: [buildLabTest({ testedAt: getDaysAgo(59), freeSo2MgL: 30 })] }],
    ['malolactic fermentation', { operations: [buildDatedOperation('mlfStart', 100)] }],
  ])('is postponed by %s', (_name, records) => {
    expect(findSuggestion('sulfite', { readings, ...records })).toBeUndefined();
  });

  test('is not postponed by a pH test', () => {
    expect(findSuggestion('sulfite', { readings, labTests: [buildLabTest()] })).toBeDefined();
  });
});

describe('Stabilise', () => {
  const stableReadings = buildReadings([7, 0.996], [0, 0.995]);

  test.each([
    ['a movement of 0.001 in 7 days', stableReadings, true],
    ['no movement in 6 days', buildReadings([6, 0.995], [0, 0.995]), false],
    ['a movement of 0.002 in 7 days', buildReadings([7, 0.997], [0, 0.995]), false],
    ['a stall above 1.020', buildReadings([30, 1.09], [20, 1.03], [0, 1.03]), false],
  ])('%s', (_name, readings, isExpected) => {
    expect(findSuggestion('stabilise', { readings }) !== undefined).toBe(isExpected);
  });

  test.each([
    ['sorbate', { additions: [buildDatedAddition('sorbate', 0)] }],
    ['sugar since the latest reading', { additions: [buildDatedAddition('sugar', 0)] }],
    ['malolactic fermentation', { operations: [buildDatedOperation('mlfStart', 3)] }],
    [
      'refractometer readings',
      { readings: stableReadings.map(reading => ({ ...reading, instrument: 'refractometer' })) },
    ],
  ])('is not raised with %s', (_name, records) => {
    expect(findSuggestion('stabilise', { readings: stableReadings, ...records })).toBeUndefined();
  });
});

describe('a noisy 15-minute log', () => {
  const SAMPLES_PER_DAY = 96;

  /** Builds 14 days of samples with ±0.002 of deterministic noise and an outlier each midnight. */
  function buildLog(getTrueSg) {
    const startMs = Date.parse(getDaysAgo(14, 0));
    return Array.from({ length: 14 * SAMPLES_PER_DAY }, (_, index) => {
      const outlier = index % SAMPLES_PER_DAY === 0 ? 0.015 : 0;
      return buildReading({
        takenAt: new Date(startMs + index * 900_000).toISOString(),
        sg: getTrueSg(index / SAMPLES_PER_DAY) + 0.002 * Math.sin(index * 2.4) + outlier,
      });
    });
  }

  /** Returns the distinct keys of `kinds` that appear as the log grows by 6 hours at a time. */
  function replayLog(readings, kinds) {
    const keys = new Set();
    for (let count = 1; count <= readings.length; count += SAMPLES_PER_DAY / 4) {
      const history = buildHistory({ readings: readings.slice(0, count) });
      deriveSuggestions([history], convertToLocalDate(readings[count - 1].takenAt))
        .filter(({ kind }) => kinds.includes(kind))
        .forEach(({ key }) => keys.add(key));
    }
    return [...keys];
  }

  test('a slow, healthy fermentation raises no alarm', () => {
    const readings = buildLog(day => 1.09 - 0.003 * day);
    expect(replayLog(readings, ['stuck', 'notStarted'])).toEqual([]);
  });

  test('a stall raises one stuck suggestion', () => {
    const readings = buildLog(day => Math.max(1.04, 1.09 - 0.01 * day));
    expect(replayLog(readings, ['stuck', 'notStarted'])).toEqual(['stuck:batch-1:0-1']);
  });

  test('a flat log raises one not-started suggestion', () => {
    const readings = buildLog(() => 1.09);
    expect(replayLog(readings, ['stuck', 'notStarted'])).toEqual(['notStarted:batch-1']);
  });
});

test.each([
  ['finished', { batch: buildBatch({ status: 'finished' }) }],
  ['bottled', { lotCount: 1 }],
])('a %s batch raises none', (_name, overrides) => {
  const history = buildHistory({ operations: [buildDatedOperation('racking', 40)], ...overrides });
  expect(deriveSuggestions([history], TODAY)).toEqual([]);
});

test('orders by urgency, and then by the longest wait', () => {
  const histories = [
    buildHistory({ batch: buildBatch({ id: 'dry' }), readings: buildReadings([3, 1], [0, 0.995]) }),
    buildHistory({ batch: buildBatch({ id: 'recent' }), readings: buildReadings([3, 1.09]) }),
    buildHistory({ batch: buildBatch({ id: 'old' }), readings: buildReadings([8, 1.09]) }),
  ];
  const batchIds = deriveSuggestions(histories, TODAY).map(({ batch }) => batch.id);
  expect(batchIds).toEqual(['old', 'recent', 'dry']);
});
