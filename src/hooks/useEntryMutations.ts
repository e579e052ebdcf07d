import type { Database } from '../database/client';
import { useJournalMutation } from './useJournalMutation';
import { useShowUndoToast } from './useShowUndoToast';

interface EntryOperations<Entry> {
  upsertEntry(database: Database, entry: Entry): Promise<void>;
  deleteEntry(database: Database, entry: Entry): Promise<void>;
  deletedMessage: string;
}

export interface EntryMutations<Entry> {
  saveEntry(entry: Entry): Promise<void>;
  /** Deletes the entry and shows a toast that offers Undo. */
  deleteEntry(entry: Entry): Promise<void>;
}

/** The save and undoable delete that every kind of batch entry shares. */
export function useEntryMutations<Entry extends { batchId: string }>({
  upsertEntry,
  deleteEntry,
  deletedMessage,
}: EntryOperations<Entry>): EntryMutations<Entry> {
  const showUndoToast = useShowUndoToast();

  const saveEntry = useJournalMutation(
    ({ database }, entry: Entry) => upsertEntry(database, entry),
    entry => entry.batchId,
  );
  const removeEntry = useJournalMutation(
    ({ database }, entry: Entry) => deleteEntry(database, entry),
    entry => entry.batchId,
  );

  return {
    saveEntry,
    deleteEntry: async entry => {
      await removeEntry(entry);
      showUndoToast(deletedMessage, () => saveEntry(entry));
    },
  };
}
