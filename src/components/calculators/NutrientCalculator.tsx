import type { ReactElement } from 'react';
import { sumDosesMgL } from '../../domain/calculators/earlierDoses';
import type { Inputs } from '../../domain/calculators/inputs';
import { calculateNutrientDose, NUTRIENTS } from '../../domain/calculators/nutrient';
import { calculateOneThirdBreakSg } from '../../domain/gravity';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import {
  createRefusal,
  describeMassDose,
  formatMass,
  formatMgL,
  type Outcome,
} from './layout/outcome';

export function NutrientCalculator(props: CalculatorProps): ReactElement {
  return (
    <CalculatorLayout
      {...props}
      rows={[['volumeL', 'originalSg'], ['nutrient'], ['nitrogenNeed'], ['mustYanMgL']]}
      describeOutcome={describeNutrient}
    />
  );
}

function describeNutrient(
  inputs: Inputs<'volumeL' | 'originalSg' | 'nutrient' | 'nitrogenNeed' | 'mustYanMgL'>,
  context: CalculatorContext,
): Outcome {
  const { t, formatter, facts } = context;
  const { volumeL, originalSg, nutrient } = inputs;
  const earlierGL = Object.fromEntries(
    NUTRIENTS.map(product => [
      product,
      sumDosesMgL(facts?.nutrientDoses[product] ?? [], volumeL) / 1000,
    ]),
  );
  const result = calculateNutrientDose({
    ...inputs,
    earlierGL,
    abvPercent: facts?.abvPercent ?? 0,
  });
  if (result.status !== 'dose') return createRefusal(context, result.status);

  const { doseG, totalG, targetYanMgL, deficitMgL } = result;
  const countedDoseCount = Object.values(facts?.nutrientDoses ?? {})
    .flat()
    .filter(({ massMg }) => massMg !== null).length;
  const ingredient = t(`calculators.ingredients.${nutrient}`);
  return {
    ...describeMassDose(context, { massG: doseG, volumeL, ingredient, category: 'nutrient' }),
    label: t('calculators.nutrient.nextDose'),
    statistics: [
      { label: t('calculators.nutrient.total'), value: formatMass(context, totalG) },
      {
        label: t('calculators.nutrient.secondDose'),
        value: formatter.formatGravity(calculateOneThirdBreakSg(originalSg)),
      },
    ],
    warnings: [
      facts?.hasFermentationStarted && !facts.isFermenting && t('calculators.nutrient.fermented'),
      deficitMgL !== null &&
        Math.round(deficitMgL) > 0 &&
        t('calculators.nutrient.deficit', {
          deficit: formatMgL(context, deficitMgL),
          target: formatMgL(context, targetYanMgL),
        }),
      facts &&
        facts.nutrientAdditionCount > countedDoseCount &&
        t('calculators.nutrient.uncounted'),
    ],
    notes: [
      deficitMgL === null && t('calculators.nutrient.labelRate'),
      t('calculators.nutrient.timing'),
    ],
  };
}
