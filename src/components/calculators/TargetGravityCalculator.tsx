import type { ReactElement } from 'react';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateSweetenerDose } from '../../domain/calculators/sugar';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeMassDose, type Outcome } from './layout/outcome';
import { describeMustChange } from './mustOutcomes';

export function TargetGravityCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['currentSg', 'targetSg'], ['volumeL'], ['sweetener']]}
      describeOutcome={describeSweetener}
    />
  );
}

function describeSweetener(
  inputs: Inputs<'volumeL' | 'currentSg' | 'targetSg' | 'sweetener'>,
  context: CalculatorContext,
): Outcome {
  const { t } = context;
  const result = calculateSweetenerDose(inputs);
  if (result.status !== 'dose') return createRefusal(context, result.status);
  return {
    ...describeMassDose(context, {
      massG: result.massG,
      volumeL: inputs.volumeL,
      ingredient: t(`calculators.ingredients.${inputs.sweetener}`),
      category: 'sugar',
    }),
    ...describeMustChange(context, {
      targetSg: inputs.targetSg,
      finalVolumeL: result.finalVolumeL,
    }),
    notes: [t('calculators.targetGravity.juiceOnly')],
  };
}
