import { convertBrixToSg, convertSgToBrix } from './gravity';

/** At 20 °C. */
export const WATER_DENSITY_G_PER_L = 998.2;
/** The volume that dissolved sugar adds. */
export const SUGAR_VOLUME_L_PER_G = 0.00062;

/** Percent sugar by mass. */
export const SWEETENER_BRIX = { sugar: 100, honey: 80 } as const;

/** Juice, water or a sweetener. Pure sugar is 100 Brix and water is 0. */
export interface Solution {
  massG: number;
  brix: number;
}

export function createSolution(volumeL: number, sg: number): Solution {
  return { massG: volumeL * WATER_DENSITY_G_PER_L * sg, brix: convertSgToBrix(sg) };
}

export function mixSolutions(first: Solution, second: Solution): Solution {
  const massG = first.massG + second.massG;
  return { massG, brix: (first.massG * first.brix + second.massG * second.brix) / massG };
}

export function calculateSolutionVolumeL({ massG, brix }: Solution): number {
  return massG / (WATER_DENSITY_G_PER_L * convertBrixToSg(brix));
}

/** Returns the volume-weighted mean of a quantity that mixes linearly, such as ABV or TA. */
export function calculateBlend(parts: { volumeL: number; value: number }[]): number {
  const totalVolumeL = parts.reduce((total, part) => total + part.volumeL, 0);
  return parts.reduce((total, part) => total + part.volumeL * part.value, 0) / totalVolumeL;
}
