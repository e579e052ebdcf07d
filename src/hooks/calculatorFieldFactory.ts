import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { BatchFacts } from '../domain/calculators/batchFacts';
import {
  HYDROMETER_BRIX_RANGE,
  MASS_RANGE,
  type CalculatorInputs,
  type InputName,
} from '../domain/calculators/inputs';
import { SAMPLE_TEMP_C_RANGE } from '../domain/calculators/temperatureCorrection';
import type { FieldTermId } from '../domain/contentIds';
import { convertBrixToSg } from '../domain/gravity';
import { roundToDigits } from '../domain/numbers';
import { clampToRange, SG_RANGE, VOLUME_RANGE, type Range } from '../domain/ranges';
import {
  convertFromCelsius,
  convertFromGrams,
  convertFromLitres,
  convertToCelsius,
  convertToGrams,
  convertToLitres,
  type GravityUnit,
  type MassUnit,
} from '../domain/units';
import type { FieldSchemas } from '../i18n/fieldSchemas';
import type { Formatter } from '../i18n/formatter';
import type { englishStrings } from '../i18n/en';

type UnitName = keyof typeof englishStrings.common.units;
type OptionName = keyof typeof englishStrings.calculators.options;

export interface CalculatorField<Value> {
  /** Converts the text, in the user's units, to the domain's units. */
  schema: z.ZodType<Value, string>;
  defaultText?: string;
  /** The selected batch's value. It replaces `defaultText`. */
  batchText?: string;
  unit?: string;
  termId?: FieldTermId;
  isSigned?: boolean;
  /** Makes the field a choice. */
  options?: { value: string; label: string }[];
  /** The batch decides the value, so the field is not shown. */
  isHidden?: boolean;
}

export type CalculatorFields = { [Name in InputName]: CalculatorField<CalculatorInputs[Name]> };

export interface CalculatorContext {
  t: TFunction;
  formatter: Formatter;
  /** Null when no batch is selected. */
  facts: BatchFacts | null;
}

type BatchValue = number | null | undefined;

interface NumberOptions {
  range: Range;
  unit?: UnitName;
  termId?: FieldTermId;
  defaultValue?: number;
  batchValue?: BatchValue;
  /** The fraction digits of `batchValue`. Defaults to 1. */
  digitCount?: number;
}

interface FieldFactory {
  createNumber(options: NumberOptions): CalculatorField<number>;
  createOptionalNumber(options: NumberOptions): CalculatorField<number | null>;
  createVolume(batchVolumeL?: BatchValue): CalculatorField<number>;
  createMass(unit: MassUnit, batchMassG?: BatchValue): CalculatorField<number>;
  createTemperature(batchTempC: BatchValue): CalculatorField<number>;
  /** Takes `unit`, by default the user's, and gives SG. */
  createGravity(batchSg?: BatchValue, unit?: GravityUnit): CalculatorField<number>;
  /** The first of `values` is the default. */
  createChoice<Value extends OptionName>(
    values: readonly Value[],
    batchValue?: Value,
  ): CalculatorField<Value>;
}

export function createFieldFactory(
  { t, formatter }: CalculatorContext,
  schemas: FieldSchemas,
): FieldFactory {
  const { volumeUnit, tempUnit, gravityUnit } = formatter.units;

  function describeNumber({
    unit,
    termId,
    defaultValue,
    batchValue,
    digitCount = 1,
  }: NumberOptions) {
    return {
      unit: unit && t(`common.units.${unit}`),
      termId,
      defaultText: mapKnown(defaultValue, value => formatter.formatNumber(value, 2)),
      batchText: mapKnown(batchValue, value => formatter.formatNumber(value, digitCount)),
    };
  }

  function createNumber(options: NumberOptions): CalculatorField<number> {
    const field = describeNumber(options);
    const schema = schemas.createNumber({ range: options.range, unit: field.unit });
    return { ...field, schema, isSigned: options.range.min < 0 };
  }

  /** `options.range` is in the user's unit, and `options.batchValue` in the domain's. */
  function createConverted(
    options: NumberOptions,
    convertToDomain: (value: number) => number,
    convertFromDomain: (value: number) => number,
  ): CalculatorField<number> {
    const { batchValue, digitCount = 1 } = options;
    const shownValue = mapKnown(batchValue, value =>
      roundToDigits(convertFromDomain(value), digitCount),
    );
    const field = createNumber({ ...options, batchValue: shownValue });
    // An unedited field gives the stored value: 22.5 L shown as 5.94 US gal still fills 30 bottles.
    const schema = field.schema.transform(value =>
      value === shownValue && typeof batchValue === 'number' ? batchValue : convertToDomain(value),
    );
    return { ...field, schema };
  }

  return {
    createNumber,
    createOptionalNumber: options => {
      const field = describeNumber(options);
      const schema = schemas.createOptionalNumber({ range: options.range, unit: field.unit });
      return { ...field, schema };
    },
    createVolume: batchValue =>
      createConverted(
        { range: VOLUME_RANGE, unit: volumeUnit, batchValue, digitCount: 2 },
        volume => convertToLitres(volume, volumeUnit),
        litres => convertFromLitres(litres, volumeUnit),
      ),
    createMass: (unit, batchValue) =>
      createConverted(
        { range: MASS_RANGE, unit, batchValue, digitCount: 2 },
        mass => convertToGrams(mass, unit),
        grams => convertFromGrams(grams, unit),
      ),
    createTemperature: batchValue => {
      const convertToUnit = (tempC: number): number => convertFromCelsius(tempC, tempUnit);
      const { min, max } = SAMPLE_TEMP_C_RANGE;
      return createConverted(
        { range: { min: convertToUnit(min), max: convertToUnit(max) }, unit: tempUnit, batchValue },
        temperature => convertToCelsius(temperature, tempUnit),
        convertToUnit,
      );
    },
    createGravity: (batchSg, unit = gravityUnit) => {
      const brixField = createNumber({ range: HYDROMETER_BRIX_RANGE, unit: 'brix' });
      return {
        schema:
          unit === 'sg'
            ? schemas.sg
            : brixField.schema.transform(brix => clampToRange(convertBrixToSg(brix), SG_RANGE)),
        batchText: mapKnown(batchSg, sg => formatter.formatGravityValue(sg, unit)),
        unit: t(`common.units.${unit}`),
        termId: unit,
        isSigned: unit === 'brix',
      };
    },
    createChoice: (values, batchValue) => ({
      schema: z.string().pipe(z.literal(values)),
      defaultText: values[0],
      batchText: batchValue,
      options: values.map(value => ({ value, label: t(`calculators.options.${value}`) })),
    }),
  };
}

/** Returns undefined when `value` is null or undefined. */
export function mapKnown<Result>(
  value: BatchValue,
  transform: (value: number) => Result,
): Result | undefined {
  return typeof value === 'number' ? transform(value) : undefined;
}
