import { calculateAcidDose, calculateDeacidifierDose } from './acid';

const MUST = { volumeL: 10, taGL: 4, targetTaGL: 6, acid: 'tartaric', ph: null };

test.each([
  ['tartaric', 8, 40],
  ['malic', 8, 35.72],
  ['citric', 5, 8.53],
])('%s acid raises 10 L from 4 to %d g/L with %d g', (acid, targetTaGL, massG) => {
  expect(calculateAcidDose({ ...MUST, acid, targetTaGL }).massG).toBeCloseTo(massG);
});

test.each([
  [{ targetTaGL: 8.1 }, { status: 'taChangeTooLarge', limitTaGL: 8 }],
  [{ acid: 'citric' }, { status: 'taChangeTooLarge', limitTaGL: 5.17 }],
  [{ taGL: 8, targetTaGL: 9.1 }, { status: 'targetTaTooHigh' }],
  [{ ph: 2.99 }, { status: 'phTooLow' }],
  [{ targetTaGL: 4 }, { status: 'taAtTarget' }],
])('acid for %j gives %j', (overrides, expected) => {
  expect(calculateAcidDose({ ...MUST, ...overrides })).toEqual(expected);
});

test.each([
  ['potassiumBicarbonate', 10, 8, 'dose'],
  ['potassiumBicarbonate', 10, 7.9, 'taChangeTooLarge'],
  ['calciumCarbonate', 10, 7, 'dose'],
  ['calciumCarbonate', 10, 6.9, 'taChangeTooLarge'],
  ['calciumCarbonate', 6, 4.9, 'targetTaTooLow'],
])('%s from %d to %d g/L has the status %s', (deacidifier, taGL, targetTaGL, status) => {
  expect(calculateDeacidifierDose({ volumeL: 10, deacidifier, taGL, targetTaGL }).status).toBe(
    status,
  );
});
