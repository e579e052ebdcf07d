import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyInventory } from '../../components/bottles/EmptyInventory';
import { InventoryList } from '../../components/bottles/InventoryList';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useInventoryItems } from '../../hooks/useBottleLots';

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const itemsQuery = useInventoryItems();
  // Null while the search field is closed.
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const hasLots = itemsQuery.isSuccess && itemsQuery.data.length > 0;
  const isSearching = hasLots && searchQuery !== null;

  const header = (
    <>
      <TabHeader title={t('common.tabs.Inventory')}>
        {hasLots && (
          <IconButton
            variant="outlined"
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'bottles.inventory.closeSearch' : 'common.actions.search')}
            onPress={() => setSearchQuery(isSearching ? null : '')}
          />
        )}
      </TabHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('bottles.inventory.search')}
            value={searchQuery}
            onChange={setSearchQuery}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen hasTabBar isScrollable={!hasLots} header={header}>
      <QueryView query={itemsQuery}>
        {items =>
          hasLots ? (
            <InventoryList items={items} searchQuery={searchQuery ?? ''} />
          ) : (
            <EmptyInventory />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
});
