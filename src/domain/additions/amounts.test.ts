import { formatDecimal } from '../numbers';
import { AMOUNT_RANGE } from '../ranges';
import { getAmountDigitCount, getAmountRange } from './amounts';

test.each([
  [0.12, '0.12'],
  [0.0123456, '0.01235'],
  [1.23456, '1.235'],
  [1234.56, '1234.6'],
  [1500, '1500'],
])('the amount %d is displayed as %s', (amount, expectedText) => {
  expect(formatDecimal(amount, getAmountDigitCount(amount), '.')).toBe(expectedText);
});

test('a form without an initial amount uses AMOUNT_RANGE', () => {
  expect(getAmountRange(undefined)).toEqual(AMOUNT_RANGE);
});

test('the range includes the displayed value of an initial amount below the minimum', () => {
  expect(getAmountRange(0.0004123).min).toBe(0.000412);
});
