import {
  buildAddition,
  buildHistory,
  buildLabTest,
  buildOperation,
  buildReading,
  buildReadings,
  getDaysAgo,
} from '../../../test/factories';
import { deriveBatchFacts } from './batchFacts';
import { sumDosesMgL } from './earlierDoses';

const deriveFacts = records => deriveBatchFacts(buildHistory(records));

function buildSulfite(overrides) {
  return buildAddition({
    ingredient: 'Potassium metabisulfite',
    category: 'sulfite',
    amount: 1,
    ...overrides,
  });
}

function buildSugar(dayCount, hour) {
  return buildAddition({
    ingredient: 'Sugar',
    category: 'sugar',
    addedAt: getDaysAgo(dayCount, hour),
  });
}

test('pH and TA each come from the latest reading or lab test that has one', () => {
  const facts = deriveFacts({
    readings: [buildReading({ takenAt: getDaysAgo(5), ph: 3.2, taGL: 7 }), buildReading()],
    labTests: [
      buildLabTest({ testedAt: getDaysAgo(6), ph: 3.1, taGL: 8 }),
      buildLabTest({ testedAt: getDaysAgo(2), ph: 3.5 }),
    ],
  });

  expect(facts).toMatchObject({ ph: 3.5, taGL: 7 });
});

test('TA is unknown after an acid addition', () => {
  const facts = deriveFacts({
    labTests: [buildLabTest({ testedAt: getDaysAgo(2), taGL: 5 })],
    additions: [buildAddition({ category: 'acid' })],
  });

  expect(facts.taGL).toBeNull();
});

test('the current SG is unknown after a sugar addition', () => {
  expect(
    deriveFacts({ readings: buildReadings([2, 1.07]), additions: [buildSugar(1)] }).currentSg,
  ).toBeNull();
});

test('sugar that a reading shows before fermentation is part of the original SG', () => {
  const facts = deriveFacts({
    readings: buildReadings([9, 1.07], [7, 1.092], [1, 1.02]),
    additions: [buildSugar(8)],
  });

  expect(facts).toMatchObject({ originalSg: 1.092, wasMustAltered: false });
});

test('sugar during fermentation is reported and leaves the original SG', () => {
  const facts = deriveFacts({
    readings: buildReadings([9, 1.08], [7, 1.06], [5, 1.085]),
    additions: [buildSugar(6)],
  });

  expect(facts).toMatchObject({ originalSg: 1.08, wasMustAltered: true });
});

test('the free SO2 test counts only the sulfite logged after it', () => {
  const { freeSo2Test } = deriveFacts({
    labTests: [buildLabTest({ testedAt: getDaysAgo(2), freeSo2MgL: 10 })],
    additions: [buildSulfite({ addedAt: getDaysAgo(9) }), buildSulfite()],
  });

  expect(freeSo2Test).toMatchObject({ value: 10, addedSinceMgL: expect.closeTo(25, 0) });
});

test('an earlier dose counts at the volume that the batch had then', () => {
  const { sulfiteDoses } = deriveFacts({
    additions: [buildSulfite({ addedAt: getDaysAgo(9) }), buildSulfite()],
    operations: [buildOperation({ performedAt: getDaysAgo(5), volumeAfterL: 10 })],
  });

  expect(sumDosesMgL(sulfiteDoses, 10)).toBeCloseTo(576 / 23 + 576 / 10);
});

test.each([
  [{ ingredient: 'Sodium metabisulfite' }, 674],
  [{ ingredient: 'Campden tablet', category: null }, 576],
  [{ amount: 10, unit: 'ml' }, 576],
])('the sulfite addition %j holds %d mg of SO2', (overrides, massMg) => {
  expect(deriveFacts({ additions: [buildSulfite(overrides)] }).sulfiteDoses[0].massMg).toBeCloseTo(
    massMg,
  );
});

test('teaspoons are never converted to a mass', () => {
  expect(
    deriveFacts({ additions: [buildSulfite({ unit: 'tsp' })] }).sulfiteDoses[0].massMg,
  ).toBeNull();
});
