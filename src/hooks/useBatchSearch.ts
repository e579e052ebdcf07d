import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Batch } from '../domain/records/batch';
import { matchesSearchQuery } from '../domain/search';

/** Filters by name, base, yeast, start year and style. */
export function useBatchSearch(batches: Batch[] | undefined, searchQuery: string): Batch[] {
  const { t } = useTranslation();
  return useMemo(() => {
    if (!batches || searchQuery === '') return batches ?? [];
    return batches.filter(({ name, base, yeast, startDate, style }) =>
      matchesSearchQuery(
        [name, base, yeast, startDate.slice(0, 4), t(`common.styles.${style}`)].join(' '),
        searchQuery,
      ),
    );
  }, [batches, searchQuery, t]);
}
