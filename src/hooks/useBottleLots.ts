import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import {
  decrementCountLeft,
  deleteBottleLot,
  getStockSummary,
  incrementCountLeft,
  listInventoryItems,
  upsertBottleLot,
  type StockSummary,
} from '../database/bottleLotRepository';
import type { InventoryItem } from '../domain/bottles/inventory';
import type { BottleLot } from '../domain/records/bottleLot';
import { createBatchKey, createOverviewKey } from './journalCache';
import { useEntryMutations, type EntryMutations } from './useEntryMutations';
import { useJournalMutation } from './useJournalMutation';
import { useReportFailure } from './useReportFailure';
import { useShowUndoToast } from './useShowUndoToast';

/** Loads the lots of one batch, or of all batches when `batchId` is undefined. */
export function useInventoryItems(batchId?: string): UseQueryResult<InventoryItem[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: batchId === undefined ? createOverviewKey('lots') : createBatchKey(batchId, 'lots'),
    queryFn: () => listInventoryItems(database, batchId),
  });
}

/** The data is null when `lotId` names no lot of the batch. */
export function useInventoryItem(
  batchId: string,
  lotId: string,
): UseQueryResult<InventoryItem | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'lots'),
    queryFn: () => listInventoryItems(database, batchId),
    select: items => items.find(item => item.lot.id === lotId) ?? null,
  });
}

export function useStockSummary(): UseQueryResult<StockSummary> {
  const { database } = useServices();
  return useQuery({
    queryKey: createOverviewKey('stockSummary'),
    queryFn: () => getStockSummary(database),
  });
}

export function useBottleLotMutations(): EntryMutations<BottleLot> {
  const { t } = useTranslation();
  return useEntryMutations<BottleLot>({
    upsertEntry: upsertBottleLot,
    deleteEntry: (database, lot) => deleteBottleLot(database, lot.id),
    deletedMessage: t('bottles.lot.deleted'),
  });
}

/** Returns a function that takes one bottle from a lot and shows a toast that offers Undo. */
export function useTakeBottle(): (item: InventoryItem) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showUndoToast = useShowUndoToast();
  const reportFailure = useReportFailure();
  const decrement = useJournalMutation(
    ({ database }, lot: BottleLot) => decrementCountLeft(database, lot.id),
    lot => lot.batchId,
  );
  const increment = useJournalMutation(
    ({ database }, lot: BottleLot) => incrementCountLeft(database, lot.id),
    lot => lot.batchId,
  );

  return ({ lot, batchName }) => {
    decrement(lot).then(isDecremented => {
      if (!isDecremented) return;
      haptics.playLightImpact();
      showUndoToast(t('bottles.lot.opened', { name: batchName }), () => increment(lot));
    }, reportFailure);
  };
}

/** Returns a function that deletes a lot after confirmation. */
export function useDeleteLot(): (item: InventoryItem) => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const reportFailure = useReportFailure();
  const { deleteEntry } = useBottleLotMutations();

  return async ({ lot, batchName }) => {
    const isConfirmed = await confirm({
      title: t('bottles.lot.deleteTitle'),
      message: t('bottles.lot.deleteMessage', { name: batchName, count: lot.countLeft }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteEntry(lot).catch(reportFailure);
  };
}
