import { convertSgToBrix } from '../gravity';

export const NUTRIENTS = ['fermaidO', 'fermaidK', 'dap'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const NITROGEN_NEEDS = ['low', 'medium', 'high'] as const;
export type NitrogenNeed = (typeof NITROGEN_NEEDS)[number];

const MAX_ABV_FOR_DAP = 9;

const YAN_MGL_PER_BRIX: Record<NitrogenNeed, number> = { low: 7.5, medium: 9, high: 12.5 };

/** `dapFraction` for Fermaid K is an upper bound: all of its nitrogen is counted as DAP. */
const PRODUCTS: Record<Nutrient, { yanMgPerG: number; maxGL: number; dapFraction: number }> = {
  fermaidO: { yanMgPerG: 40, maxGL: 0.4, dapFraction: 0 },
  fermaidK: { yanMgPerG: 100, maxGL: 0.25, dapFraction: 100 / 210 },
  dap: { yanMgPerG: 210, maxGL: 0.96, dapFraction: 1 },
};

/** A remainder below this share of the total is the rounding of the logged doses. */
const NEGLIGIBLE_SHARE = 0.02;

interface NutrientInput {
  volumeL: number;
  originalSg: number;
  nutrient: Nutrient;
  nitrogenNeed: NitrogenNeed;
  /** Null selects the label rate. */
  mustYanMgL: number | null;
  /** The alcohol so far. */
  abvPercent: number;
  /** Grams per litre that the batch has already received. */
  earlierGL: Partial<Record<Nutrient, number>>;
}

type NutrientResult =
  | {
      status: 'dose';
      /** The next of two equal doses, or what remains of `totalG`. */
      doseG: number;
      totalG: number;
      targetYanMgL: number;
      /** The nitrogen that the limit leaves missing, or null when `mustYanMgL` is null. */
      deficitMgL: number | null;
    }
  | { status: 'yanRequired' | 'yanAtTarget' | 'nutrientComplete' | 'tooLateForDap' };

export function calculateNutrientDose(input: NutrientInput): NutrientResult {
  const { volumeL, nutrient, mustYanMgL, earlierGL } = input;
  const { yanMgPerG, dapFraction } = PRODUCTS[nutrient];
  if (dapFraction > 0 && input.abvPercent > MAX_ABV_FOR_DAP) return { status: 'tooLateForDap' };
  // The limit for DAP is a legal maximum, not a rate to dose at.
  if (nutrient === 'dap' && mustYanMgL === null) return { status: 'yanRequired' };

  const targetYanMgL =
    Math.max(0, convertSgToBrix(input.originalSg)) * YAN_MGL_PER_BRIX[input.nitrogenNeed];
  const missingYanMgL = targetYanMgL - (mustYanMgL ?? 0) - sumOtherProducts(input, 'yanMgPerG');
  if (missingYanMgL <= 0) return { status: 'yanAtTarget' };

  const totalGL = Math.min(missingYanMgL / yanMgPerG, calculateLimitGL(input));
  const remainingGL = totalGL - (earlierGL[nutrient] ?? 0);
  if (remainingGL <= totalGL * NEGLIGIBLE_SHARE) return { status: 'nutrientComplete' };

  return {
    status: 'dose',
    doseG: Math.min(totalGL / 2, remainingGL) * volumeL,
    totalG: totalGL * volumeL,
    targetYanMgL,
    deficitMgL: mustYanMgL === null ? null : Math.max(0, missingYanMgL - totalGL * yanMgPerG),
  };
}

/** Returns the product's own limit, lowered by the DAP that other products have contributed. */
function calculateLimitGL(input: NutrientInput): number {
  const { maxGL, dapFraction } = PRODUCTS[input.nutrient];
  if (dapFraction === 0) return maxGL;
  const remainingDapGL = Math.max(0, PRODUCTS.dap.maxGL - sumOtherProducts(input, 'dapFraction'));
  return Math.min(maxGL, remainingDapGL / dapFraction);
}

function sumOtherProducts(
  { nutrient, earlierGL }: NutrientInput,
  content: 'yanMgPerG' | 'dapFraction',
): number {
  return NUTRIENTS.filter(other => other !== nutrient).reduce(
    (total, other) => total + (earlierGL[other] ?? 0) * PRODUCTS[other][content],
    0,
  );
}
