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

/** Under this height, in points at the default text size, the batch selector follows the inputs. */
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
  const [isTallScreen] = useState(() => {
    const { height, fontScale } = Dimensions.get('window');
    return height / fontScale >= MIN_TALL_SCREEN_HEIGHT;
  });
  const names = rows.flat();
  const inputs = form.parseInputs(names);
  const outcome = inputs && describeOutcome(inputs, form.context);
  const invalidName = names.find(name => form.texts[name] && !form.parseInputs([name]));
  const prompt = invalidName
    ? describeInvalidInput(form.context, invalidName)
    : t(`calculators.${calculatorId}.prompt`);
  const warnings = listPresentItems(outcome?.warnings).map(message => (
    <Notice key={message} message={message} />
  ));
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
      {!isKeyboardVisible && warnings}
      {isTallScreen && batchSelector}
      {rows.map(row => (
        <InputRow key={row.join()} form={form} names={row} />
      ))}
      {/* Above the inputs, a new warning would push the focused field under the keyboard. */}
      {isKeyboardVisible && warnings}
      {children}
      {!isTallScreen && batchSelector}
      {listPresentItems(outcome?.notes).map(message => (
        <Notice key={message} tone="neutral" message={message} />
      ))}
      <MethodRow calculatorId={calculatorId} />
    </Screen>
  );
}

function describeInvalidInput({ t }: CalculatorContext, name: InputName): string {
  return t('calculators.result.invalid', { label: t(`calculators.fields.${name}`) });
}
