import { convertBrixToSg } from '../gravity';
import {
  calculateBlend,
  calculateSolutionVolumeL,
  createSolution,
  mixSolutions,
  SWEETENER_BRIX,
  WATER_DENSITY_G_PER_L,
  type Solution,
} from '../mixtures';
import type { Addition } from '../records/addition';
import { convertToGrams } from '../units';

export interface WineState {
  volumeL: number;
  sg: number;
  abvPercent: number;
}

const SYRUP_BRIX = 67;
const SPIRIT_DENSITY_G_PER_L = 950;
/** The fall in SG for each percent of added alcohol, at wine strength. */
const SG_PER_ADDED_ABV = 0.0012;

/** Returns the wine after mixing, or null when the addition's mass or strength is unknown. */
export function mixAddition(wine: WineState, addition: Addition): WineState | null {
  if (addition.category === 'spirit') return mixSpirit(wine, addition);

  const solution = convertToSolution(addition);
  if (!solution) return null;
  const mixture = mixSolutions(createSolution(wine.volumeL, wine.sg), solution);
  const volumeL = calculateSolutionVolumeL(mixture);
  return {
    volumeL,
    sg: convertBrixToSg(mixture.brix),
    abvPercent: (wine.abvPercent * wine.volumeL) / volumeL,
  };
}

function mixSpirit(wine: WineState, addition: Addition): WineState | null {
  const massG = calculateMassG(addition, SPIRIT_DENSITY_G_PER_L);
  if (massG === null || addition.abvPercent === null) return null;
  const spiritVolumeL = massG / SPIRIT_DENSITY_G_PER_L;
  const blendValues = (wineValue: number, spiritValue: number): number =>
    calculateBlend([
      { volumeL: wine.volumeL, value: wineValue },
      { volumeL: spiritVolumeL, value: spiritValue },
    ]);
  return {
    volumeL: wine.volumeL + spiritVolumeL,
    sg: blendValues(wine.sg, 1 - addition.abvPercent * SG_PER_ADDED_ABV),
    abvPercent: blendValues(wine.abvPercent, addition.abvPercent),
  };
}

function convertToSolution(addition: Addition): Solution | null {
  const brix = addition.category === 'water' ? 0 : getSweetenerBrix(addition.ingredient);
  const isLiquid = brix < SWEETENER_BRIX.sugar;
  const massG = calculateMassG(
    addition,
    isLiquid ? WATER_DENSITY_G_PER_L * convertBrixToSg(brix) : null,
  );
  return massG === null ? null : { massG, brix };
}

function getSweetenerBrix(ingredient: string): number {
  if (/honey/i.test(ingredient)) return SWEETENER_BRIX.honey;
  return /syrup|concentrate/i.test(ingredient) ? SYRUP_BRIX : SWEETENER_BRIX.sugar;
}

/** Returns null for teaspoons, and for a volume of something that has no `densityGPerL`. */
function calculateMassG({ amount, unit }: Addition, densityGPerL: number | null): number | null {
  if (unit === 'tsp') return null;
  if (unit !== 'ml' && unit !== 'L') return convertToGrams(amount, unit);
  return densityGPerL === null ? null : (unit === 'ml' ? amount / 1000 : amount) * densityGPerL;
}
