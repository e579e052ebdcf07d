import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddEntryButton, TAB_PANELS } from '../../components/batches/BatchTabPanel';
import { BATCH_TABS } from '../../components/batches/batchTabs';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TabStrip } from '../../components/common/TabStrip';
import { useBatchHistory } from '../../hooks/useBatches';
import type { ScreenProps } from '../../navigation/types';

export function BatchDetailScreen({ route, navigation }: ScreenProps<'BatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, tab = 'readings' } = route.params;
  const Panel = tab === 'readings' ? null : TAB_PANELS[tab];
  return (
    <QueryScreen title="" query={useBatchHistory(batchId)}>
      {history => (
        <Screen
          header={
            <ScreenHeader>
              <IconButton
                icon="calculator-outline"
                label={t('batches.calculators')}
                onPress={() => navigation.navigate('Calculators', { batchId })}
              />
            </ScreenHeader>
          }
          footer={<AddEntryButton batchId={batchId} tab={tab} />}
        >
          <AppText variant="heading" role="heading">
            {history.batch.name}
          </AppText>
          <TabStrip
            label={t('batches.detail.sections')}
            options={BATCH_TABS.map(value => ({ value, label: t(`batches.detail.tabs.${value}`) }))}
            value={tab}
            onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
          />
          {Panel && <Panel history={history} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
