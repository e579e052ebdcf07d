import type { ReactElement } from 'react';
import {
  calculateAcidDose,
  calculateDeacidifierDose,
  type Acid,
  type AcidResult,
  type Deacidifier,
} from '../../domain/calculators/acid';
import type { Inputs } from '../../domain/calculators/inputs';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createRefusal, describeMassDose, formatGL, type Outcome } from './layout/outcome';

export function AcidCalculator(props: CalculatorProps): ReactElement {
  const acidities = props.form.parseInputs(['taGL', 'targetTaGL']);
  return acidities && acidities.targetTaGL < acidities.taGL ? (
    <CalculatorLayout
      {...props}
      rows={[['taGL', 'targetTaGL'], ['volumeL'], ['deacidifier']]}
      describeOutcome={(inputs, context) =>
        describeAdjustment(context, inputs, inputs.deacidifier, calculateDeacidifierDose(inputs))
      }
    />
  ) : (
    <CalculatorLayout
      {...props}
      rows={[['taGL', 'targetTaGL'], ['volumeL', 'optionalPh'], ['acid']]}
      describeOutcome={(inputs, context) => {
        const ph = inputs.optionalPh ?? context.facts?.ph ?? null;
        return describeAdjustment(
          context,
          inputs,
          inputs.acid,
          calculateAcidDose({ ...inputs, ph }),
        );
      }}
    />
  );
}

function describeAdjustment(
  context: CalculatorContext,
  { volumeL, taGL, targetTaGL }: Inputs<'volumeL' | 'taGL' | 'targetTaGL'>,
  agent: Acid | Deacidifier,
  result: AcidResult,
): Outcome {
  const { t, facts } = context;
  if (result.status === 'taChangeTooLarge') {
    return createRefusal(context, result.status, { limit: formatGL(context, result.limitTaGL, 2) });
  }
  if (result.status !== 'dose') return createRefusal(context, result.status);

  const ingredient = t(`calculators.ingredients.${agent}`);
  return {
    ...describeMassDose(context, { massG: result.massG, volumeL, ingredient, category: 'acid' }),
    statistics: [
      { label: t('calculators.acid.rate'), value: formatGL(context, result.massG / volumeL, 2) },
      {
        label: t(targetTaGL > taGL ? 'calculators.acid.increase' : 'calculators.acid.decrease'),
        value: formatGL(context, Math.abs(targetTaGL - taGL), 1),
      },
    ],
    warnings: [
      agent === 'citric' && t('calculators.acid.citricWarning'),
      agent === 'calciumCarbonate' &&
        facts?.hasFermentationStarted &&
        t('calculators.acid.chalkWarning'),
    ],
    notes: [
      t('calculators.acid.benchTrial'),
      agent === 'potassiumBicarbonate' && t('calculators.acid.bicarbonateNote'),
      agent === 'calciumCarbonate' && t('calculators.acid.chalkNote'),
    ],
  };
}
