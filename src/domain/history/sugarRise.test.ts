import { buildAddition, buildHistory, buildReadings, getDaysAgo } from '../../../test/factories';
import { buildNoisyLog } from '../../../test/noisyLog';
import { findUnexplainedRise } from './sugarRise';

test('a rise of 0.003 with nothing logged is reported', () => {
  const readings = buildReadings([9, 1.09], [5, 1.01], [2, 1.013]);
  expect(findUnexplainedRise(buildHistory({ readings }))).toMatchObject({
    before: { sg: 1.01 },
    after: { sg: 1.013 },
  });
});

test('a rise of 0.002 is not reported', () => {
  expect(
    findUnexplainedRise(buildHistory({ readings: buildReadings([5, 1.01], [2, 1.012]) })),
  ).toBeNull();
});

test('logged sugar explains a rise', () => {
  const additions = [buildAddition({ category: 'sugar', addedAt: getDaysAgo(3) })];
  expect(
    findUnexplainedRise(
      buildHistory({ readings: buildReadings([9, 1.09], [5, 1.01], [2, 1.03]), additions }),
    ),
  ).toBeNull();
});

test("a logger's noise is not reported", () => {
  expect(
    findUnexplainedRise(buildHistory({ readings: buildNoisyLog([1.02, 1.005, 1.002, 1.002]) })),
  ).toBeNull();
});
