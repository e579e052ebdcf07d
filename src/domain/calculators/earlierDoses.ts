import { inferCategory } from '../additions/ingredients';
import type { BatchHistory } from '../history/batchHistory';
import { getCurrentVolumeL } from '../history/cellarState';
import type { Addition, AdditionCategory } from '../records/addition';
import { convertToGrams } from '../units';
import type { Nutrient } from './nutrient';
import { SORBIC_ACID_FRACTION } from './sorbate';
import { SO2_FRACTIONS, SOLUTION_G_PER_ML } from './sulfite';

export interface EarlierDose {
  addedAt: string;
  /** The mass of the active substance, or null when the logged unit does not give one. */
  massMg: number | null;
  /** The batch's volume at `addedAt`, or null when none is recorded. */
  volumeL: number | null;
}

const NUTRIENT_PATTERNS: Record<Nutrient, RegExp> = {
  fermaidO: /fermaid.?o/i,
  fermaidK: /fermaid.?k/i,
  dap: /\bdap\b|diammonium/i,
};

/** Returns the doses as SO2. A liquid counts as a 10% solution. */
export function listSulfiteDoses(history: BatchHistory): EarlierDose[] {
  return findAdditions(history, 'sulfite').map(addition => {
    const salt = /sodium/i.test(addition.ingredient) ? 'sodium' : 'potassium';
    const powderG = getMassG(addition) ?? getDissolvedMassG(addition);
    return createDose(history, addition, powderG, SO2_FRACTIONS[salt]);
  });
}

/** Returns the doses as sorbic acid. */
export function listSorbateDoses(history: BatchHistory): EarlierDose[] {
  return findAdditions(history, 'sorbate').map(addition =>
    createDose(history, addition, getMassG(addition), SORBIC_ACID_FRACTION),
  );
}

export function listNutrientDoses(history: BatchHistory, nutrient: Nutrient): EarlierDose[] {
  return findAdditions(history, 'nutrient')
    .filter(({ ingredient }) => NUTRIENT_PATTERNS[nutrient].test(ingredient))
    .map(addition => createDose(history, addition, getMassG(addition), 1));
}

/** Sums the doses that have a mass. `fallbackVolumeL` applies where no volume is recorded. */
export function sumDosesMgL(doses: EarlierDose[], fallbackVolumeL: number): number {
  return doses.reduce(
    (total, { massMg, volumeL }) => total + (massMg ?? 0) / (volumeL ?? fallbackVolumeL),
    0,
  );
}

/** An addition from a version 1 backup has no category, so its name decides. */
export function findAdditions(
  { additions }: BatchHistory,
  ...categories: AdditionCategory[]
): Addition[] {
  return additions.filter(({ category, ingredient }) =>
    categories.includes(category ?? inferCategory(ingredient)),
  );
}

function createDose(
  history: BatchHistory,
  { addedAt }: Addition,
  productG: number | null,
  activeFraction: number,
): EarlierDose {
  return {
    addedAt,
    massMg: productG === null ? null : productG * activeFraction * 1000,
    volumeL: getCurrentVolumeL(history, addedAt),
  };
}

function getMassG({ amount, unit }: Addition): number | null {
  return unit === 'ml' || unit === 'L' || unit === 'tsp' ? null : convertToGrams(amount, unit);
}

function getDissolvedMassG({ amount, unit }: Addition): number | null {
  if (unit === 'ml') return amount * SOLUTION_G_PER_ML;
  return unit === 'L' ? amount * 1000 * SOLUTION_G_PER_ML : null;
}
