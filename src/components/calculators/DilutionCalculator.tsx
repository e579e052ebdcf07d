import type { ReactElement } from 'react';
import { calculateDilutedValue } from '../../domain/calculators/blending';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateDilution } from '../../domain/calculators/sugar';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeLiquidDose, type Outcome } from './layout/outcome';
import { describeMustChange } from './mustOutcomes';

export function DilutionCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['currentSg', 'targetSg'], ['volumeL']]}
      describeOutcome={describeDilution}
    />
  );
}

function describeDilution(
  inputs: Inputs<'volumeL' | 'currentSg' | 'targetSg'>,
  context: CalculatorContext,
): Outcome {
  const { t, formatter } = context;
  const result = calculateDilution(inputs);
  if (result.status !== 'dose') return createRefusal(context, result.status);
  const acidLossPercent = 100 - calculateDilutedValue(100, inputs.volumeL, result.finalVolumeL);
  return {
    ...describeLiquidDose(context, {
      addedL: result.waterL,
      volumeL: inputs.volumeL,
      ingredient: t('calculators.ingredients.water'),
      category: 'water',
    }),
    ...describeMustChange(context, {
      targetSg: inputs.targetSg,
      finalVolumeL: result.finalVolumeL,
    }),
    notes: [
      t('calculators.dilution.retestAcid', { percent: formatter.formatNumber(acidLossPercent, 0) }),
    ],
  };
}
