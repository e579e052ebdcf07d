import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { InventoryItem } from '../../domain/bottles/inventory';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { useInventoryItems } from '../../hooks/useBottleLots';
import { useLotOrder } from '../../hooks/useLotOrder';
import { RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { LotCard } from './LotCard';

export function BottlesTab({ history }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batchId = history.batch.id;

  return (
    <View style={styles.panel}>
      <QueryView query={useInventoryItems(batchId)}>
        {items => <BatchLots items={items} />}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="pricetag-outline"
          title={t('bottles.designLabel')}
          description={t('bottles.tab.labelCaption')}
          onPress={() => navigation.navigate('LabelDesigner', { batchId })}
        />
      </RowGroup>
    </View>
  );
}

function BatchLots({ items }: { items: InventoryItem[] }): ReactElement {
  const { t } = useTranslation();
  const { sortedItems, pinLot } = useLotOrder(items);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="bottle-outline"
        title={t('bottles.tab.emptyTitle')}
        message={t('bottles.tab.emptyMessage')}
      />
    );
  }
  return (
    <>
      {sortedItems.map(item => (
        <LotCard key={item.lot.id} item={item} onTakeBottle={pinLot} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
