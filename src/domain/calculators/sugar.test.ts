import { convertBrixToSg } from '../gravity';
import { calculateDilution, calculateSweetenerDose } from './sugar';

test.each([
  [1.05, 'targetNotHigher'],
  [convertBrixToSg(40), 'dose'],
  [1.18, 'aboveMaxBrix'],
])('sweetening from 1.050 to %d has the status %s', (targetSg, status) => {
  expect(
    calculateSweetenerDose({ volumeL: 5, currentSg: 1.05, targetSg, sweetener: 'honey' }).status,
  ).toBe(status);
});

test.each([
  [1.1, 'targetNotLower'],
  [1.001, 'dose'],
  [1, 'targetNotAboveWater'],
])('dilution from 1.100 to %d has the status %s', (targetSg, status) => {
  expect(calculateDilution({ volumeL: 5, currentSg: 1.1, targetSg }).status).toBe(status);
});
