import type { ReactElement } from 'react';
import {
  calculateAddedSugarGL,
  calculateSweetenerForSugarLevel,
  scaleSweeteningTrial,
} from '../../domain/calculators/backSweetening';
import { calculateDilutedValue } from '../../domain/calculators/blending';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateSweetenerDose, type SweetenerResult } from '../../domain/calculators/sugar';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeMassDose, formatGL, type Outcome } from './layout/outcome';

export function BackSweeteningCalculator(props: CalculatorProps): ReactElement {
  switch (props.form.texts.sweeteningMethod) {
    case 'sugarLevel':
      return (
        <CalculatorLayout
          {...props}
          rows={[
            ['sweeteningMethod'],
            ['currentSugarGL', 'targetSugarGL'],
            ['volumeL', 'optionalAbvPercent'],
            ['sweetener'],
          ]}
          describeOutcome={(inputs, context) =>
            describeSweetening(context, inputs, calculateSweetenerForSugarLevel(inputs))
          }
        />
      );
    case 'trial':
      return (
        <CalculatorLayout
          {...props}
          rows={[
            ['sweeteningMethod'],
            ['trialG', 'trialMl'],
            ['volumeL', 'optionalAbvPercent'],
            ['sweetener'],
          ]}
          describeOutcome={(inputs, context) =>
            describeSweetening(context, inputs, scaleSweeteningTrial(inputs))
          }
        />
      );
    default:
      return (
        <CalculatorLayout
          {...props}
          rows={[
            ['sweeteningMethod'],
            ['currentSg', 'targetSg'],
            ['volumeL', 'optionalAbvPercent'],
            ['sweetener'],
          ]}
          describeOutcome={(inputs, context) =>
            describeSweetening(context, inputs, calculateSweetenerDose(inputs))
          }
        />
      );
  }
}

function describeSweetening(
  context: CalculatorContext,
  {
    volumeL,
    sweetener,
    optionalAbvPercent,
  }: Inputs<'volumeL' | 'sweetener' | 'optionalAbvPercent'>,
  result: SweetenerResult,
): Outcome {
  const { t, formatter, facts } = context;
  if (result.status !== 'dose') return createRefusal(context, result.status);

  const { massG, finalVolumeL } = result;
  const isStabilized =
    facts !== null && facts.sorbateDoses.length > 0 && facts.sulfiteDoses.length > 0;
  const hasHadMalolactic = facts !== null && facts.malolacticState !== 'none';
  const ingredient = t(`calculators.ingredients.${sweetener}`);
  return {
    ...describeMassDose(context, { massG, volumeL, ingredient, category: 'sugar' }),
    statistics: [
      {
        label: t('calculators.backSweetening.addedSugar'),
        value: formatGL(context, calculateAddedSugarGL({ massG, finalVolumeL, sweetener }), 0),
      },
      optionalAbvPercent === null
        ? {
            label: t('calculators.result.finalVolume'),
            value: formatter.formatVolume(finalVolumeL),
          }
        : {
            label: t('calculators.backSweetening.finalAbv'),
            value: formatter.formatPercent(
              calculateDilutedValue(optionalAbvPercent, volumeL, finalVolumeL),
            ),
          },
    ],
    warnings: [
      !isStabilized &&
        t(
          hasHadMalolactic
            ? 'calculators.backSweetening.afterMalolactic'
            : 'calculators.backSweetening.stabiliseFirst',
        ),
    ],
    notes: [t('calculators.backSweetening.confirmStable')],
  };
}
