import type { ReactElement } from 'react';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateAbv } from '../../domain/gravity';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createReadingEntry, createRefusal, type Outcome } from './layout/outcome';

export function AbvCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout {...props} rows={[['originalSg', 'finalSg']]} describeOutcome={describeAbv} />
  );
}

function describeAbv(
  { originalSg, finalSg }: Inputs<'originalSg' | 'finalSg'>,
  context: CalculatorContext,
): Outcome {
  const { t, formatter, facts } = context;
  const abvPercent = calculateAbv(originalSg, finalSg);
  if (abvPercent === null) return createRefusal(context, 'finalNotLower');
  return {
    status: 'answer',
    label: t('calculators.result.abv'),
    value: formatter.formatPercent(abvPercent),
    caption: t('calculators.abv.caption'),
    statistics: [
      {
        label: t('calculators.abv.drop'),
        value: formatter.formatFixed((originalSg - finalSg) * 1000, 0),
      },
      { label: t('calculators.abv.proof'), value: formatter.formatFixed(abvPercent * 2, 1) },
    ],
    warnings: [facts?.wasMustAltered && t('calculators.abv.mustAltered')],
    entry: createReadingEntry(finalSg),
  };
}
