import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs, type MenuAction } from '../context/DialogContext';
import type { BatchHistory } from '../domain/history/batchHistory';
import { useBatchStatusActions, useDeleteBatch, useStartBatch } from './useBatches';
import { useExportBatchCsv } from './useExportBatchCsv';

/** Returns a function that opens Batch Detail's options. */
export function useBatchMenu(
  { batch, readingCount }: BatchHistory,
  onCompare: () => void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { markFinished, reactivate } = useBatchStatusActions();
  const startBatch = useStartBatch();
  const deleteBatch = useDeleteBatch();
  const exportCsv = useExportBatchCsv();
  const batchId = batch.id;

  const statusAction: MenuAction =
    batch.status === 'active'
      ? {
          icon: 'checkmark-done',
          label: t('batches.actions.markFinished'),
          onPress: () => markFinished(batchId),
        }
      : {
          icon: 'refresh',
          label: t('batches.actions.reactivate'),
          onPress: () => reactivate(batchId),
        };
  const compareAction: MenuAction = {
    icon: 'analytics-outline',
    label: t('batches.actions.compare'),
    onPress: onCompare,
  };

  return () =>
    showMenu({
      title: batch.name,
      actions: [
        {
          icon: 'create-outline',
          label: t('batches.actions.edit'),
          onPress: () => navigation.navigate('BatchForm', { batchId }),
        },
        statusAction,
        {
          icon: 'flask-outline',
          label: t('readings.labTest.addTitle'),
          onPress: () => navigation.navigate('LabTestForm', { batchId }),
        },
        {
          icon: 'copy-outline',
          label: t('batches.actions.makeAgain'),
          onPress: () => startBatch(batchId),
        },
        ...(readingCount > 0 ? [compareAction] : []),
        {
          icon: 'download-outline',
          label: t('batches.actions.importReadings'),
          onPress: () => navigation.navigate('ImportReadings', { batchId }),
        },
        {
          icon: 'share-outline',
          label: t('batches.actions.exportCsv'),
          onPress: () => exportCsv(batch),
        },
        {
          icon: 'trash-outline',
          label: t('batches.actions.delete'),
          isDestructive: true,
          onPress: async () => {
            if (await deleteBatch(batch)) navigation.goBack();
          },
        },
      ],
    });
}
