import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import {
  deleteCellarOperation,
  upsertCellarOperation,
} from '../database/cellarOperationRepository';
import { VOLUME_RANGE } from '../domain/ranges';
import {
  cellarOperationSchema,
  type CellarOperation,
  type OperationKind,
} from '../domain/records/cellarOperation';
import { canRecordVolume } from '../domain/tasks/operationKinds';
import { convertFromLitres, convertToLitres } from '../domain/units';
import { useEntryMutations } from './useEntryMutations';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useRecordForm, type RecordForm } from './useRecordForm';

type OperationFormValues = Record<'performedAt' | 'volumeAfter' | 'note', string> & {
  kind: OperationKind;
};

type OperationFormOutput = Pick<CellarOperation, 'kind' | 'performedAt' | 'note'> & {
  /** In the user's volume unit. */
  volumeAfter: number | null;
};

interface OperationFormSource {
  batchId: string;
  /** The operation to edit. */
  operation?: CellarOperation;
  /** The kind that a new operation starts with. */
  initialKind?: OperationKind;
}

interface OperationForm extends RecordForm<OperationFormValues, OperationFormOutput> {
  /** Undefined for a new operation. */
  deleteOperation?(): Promise<void>;
}

export function useOperationForm({
  batchId,
  operation,
  initialKind = 'racking',
}: OperationFormSource): OperationForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { units, formatNumber } = useFormatter();
  const { saveEntry, deleteEntry } = useEntryMutations<CellarOperation>({
    upsertEntry: upsertCellarOperation,
    deleteEntry: (database, { id }) => deleteCellarOperation(database, id),
    deletedMessage: t('tasks.operations.deleted'),
  });
  const storedVolumeL = operation?.volumeAfterL ?? null;

  const fieldsSchema = z.object({
    kind: cellarOperationSchema.shape.kind,
    performedAt: fields.pastDateTime,
    volumeAfter: fields.createOptionalNumber({
      range: VOLUME_RANGE,
      unit: t(`common.units.${units.volumeUnit}`),
    }),
    note: fields.optionalText,
  });

  const form = useRecordForm<OperationFormValues, OperationFormOutput>({
    // The volume field is hidden for malolactic kinds, where its text must not block the save.
    schema: z
      .custom<OperationFormValues>()
      .transform(values => (canRecordVolume(values.kind) ? values : { ...values, volumeAfter: '' }))
      .pipe(fieldsSchema),
    defaultValues: {
      kind: operation?.kind ?? initialKind,
      performedAt: operation?.performedAt ?? clock.getNow().toISOString(),
      volumeAfter:
        storedVolumeL === null
          ? ''
          : formatNumber(convertFromLitres(storedVolumeL, units.volumeUnit), 2),
      note: operation?.note ?? '',
    },
    onSave: async ({ volumeAfter, ...details }, isChanged) => {
      const enteredVolumeL =
        volumeAfter === null ? null : convertToLitres(volumeAfter, units.volumeUnit);
      const keepsStoredVolume = volumeAfter !== null && !isChanged('volumeAfter');
      await saveEntry({
        ...details,
        id: operation?.id ?? createUuid(),
        batchId,
        volumeAfterL: keepsStoredVolume ? storedVolumeL : enteredVolumeL,
      });
      showToast({
        message: t('tasks.operations.saved', { kind: t(`tasks.operations.kinds.${details.kind}`) }),
      });
    },
  });
  return { ...form, deleteOperation: operation && (() => deleteEntry(operation)) };
}
