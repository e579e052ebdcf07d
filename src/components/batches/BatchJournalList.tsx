import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { mergeMeasurements, type MeasurementItem } from '../../domain/history/measurementList';
import { useReadingPages } from '../../hooks/useReadings';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { SkeletonList } from '../common/SkeletonList';
import { MeasurementRow } from '../readings/MeasurementRow';
import { TAB_PANELS } from './BatchTabPanel';
import type { BatchTab } from './batchTabs';

interface BatchJournalListProps {
  history: BatchHistory;
  tab: BatchTab;
  header: ReactElement;
}

/** One list for all tabs, so that the header and the scroll position survive a change of tab. */
export function BatchJournalList({ history, tab, header }: BatchJournalListProps): ReactElement {
  const { t } = useTranslation();
  const {
    data: readings,
    hasNextPage,
    fetchNextPage,
    isFetching,
    isError,
    refetch,
  } = useReadingPages(history.batch.id);
  const items = useMemo(
    () =>
      tab === 'readings' && readings
        ? mergeMeasurements(readings, history.labTests, hasNextPage)
        : [],
    [tab, readings, history.labTests, hasNextPage],
  );

  function renderFooter(): ReactElement | null {
    if (tab !== 'readings') {
      const Panel = TAB_PANELS[tab];
      return (
        <View style={styles.panel}>
          <Panel history={history} />
        </View>
      );
    }
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!readings) return <SkeletonList rowCount={2} />;
    if (items.length > 0) return null;
    return (
      <EmptyState
        icon="pulse"
        title={t('readings.emptyTitle')}
        message={t('readings.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onEndReached={() => tab === 'readings' && hasNextPage && !isFetching && void fetchNextPage()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function getItemKey({ type, id }: MeasurementItem): string {
  return `${type}:${id}`;
}

function renderItem({ item }: { item: MeasurementItem }): ReactElement {
  return <MeasurementRow item={item} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xxl },
  panel: { gap: spacing.md, paddingTop: spacing.md },
});
