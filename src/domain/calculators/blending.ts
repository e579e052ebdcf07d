/** Returns a concentration, such as ABV or TA, after an addition that contains none of it. */
export function calculateDilutedValue(
  value: number,
  volumeL: number,
  finalVolumeL: number,
): number {
  return (value * volumeL) / finalVolumeL;
}

/**
 * Returns the volume to add so that the blend reaches `targetValue` (Pearson's square), or null
 * unless `targetValue` lies strictly between `baseValue` and `addedValue`.
 */
export function calculateBlendAdditionL({
  volumeL,
  baseValue,
  addedValue,
  targetValue,
}: {
  volumeL: number;
  baseValue: number;
  addedValue: number;
  targetValue: number;
}): number | null {
  const isBetween = (targetValue - baseValue) * (addedValue - targetValue) > 0;
  return isBetween ? (volumeL * (targetValue - baseValue)) / (addedValue - targetValue) : null;
}
