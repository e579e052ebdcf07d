import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottlingFields } from '../../components/bottles/BottlingFields';
import { CountStepper } from '../../components/bottles/CountStepper';
import { AppText } from '../../components/common/AppText';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import type { InventoryItem } from '../../domain/bottles/inventory';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { BOTTLE_COUNT_RANGE } from '../../domain/ranges';
import type { BottleLot } from '../../domain/records/bottleLot';
import { useBatchHistory } from '../../hooks/useBatches';
import {
  useAdjustLotForm,
  useBottlingForm,
  type BottlingPrefill,
} from '../../hooks/useBottleForms';
import { useInventoryItem, useInventoryItems } from '../../hooks/useBottleLots';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/types';

export function BottleFormScreen({ route }: ScreenProps<'BottleForm'>): ReactElement {
  const { batchId, lotId, prefill } = route.params;
  return lotId === undefined ? (
    <BottlingLoader batchId={batchId} prefill={prefill} />
  ) : (
    <AdjustLotLoader batchId={batchId} lotId={lotId} />
  );
}

interface BottlingLoaderProps {
  batchId: string;
  prefill?: BottlingPrefill;
}

function BottlingLoader({ batchId, prefill }: BottlingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const historyQuery = useBatchHistory(batchId);
  const itemsQuery = useInventoryItems(batchId);
  const title = t('bottles.form.title');
  return (
    <QueryScreen title={title} query={historyQuery}>
      {history => (
        <QueryScreen title={title} query={itemsQuery}>
          {items => (
            <BottlingForm history={history} lots={items.map(item => item.lot)} prefill={prefill} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function AdjustLotLoader({ batchId, lotId }: { batchId: string; lotId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('bottles.form.adjustTitle')} query={useInventoryItem(batchId, lotId)}>
      {item => <AdjustLotForm item={item} />}
    </QueryScreen>
  );
}

interface BottlingFormProps {
  history: BatchHistory;
  lots: BottleLot[];
  prefill?: BottlingPrefill;
}

function BottlingForm({ history, lots, prefill }: BottlingFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const { control, submission, unbottledVolumeL, suggestedCount, riskMessages } = useBottlingForm(
    history,
    lots,
    prefill,
  );

  function getCountHint(): string | undefined {
    if (unbottledVolumeL === null) return t('bottles.form.noVolume');
    if (suggestedCount === null) return undefined;
    const volume = formatVolume(unbottledVolumeL);
    return t('bottles.form.suggestion', { volume, count: suggestedCount });
  }

  return (
    <FormScreen
      title={t('bottles.form.title')}
      saveLabel={t('bottles.form.save')}
      submission={submission}
    >
      <AppText variant="section">{history.batch.name}</AppText>
      <CountStepper
        control={control}
        name="countStart"
        label={t('bottles.form.count')}
        hint={getCountHint()}
        range={BOTTLE_COUNT_RANGE}
      />
      <BottlingFields
        control={control}
        sizeName="sizeMl"
        dateName="bottledAt"
        wineStyle={history.batch.style}
      />
      {riskMessages.length > 0 ? (
        <Notice title={t('bottles.risks.title')} message={riskMessages.join('\n\n')} />
      ) : (
        <Notice tone="success" message={t('bottles.risks.none')} />
      )}
    </FormScreen>
  );
}

function AdjustLotForm({ item }: { item: InventoryItem }): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useAdjustLotForm(item.lot);
  const countStart = Number(useWatch({ control, name: 'countStart' })) || item.lot.countStart;

  return (
    <FormScreen
      title={t('bottles.form.adjustTitle')}
      saveLabel={t('common.actions.save')}
      submission={submission}
    >
      <AppText variant="section">{item.batchName}</AppText>
      <CountStepper
        control={control}
        name="countLeft"
        label={t('bottles.form.countLeft')}
        range={{ min: 0, max: countStart }}
      />
      <NumberField control={control} name="countStart" label={t('bottles.form.count')} isInteger />
      <BottlingFields
        control={control}
        sizeName="sizeMl"
        dateName="bottledAt"
        wineStyle={item.style}
      />
    </FormScreen>
  );
}
