import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { findBatch } from '../database/batchRepository';
import {
  deleteTastingNote,
  findTastingNote,
  listTastingNotes,
  upsertTastingNote,
} from '../database/tastingNoteRepository';
import type { Batch } from '../domain/records/batch';
import type { TastingNote } from '../domain/records/tastingNote';
import { createBatchKey } from './journalCache';
import { useEntryMutations, type EntryMutations } from './useEntryMutations';

export interface TastingFormSource {
  batch: Batch;
  /** The tasting note to edit. */
  note?: TastingNote;
}

/** A batch's tasting notes, newest first. */
export function useTastingNotes(batchId: string): UseQueryResult<TastingNote[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'tastingNotes'),
    queryFn: () => listTastingNotes(database, batchId),
  });
}

/** The data is null when `batchId` names no batch, or a defined `noteId` names no tasting note. */
export function useTastingFormSource(
  batchId: string,
  noteId: string | undefined,
): UseQueryResult<TastingFormSource | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'tastingFormSource', noteId),
    queryFn: async () => {
      const batch = await findBatch(database, batchId);
      const note = noteId === undefined ? undefined : await findTastingNote(database, noteId);
      return batch === null || note === null ? null : { batch, note };
    },
  });
}

export function useTastingNoteMutations(): EntryMutations<TastingNote> {
  const { t } = useTranslation();
  return useEntryMutations<TastingNote>({
    upsertEntry: upsertTastingNote,
    deleteEntry: (database, { id }) => deleteTastingNote(database, id),
    deletedMessage: t('tasting.deleted'),
  });
}
