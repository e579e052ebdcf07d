import type { ReactElement } from 'react';
import { sumDosesMgL } from '../../domain/calculators/earlierDoses';
import type { Inputs } from '../../domain/calculators/inputs';
import { resolveMalolacticStatus } from '../../domain/calculators/malolactic';
import {
  calculateSorbateDose,
  PERCEPTIBLE_SORBIC_ACID_MGL,
} from '../../domain/calculators/sorbate';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeMassDose, formatMgL, type Outcome } from './layout/outcome';

export function SorbateCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['volumeL', 'abvPercent'], ['optionalPh'], ['malolacticStatus']]}
      describeOutcome={describeSorbate}
    />
  );
}

function describeSorbate(
  inputs: Inputs<'volumeL' | 'abvPercent' | 'optionalPh' | 'malolacticStatus'>,
  context: CalculatorContext,
): Outcome {
  const { t, facts } = context;
  const { volumeL, abvPercent, optionalPh } = inputs;
  const earlierDoses = facts?.sorbateDoses ?? [];
  const earlierSorbicAcidMgL = sumDosesMgL(earlierDoses, volumeL);
  const result = calculateSorbateDose({
    volumeL,
    abvPercent,
    ph: optionalPh,
    malolacticStatus: resolveMalolacticStatus(inputs.malolacticStatus, facts?.malolacticState),
    earlierSorbicAcidMgL,
  });
  if (result.status !== 'dose') return createRefusal(context, result.status);

  const { massG, sorbicAcidMgL } = result;
  const ingredient = t('calculators.ingredients.sorbate');
  return {
    ...describeMassDose(context, { massG, volumeL, ingredient, category: 'sorbate' }),
    statistics: [
      { label: t('calculators.sorbate.rate'), value: formatMgL(context, (massG * 1000) / volumeL) },
      { label: t('calculators.sorbate.sorbicAcid'), value: formatMgL(context, sorbicAcidMgL) },
    ],
    warnings: [
      result.isCapped && t('calculators.sorbate.capped'),
      !result.isCapped && !result.isTabulated && t('calculators.sorbate.untabulated'),
      facts?.isFermenting && t('calculators.sorbate.fermenting'),
      facts?.sulfiteDoses.length === 0 && t('calculators.sorbate.noSulfite'),
      earlierDoses.some(({ massMg }) => massMg === null) && t('calculators.sorbate.uncounted'),
    ],
    notes: [
      earlierSorbicAcidMgL > 0 &&
        t('calculators.sorbate.earlierDoses', { total: formatMgL(context, earlierSorbicAcidMgL) }),
      t('calculators.sorbate.usage'),
      sorbicAcidMgL >= PERCEPTIBLE_SORBIC_ACID_MGL && t('calculators.sorbate.perceptible'),
    ],
  };
}
