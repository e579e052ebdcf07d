import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useMotion } from '../../context/MotionContext';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { mergeMeasurements, type MeasurementItem } from '../../domain/history/measurementList';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useReadingPages } from '../../hooks/useReadings';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { SkeletonList } from '../common/SkeletonList';
import { TabStrip } from '../common/TabStrip';
import { MeasurementRow } from '../readings/MeasurementRow';
import { TAB_PANELS } from './BatchTabPanel';
import { BATCH_TABS, type BatchTab } from './batchTabs';

interface BatchJournalListProps {
  history: BatchHistory;
  tab: BatchTab;
  /** Scrolls `overview` out of view whenever `tab` changes, so that the tab's content is visible. */
  shouldRevealTab: boolean;
  overview: ReactElement;
  onTabChange(tab: BatchTab): void;
  onScroll(offset: number): void;
}

/** One list for all tabs, so that `overview` stays mounted through a change of tab. */
export function BatchJournalList({
  history,
  tab,
  shouldRevealTab,
  overview,
  onTabChange,
  onScroll,
}: BatchJournalListProps): ReactElement {
  const { t } = useTranslation();
  const { isMotionReduced } = useMotion();
  const list = useRef<FlashListRef<MeasurementItem>>(null);
  const [listHeight, handleListLayout] = useLayoutSize('height');
  const [overviewHeight, handleOverviewLayout] = useLayoutSize('height');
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

  const isMeasured = listHeight > 0 && overviewHeight > 0;
  const scrollToTabs = useEffectEvent(() =>
    list.current?.scrollToOffset({ offset: overviewHeight, animated: !isMotionReduced }),
  );
  useEffect(() => {
    if (!shouldRevealTab || !isMeasured) return undefined;
    // The native list applies its new content height first; an earlier scroll would be clamped.
    const frame = requestAnimationFrame(() => scrollToTabs());
    return () => cancelAnimationFrame(frame);
  }, [tab, shouldRevealTab, isMeasured]);

  const header = (
    <>
      <View onLayout={handleOverviewLayout}>{overview}</View>
      <TabStrip
        label={t('batches.detail.sections')}
        options={BATCH_TABS.map(value => ({ value, label: t(`batches.detail.tabs.${value}`) }))}
        value={tab}
        onChange={onTabChange}
      />
    </>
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
    <View style={styles.frame} onLayout={handleListLayout}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        onEndReached={() =>
          tab === 'readings' && hasNextPage && !isFetching && void fetchNextPage()
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        // The minimum height lets the tabs reach the top however short their content is.
        contentContainerStyle={[
          styles.content,
          shouldRevealTab && { minHeight: overviewHeight + listHeight },
        ]}
      />
    </View>
  );
}

function getItemKey({ type, id }: MeasurementItem): string {
  return `${type}:${id}`;
}

function renderItem({ item }: { item: MeasurementItem }): ReactElement {
  return <MeasurementRow item={item} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xxl },
  panel: { gap: spacing.md, paddingTop: spacing.md },
});
