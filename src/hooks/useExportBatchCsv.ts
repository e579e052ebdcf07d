import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { Batch } from '../domain/records/batch';
import { exportBatchCsv } from '../services/csvExport';

/** Returns a function that exports a batch. It does nothing while an export is in progress. */
export function useExportBatchCsv(): (batch: Batch) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (batch: Batch) => exportBatchCsv(services, batch),
    onSuccess: outcome => {
      if (outcome === 'completed') showToast({ message: t('csv.export.done') });
    },
    onError: () => showToast({ message: t('csv.export.failed'), isError: true }),
  });

  return batch => {
    if (!isPending) mutate(batch);
  };
}
