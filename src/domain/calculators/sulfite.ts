import { FLOAT_TOLERANCE } from '../numbers';
import type { MalolacticStatus } from './malolactic';

export const SULFITE_SALTS = ['potassium', 'sodium'] as const;
export type SulfiteSalt = (typeof SULFITE_SALTS)[number];

/** The mass fraction of SO2 in each metabisulfite. */
export const SO2_FRACTIONS: Record<SulfiteSalt, number> = { potassium: 0.576, sodium: 0.674 };
export const MOLECULAR_SO2_MGL = { red: 0.5, white: 0.8 } as const;
/** Free SO2 above this is perceptible. */
const MAX_FREE_SO2_MGL = 50;
/** A "10% solution" holds 100 g of powder per litre. */
export const SOLUTION_G_PER_ML = 0.1;

const SO2_PKA = 1.81;
const TOTAL_SO2_LIMITS_MGL = { red: 150, other: 200 };
const CRUSH_SO2_MGL = { standard: 50, beforeMalolactic: 30 };

/** Returns the free SO2 in mg/L that gives `molecularSo2MgL`, before the cap. */
export function calculateFreeSo2Target({
  ph,
  molecularSo2MgL,
}: {
  ph: number;
  molecularSo2MgL: number;
}): number {
  return molecularSo2MgL * (1 + 10 ** (ph - SO2_PKA));
}

export interface SulfiteInput {
  volumeL: number;
  salt: SulfiteSalt;
  tabletMassG: number;
  malolacticStatus: MalolacticStatus;
  isRedWine: boolean;
  /** The sum of the batch's earlier doses. */
  earlierSo2MgL: number;
}

interface SulfiteDose {
  status: 'dose';
  targetMgL: number;
  /** True when full protection would need more than MAX_FREE_SO2_MGL. */
  isCapped: boolean;
  powderG: number;
  tabletCount: number;
  solutionMl: number;
}

export type SulfiteResult =
  | SulfiteDose
  | { status: 'sulfiteAtTarget'; targetMgL: number; isCapped: boolean }
  | { status: 'totalSo2Exceeded'; totalMgL: number; limitMgL: number }
  | { status: 'sulfiteBeforeMalolacticEnd' };

/** Returns the dose that raises a fermented wine's free SO2 to the target for its pH. */
export function calculateSulfiteDose(
  input: SulfiteInput & { ph: number; molecularSo2MgL: number; freeSo2MgL: number },
): SulfiteResult {
  if (input.malolacticStatus === 'planned' || input.malolacticStatus === 'active') {
    return { status: 'sulfiteBeforeMalolacticEnd' };
  }
  return calculateDoseToTarget(input, input.freeSo2MgL, calculateFreeSo2Target(input));
}

/** Returns the fixed dose for unfermented must, less the earlier doses. */
export function calculateCrushSulfiteDose(input: SulfiteInput): SulfiteResult {
  if (input.malolacticStatus === 'active') return { status: 'sulfiteBeforeMalolacticEnd' };
  const targetMgL =
    input.malolacticStatus === 'planned' ? CRUSH_SO2_MGL.beforeMalolactic : CRUSH_SO2_MGL.standard;
  return calculateDoseToTarget(input, input.earlierSo2MgL, targetMgL);
}

function calculateDoseToTarget(
  { volumeL, salt, tabletMassG, isRedWine, earlierSo2MgL }: SulfiteInput,
  currentMgL: number,
  uncappedTargetMgL: number,
): SulfiteResult {
  const targetMgL = Math.min(uncappedTargetMgL, MAX_FREE_SO2_MGL);
  const isCapped = Math.round(uncappedTargetMgL) > MAX_FREE_SO2_MGL;
  // The target is displayed in whole mg/L, and no test kit resolves less.
  if (Math.round(currentMgL) >= Math.round(targetMgL)) {
    return { status: 'sulfiteAtTarget', targetMgL, isCapped };
  }

  const addedMgL = targetMgL - currentMgL;
  const totalMgL = earlierSo2MgL + addedMgL;
  const limitMgL = isRedWine ? TOTAL_SO2_LIMITS_MGL.red : TOTAL_SO2_LIMITS_MGL.other;
  if (totalMgL > limitMgL + FLOAT_TOLERANCE) {
    return { status: 'totalSo2Exceeded', totalMgL, limitMgL };
  }

  const powderG = (addedMgL * volumeL) / (1000 * SO2_FRACTIONS[salt]);
  return {
    status: 'dose',
    targetMgL,
    isCapped,
    powderG,
    tabletCount: powderG / tabletMassG,
    solutionMl: powderG / SOLUTION_G_PER_ML,
  };
}
