import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/common/form/ChoiceField';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { getCurrentVolumeL } from '../../domain/history/cellarState';
import { OPERATION_KINDS, type OperationKind } from '../../domain/records/cellarOperation';
import { canRecordVolume } from '../../domain/tasks/operationKinds';
import { useBatchHistory } from '../../hooks/useBatches';
import { useFormatter } from '../../hooks/useFormatter';
import { useOperationForm } from '../../hooks/useOperationForm';
import type { ScreenProps } from '../../navigation/types';

export function OperationFormScreen({ route }: ScreenProps<'OperationForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, operationId, kind } = route.params;
  const title = t(operationId ? 'tasks.operations.editTitle' : 'tasks.operations.addTitle');
  return (
    <QueryScreen title={title} query={useBatchHistory(batchId)}>
      {history => (
        <OperationForm
          title={title}
          history={history}
          operationId={operationId}
          initialKind={kind}
        />
      )}
    </QueryScreen>
  );
}

interface OperationFormProps {
  title: string;
  history: BatchHistory;
  operationId?: string;
  initialKind?: OperationKind;
}

function OperationForm({ title, history, operationId, initialKind }: OperationFormProps) {
  const { t } = useTranslation();
  const { units, formatVolume } = useFormatter();
  // A snapshot, so that the form does not change while it closes after a save or a delete.
  const [{ batch, operations }] = useState(history);
  const operation = operations.find(({ id }) => id === operationId);
  const { control, submission, deleteOperation } = useOperationForm({
    batchId: batch.id,
    operation,
    initialKind,
  });
  const [kind, performedAt] = useWatch({ control, name: ['kind', 'performedAt'] });
  const previousVolumeL = getCurrentVolumeL(
    { batch, operations: operations.filter(({ id }) => id !== operationId) },
    performedAt,
  );

  return (
    <FormScreen
      title={title}
      saveLabel={t('common.actions.save')}
      submission={submission}
      onDelete={deleteOperation}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('tasks.operations.kind')}
        hint={t(`tasks.operations.descriptions.${kind}`)}
        termId={canRecordVolume(kind) ? undefined : 'mlf'}
        variant="chips"
        options={OPERATION_KINDS.map(value => ({
          value,
          label: t(`tasks.operations.kinds.${value}`),
        }))}
      />
      <DateTimeFields control={control} name="performedAt" />
      {canRecordVolume(kind) && (
        <NumberField
          control={control}
          name="volumeAfter"
          label={t('tasks.operations.volumeAfter')}
          unit={t(`common.units.${units.volumeUnit}`)}
          hint={
            previousVolumeL === null
              ? t('tasks.operations.volumeHint')
              : t('tasks.operations.volumeHintWithPrevious', {
                  volume: formatVolume(previousVolumeL),
                })
          }
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.fields.note')}
        placeholder={t('tasks.operations.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
