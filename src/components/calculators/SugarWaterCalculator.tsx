import type { ReactElement } from 'react';
import { calculateBrixFromWeights } from '../../domain/calculators/sugar';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { describeMustBrix } from './mustOutcomes';

export function SugarWaterCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['sugarG', 'waterG']]}
      describeOutcome={(inputs, context) =>
        describeMustBrix(context, calculateBrixFromWeights(inputs))
      }
    />
  );
}
