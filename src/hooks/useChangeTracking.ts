import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Stores the time of the first journal change since the last backup. */
export function useChangeTracking(): void {
  const { clock, settings } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        const isJournalChange =
          event.type === 'updated' &&
          event.action.type === 'success' &&
          event.mutation.meta?.changesJournal === true;
        if (!isJournalChange || settings.getSettings().unsavedChangesSince !== null) return;
        // The change itself is stored, and the next change repeats this write.
        settings
          .updateSettings({ unsavedChangesSince: clock.getNow().toISOString() })
          .catch(error => console.warn('Storing unsavedChangesSince failed', error));
      }),
    [clock, queryClient, settings],
  );
}
