import { FLOAT_TOLERANCE } from '../numbers';

export const ACIDS = ['tartaric', 'malic', 'citric'] as const;
export type Acid = (typeof ACIDS)[number];

export const DEACIDIFIERS = ['potassiumBicarbonate', 'calciumCarbonate'] as const;
export type Deacidifier = (typeof DEACIDIFIERS)[number];

/** Grams per litre that move TA by 1 g/L as tartaric acid, and the largest permitted move. */
const AGENTS: Record<Acid | Deacidifier, { doseFactor: number; maxTaChangeGL: number }> = {
  tartaric: { doseFactor: 1, maxTaChangeGL: 4 },
  malic: { doseFactor: 0.893, maxTaChangeGL: 4 },
  // The limit is 1 g/L of citric acid itself.
  citric: { doseFactor: 0.853, maxTaChangeGL: 1.17 },
  potassiumBicarbonate: { doseFactor: 0.9, maxTaChangeGL: 2 },
  calciumCarbonate: { doseFactor: 0.667, maxTaChangeGL: 3 },
};

const MAX_TARGET_TA_GL = 9;
const MIN_TARGET_TA_GL = 5;
const MIN_PH_FOR_ACID = 3;

interface TaChange {
  volumeL: number;
  taGL: number;
  targetTaGL: number;
}

export type AcidResult =
  | { status: 'dose'; massG: number }
  /** `limitTaGL` is the furthest target that is within every limit. */
  | { status: 'taChangeTooLarge'; limitTaGL: number }
  | { status: 'taAtTarget' | 'targetTaTooHigh' | 'targetTaTooLow' | 'phTooLow' };

export function calculateAcidDose({
  volumeL,
  taGL,
  targetTaGL,
  acid,
  ph,
}: TaChange & { acid: Acid; ph: number | null }): AcidResult {
  const { doseFactor, maxTaChangeGL } = AGENTS[acid];
  const increaseGL = targetTaGL - taGL;
  if (increaseGL <= 0) return { status: 'taAtTarget' };
  if (ph !== null && ph < MIN_PH_FOR_ACID) return { status: 'phTooLow' };
  if (targetTaGL > MAX_TARGET_TA_GL) return { status: 'targetTaTooHigh' };
  if (increaseGL > maxTaChangeGL + FLOAT_TOLERANCE) {
    return { status: 'taChangeTooLarge', limitTaGL: taGL + maxTaChangeGL };
  }
  return { status: 'dose', massG: increaseGL * volumeL * doseFactor };
}

export function calculateDeacidifierDose({
  volumeL,
  taGL,
  targetTaGL,
  deacidifier,
}: TaChange & { deacidifier: Deacidifier }): AcidResult {
  const { doseFactor, maxTaChangeGL } = AGENTS[deacidifier];
  const decreaseGL = taGL - targetTaGL;
  if (decreaseGL <= 0) return { status: 'taAtTarget' };
  if (targetTaGL < MIN_TARGET_TA_GL) return { status: 'targetTaTooLow' };
  if (decreaseGL > maxTaChangeGL + FLOAT_TOLERANCE) {
    return { status: 'taChangeTooLarge', limitTaGL: taGL - maxTaChangeGL };
  }
  return { status: 'dose', massG: decreaseGL * volumeL * doseFactor };
}
