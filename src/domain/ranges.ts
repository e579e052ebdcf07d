/** Inclusive bounds. Record schemas, forms and calculators share them. */
export interface Range {
  min: number;
  max: number;
}

export const SG_RANGE: Range = { min: 0.98, max: 1.2 };
/** The hydrometer Brix values whose SG lies inside SG_RANGE. */
export const BRIX_RANGE: Range = { min: -5.2, max: 43.9 };
export const PH_RANGE: Range = { min: 2.5, max: 4.5 };
export const TEMPERATURE_C_RANGE: Range = { min: -20, max: 60 };
export const TA_GL_RANGE: Range = { min: 0, max: 50 };
export const FREE_SO2_MGL_RANGE: Range = { min: 0, max: 500 };
export const VOLUME_RANGE: Range = { min: 0.1, max: 100_000 };
export const AMOUNT_RANGE: Range = { min: 0.001, max: 1_000_000 };
export const SPIRIT_ABV_RANGE: Range = { min: 1, max: 100 };
export const SCORE_RANGE: Range = { min: 1, max: 5 };
export const BOTTLE_SIZE_ML_RANGE: Range = { min: 10, max: 30_000 };
export const BOTTLE_COUNT_RANGE: Range = { min: 1, max: 99_999 };
export const REPEAT_INTERVAL_DAYS_RANGE: Range = { min: 1, max: 365 };

export const BATCH_NAME_MAX_LENGTH = 60;
export const TASK_TITLE_MAX_LENGTH = 80;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}
