import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CALCULATOR_COMPONENTS } from '../../components/calculators/calculatorComponents';
import type { CalculatorProps } from '../../components/calculators/layout/CalculatorLayout';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SkeletonList } from '../../components/common/SkeletonList';
import { deriveBatchFacts } from '../../domain/calculators/batchFacts';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { useBatchHistory } from '../../hooks/useBatches';
import { useCalculatorForm } from '../../hooks/useCalculatorForm';
import { useLoadBatchFacts } from '../../hooks/useLoadBatchFacts';
import type { ScreenProps } from '../../navigation/types';

export function CalculatorScreen({ route, navigation }: ScreenProps<'Calculator'>): ReactElement {
  const { t } = useTranslation();
  const { calculatorId, batchId } = route.params;
  const historyQuery = useBatchHistory(batchId);
  const loadBatchFacts = useLoadBatchFacts();

  // The batch is loaded before it is selected, so the calculator stays mounted and keeps its inputs.
  async function selectBatch(nextBatchId: string | undefined): Promise<void> {
    if (nextBatchId === undefined || (await loadBatchFacts(nextBatchId))) {
      navigation.setParams({ batchId: nextBatchId });
    }
  }

  if (batchId !== undefined && !historyQuery.isSuccess) {
    return (
      <Screen header={<ScreenHeader title={t(`calculators.${calculatorId}.title`)} />}>
        {historyQuery.isError ? <ErrorState onRetry={historyQuery.refetch} /> : <SkeletonList />}
      </Screen>
    );
  }
  return (
    <Calculator
      key={calculatorId}
      calculatorId={calculatorId}
      history={historyQuery.data ?? null}
      onSelectBatch={selectBatch}
    />
  );
}

function Calculator({
  history,
  ...props
}: Omit<CalculatorProps, 'form'> & { history: BatchHistory | null }): ReactElement {
  const facts = useMemo(() => history && deriveBatchFacts(history), [history]);
  const form = useCalculatorForm(facts);
  const Component = CALCULATOR_COMPONENTS[props.calculatorId];
  return <Component {...props} form={form} />;
}
