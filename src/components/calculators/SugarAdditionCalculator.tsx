import type { ReactElement } from 'react';
import { calculateBrixAfterSugar } from '../../domain/calculators/sugar';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { describeMustBrix } from './mustOutcomes';

export function SugarAdditionCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['mustG', 'mustBrix'], ['sugarG']]}
      describeOutcome={(inputs, context) =>
        describeMustBrix(context, calculateBrixAfterSugar(inputs))
      }
    />
  );
}
