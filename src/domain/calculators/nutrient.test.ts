import { convertBrixToSg } from '../gravity';
import { calculateNutrientDose } from './nutrient';

/** The nitrogen target is 180 mg/L. */
const MUST = {
  volumeL: 10,
  originalSg: convertBrixToSg(24),
  nutrient: 'dap',
  nitrogenNeed: 'low',
  mustYanMgL: 75,
  abvPercent: 0,
  earlierGL: {},
};

const calculateDose = overrides => calculateNutrientDose({ ...MUST, ...overrides });

test('splits the missing nitrogen into two equal doses', () => {
  expect(calculateDose()).toMatchObject({
    totalG: expect.closeTo(5, 1),
    doseG: expect.closeTo(2.5, 1),
  });
});

test('stops at the label rate and reports the deficit', () => {
  expect(calculateDose({ nutrient: 'fermaidK' })).toMatchObject({
    totalG: 2.5,
    deficitMgL: expect.closeTo(80, 0),
  });
});

test('uses the label rate when YAN is unknown', () => {
  expect(calculateDose({ nutrient: 'fermaidO', mustYanMgL: null })).toMatchObject({
    totalG: 4,
    deficitMgL: null,
  });
});

test('counts the nitrogen of other products', () => {
  expect(calculateDose({ earlierGL: { fermaidK: 0.21 } }).totalG).toBeCloseTo(4, 1);
});

test('counts Fermaid K toward the DAP limit', () => {
  const result = calculateDose({
    nitrogenNeed: 'high',
    mustYanMgL: 0,
    earlierGL: { fermaidK: 0.21 },
  });

  expect(result.totalG).toBeCloseTo(8.6);
});

test.each([
  [{ mustYanMgL: null }, 'yanRequired'],
  [{ mustYanMgL: 200 }, 'yanAtTarget'],
  [{ earlierGL: { dap: 0.5 } }, 'nutrientComplete'],
  [{ abvPercent: 9.1 }, 'tooLateForDap'],
  [{ abvPercent: 9.1, nutrient: 'fermaidK' }, 'tooLateForDap'],
  [{ abvPercent: 9.1, nutrient: 'fermaidO' }, 'dose'],
])('%j has the status %s', (overrides, status) => {
  expect(calculateDose(overrides).status).toBe(status);
});
