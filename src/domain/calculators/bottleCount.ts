import { FLOAT_TOLERANCE } from '../numbers';

interface BottleCountInput {
  volumeL: number;
  bottleSizeMl: number;
  /** The share of `volumeL` that stays behind with the lees. */
  lossPercent?: number;
}

/** Returns the number of full bottles and the volume that is left over. */
export function calculateBottleCount({
  volumeL,
  bottleSizeMl,
  lossPercent = 0,
}: BottleCountInput): {
  bottleCount: number;
  remainderMl: number;
} {
  const usableVolumeMl = volumeL * 1000 * (1 - lossPercent / 100);
  const bottleCount = Math.floor(usableVolumeMl / bottleSizeMl + FLOAT_TOLERANCE);
  return { bottleCount, remainderMl: Math.max(0, usableVolumeMl - bottleCount * bottleSizeMl) };
}
