import { ACIDS, DEACIDIFIERS } from '../domain/calculators/acid';
import {
  BLEND_METHODS,
  HYDROMETER_BRIX_RANGE,
  LOSS_PERCENT_RANGE,
  MOLECULAR_SO2_MGL_RANGE,
  MUST_BRIX_RANGE,
  PROTECTION_LEVELS,
  SUGAR_GL_RANGE,
  SULFITE_TIMINGS,
  SWEETENING_METHODS,
  TABLET_MASS_G_RANGE,
  TRIAL_G_RANGE,
  TRIAL_ML_RANGE,
  WINE_ABV_RANGE,
  YAN_MGL_RANGE,
} from '../domain/calculators/inputs';
import { MALOLACTIC_STATUSES } from '../domain/calculators/malolactic';
import { NITROGEN_NEEDS, NUTRIENTS } from '../domain/calculators/nutrient';
import { SWEETENERS } from '../domain/calculators/sugar';
import { MOLECULAR_SO2_MGL, SULFITE_SALTS } from '../domain/calculators/sulfite';
import { convertSgToBrix } from '../domain/gravity';
import { createSolution } from '../domain/mixtures';
import {
  BOTTLE_SIZE_ML_RANGE,
  FREE_SO2_MGL_RANGE,
  PH_RANGE,
  SPIRIT_ABV_RANGE,
  TA_GL_RANGE,
} from '../domain/ranges';
import type { FieldSchemas } from '../i18n/fieldSchemas';
import {
  createFieldFactory,
  mapKnown,
  type CalculatorContext,
  type CalculatorFields,
} from './calculatorFieldFactory';

const PH = { range: PH_RANGE, termId: 'ph', digitCount: 2 } as const;
const TA = { range: TA_GL_RANGE, unit: 'gPerL', termId: 'ta', digitCount: 2 } as const;
const ABV = { range: WINE_ABV_RANGE, unit: 'percent', termId: 'abv' } as const;
const MUST_BRIX = { range: MUST_BRIX_RANGE, unit: 'brix', termId: 'brix' } as const;

/** Declares each input once: its range, its unit, its default and its value in the batch. */
export function createCalculatorFields(
  context: CalculatorContext,
  schemas: FieldSchemas,
): CalculatorFields {
  const {
    createChoice,
    createGravity,
    createMass,
    createNumber,
    createOptionalNumber,
    createTemperature,
    createVolume,
  } = createFieldFactory(context, schemas);
  const { facts } = context;
  const { weightUnit } = context.formatter.units;
  const style = facts?.batch.style;
  const reading = facts?.latestReading;
  const isRefractometer = reading?.instrument === 'refractometer';
  const must =
    facts?.volumeL && facts.currentSg ? createSolution(facts.volumeL, facts.currentSg) : null;
  const freeSo2Test = facts?.freeSo2Test;

  return {
    volumeL: createVolume(facts?.volumeL),
    brix: createNumber({
      ...MUST_BRIX,
      range: HYDROMETER_BRIX_RANGE,
      batchValue: mapKnown(reading?.sg, convertSgToBrix),
    }),
    sg: { ...createGravity(reading?.sg, 'sg'), unit: undefined },
    mustG: { ...createMass(weightUnit === 'g' ? 'kg' : 'lb', must?.massG), termId: 'must' },
    mustBrix: createNumber({
      ...MUST_BRIX,
      batchValue: mapKnown(facts?.currentSg, convertSgToBrix),
    }),
    sugarG: createMass(weightUnit),
    waterG: createMass(weightUnit),
    currentSg: createGravity(facts?.currentSg),
    targetSg: createGravity(),
    sweetener: createChoice(SWEETENERS, style === 'mead' ? 'honey' : undefined),

    taGL: createNumber({ ...TA, batchValue: facts?.taGL }),
    targetTaGL: createNumber(TA),
    acid: createChoice(ACIDS),
    deacidifier: createChoice(DEACIDIFIERS),
    optionalPh: createOptionalNumber({ ...PH, batchValue: facts?.ph }),

    hydrometerSg: createGravity(isRefractometer ? null : reading?.sg),
    sampleTempC: createTemperature(isRefractometer ? null : reading?.tempC),
    originalBrix: createNumber({
      ...MUST_BRIX,
      batchValue: mapKnown(facts?.originalSg, convertSgToBrix),
    }),
    currentBrix: createNumber({ ...MUST_BRIX, batchValue: reading?.measuredBrix }),
    originalSg: createGravity(facts?.originalSg),
    finalSg: createGravity(facts?.hasFermentationStarted ? reading?.sg : null),
    mustYanMgL: createOptionalNumber({
      range: YAN_MGL_RANGE,
      unit: 'mgPerL',
      termId: 'yan',
      batchValue: style === 'mead' ? 0 : null,
    }),
    nutrient: createChoice(NUTRIENTS),
    nitrogenNeed: createChoice(NITROGEN_NEEDS),

    ph: createNumber({ ...PH, batchValue: facts?.ph }),
    freeSo2MgL: createOptionalNumber({
      range: FREE_SO2_MGL_RANGE,
      unit: 'mgPerL',
      termId: 'free-so2',
      batchValue: freeSo2Test && freeSo2Test.value + freeSo2Test.addedSinceMgL,
    }),
    protectionLevel: createChoice(PROTECTION_LEVELS, style && (style === 'red' ? 'red' : 'white')),
    molecularSo2MgL: createNumber({
      range: MOLECULAR_SO2_MGL_RANGE,
      unit: 'mgPerL',
      termId: 'molecular-so2',
      defaultValue: MOLECULAR_SO2_MGL.white,
    }),
    sulfiteTiming: createChoice(SULFITE_TIMINGS),
    salt: createChoice(SULFITE_SALTS),
    tabletMassG: createNumber({ range: TABLET_MASS_G_RANGE, unit: 'g', defaultValue: 0.44 }),
    malolacticStatus: {
      ...createChoice(MALOLACTIC_STATUSES),
      termId: 'mlf',
      isHidden: facts !== null && facts.malolacticState !== 'none',
    },
    abvPercent: createNumber({ ...ABV, batchValue: facts?.abvPercent }),
    optionalAbvPercent: createOptionalNumber({ ...ABV, batchValue: facts?.abvPercent }),

    sweeteningMethod: createChoice(SWEETENING_METHODS),
    currentSugarGL: createNumber({ range: SUGAR_GL_RANGE, unit: 'gPerL', defaultValue: 0 }),
    targetSugarGL: createNumber({ range: SUGAR_GL_RANGE, unit: 'gPerL' }),
    trialG: createNumber({ range: TRIAL_G_RANGE, unit: 'g' }),
    trialMl: createNumber({ range: TRIAL_ML_RANGE, unit: 'ml', defaultValue: 100 }),

    blendMethod: createChoice(BLEND_METHODS),
    spiritAbvPercent: createNumber({ range: SPIRIT_ABV_RANGE, unit: 'percent', defaultValue: 40 }),
    targetAbvPercent: createNumber({ range: SPIRIT_ABV_RANGE, unit: 'percent' }),
    optionalTaGL: createOptionalNumber({ ...TA, batchValue: facts?.taGL }),
    secondVolumeL: createVolume(),
    secondAbvPercent: createNumber(ABV),
    secondTaGL: createOptionalNumber(TA),

    bottleSizeMl: createNumber({ range: BOTTLE_SIZE_ML_RANGE, unit: 'ml', defaultValue: 750 }),
    lossPercent: createNumber({ range: LOSS_PERCENT_RANGE, unit: 'percent', defaultValue: 0 }),
  };
}
