import { SUGAR_VOLUME_L_PER_G, SWEETENER_BRIX, WATER_DENSITY_G_PER_L } from '../mixtures';
import { calculateSugarGL, MAX_BRIX, type Sweetener, type SweetenerResult } from './sugar';

/** Returns the volume that one gram of `sweetener` adds: its sugar and its water. */
function calculateVolumeLPerG(sweetener: Sweetener): number {
  const sugarFraction = SWEETENER_BRIX[sweetener] / 100;
  return sugarFraction * SUGAR_VOLUME_L_PER_G + (1 - sugarFraction) / WATER_DENSITY_G_PER_L;
}

/** Returns the mass of sweetener that raises the residual sugar to `targetSugarGL`. */
export function calculateSweetenerForSugarLevel({
  volumeL,
  currentSugarGL,
  targetSugarGL,
  sweetener,
}: {
  volumeL: number;
  currentSugarGL: number;
  targetSugarGL: number;
  sweetener: Sweetener;
}): SweetenerResult {
  if (targetSugarGL <= currentSugarGL) return { status: 'targetNotHigher' };
  if (targetSugarGL > calculateSugarGL(MAX_BRIX)) return { status: 'aboveMaxBrix' };

  const volumeLPerG = calculateVolumeLPerG(sweetener);
  const massG =
    (volumeL * (targetSugarGL - currentSugarGL)) /
    (SWEETENER_BRIX[sweetener] / 100 - volumeLPerG * targetSugarGL);
  return { status: 'dose', massG, finalVolumeL: volumeL + massG * volumeLPerG };
}

/** Scales `trialG` of sweetener in a sample of `trialMl` to the whole volume. */
export function scaleSweeteningTrial({
  volumeL,
  trialG,
  trialMl,
  sweetener,
}: {
  volumeL: number;
  trialG: number;
  trialMl: number;
  sweetener: Sweetener;
}): SweetenerResult {
  const massG = (trialG * volumeL * 1000) / trialMl;
  const finalVolumeL = volumeL + massG * calculateVolumeLPerG(sweetener);
  const addedSugarGL = calculateAddedSugarGL({ massG, finalVolumeL, sweetener });
  if (addedSugarGL > calculateSugarGL(MAX_BRIX)) return { status: 'aboveMaxBrix' };
  return { status: 'dose', massG, finalVolumeL };
}

export function calculateAddedSugarGL({
  massG,
  finalVolumeL,
  sweetener,
}: {
  massG: number;
  finalVolumeL: number;
  sweetener: Sweetener;
}): number {
  return (massG * SWEETENER_BRIX[sweetener]) / 100 / finalVolumeL;
}
