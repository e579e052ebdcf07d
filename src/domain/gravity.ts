import { parseDecimalInput, roundToDigits } from './numbers';
import { isInRange, SG_RANGE } from './ranges';

/** Percent alcohol by volume for each 1.000 of SG fermented. */
export const ABV_PER_SG = 131.25;

export function convertBrixToSg(brix: number): number {
  return 1 + brix / (258.6 - (brix / 258.2) * 227.1);
}

export function convertSgToBrix(sg: number): number {
  return 143.254 * sg ** 3 - 648.67 * sg ** 2 + 1125.805 * sg - 620.389;
}

/** Returns percent ABV rounded to 0.1, or null unless `originalSg` is above `finalSg`. */
export function calculateAbv(originalSg: number, finalSg: number): number | null {
  return originalSg > finalSg ? roundToDigits((originalSg - finalSg) * ABV_PER_SG, 1) : null;
}

/**
 * Parses SG as a hydrometer shows it: `1.090`, `1,090` and `1090` are the same value.
 * Returns null for any text that is not an SG inside SG_RANGE.
 */
export function parseGravityInput(text: string): number | null {
  const input = parseDecimalInput(text.replace(',', '.'), '.');
  if (input.status !== 'valid') return null;
  const sg =
    input.value >= SG_RANGE.min * 1000 ? roundToDigits(input.value / 1000, 8) : input.value;
  return isInRange(sg, SG_RANGE) ? sg : null;
}

/** Returns the SG at which one third of the sugar has fermented. */
export function calculateOneThirdBreakSg(originalSg: number): number {
  return originalSg - (originalSg - 1) / 3;
}

/** Estimates SG from a refractometer's Brix during fermentation, to about ±0.005. */
export function correctRefractometerBrix({
  originalBrix,
  currentBrix,
}: {
  originalBrix: number;
  currentBrix: number;
}): number {
  return (
    convertBrixToSg(originalBrix) -
    0.00574 * (originalBrix - currentBrix) -
    3.344e-5 * (originalBrix ** 2 - currentBrix ** 2) -
    8.6e-8 * (originalBrix ** 3 - currentBrix ** 3)
  );
}

/** Returns `fromSg − toSg` without floating-point error, for comparison with a threshold. */
export function calculateSgDrop(fromSg: number, toSg: number): number {
  return roundToDigits(fromSg - toSg, 8);
}
