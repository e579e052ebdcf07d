import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { calculateInventoryTotals, type InventoryItem } from '../../domain/bottles/inventory';
import { WINE_STYLES, type WineStyle } from '../../domain/records/batch';
import { matchesSearchQuery } from '../../domain/search';
import { useTabBarClearance } from '../../hooks/useBottomInsets';
import { useFormatter } from '../../hooks/useFormatter';
import { useLotOrder } from '../../hooks/useLotOrder';
import { Card } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { StatRow } from '../common/StatRow';
import { LotCard } from './LotCard';

interface InventoryListProps {
  items: InventoryItem[];
  searchQuery: string;
}

export function InventoryList({ items, searchQuery }: InventoryListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  const list = useRef<FlashListRef<InventoryItem>>(null);
  useScrollToTop(list);

  const [selectedStyle, setSelectedStyle] = useState<WineStyle | null>(null);
  const availableStyles = WINE_STYLES.filter(style => items.some(item => item.style === style));
  // The filter is cleared when the last lot of its style is deleted.
  if (selectedStyle && !availableStyles.includes(selectedStyle)) setSelectedStyle(null);

  const matchingItems = useMemo(() => {
    const styleNames = new Map(WINE_STYLES.map(style => [style, t(`common.styles.${style}`)]));
    const isMatch = ({ batchName, base, vintage, style, lot }: InventoryItem): boolean =>
      matchesSearchQuery(
        [batchName, base, vintage, styleNames.get(style), lot.sizeMl].join(' '),
        searchQuery,
      );
    return items
      .filter(item => selectedStyle === null || item.style === selectedStyle)
      .filter(item => searchQuery === '' || isMatch(item));
  }, [items, selectedStyle, searchQuery, t]);
  const { sortedItems, pinLot } = useLotOrder(matchingItems);

  const header = (
    <View style={styles.header}>
      <TotalsCard items={matchingItems} />
      <View role="radiogroup" aria-label={t('bottles.inventory.styleFilter')}>
        <ChipRow isScrollable>
          {[null, ...availableStyles].map(style => (
            <Chip
              key={style ?? 'all'}
              label={style ? t(`common.styles.${style}`) : t('bottles.inventory.allStyles')}
              isSelected={style === selectedStyle}
              onPress={() => setSelectedStyle(style)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={sortedItems}
      keyExtractor={item => item.lot.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <LotCard item={item} linksToBatch onTakeBottle={pinLot} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('bottles.inventory.noMatchTitle')}
          message={t('bottles.inventory.noMatchMessage')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
    />
  );
}

function TotalsCard({ items }: { items: InventoryItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const { bottleCount, volumeL, oldestVintage } = calculateInventoryTotals(items);
  return (
    <Card style={styles.totals}>
      <StatRow
        statistics={[
          {
            label: t('bottles.inventory.bottles', { count: bottleCount }),
            value: String(bottleCount),
          },
          { label: t('bottles.inventory.inRack'), value: formatVolume(volumeL) },
          { label: t('bottles.inventory.oldest'), value: String(oldestVintage ?? '–') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  totals: { paddingVertical: 14, paddingHorizontal: spacing.xs },
  item: { paddingBottom: spacing.md },
});
