import type { ReactElement } from 'react';
import { calculateBlendAdditionL } from '../../domain/calculators/blending';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateBlend } from '../../domain/mixtures';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeLiquidDose, formatGL, type Outcome } from './layout/outcome';

export function BlendingCalculator(props: CalculatorProps): ReactElement {
  return props.form.texts.blendMethod === 'blend' ? (
    <CalculatorLayout
      {...props}
      rows={[
        ['blendMethod'],
        ['volumeL', 'secondVolumeL'],
        ['abvPercent', 'secondAbvPercent'],
        ['optionalTaGL', 'secondTaGL'],
      ]}
      describeOutcome={describeBlend}
    />
  ) : (
    <CalculatorLayout
      {...props}
      rows={[['blendMethod'], ['volumeL', 'abvPercent'], ['spiritAbvPercent', 'targetAbvPercent']]}
      describeOutcome={describeFortification}
    />
  );
}

function describeFortification(
  inputs: Inputs<'volumeL' | 'abvPercent' | 'spiritAbvPercent' | 'targetAbvPercent'>,
  context: CalculatorContext,
): Outcome {
  const { t, formatter } = context;
  const { volumeL, abvPercent, spiritAbvPercent, targetAbvPercent } = inputs;
  const addedL = calculateBlendAdditionL({
    volumeL,
    baseValue: abvPercent,
    addedValue: spiritAbvPercent,
    targetValue: targetAbvPercent,
  });
  if (addedL === null) return createRefusal(context, 'targetNotBetween');

  const finalVolumeL = volumeL + addedL;
  return {
    ...describeLiquidDose(context, {
      addedL,
      volumeL,
      ingredient: t('calculators.ingredients.spirit'),
      category: 'spirit',
      abvPercent: spiritAbvPercent,
    }),
    statistics: [
      { label: t('calculators.result.finalVolume'), value: formatter.formatVolume(finalVolumeL) },
      {
        label: t('calculators.blending.spiritShare'),
        value: formatter.formatPercent((addedL / finalVolumeL) * 100),
      },
    ],
    notes: [t('calculators.blending.proof')],
  };
}

function describeBlend(
  inputs: Inputs<
    'volumeL' | 'secondVolumeL' | 'abvPercent' | 'secondAbvPercent' | 'optionalTaGL' | 'secondTaGL'
  >,
  context: CalculatorContext,
): Outcome {
  const { t, formatter } = context;
  const { volumeL, secondVolumeL, optionalTaGL, secondTaGL } = inputs;
  const blendValues = (firstValue: number, secondValue: number): number =>
    calculateBlend([
      { volumeL, value: firstValue },
      { volumeL: secondVolumeL, value: secondValue },
    ]);

  return {
    ...describeLiquidDose(context, {
      addedL: secondVolumeL,
      volumeL,
      ingredient: t('calculators.ingredients.wine'),
      category: 'other',
    }),
    label: t('calculators.result.abv'),
    value: formatter.formatPercent(blendValues(inputs.abvPercent, inputs.secondAbvPercent)),
    caption: t('calculators.blending.blendCaption'),
    statistics: [
      {
        label: t('calculators.result.finalVolume'),
        value: formatter.formatVolume(volumeL + secondVolumeL),
      },
      optionalTaGL !== null &&
        secondTaGL !== null && {
          label: t('calculators.blending.ta'),
          value: formatGL(context, blendValues(optionalTaGL, secondTaGL), 1),
        },
    ],
    notes: [t('calculators.blending.phNote')],
  };
}
