import { calculatePotentialAbv, isAboveMaxBrix } from '../../domain/calculators/sugar';
import { convertBrixToSg } from '../../domain/gravity';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import type { Statistic } from '../common/StatRow';
import {
  createReadingEntry,
  createRefusal,
  type OptionalItems,
  type Outcome,
} from './layout/outcome';

/** Few wine yeasts tolerate more alcohol than this. */
const HIGH_POTENTIAL_ABV = 16;

/** Describes a calculated Brix, with the reading that logs it. */
export function describeMustBrix(context: CalculatorContext, brix: number): Outcome {
  const { t, formatter } = context;
  if (isAboveMaxBrix(brix)) return createRefusal(context, 'aboveMaxBrix');
  const sg = convertBrixToSg(brix);
  return {
    status: 'answer',
    label: t('calculators.result.brix'),
    value: formatter.formatFixed(brix, 1),
    caption: t('calculators.result.brixCaption'),
    statistics: [
      { label: t('calculators.result.sg'), value: formatter.formatGravity(sg, 'sg') },
      describePotentialAbv(context, sg),
    ],
    entry: createReadingEntry(sg),
  };
}

export function describePotentialAbv({ t, formatter }: CalculatorContext, sg: number): Statistic {
  return {
    label: t('calculators.result.potentialAbv'),
    value: formatter.formatPercent(calculatePotentialAbv(sg)),
  };
}

/** Describes the must after sugar or water has brought it to `targetSg`. */
export function describeMustChange(
  context: CalculatorContext,
  { targetSg, finalVolumeL }: { targetSg: number; finalVolumeL: number },
): { statistics: OptionalItems<Statistic>; warnings: OptionalItems<string> } {
  const { t, formatter, facts } = context;
  return {
    statistics: [
      { label: t('calculators.result.finalVolume'), value: formatter.formatVolume(finalVolumeL) },
      // Potential alcohol would omit what has already fermented.
      !facts?.hasFermentationStarted && describePotentialAbv(context, targetSg),
    ],
    warnings: [
      calculatePotentialAbv(targetSg) > HIGH_POTENTIAL_ABV && t('calculators.result.mayStaySweet'),
    ],
  };
}
