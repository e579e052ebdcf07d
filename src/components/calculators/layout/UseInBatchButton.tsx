import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDialogs } from '../../../context/DialogContext';
import type { BatchFacts } from '../../../domain/calculators/batchFacts';
import type { Batch } from '../../../domain/records/batch';
import type { CalculatorContext } from '../../../hooks/calculatorFieldFactory';
import { useBatches, useStartBatch } from '../../../hooks/useBatches';
import { useLoadBatchFacts } from '../../../hooks/useLoadBatchFacts';
import { BatchPickerSheet } from '../../batches/BatchPickerSheet';
import { Button } from '../../common/Button';
import { listPresentItems, type BatchEntry, type Outcome } from './outcome';

/** A dose for a volume that differs from the batch's by more than this share needs confirmation. */
const VOLUME_TOLERANCE = 0.1;

interface UseInBatchButtonProps {
  context: CalculatorContext;
  /** The outcome on the screen. */
  outcome: Outcome | null;
  /** Recalculates the same inputs against another batch's limits. */
  getOutcomeForBatch(facts: BatchFacts): Outcome | null;
  onSelectBatch(batchId: string): void;
}

export function UseInBatchButton({
  context,
  outcome,
  getOutcomeForBatch,
  onSelectBatch,
}: UseInBatchButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const loadBatchFacts = useLoadBatchFacts();
  const startBatch = useStartBatch();
  const isCellarEmpty = useBatches().data?.length === 0;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openEntryForm(batchId: string, entry: BatchEntry): void {
    if (entry.type === 'bottling') {
      navigation.navigate('BottleForm', { batchId, prefill: entry.prefill });
    }
    if (entry.type === 'reading') {
      navigation.navigate('ReadingForm', { batchId, prefill: entry.prefill });
    }
    if (entry.type === 'addition') {
      navigation.navigate('AdditionForm', { batchId, prefill: entry.prefill });
    }
  }

  function describeVolumeMismatch(entry: BatchEntry, { volumeL }: BatchFacts): string | null {
    if (entry.type !== 'addition' || volumeL === null) return null;
    if (Math.abs(entry.volumeL - volumeL) <= volumeL * VOLUME_TOLERANCE) return null;
    return t('calculators.send.volumeMismatch', {
      calculated: context.formatter.formatVolume(entry.volumeL),
      actual: context.formatter.formatVolume(volumeL),
    });
  }

  async function sendToBatch(facts: BatchFacts): Promise<void> {
    const { id, name } = facts.batch;
    const batchOutcome = getOutcomeForBatch(facts);
    if (!batchOutcome || outcome?.status !== 'answer') return;

    if (batchOutcome.status === 'refusal') {
      const { title, message } = batchOutcome;
      const confirmLabel = t('calculators.send.recalculate');
      if (await confirm({ title, message, confirmLabel })) onSelectBatch(id);
      return;
    }

    // Warnings are repeated here, because the keyboard can have hidden those on the screen.
    const concerns = listPresentItems([
      describeVolumeMismatch(batchOutcome.entry, facts),
      batchOutcome.value !== outcome.value &&
        t('calculators.send.amountChanged', { value: batchOutcome.value }),
      ...(batchOutcome.warnings ?? []),
    ]);
    const isConfirmed =
      concerns.length === 0 ||
      (await confirm({
        title: t('calculators.send.confirmTitle', { name }),
        message: concerns.join('\n\n'),
        confirmLabel: t('calculators.send.confirm'),
      }));
    if (isConfirmed) openEntryForm(id, batchOutcome.entry);
  }

  async function offerNewBatch(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('calculators.batch.emptyTitle'),
      message: t('calculators.batch.emptyMessage'),
      confirmLabel: t('batches.cellar.startBatch'),
    });
    if (isConfirmed) startBatch();
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (context.facts) void sendToBatch(context.facts);
    else if (isCellarEmpty) void offerNewBatch();
    else setIsPickerVisible(true);
  }

  async function handleSelect(batch: Batch | null): Promise<void> {
    const facts = batch && (await loadBatchFacts(batch.id));
    if (facts) await sendToBatch(facts);
  }

  return (
    <>
      <Button
        label={t('calculators.send.title')}
        isDisabled={outcome?.status !== 'answer'}
        onPress={handlePress}
      />
      <BatchPickerSheet
        isVisible={isPickerVisible}
        title={t('calculators.send.pickerTitle')}
        onSelect={handleSelect}
        onRequestClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
