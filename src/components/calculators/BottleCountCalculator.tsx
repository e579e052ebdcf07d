import type { ReactElement } from 'react';
import { calculateBottleCount } from '../../domain/calculators/bottleCount';
import type { Inputs } from '../../domain/calculators/inputs';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import type { Outcome } from './layout/outcome';

export function BottleCountCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['volumeL', 'bottleSizeMl'], ['lossPercent']]}
      describeOutcome={describeBottleCount}
    />
  );
}

function describeBottleCount(
  inputs: Inputs<'volumeL' | 'bottleSizeMl' | 'lossPercent'>,
  { t, formatter }: CalculatorContext,
): Outcome {
  const { bottleCount, remainderMl } = calculateBottleCount(inputs);
  const formatMl = (volumeMl: number): string =>
    `${formatter.formatNumber(volumeMl, 0)} ${t('common.units.ml')}`;
  return {
    status: 'answer',
    label: t('calculators.bottleCount.label'),
    value: String(bottleCount),
    caption: t('calculators.bottleCount.caption', {
      count: bottleCount,
      size: formatMl(inputs.bottleSizeMl),
    }),
    statistics: [
      {
        label: t('calculators.bottleCount.bottled'),
        value: formatter.formatVolume((bottleCount * inputs.bottleSizeMl) / 1000),
      },
      { label: t('calculators.bottleCount.remainder'), value: formatMl(remainderMl) },
    ],
    notes: [t('calculators.bottleCount.lossNote')],
    entry: { type: 'bottling', prefill: { sizeMl: inputs.bottleSizeMl, count: bottleCount } },
  };
}
