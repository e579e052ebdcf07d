export type DecimalSeparator = '.' | ',';

export type DecimalInput =
  { status: 'valid'; value: number } | { status: 'empty' | 'invalid' | 'ambiguous' };

const DECIMAL_PATTERN = /^([+-]?)(\d*)(?:([.,])(\d*))?$/;

/** Absorbs floating-point error, so that an exact tie such as 11.55 rounds up. */
export const FLOAT_TOLERANCE = 1e-9;

/**
 * Parses typed text with either decimal separator. The separator that is not `decimalSeparator`
 * is ambiguous where it could also group thousands, as in `1,500`.
 */
export function parseDecimalInput(text: string, decimalSeparator: string): DecimalInput {
  const normalizedText = text.trim().replace('−', '-');
  if (normalizedText === '') return { status: 'empty' };

  const [, sign, integerDigits = '', separator, fractionDigits = ''] =
    DECIMAL_PATTERN.exec(normalizedText) ?? [];
  if (integerDigits === '' && fractionDigits === '') return { status: 'invalid' };

  const couldGroupThousands = /^[1-9]\d{0,2}$/.test(integerDigits) && fractionDigits.length === 3;
  if (separator !== decimalSeparator && couldGroupThousands) return { status: 'ambiguous' };

  const value = Number(`${sign}${integerDigits}.${fractionDigits}`);
  if (!Number.isFinite(value)) return { status: 'invalid' };
  // Adding 0 turns negative zero into zero.
  return { status: 'valid', value: value + 0 };
}

/** Rounds to `digitCount` fraction digits. Ties round up, and the result is never negative zero. */
export function roundToDigits(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  return Math.round(value * factor + FLOAT_TOLERANCE) / factor + 0;
}

/** Formats with exactly `digitCount` fraction digits and no grouping. */
export function formatFixed(
  value: number,
  digitCount: number,
  decimalSeparator: DecimalSeparator,
): string {
  return localizeNumber(roundToDigits(value, digitCount).toFixed(digitCount), decimalSeparator);
}

/** Formats with at most `maxDigitCount` fraction digits and no grouping. */
export function formatDecimal(
  value: number,
  maxDigitCount: number,
  decimalSeparator: DecimalSeparator,
): string {
  return localizeNumber(String(roundToDigits(value, maxDigitCount)), decimalSeparator);
}

function localizeNumber(text: string, decimalSeparator: DecimalSeparator): string {
  return text.replace('.', decimalSeparator).replace('-', '−');
}
