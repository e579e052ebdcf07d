import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BatchJournalList } from '../../components/batches/BatchJournalList';
import { BatchOverview } from '../../components/batches/BatchOverview';
import { BatchPickerSheet } from '../../components/batches/BatchPickerSheet';
import { AddEntryButton } from '../../components/batches/BatchTabPanel';
import { BATCH_TABS } from '../../components/batches/batchTabs';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TabStrip } from '../../components/common/TabStrip';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { useBatchHistory } from '../../hooks/useBatches';
import { useBatchMenu } from '../../hooks/useBatchMenu';
import type { ScreenProps } from '../../navigation/types';

export function BatchDetailScreen(props: ScreenProps<'BatchDetail'>): ReactElement {
  const { batchId } = props.route.params;
  return (
    <QueryScreen key={batchId} title="" query={useBatchHistory(batchId)}>
      {history => <BatchDetail {...props} history={history} />}
    </QueryScreen>
  );
}

function BatchDetail({
  route,
  navigation,
  history,
}: ScreenProps<'BatchDetail'> & { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  const { batchId, tab = 'readings' } = route.params;
  const [comparedBatchId, setComparedBatchId] = useState<string>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openMenu = useBatchMenu(history, () => setIsPickerVisible(true));
  const stopComparing = useCallback(() => setComparedBatchId(undefined), []);

  const listHeader = (
    <>
      <BatchOverview
        history={history}
        comparedBatchId={comparedBatchId}
        onStopComparing={stopComparing}
      />
      <TabStrip
        label={t('batches.detail.sections')}
        options={BATCH_TABS.map(value => ({ value, label: t(`batches.detail.tabs.${value}`) }))}
        value={tab}
        onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader>
          <IconButton
            icon="calculator-outline"
            label={t('batches.calculators')}
            onPress={() => navigation.navigate('Calculators', { batchId })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('batches.actions.menu')}
            onPress={openMenu}
          />
        </ScreenHeader>
      }
      footer={<AddEntryButton batchId={batchId} tab={tab} />}
    >
      <BatchJournalList history={history} tab={tab} header={listHeader} />
      <BatchPickerSheet
        title={t('analysis.compare.title')}
        isVisible={isPickerVisible}
        excludedBatchId={batchId}
        selectedBatchId={comparedBatchId}
        onRequestClose={() => setIsPickerVisible(false)}
        onSelect={batch => setComparedBatchId(batch?.id)}
      />
    </Screen>
  );
}
