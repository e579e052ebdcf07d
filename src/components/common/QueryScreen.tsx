import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  /** The header title until `children` takes over. */
  title: string;
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** Renders the whole screen. */
  children(data: Data): ReactNode;
}

/**
 * The loading, error and missing states of a screen that needs a record. Once loaded, the screen
 * stays mounted, so a form keeps its values and a deleted record does not flash while it closes.
 */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const { t } = useTranslation();
  const [loadedData, setLoadedData] = useState<Data | null>(null);
  const data = query.data ?? loadedData;
  if (data !== loadedData) setLoadedData(data);

  if (data !== null) return children(data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('common.states.missingTitle')}
            message={t('common.states.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
