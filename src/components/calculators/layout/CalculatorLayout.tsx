import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputName, Inputs } from '../../../domain/calculators/inputs';
import type { CalculatorId } from '../../../domain/contentIds';
import type { CalculatorContext } from '../../../hooks/calculatorFieldFactory';
import type { CalculatorForm } from '../../../hooks/useCalculatorForm';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { BatchSelector } from './BatchSelector';
import { InputRow } from './InputRow';
import { MethodRow } from './MethodRow';
import { listPresentItems, type Outcome } from './outcome';
import { ResultCard, ResultSummary } from './ResultCard';
import { UseInBatchButton } from './UseInBatchButton';

export interface CalculatorProps {
  calculatorId: CalculatorId;
  form: CalculatorForm;
  onSelectBatch(batchId: string | undefined): void;
}

interface CalculatorLayoutProps<Name extends InputName> extends CalculatorProps {
  /** The inputs, row by row. */
  rows: Name[][];
  /** Runs only when every input in `rows` is valid. */
  describeOutcome: (inputs: Inputs<NoInfer<Name>>, context: CalculatorContext) => Outcome;
  /** Follows the inputs. */
  children?: ReactNode;
}

/** The screen that every calculator shares. */
export function CalculatorLayout<Name extends InputName>({
  calculatorId,
  form,
  onSelectBatch,
  rows,
  describeOutcome,
  children,
}: CalculatorLayoutProps<Name>): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const names = rows.flat();
  const inputs = form.parseInputs(names);
  const outcome = inputs && describeOutcome(inputs, form.context);
  const invalidName = names.find(name => form.texts[name] && !form.parseInputs([name]));
  const prompt = invalidName
    ? describeInvalidInput(form.context, invalidName)
    : t(`calculators.${calculatorId}.prompt`);

  return (
    <Screen
      header={<ScreenHeader title={t(`calculators.${calculatorId}.title`)} />}
      footer={
        <>
          {isKeyboardVisible && outcome && <ResultSummary outcome={outcome} />}
          <UseInBatchButton
            context={form.context}
            outcome={outcome}
            getOutcomeForBatch={facts =>
              inputs && describeOutcome(inputs, { ...form.context, facts })
            }
            onSelectBatch={onSelectBatch}
          />
        </>
      }
    >
      <ResultCard outcome={outcome} prompt={prompt} />
      {listPresentItems(outcome?.warnings).map((message, index) => (
        <Notice key={index} message={message} />
      ))}
      <BatchSelector form={form} names={names} onSelectBatch={onSelectBatch} />
      {rows.map(row => (
        <InputRow key={row.join()} form={form} names={row} />
      ))}
      {children}
      {listPresentItems(outcome?.notes).map((message, index) => (
        <Notice key={index} tone="neutral" message={message} />
      ))}
      <MethodRow calculatorId={calculatorId} />
    </Screen>
  );
}

function describeInvalidInput({ t }: CalculatorContext, name: InputName): string {
  return t('calculators.result.invalid', { label: t(`calculators.fields.${name}`) });
}
