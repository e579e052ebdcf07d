import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CellarList } from '../../components/batches/CellarList';
import { ShortcutCard } from '../../components/batches/ShortcutCard';
import { BottleShortcut } from '../../components/bottles/BottleShortcut';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { Vessel } from '../../components/illustrations/Vessel';
import { NextUpCard } from '../../components/tasks/NextUpCard';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useBatches, useStartBatch } from '../../hooks/useBatches';

export function CellarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batchesQuery = useBatches();
  const startBatch = useStartBatch();
  // Null while the search field is closed.
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const hasBatches = batchesQuery.isSuccess && batchesQuery.data.length > 0;
  const isSearching = hasBatches && searchQuery !== null;
  const openCalculators = (): void => navigation.navigate('Calculators');

  const header = (
    <>
      <TabHeader title={t('common.tabs.Cellar')}>
        {hasBatches && (
          <IconButton
            variant="outlined"
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'batches.cellar.closeSearch' : 'common.actions.search')}
            onPress={() => setSearchQuery(isSearching ? null : '')}
          />
        )}
        {!hasBatches && !batchesQuery.isPending && (
          <IconButton
            variant="outlined"
            icon="calculator-outline"
            label={t('batches.calculators')}
            onPress={openCalculators}
          />
        )}
        <IconButton
          variant="primary"
          icon="add"
          label={t('batches.newBatch')}
          onPress={startBatch}
        />
      </TabHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('batches.cellar.search')}
            value={searchQuery}
            onChange={setSearchQuery}
          />
        </View>
      )}
    </>
  );

  const overview = (
    <View style={styles.overview}>
      <NextUpCard />
      <View style={styles.shortcuts}>
        <ShortcutCard
          icon="calculator-outline"
          title={t('batches.calculators')}
          caption={t('batches.cellar.calculatorsCaption')}
          onPress={openCalculators}
        />
        <BottleShortcut />
      </View>
    </View>
  );

  return (
    <Screen hasTabBar isScrollable={!hasBatches} header={header}>
      <QueryView query={batchesQuery}>
        {batches =>
          hasBatches ? (
            <CellarList
              batches={batches}
              searchQuery={searchQuery ?? ''}
              header={isSearching ? null : overview}
            />
          ) : (
            <EmptyState
              illustration={<Vessel wineStyle="red" height={188} level="low" isFermenting />}
              title={t('batches.cellar.emptyTitle')}
              message={t('batches.cellar.emptyMessage')}
            >
              <Button icon="add" label={t('batches.cellar.startBatch')} onPress={startBatch} />
              <Button
                variant="link"
                label={t('batches.cellar.readGuide')}
                onPress={() => navigation.navigate('Guide', { guideId: 'first-batch' })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
  overview: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
