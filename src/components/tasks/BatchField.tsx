import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { BatchPickerSheet } from '../batches/BatchPickerSheet';
import { PickerField } from '../common/form/PickerField';

interface BatchFieldProps {
  /** Null for no batch. */
  batchId: string | null;
  hint?: string;
  onChange(batchId: string | null): void;
}

export function BatchField({ batchId, hint, onChange }: BatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const batchesQuery = useBatches();
  const [isOpen, setIsOpen] = useState(false);
  const batchName = batchesQuery.data?.find(batch => batch.id === batchId)?.name ?? '…';

  return (
    <>
      <PickerField
        label={t('tasks.form.batch')}
        hint={hint}
        icon="chevron-down"
        valueText={batchId === null ? t('tasks.form.noBatch') : batchName}
        onPress={() => setIsOpen(true)}
      />
      <BatchPickerSheet
        title={t('tasks.form.batch')}
        isVisible={isOpen}
        noneLabel={t('tasks.form.noBatch')}
        selectedBatchId={batchId}
        onSelect={batch => onChange(batch?.id ?? null)}
        onRequestClose={() => setIsOpen(false)}
      />
    </>
  );
}
