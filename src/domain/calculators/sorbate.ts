import { FLOAT_TOLERANCE } from '../numbers';
import { isInRange, type Range } from '../ranges';
import type { MalolacticStatus } from './malolactic';

/** The mass fraction of sorbic acid in potassium sorbate. */
export const SORBIC_ACID_FRACTION = 0.746;
const MAX_SORBIC_ACID_MGL = 200;
export const PERCEPTIBLE_SORBIC_ACID_MGL = 135;

const MIN_SORBIC_ACID_MGL = 50;
const HIGH_PH = 3.3;
const HIGH_PH_FACTOR = 1.35;
const TABULATED_ABV_RANGE: Range = { min: 10, max: 14 };
const MAX_TABULATED_PH = 3.5;

type SorbateResult =
  | {
      status: 'dose';
      massG: number;
      sorbicAcidMgL: number;
      /** True when the wine would need more than MAX_SORBIC_ACID_MGL. */
      isCapped: boolean;
      /** False when the ABV or the pH lies outside the published table. */
      isTabulated: boolean;
    }
  | { status: 'sorbateWithMalolactic' | 'sorbateAfterMalolactic' | 'sorbateAtTarget' };

/** Returns the potassium sorbate that brings the wine to its sorbic acid target. */
export function calculateSorbateDose({
  volumeL,
  abvPercent,
  ph,
  malolacticStatus,
  earlierSorbicAcidMgL,
}: {
  volumeL: number;
  abvPercent: number;
  /** An unknown pH counts as high. */
  ph: number | null;
  malolacticStatus: MalolacticStatus;
  /** The sum of the batch's earlier doses, which count toward the target. */
  earlierSorbicAcidMgL: number;
}): SorbateResult {
  if (malolacticStatus === 'complete') return { status: 'sorbateAfterMalolactic' };
  if (malolacticStatus !== 'none') return { status: 'sorbateWithMalolactic' };

  const phFactor = ph === null || ph > HIGH_PH ? HIGH_PH_FACTOR : 1;
  const uncappedMgL = Math.max(MIN_SORBIC_ACID_MGL, 400 - 25 * abvPercent) * phFactor;
  const sorbicAcidMgL = Math.min(uncappedMgL, MAX_SORBIC_ACID_MGL);
  const addedMgL = sorbicAcidMgL - earlierSorbicAcidMgL;
  // A logged dose is rounded, so it can fall short of the target by up to 1 mg/L.
  if (addedMgL <= 1) return { status: 'sorbateAtTarget' };

  return {
    status: 'dose',
    massG: (addedMgL * volumeL) / (1000 * SORBIC_ACID_FRACTION),
    sorbicAcidMgL,
    isCapped: uncappedMgL > MAX_SORBIC_ACID_MGL + FLOAT_TOLERANCE,
    isTabulated:
      isInRange(abvPercent, TABULATED_ABV_RANGE) && (ph === null || ph <= MAX_TABULATED_PH),
  };
}
