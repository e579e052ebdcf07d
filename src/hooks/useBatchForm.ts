import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../context/ClockContext';
import { useShowToast } from '../context/ToastContext';
import { BATCH_NAME_MAX_LENGTH, VOLUME_RANGE } from '../domain/ranges';
import {
  batchSchema,
  type Batch,
  type BatchDetails,
  type WineStyle,
} from '../domain/records/batch';
import type { VolumeUnit } from '../domain/units';
import { useCreateBatch, useEditBatch } from './useBatches';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';
import { useRecordForm, type RecordForm } from './useRecordForm';

type BatchFormValues = Record<
  'name' | 'base' | 'startDate' | 'volume' | 'yeast' | 'notes',
  string
> & {
  style: WineStyle;
  volumeUnit: VolumeUnit;
};

export interface BatchFormSource {
  /** The batch to edit. */
  batch?: Batch;
  /** The batch that a new batch starts from. */
  sourceBatch?: Batch;
}

export function useBatchForm({
  batch,
  sourceBatch,
}: BatchFormSource): RecordForm<BatchFormValues, BatchDetails> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { units, formatNumber } = useFormatter();
  const today = useToday();
  const createBatch = useCreateBatch();
  const editBatch = useEditBatch();
  const template = batch ?? sourceBatch;

  return useRecordForm<BatchFormValues, BatchDetails>({
    schema: z.object({
      name: fields.createRequiredText(
        t('batches.form.nameRequired', { max: BATCH_NAME_MAX_LENGTH }),
        BATCH_NAME_MAX_LENGTH,
      ),
      style: batchSchema.shape.style,
      base: z.string().trim(),
      startDate: fields.pastDate,
      volume: fields.createOptionalNumber({ range: VOLUME_RANGE }).transform(volume => volume ?? 0),
      volumeUnit: batchSchema.shape.volumeUnit,
      yeast: fields.optionalText,
      notes: fields.optionalText,
    }),
    defaultValues: {
      name: template?.name ?? '',
      style: template?.style ?? 'red',
      base: template?.base ?? '',
      startDate: batch?.startDate ?? today,
      volume: template?.volume ? formatNumber(template.volume, 3) : '',
      volumeUnit: template?.volumeUnit ?? units.volumeUnit,
      yeast: template?.yeast ?? '',
      notes: template?.notes ?? '',
    },
    onSave: async (details, isChanged) => {
      if (batch) {
        const volume = isChanged('volume') ? details.volume : batch.volume;
        await editBatch({ batchId: batch.id, details: { ...details, volume } });
        showToast({ message: t('batches.form.saved') });
        return undefined;
      }
      const result = await createBatch(details);
      if (result.status === 'limitReached') {
        navigation.navigate('Upgrade');
        return 'keepOpen';
      }
      return () =>
        navigation.dispatch(StackActions.replace('BatchDetail', { batchId: result.batchId }));
    },
  });
}
