import { z } from 'zod';
import type { Clock } from '../device/deviceServices';
import { countCalendarDays } from '../domain/dates';
import { parseGravityInput } from '../domain/gravity';
import {
  formatDecimal,
  formatFixed,
  parseDecimalInput,
  type DecimalSeparator,
} from '../domain/numbers';
import { isInRange, SG_RANGE, type Range } from '../domain/ranges';
import { i18n } from '.';

export interface NumberRule {
  range: Range;
  /** The unit symbol that the error message shows. */
  unit?: string;
  isInteger?: boolean;
}

/** Schemas that turn a form field's text into a value, with the error message that the user sees. */
export interface FieldSchemas {
  createNumber(rule: NumberRule): z.ZodType<number, string>;
  /** Empty text becomes null. */
  createOptionalNumber(rule: NumberRule): z.ZodType<number | null, string>;
  createRequiredText(emptyMessage: string, maxLength: number): z.ZodType<string, string>;
  /** Accepts SG as a hydrometer shows it, such as `1090`. */
  sg: z.ZodType<number, string>;
  /** Trims the text. Empty text becomes null. */
  optionalText: z.ZodType<string | null, string>;
  pastDate: z.ZodType<string, string>;
  pastDateTime: z.ZodType<string, string>;
}

type ParsedField<Value> = { value: Value } | { message: string };

export function createFieldSchemas(separator: DecimalSeparator, clock: Clock): FieldSchemas {
  const sgMessage = i18n.t('common.validation.range', {
    min: formatFixed(SG_RANGE.min, 3, separator),
    max: formatFixed(SG_RANGE.max, 3, separator),
  });

  return {
    createNumber: rule => createTextSchema(text => parseNumberField(text, rule, separator)),
    createOptionalNumber: rule =>
      createTextSchema<number | null>(text =>
        text.trim() === '' ? { value: null } : parseNumberField(text, rule, separator),
      ),
    createRequiredText: (emptyMessage, maxLength) =>
      z
        .string()
        .trim()
        .min(1, emptyMessage)
        .max(maxLength, i18n.t('common.validation.maxLength', { max: maxLength })),
    sg: createTextSchema<number>(text => {
      const sg = parseGravityInput(text);
      return sg === null ? { message: sgMessage } : { value: sg };
    }),
    optionalText: z.string().transform(text => text.trim() || null),
    pastDate: z
      .string()
      .refine(
        date => countCalendarDays(clock.getNow(), date) <= 0,
        i18n.t('common.validation.futureDate'),
      ),
    pastDateTime: z
      .string()
      .refine(dateTime => new Date(dateTime) <= clock.getNow(), i18n.t('common.validation.future')),
  };
}

function createTextSchema<Value>(
  parseText: (text: string) => ParsedField<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const field = parseText(text);
    if ('value' in field) return field.value;
    context.addIssue(field.message);
    return z.NEVER;
  });
}

function parseNumberField(
  text: string,
  { range, unit, isInteger = false }: NumberRule,
  separator: DecimalSeparator,
): ParsedField<number> {
  const input = parseDecimalInput(text, separator);
  if (input.status === 'ambiguous') return { message: describeAmbiguity(text, separator) };
  if (input.status === 'valid' && isInRange(input.value, range)) {
    if (!isInteger || Number.isInteger(input.value)) return { value: input.value };
  }

  const min = formatDecimal(range.min, 3, separator);
  const max = formatDecimal(range.max, 3, separator);
  if (isInteger) return { message: i18n.t('common.validation.wholeNumber', { min, max }) };
  if (unit) return { message: i18n.t('common.validation.rangeWithUnit', { min, max, unit }) };
  return { message: i18n.t('common.validation.range', { min, max }) };
}

function describeAmbiguity(text: string, separator: DecimalSeparator): string {
  const numberText = text.trim().replace('−', '-');
  return i18n.t('common.validation.ambiguous', {
    grouped: numberText.replace(/[.,]/, ''),
    decimal: formatDecimal(Number(numberText.replace(',', '.')), 3, separator),
  });
}
