import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { findBatchHistory } from '../database/batchHistoryRepository';
import { countActiveBatches, listBatches } from '../database/batchRepository';
import type { Database } from '../database/client';
import { canActivateBatch } from '../domain/freeTier';
import type { BatchHistory } from '../domain/history/batchHistory';
import type { Batch, BatchDetails } from '../domain/records/batch';
import {
  createBatch,
  editBatch,
  finishBatch,
  reactivateBatch,
  removeBatch,
  type ActivationResult,
} from '../services/batches';
import { createHistoryKey, loadActiveHistories } from './batchHistoryCache';
import { createOverviewKey } from './journalCache';
import { useJournalMutation } from './useJournalMutation';
import { useReportFailure } from './useReportFailure';

export function useBatches(): UseQueryResult<Batch[]> {
  const { database } = useServices();
  return useQuery({ queryKey: createOverviewKey('batches'), queryFn: () => listBatches(database) });
}

/** The data is null when `batchId` is undefined or names no batch. */
export function createBatchHistoryQuery(
  database: Database,
  batchId: string | undefined,
): UseQueryOptions<BatchHistory | null> {
  return {
    queryKey: createHistoryKey(batchId ?? ''),
    queryFn: () => (batchId === undefined ? null : findBatchHistory(database, batchId)),
  };
}

export function useBatchHistory(batchId: string | undefined): UseQueryResult<BatchHistory | null> {
  const { database } = useServices();
  return useQuery(createBatchHistoryQuery(database, batchId));
}

export function useActiveBatchHistories(): UseQueryResult<BatchHistory[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('activeHistories'),
    queryFn: context => loadActiveHistories(database, context),
  });
}

export function useCreateBatch(): (details: BatchDetails) => Promise<ActivationResult> {
  return useJournalMutation(createBatch, () => null);
}

export function useEditBatch(): (edit: {
  batchId: string;
  details: BatchDetails;
}) => Promise<void> {
  return useJournalMutation(
    (services, { batchId, details }) => editBatch(services, batchId, details),
    ({ batchId }) => batchId,
  );
}

/** Returns a function that opens New Batch, or Upgrade at the free limit. */
export function useStartBatch(): (sourceBatchId?: string) => void {
  const navigation = useNavigation();
  const { database, settings } = useServices();

  return sourceBatchId => {
    const openForm = (): void => navigation.navigate('BatchForm', { sourceBatchId });
    // When the count cannot be read, the form opens: saving checks the limit again.
    countActiveBatches(database).then(activeBatchCount => {
      if (canActivateBatch(activeBatchCount, settings.getSettings().proUnlocked)) openForm();
      else navigation.navigate('Upgrade', { next: { type: 'newBatch', sourceBatchId } });
    }, openForm);
  };
}

export interface BatchStatusActions {
  markFinished(batchId: string): void;
  /** Opens Upgrade at the free limit. */
  reactivate(batchId: string): void;
}

export function useBatchStatusActions(): BatchStatusActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const finish = useJournalMutation(finishBatch, batchId => batchId);
  const reactivate = useJournalMutation(reactivateBatch, batchId => batchId);

  return {
    markFinished: batchId => {
      finish(batchId).then(() => showToast({ message: t('batches.finished') }), reportFailure);
    },
    reactivate: batchId => {
      reactivate(batchId).then(({ status }) => {
        if (status === 'activated') showToast({ message: t('batches.reactivated') });
        else navigation.navigate('Upgrade', { next: { type: 'reactivate', batchId } });
      }, reportFailure);
    },
  };
}

/** Returns a function that asks for confirmation and resolves to whether the batch was deleted. */
export function useDeleteBatch(): (batch: Batch) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const remove = useJournalMutation(removeBatch, () => null);

  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: t('batches.delete.title', { name }),
      message: t('batches.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await remove(id);
    } catch {
      reportFailure();
      return false;
    }
    showToast({ message: t('batches.delete.done', { name }) });
    return true;
  };
}
