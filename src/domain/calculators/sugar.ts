import { ABV_PER_SG, convertBrixToSg, convertSgToBrix } from '../gravity';
import {
  calculateSolutionVolumeL,
  createSolution,
  mixSolutions,
  SWEETENER_BRIX,
  WATER_DENSITY_G_PER_L,
} from '../mixtures';
import { roundToDigits } from '../numbers';

export const SWEETENERS = ['sugar', 'honey'] as const;
export type Sweetener = (typeof SWEETENERS)[number];

export const MAX_BRIX = 40;
/** The SG at which potential alcohol assumes that fermentation ends. */
const TYPICAL_FINAL_SG = 0.995;

/** Compares at the displayed precision, because 40 Brix converts to SG and back as 40.04. */
export function isAboveMaxBrix(brix: number): boolean {
  return roundToDigits(brix, 1) > MAX_BRIX;
}

export function calculateBrixAfterSugar({
  mustG,
  mustBrix,
  sugarG,
}: {
  mustG: number;
  mustBrix: number;
  sugarG: number;
}): number {
  const sugar = { massG: sugarG, brix: SWEETENER_BRIX.sugar };
  return mixSolutions({ massG: mustG, brix: mustBrix }, sugar).brix;
}

export function calculateBrixFromWeights({
  sugarG,
  waterG,
}: {
  sugarG: number;
  waterG: number;
}): number {
  return calculateBrixAfterSugar({ mustG: waterG, mustBrix: 0, sugarG });
}

export function calculateSugarGL(brix: number): number {
  return Math.max(0, (WATER_DENSITY_G_PER_L * convertBrixToSg(brix) * brix) / 100);
}

/** Returns the percent ABV of a must at `sg` once it has fermented dry. */
export function calculatePotentialAbv(sg: number): number {
  return Math.max(0, (sg - TYPICAL_FINAL_SG) * ABV_PER_SG);
}

interface GravityChange {
  volumeL: number;
  currentSg: number;
  targetSg: number;
}

export type SweetenerResult =
  | { status: 'dose'; massG: number; finalVolumeL: number }
  | { status: 'targetNotHigher' | 'aboveMaxBrix' };

/** Returns the mass of sweetener that raises the gravity to `targetSg`. */
export function calculateSweetenerDose({
  volumeL,
  currentSg,
  targetSg,
  sweetener,
}: GravityChange & { sweetener: Sweetener }): SweetenerResult {
  const targetBrix = convertSgToBrix(targetSg);
  if (targetSg <= currentSg) return { status: 'targetNotHigher' };
  if (isAboveMaxBrix(targetBrix)) return { status: 'aboveMaxBrix' };

  const must = createSolution(volumeL, currentSg);
  const massG = (must.massG * (targetBrix - must.brix)) / (SWEETENER_BRIX[sweetener] - targetBrix);
  const finalVolumeL = calculateSolutionVolumeL({ massG: must.massG + massG, brix: targetBrix });
  return { status: 'dose', massG, finalVolumeL };
}

type DilutionResult =
  | { status: 'dose'; waterL: number; finalVolumeL: number }
  | { status: 'targetNotLower' | 'targetNotAboveWater' | 'aboveMaxBrix' };

/** Returns the volume of water that lowers the gravity to `targetSg`. */
export function calculateDilution({ volumeL, currentSg, targetSg }: GravityChange): DilutionResult {
  const targetBrix = convertSgToBrix(targetSg);
  if (targetSg >= currentSg) return { status: 'targetNotLower' };
  if (roundToDigits(targetBrix, 1) <= 0) return { status: 'targetNotAboveWater' };
  if (isAboveMaxBrix(targetBrix)) return { status: 'aboveMaxBrix' };

  const must = createSolution(volumeL, currentSg);
  const waterG = (must.massG * (must.brix - targetBrix)) / targetBrix;
  const finalVolumeL = calculateSolutionVolumeL({ massG: must.massG + waterG, brix: targetBrix });
  return { status: 'dose', waterL: waterG / WATER_DENSITY_G_PER_L, finalVolumeL };
}
