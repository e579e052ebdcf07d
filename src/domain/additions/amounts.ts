import { roundToDigits } from '../numbers';
import { AMOUNT_RANGE, clampToRange, type Range } from '../ranges';

const SIGNIFICANT_DIGIT_COUNT = 4;
const FRACTION_DIGIT_RANGE: Range = { min: 1, max: 6 };

/** Returns the number of fraction digits that shows `amount` with four significant digits. */
export function getAmountDigitCount(amount: number): number {
  const integerDigitCount = Math.floor(Math.log10(amount)) + 1;
  return clampToRange(SIGNIFICANT_DIGIT_COUNT - integerDigitCount, FRACTION_DIGIT_RANGE);
}

/** Widens AMOUNT_RANGE to include the displayed value of a calculated or restored `amount`. */
export function getAmountRange(amount: number | undefined): Range {
  const displayedAmount = amount && roundToDigits(amount, getAmountDigitCount(amount));
  if (!displayedAmount) return AMOUNT_RANGE;
  return {
    min: Math.min(AMOUNT_RANGE.min, displayedAmount),
    max: Math.max(AMOUNT_RANGE.max, displayedAmount),
  };
}
