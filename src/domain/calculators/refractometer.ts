import { correctRefractometerBrix } from '../gravity';
import { isInRange, SG_RANGE } from '../ranges';

type RefractometerResult =
  | { status: 'estimate'; sg: number }
  | { status: 'mustAltered' | 'aboveOriginalBrix' | 'implausibleSg' };

export function estimateSgFromRefractometer({
  originalBrix,
  currentBrix,
  wasMustAltered,
}: {
  originalBrix: number;
  currentBrix: number;
  /** True when sugar, water or spirit went in after `originalBrix` was measured. */
  wasMustAltered: boolean;
}): RefractometerResult {
  if (wasMustAltered) return { status: 'mustAltered' };
  if (currentBrix > originalBrix) return { status: 'aboveOriginalBrix' };
  const sg = correctRefractometerBrix({ originalBrix, currentBrix });
  return isInRange(sg, SG_RANGE) ? { status: 'estimate', sg } : { status: 'implausibleSg' };
}
