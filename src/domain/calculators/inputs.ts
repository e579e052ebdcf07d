import type { Range } from '../ranges';
import type { Acid, Deacidifier } from './acid';
import type { MalolacticStatus } from './malolactic';
import type { NitrogenNeed, Nutrient } from './nutrient';
import { MAX_BRIX, type Sweetener } from './sugar';
import type { SulfiteSalt } from './sulfite';

export const PROTECTION_LEVELS = ['red', 'white', 'custom'] as const;
export const SULFITE_TIMINGS = ['afterFermentation', 'crush'] as const;
export const SWEETENING_METHODS = ['gravity', 'sugarLevel', 'trial'] as const;
export const BLEND_METHODS = ['fortify', 'blend'] as const;

/** Every value that a calculator can ask for, in the units that the domain functions take. */
export interface CalculatorInputs {
  volumeL: number;
  brix: number;
  sg: number;
  mustG: number;
  mustBrix: number;
  sugarG: number;
  waterG: number;
  currentSg: number;
  targetSg: number;
  sweetener: Sweetener;
  taGL: number;
  targetTaGL: number;
  acid: Acid;
  deacidifier: Deacidifier;
  optionalPh: number | null;
  hydrometerSg: number;
  sampleTempC: number;
  originalBrix: number;
  currentBrix: number;
  originalSg: number;
  finalSg: number;
  mustYanMgL: number | null;
  nutrient: Nutrient;
  nitrogenNeed: NitrogenNeed;
  ph: number;
  freeSo2MgL: number | null;
  protectionLevel: (typeof PROTECTION_LEVELS)[number];
  molecularSo2MgL: number;
  sulfiteTiming: (typeof SULFITE_TIMINGS)[number];
  salt: SulfiteSalt;
  tabletMassG: number;
  malolacticStatus: MalolacticStatus;
  abvPercent: number;
  optionalAbvPercent: number | null;
  sweeteningMethod: (typeof SWEETENING_METHODS)[number];
  currentSugarGL: number;
  targetSugarGL: number;
  trialG: number;
  trialMl: number;
  blendMethod: (typeof BLEND_METHODS)[number];
  spiritAbvPercent: number;
  targetAbvPercent: number;
  optionalTaGL: number | null;
  secondVolumeL: number;
  secondAbvPercent: number;
  secondTaGL: number | null;
  bottleSizeMl: number;
  lossPercent: number;
}

export type InputName = keyof CalculatorInputs;
export type Inputs<Name extends InputName> = Pick<CalculatorInputs, Name>;

/** SG_RANGE as Brix, rounded outward so that every valid SG has a valid Brix. */
export const HYDROMETER_BRIX_RANGE: Range = { min: -5.3, max: 44 };
export const MUST_BRIX_RANGE: Range = { min: 0.1, max: MAX_BRIX };
export const MASS_RANGE: Range = { min: 0.01, max: 1_000_000 };
export const YAN_MGL_RANGE: Range = { min: 0, max: 600 };
export const MOLECULAR_SO2_MGL_RANGE: Range = { min: 0.1, max: 2 };
export const TABLET_MASS_G_RANGE: Range = { min: 0.1, max: 5 };
export const WINE_ABV_RANGE: Range = { min: 0, max: 30 };
export const SUGAR_GL_RANGE: Range = { min: 0, max: 470 };
export const TRIAL_G_RANGE: Range = { min: 0.01, max: 1000 };
export const TRIAL_ML_RANGE: Range = { min: 10, max: 5000 };
export const LOSS_PERCENT_RANGE: Range = { min: 0, max: 50 };
