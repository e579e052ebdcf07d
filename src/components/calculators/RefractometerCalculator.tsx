import type { ReactElement } from 'react';
import type { Inputs } from '../../domain/calculators/inputs';
import { estimateSgFromRefractometer } from '../../domain/calculators/refractometer';
import { calculateAbv, convertBrixToSg, convertSgToBrix } from '../../domain/gravity';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createReadingEntry, createRefusal, type Outcome } from './layout/outcome';

/** A typed original Brix within this distance of the batch's is the batch's, as displayed. */
const BRIX_TOLERANCE = 0.1;

export function RefractometerCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['originalBrix', 'currentBrix']]}
      describeOutcome={describeEstimate}
    />
  );
}

function describeEstimate(
  inputs: Inputs<'originalBrix' | 'currentBrix'>,
  context: CalculatorContext,
): Outcome {
  const { t, formatter, facts } = context;
  const { originalBrix, currentBrix } = inputs;
  const result = estimateSgFromRefractometer({
    ...inputs,
    wasMustAltered: facts?.wasMustAltered ?? false,
  });
  if (result.status !== 'estimate') return createRefusal(context, result.status);

  // The reading form corrects a refractometer's Brix against the batch's own original reading.
  const usesBatchOriginal =
    facts?.originalSg &&
    Math.abs(convertSgToBrix(facts.originalSg) - originalBrix) <= BRIX_TOLERANCE;
  const abvPercent = calculateAbv(convertBrixToSg(originalBrix), result.sg) ?? 0;
  return {
    status: 'answer',
    label: t('calculators.result.correctedGravity'),
    value: formatter.formatGravity(result.sg),
    caption: t(`calculators.refractometer.accuracy.${formatter.units.gravityUnit}`),
    statistics: [
      {
        label: t('calculators.result.uncorrected'),
        value: formatter.formatGravity(convertBrixToSg(currentBrix)),
      },
      { label: t('calculators.refractometer.alcohol'), value: formatter.formatPercent(abvPercent) },
    ],
    notes: [t('calculators.refractometer.useHydrometer')],
    entry: createReadingEntry(
      result.sg,
      usesBatchOriginal ? { refractometerBrix: currentBrix } : {},
    ),
  };
}
