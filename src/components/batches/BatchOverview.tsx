import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { getCurrentVolumeL } from '../../domain/history/cellarState';
import { deriveStage } from '../../domain/history/stage';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { BatchChartCard } from '../chart/BatchChartCard';
import { AppText } from '../common/AppText';
import { Vessel } from '../illustrations/Vessel';
import { WineTile } from '../illustrations/WineTile';
import { BatchNotes } from './BatchNotes';
import { BatchStatistics } from './BatchStatistics';
import { StageBadge } from './StageBadge';
import { SugarRisePrompt } from './SugarRisePrompt';

interface BatchOverviewProps {
  history: BatchHistory;
  comparedBatchId: string | undefined;
  onStopComparing(): void;
}

/** Everything above the tabs of Batch Detail. */
export const BatchOverview = memo(function BatchOverview({
  history,
  ...comparison
}: BatchOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const { batch } = history;
  const stage = useMemo(() => deriveStage(history), [history]);
  const volumeL = getCurrentVolumeL(history);

  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <WineTile wineStyle={batch.style}>
          <Vessel wineStyle={batch.style} height={66} isFermenting={stage === 'fermenting'} />
        </WineTile>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {batch.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(
              t(`common.styles.${batch.style}`),
              batch.base,
              volumeL !== null && formatVolume(volumeL),
              batch.yeast,
            )}
          </AppText>
          <StageBadge stage={stage} />
        </View>
      </View>
      <BatchStatistics history={history} />
      <SugarRisePrompt history={history} />
      {history.readingCount > 0 && <BatchChartCard history={history} {...comparison} />}
      {batch.notes ? <BatchNotes notes={batch.notes} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: 14, paddingBottom: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
