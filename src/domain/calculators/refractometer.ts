import { correctRefractometerBrix } from '../gravity';
import { isInRange, SG_RANGE } from '../ranges';

export type RefractometerResult =
  | { status: 'estimate'; sg: number }
  | { status: 'sugarAdded' | 'aboveOriginalBrix' | 'implausibleSg' };

export function estimateSgFromRefractometer({
  originalBrix,
  currentBrix,
  wasSugarAdded,
}: {
  originalBrix: number;
  currentBrix: number;
  /** True when sugar went in after `originalBrix` was measured. */
  wasSugarAdded: boolean;
}): RefractometerResult {
  if (wasSugarAdded) return { status: 'sugarAdded' };
  if (currentBrix > originalBrix) return { status: 'aboveOriginalBrix' };
  const sg = correctRefractometerBrix({ originalBrix, currentBrix });
  return isInRange(sg, SG_RANGE) ? { status: 'estimate', sg } : { status: 'implausibleSg' };
}
