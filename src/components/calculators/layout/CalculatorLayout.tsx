import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import type { InputName, Inputs } from '../../../domain/calculators/inputs';
import type { CalculatorId } from '../../../domain/contentIds';
import type { CalculatorContext } from '../../../hooks/calculatorFieldFactory';
import type { CalculatorForm } from '../../../hooks/useCalculatorForm';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { CALCULATOR_DETAILS } from '../calculatorDetails';
import { BatchSelector } from './BatchSelector';
import { InputRow } from './InputRow';
import { MethodRow } from './MethodRow';
import { listPresentItems, type Outcome } from './outcome';
import { ResultCard, ResultSummary } from './ResultCard';
import { UseInBatchButton } from './UseInBatchButton';

/** On a shorter screen the batch selector follows the inputs, so that the first ones are in view. */
const MIN_TALL_SCREEN_HEIGHT = 640;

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
  // Read once: moving the selector after a resize would remount it and close its picker.
  const [isTallScreen] = useState(() => Dimensions.get('window').height >= MIN_TALL_SCREEN_HEIGHT);
  const names = rows.flat();
  const inputs = form.parseInputs(names);
  const outcome = inputs && describeOutcome(inputs, form.context);
  const invalidName = names.find(name => form.texts[name] && !form.parseInputs([name]));
  const prompt = invalidName
    ? describeInvalidInput(form.context, invalidName)
    : t(`calculators.${calculatorId}.prompt`);
  const batchSelector = <BatchSelector form={form} names={names} onSelectBatch={onSelectBatch} />;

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
      <ResultCard outcome={outcome} icon={CALCULATOR_DETAILS[calculatorId].icon} prompt={prompt} />
      {listPresentItems(outcome?.warnings).map((message, index) => (
        <Notice key={index} message={message} />
      ))}
      {isTallScreen && batchSelector}
      {rows.map(row => (
        <InputRow key={row.join()} form={form} names={row} />
      ))}
      {children}
      {!isTallScreen && batchSelector}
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
