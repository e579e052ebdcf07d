import type { ReactElement } from 'react';
import { sumDosesMgL } from '../../domain/calculators/earlierDoses';
import type { InputName, Inputs } from '../../domain/calculators/inputs';
import { resolveMalolacticStatus } from '../../domain/calculators/malolactic';
import { convertToMetricVolume, formatTabletCount } from '../../domain/calculators/quantities';
import {
  calculateCrushSulfiteDose,
  calculateSulfiteDose,
  MOLECULAR_SO2_MGL,
  type SulfiteInput,
  type SulfiteResult,
} from '../../domain/calculators/sulfite';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import {
  createRefusal,
  describeMassDose,
  formatMgL,
  formatQuantity,
  type Outcome,
} from './layout/outcome';

type CommonInputs = Inputs<'volumeL' | 'malolacticStatus' | 'salt' | 'tabletMassG'>;
type WineInputs = CommonInputs & Inputs<'ph' | 'freeSo2MgL' | 'protectionLevel'>;

const WINE_ROWS = [
  ['volumeL', 'ph'],
  ['freeSo2MgL', 'tabletMassG'],
  ['protectionLevel'],
] satisfies InputName[][];
const OPTION_ROWS = [['sulfiteTiming'], ['malolacticStatus'], ['salt']] satisfies InputName[][];

export function SulfiteCalculator(props: CalculatorProps): ReactElement {
  const { sulfiteTiming, protectionLevel } = props.form.texts;

  if (sulfiteTiming === 'crush') {
    return (
      <CalculatorLayout
        {...props}
        rows={[['volumeL', 'tabletMassG'], ...OPTION_ROWS]}
        describeOutcome={describeCrushDose}
      />
    );
  }
  if (protectionLevel === 'custom') {
    return (
      <CalculatorLayout
        {...props}
        rows={[...WINE_ROWS, ['molecularSo2MgL'], ...OPTION_ROWS]}
        describeOutcome={(inputs, context) =>
          describeWineDose(context, inputs, inputs.molecularSo2MgL)
        }
      />
    );
  }
  const molecularSo2MgL = MOLECULAR_SO2_MGL[protectionLevel === 'red' ? 'red' : 'white'];
  return (
    <CalculatorLayout
      {...props}
      rows={[...WINE_ROWS, ...OPTION_ROWS]}
      describeOutcome={(inputs, context) => describeWineDose(context, inputs, molecularSo2MgL)}
    />
  );
}

function createSulfiteInput({ facts }: CalculatorContext, inputs: CommonInputs): SulfiteInput {
  return {
    ...inputs,
    malolacticStatus: resolveMalolacticStatus(inputs.malolacticStatus, facts?.malolacticState),
    // Without a batch there are no earlier doses, and one dose cannot reach either total limit.
    isRedWine: facts?.batch.style === 'red',
    earlierSo2MgL: sumDosesMgL(facts?.sulfiteDoses ?? [], inputs.volumeL),
  };
}

function describeCrushDose(inputs: CommonInputs, context: CalculatorContext): Outcome {
  if (context.facts?.hasFermentationStarted) return createRefusal(context, 'pastCrush');
  const input = createSulfiteInput(context, inputs);
  return {
    ...describeResult(context, input, calculateCrushSulfiteDose(input)),
    notes: [describeEarlierDoses(context, input), context.t('calculators.sulfite.handling')],
    warnings: [describeUncountedDoses(context)],
  };
}

function describeWineDose(
  context: CalculatorContext,
  inputs: WineInputs,
  molecularSo2MgL: number,
): Outcome {
  const { t, facts } = context;
  const input = createSulfiteInput(context, inputs);
  const result = calculateSulfiteDose({
    ...input,
    ph: inputs.ph,
    molecularSo2MgL,
    freeSo2MgL: inputs.freeSo2MgL ?? 0,
  });
  const isDose = result.status === 'dose';
  const earlierDoses = describeEarlierDoses(context, input);
  const isUntested = isDose && inputs.freeSo2MgL === null;
  return {
    ...describeResult(context, input, result),
    warnings: [
      'isCapped' in result && result.isCapped && t('calculators.sulfite.capped'),
      isUntested && earlierDoses && `${t('calculators.sulfite.untested')} ${earlierDoses}`,
      facts &&
        !input.isRedWine &&
        inputs.protectionLevel === 'red' &&
        t('calculators.sulfite.notRed'),
      isDose && facts?.isFermenting && t('calculators.sulfite.fermenting'),
      describeUncountedDoses(context),
    ],
    notes: [
      isUntested ? !earlierDoses && t('calculators.sulfite.untested') : earlierDoses,
      describeFreeSo2Test(context),
      isDose && t('calculators.sulfite.handling'),
    ],
  };
}

function describeResult(
  context: CalculatorContext,
  { volumeL, salt }: SulfiteInput,
  result: SulfiteResult,
): Outcome {
  const { t } = context;
  switch (result.status) {
    case 'sulfiteBeforeMalolacticEnd':
      return createRefusal(context, result.status);
    case 'sulfiteAtTarget':
      return createRefusal(context, result.status, {
        target: formatMgL(context, result.targetMgL),
      });
    case 'totalSo2Exceeded':
      return createRefusal(context, result.status, {
        total: formatMgL(context, result.totalMgL),
        limit: formatMgL(context, result.limitMgL),
      });
    case 'dose':
      return {
        ...describeMassDose(context, {
          massG: result.powderG,
          volumeL,
          ingredient: t(`calculators.ingredients.${salt}`),
          category: 'sulfite',
        }),
        label: t('calculators.sulfite.label', { target: formatMgL(context, result.targetMgL) }),
        statistics: [
          {
            label: t('calculators.sulfite.tablets'),
            value: formatTabletCount(result.tabletCount) ?? t('calculators.sulfite.tooFewTablets'),
          },
          {
            label: t('calculators.sulfite.solution'),
            value: formatQuantity(context, convertToMetricVolume(result.solutionMl / 1000)),
          },
        ],
      };
  }
}

function describeEarlierDoses(
  context: CalculatorContext,
  { earlierSo2MgL }: SulfiteInput,
): string | null {
  const { t, formatter, facts } = context;
  const latestDose = facts?.sulfiteDoses.at(-1);
  if (!latestDose || earlierSo2MgL === 0) return null;
  return t('calculators.sulfite.earlierDoses', {
    total: formatMgL(context, earlierSo2MgL),
    date: formatter.formatDate(latestDose.addedAt),
  });
}

function describeUncountedDoses({ t, facts }: CalculatorContext): string | null {
  const hasUncountedDose = facts?.sulfiteDoses.some(({ massMg }) => massMg === null);
  return hasUncountedDose ? t('calculators.sulfite.uncounted') : null;
}

function describeFreeSo2Test(context: CalculatorContext): string | null {
  const { t, formatter, facts } = context;
  if (!facts?.freeSo2Test) return null;
  const { value, measuredAt, addedSinceMgL } = facts.freeSo2Test;
  return t(
    addedSinceMgL > 0 ? 'calculators.sulfite.dosedSinceTest' : 'calculators.sulfite.lastTest',
    {
      value: formatMgL(context, value),
      date: formatter.formatDate(measuredAt),
      added: formatMgL(context, addedSinceMgL),
    },
  );
}
