import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BatchJournalList } from '../../components/batches/BatchJournalList';
import { BatchOverview } from '../../components/batches/BatchOverview';
import { BatchPickerSheet } from '../../components/batches/BatchPickerSheet';
import { AddEntryButton } from '../../components/batches/BatchTabPanel';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { useBatchHistory } from '../../hooks/useBatches';
import { useBatchMenu } from '../../hooks/useBatchMenu';
import type { ScreenProps } from '../../navigation/types';

/** The scroll offset at which the overview's name starts to leave the screen. */
const NAME_SCROLL_OFFSET = 44;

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
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [comparedBatchId, setComparedBatchId] = useState<string>();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openMenu = useBatchMenu(history, () => setIsPickerVisible(true));
  const stopComparing = useCallback(() => setComparedBatchId(undefined), []);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={isNameHidden ? history.batch.name : undefined}>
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
      <BatchJournalList
        history={history}
        tab={tab}
        shouldRevealTab={route.params.tab !== undefined}
        onTabChange={selectedTab => navigation.setParams({ tab: selectedTab })}
        onScroll={offset => setIsNameHidden(offset > NAME_SCROLL_OFFSET)}
        overview={
          <BatchOverview
            history={history}
            comparedBatchId={comparedBatchId}
            onStopComparing={stopComparing}
          />
        }
      />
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
