import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateSugarGL, isAboveMaxBrix } from '../../domain/calculators/sugar';
import { convertBrixToSg, convertSgToBrix } from '../../domain/gravity';
import type { CalculatorContext } from '../../hooks/calculatorFieldFactory';
import type { CalculatorForm } from '../../hooks/useCalculatorForm';
import { Notice } from '../common/Notice';
import { CalculatorLayout, type CalculatorProps } from './layout/CalculatorLayout';
import { createReadingEntry, createRefusal, formatGL, type Outcome } from './layout/outcome';
import { describeMustBrix, describePotentialAbv } from './mustOutcomes';

type GravityField = 'brix' | 'sg';

export function BrixSgCalculator(props: CalculatorProps): ReactElement {
  const { t } = useTranslation();
  const sourceField = useLinkedFields(props.form);
  return (
    <CalculatorLayout
      {...props}
      rows={[['brix', 'sg']]}
      describeOutcome={({ brix, sg }, context) =>
        sourceField === 'brix'
          ? describeSg(context, brix)
          : describeMustBrix(context, convertSgToBrix(sg))
      }
    >
      <Notice message={t('calculators.brixSg.caution')} />
    </CalculatorLayout>
  );
}

/** Fills each field from the other as the user types, and returns the one last typed in. */
function useLinkedFields({ context, fields, setValue, subscribe }: CalculatorForm): GravityField {
  const { formatter } = context;
  const [sourceField, setSourceField] = useState<GravityField>(formatter.units.gravityUnit);

  useEffect(() => {
    function convertText(name: GravityField, text: string | undefined): string {
      const value = fields[name].schema.safeParse(text).data;
      if (value === undefined) return '';
      return name === 'brix'
        ? formatter.formatGravityValue(convertBrixToSg(value), 'sg')
        : formatter.formatGravityValue(value, 'brix');
    }

    return subscribe({
      formState: { values: true },
      callback: ({ values, name, type }) => {
        if (type !== 'change' || (name !== 'brix' && name !== 'sg')) return;
        setSourceField(name);
        const otherName = name === 'brix' ? 'sg' : 'brix';
        setValue(otherName, convertText(name, values[name]), { shouldValidate: true });
      },
    });
  }, [fields, formatter, setValue, subscribe]);

  return sourceField;
}

function describeSg(context: CalculatorContext, brix: number): Outcome {
  const { t, formatter } = context;
  if (isAboveMaxBrix(brix)) return createRefusal(context, 'aboveMaxBrix');
  const sg = convertBrixToSg(brix);
  return {
    status: 'answer',
    label: t('calculators.result.sg'),
    value: formatter.formatGravity(sg, 'sg'),
    caption: t('calculators.result.sgCaption'),
    statistics: [
      { label: t('calculators.result.sugar'), value: formatGL(context, calculateSugarGL(brix), 0) },
      describePotentialAbv(context, sg),
    ],
    entry: createReadingEntry(sg),
  };
}
