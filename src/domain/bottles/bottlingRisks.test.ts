import {
  buildAddition,
  buildHistory,
  buildReading,
  buildReadings,
  getDaysAgo,
  NOW,
} from '../../../test/factories';
import { findBottlingRisks } from './bottlingRisks';

const SORBATE = buildAddition({ category: 'sorbate', addedAt: getDaysAgo(8) });
const SULFITE = buildAddition({ category: 'sulfite', addedAt: getDaysAgo(8) });

function findRisks(readings, additions = [], bottledAt = NOW) {
  return findBottlingRisks(buildHistory({ readings, additions }), bottledAt);
}

test('dry readings 7 days and 0.001 apart have no risk', () => {
  expect(findRisks(buildReadings([8, 0.999], [1, 0.998]))).toEqual([]);
});

test('a batch without readings lacks a hydrometer reading', () => {
  expect(findRisks([])).toEqual([{ kind: 'noHydrometerReading' }]);
});

test('refractometer readings do not count', () => {
  const readings = [8, 1].map(dayCount =>
    buildReading({ takenAt: getDaysAgo(dayCount), sg: 0.992, instrument: 'refractometer' }),
  );
  expect(findRisks(readings)).toEqual([{ kind: 'noHydrometerReading' }]);
});

test.each([
  ['6 days apart', buildReadings([7, 0.995], [1, 0.995])],
  ['0.002 apart', buildReadings([8, 0.997], [1, 0.995])],
  ['equal only before the wine was dry', buildReadings([30, 1.09], [20, 1.09], [1, 0.995])],
])('readings that are %s are not stable', (_description, readings) => {
  expect(findRisks(readings)).toEqual([{ kind: 'notStable' }]);
});

test.each([
  ['between', buildReadings([10, 0.995], [5, 0.998], [1, 0.995])],
  ['after', buildReadings([20, 0.995], [10, 0.995], [1, 0.993])],
])('a different dry reading %s a stable pair is no risk', (_position, readings) => {
  expect(findRisks(readings)).toEqual([]);
});

test('stable wine that was stabilized and then sweetened has no risk', () => {
  const sugar = buildAddition({ category: 'sugar', addedAt: getDaysAgo(2) });
  const readings = buildReadings([20, 0.995], [10, 0.995], [1, 1.01]);
  expect(findRisks(readings, [SORBATE, SULFITE, sugar])).toEqual([]);
});

test('a stable SG of 0.999 is not dry', () => {
  expect(findRisks(buildReadings([8, 0.999], [1, 0.999]))).toMatchObject([{ kind: 'notDry' }]);
});

test('sugar after a stable pair needs a new pair', () => {
  const sugar = buildAddition({ category: 'sugar', addedAt: getDaysAgo(2) });
  const readings = buildReadings([20, 0.992], [10, 0.992], [1, 0.997]);
  expect(findRisks(readings, [sugar])).toEqual([{ kind: 'notStable' }]);
});

test('stable sweet wine names the missing stabilizer', () => {
  expect(findRisks(buildReadings([8, 1.01], [1, 1.01]), [SULFITE])).toEqual([
    { kind: 'notDry', sg: 1.01, missingStabilizers: ['sorbate'] },
  ]);
});

test('stable sweet wine with sorbate and sulfite has no risk', () => {
  expect(findRisks(buildReadings([8, 1.01], [1, 1.01]), [SORBATE, SULFITE])).toEqual([]);
});

test('sorbate and sulfite do not replace stable readings', () => {
  expect(findRisks(buildReadings([1, 1.01]), [SORBATE, SULFITE])).toEqual([{ kind: 'notStable' }]);
});

test.each([
  ['a slow start', buildReadings([20, 1.09], [10, 1.09], [1, 1.05])],
  ['sweetening', buildReadings([30, 0.995], [20, 0.995], [10, 1.01], [1, 1.005])],
])('stabilized wine that fermented after %s is not stable', (_description, readings) => {
  expect(findRisks(readings, [SORBATE, SULFITE])).toEqual([{ kind: 'notStable' }]);
});

test('sugar after the latest dry reading is a risk', () => {
  const sugar = buildAddition({ category: 'sugar', addedAt: getDaysAgo(0) });
  expect(findRisks(buildReadings([8, 0.995], [1, 0.995]), [sugar])).toMatchObject([
    { kind: 'laterSugar', missingStabilizers: ['sorbate', 'sulfite'] },
  ]);
});

test('sugar before the dry readings is no risk', () => {
  const sugar = buildAddition({ category: 'sugar', addedAt: getDaysAgo(30) });
  expect(findRisks(buildReadings([8, 0.995], [1, 0.995]), [sugar])).toEqual([]);
});

test('a backdated bottling ignores later readings', () => {
  expect(findRisks(buildReadings([8, 0.995], [1, 0.995]), [], getDaysAgo(3))).toEqual([
    { kind: 'notStable' },
  ]);
});
