import {
  buildAddition,
  buildBatch,
  buildHistory,
  buildReadings,
  getDaysAgo,
} from '../../../test/factories';
import { deriveStage } from './stage';

function deriveStageOf(pairs, additions = []) {
  return deriveStage(buildHistory({ readings: buildReadings(...pairs), additions }));
}

test.each([
  ['no readings', [], 'fermenting'],
  [
    'dry readings 2 days apart',
    [
      [20, 1.09],
      [2, 1],
      [0, 0.998],
    ],
    'fermenting',
  ],
  [
    'dry readings 3 days apart',
    [
      [20, 1.09],
      [3, 1],
      [0, 0.998],
    ],
    'ageing',
  ],
  [
    '13 level days at 1.020',
    [
      [40, 1.11],
      [13, 1.02],
      [0, 1.019],
    ],
    'fermenting',
  ],
  [
    '14 level days at 1.020',
    [
      [40, 1.11],
      [14, 1.02],
      [7, 1.02],
      [0, 1.019],
    ],
    'ageing',
  ],
  [
    'a stall above 1.020',
    [
      [40, 1.11],
      [20, 1.03],
      [0, 1.03],
    ],
    'fermenting',
  ],
  [
    'sweetening after ageing',
    [
      [40, 1.09],
      [20, 0.996],
      [15, 0.995],
      [5, 1.01],
      [0, 1.008],
    ],
    'ageing',
  ],
  [
    'a fall of 0.003 after sweetening',
    [
      [40, 1.09],
      [20, 0.996],
      [15, 0.995],
      [5, 1.01],
      [0, 1.007],
    ],
    'fermenting',
  ],
  [
    'a second dry finish',
    [
      [60, 1.09],
      [50, 0.996],
      [45, 0.995],
      [30, 1.01],
      [10, 0.997],
      [0, 0.996],
    ],
    'ageing',
  ],
  [
    'a dry wine that keeps falling',
    [
      [30, 1.09],
      [20, 1],
      [15, 0.998],
      [0, 0.992],
    ],
    'ageing',
  ],
])('the stage with %s', (_description, pairs, expectedStage) => {
  expect(deriveStageOf(pairs)).toBe(expectedStage);
});

test.each(['sorbate', 'spirit'])('adding %s starts ageing', category => {
  expect(
    deriveStageOf(
      [
        [9, 1.09],
        [2, 1.04],
      ],
      [buildAddition({ category, addedAt: getDaysAgo(1) })],
    ),
  ).toBe('ageing');
});

test('a batch with a lot is bottled', () => {
  expect(deriveStage(buildHistory({ lotCount: 1 }))).toBe('bottled');
});

test('a finished batch is finished even with a lot', () => {
  expect(
    deriveStage(buildHistory({ batch: buildBatch({ status: 'finished' }), lotCount: 1 })),
  ).toBe('finished');
});

test('a step-fed mead that returns to the same SG is still fermenting', () => {
  const readings = buildReadings([30, 1.1], [15, 1.01], [14, 1.04], [0, 1.01]);
  const additions = [buildAddition({ category: 'sugar', addedAt: getDaysAgo(15, 11) })];
  expect(deriveStage(buildHistory({ readings, additions }))).toBe('fermenting');
});
