import { roundToDigits } from '../numbers';
import { convertFromGrams, convertToGrams, type MassUnit, type WeightUnit } from '../units';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_FRACTION_DIGIT_COUNT = 6;

export interface Quantity<Unit> {
  amount: number;
  unit: Unit;
}

/** Returns the number of fraction digits that shows three significant digits of a positive `amount`. */
export function countDoseDigits(amount: number): number {
  const roundedAmount = Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const digitCount = SIGNIFICANT_DIGIT_COUNT - 1 - Math.floor(Math.log10(roundedAmount));
  return Math.min(MAX_FRACTION_DIGIT_COUNT, Math.max(0, digitCount));
}

function roundDose(amount: number): number {
  return roundToDigits(amount, countDoseDigits(amount));
}

/** Picks the unit to weigh in. A mass under an ounce stays in grams, as fine scales show it. */
export function convertToWeighable(massG: number, weightUnit: WeightUnit): Quantity<MassUnit> {
  const units: MassUnit[] = weightUnit === 'oz' ? ['lb', 'oz'] : ['kg'];
  const unit = units.find(candidate => massG >= convertToGrams(1, candidate)) ?? 'g';
  return { amount: roundDose(convertFromGrams(massG, unit)), unit };
}

export function convertToMetricVolume(volumeL: number): Quantity<'ml' | 'L'> {
  return volumeL < 1
    ? { amount: roundDose(volumeL * 1000), unit: 'ml' }
    : { amount: roundDose(volumeL), unit: 'L' };
}

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** Formats to the nearest quarter, or eighth under one tablet. Returns null when that is zero. */
export function formatTabletCount(tabletCount: number): string | null {
  const eighthCount =
    tabletCount < 1 ? Math.round(tabletCount * 8) : Math.round(tabletCount * 4) * 2;
  if (eighthCount === 0) return null;
  const wholeCount = Math.floor(eighthCount / 8);
  return `${wholeCount || ''}${EIGHTHS[eighthCount % 8]}`;
}
