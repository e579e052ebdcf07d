import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { BATCH_STATUSES, type Batch, type BatchStatus } from '../../domain/records/batch';
import { useBatchSearch } from '../../hooks/useBatchSearch';
import { useTabBarClearance } from '../../hooks/useBottomInsets';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { BatchCard } from './BatchCard';

type CellarItem =
  | { type: 'section'; id: BatchStatus; batchCount: number }
  | { type: 'batch'; id: string; batch: Batch };

interface CellarListProps {
  batches: Batch[];
  searchQuery: string;
  header: ReactElement | null;
}

export function CellarList({ batches, searchQuery, header }: CellarListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const list = useRef<FlashListRef<CellarItem>>(null);
  useScrollToTop(list);

  const matches = useBatchSearch(batches, searchQuery);
  const items = useMemo(() => groupByStatus(matches), [matches]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.type === 'batch' ? (
            <BatchCard batch={item.batch} />
          ) : (
            <SectionHeader title={t(`batches.cellar.${item.id}`)} count={item.batchCount} />
          )}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('batches.cellar.noMatchTitle')}
          message={t('batches.cellar.noMatchMessage')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
    />
  );
}

function groupByStatus(batches: Batch[]): CellarItem[] {
  return BATCH_STATUSES.flatMap((status): CellarItem[] => {
    const group = batches.filter(batch => batch.status === status);
    if (group.length === 0) return [];
    return [
      { type: 'section', id: status, batchCount: group.length },
      ...group.map((batch): CellarItem => ({ type: 'batch', id: batch.id, batch })),
    ];
  });
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
