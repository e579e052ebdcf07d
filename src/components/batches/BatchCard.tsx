import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LARGE_FONT_SCALE, spacing, wineColors } from '../../constants/theme';
import { useToday } from '../../context/ClockContext';
import { countDaysSinceStart } from '../../domain/history/batchAge';
import { getCurrentVolumeL } from '../../domain/history/cellarState';
import { deriveStage } from '../../domain/history/stage';
import type { Batch } from '../../domain/records/batch';
import { useBatchHistory } from '../../hooks/useBatches';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { Sparkline } from '../chart/Sparkline';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Vessel } from '../illustrations/Vessel';
import { WineTile } from '../illustrations/WineTile';
import { StageBadge } from './StageBadge';

const SPARKLINE_MIN_SCREEN_WIDTH = 370;

/** Each card loads its own history, so the Cellar reads only the batches on screen. */
export const BatchCard = memo(function BatchCard({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = fontScale >= LARGE_FONT_SCALE;
  const { formatGravity, formatVolume } = useFormatter();
  const dayCount = countDaysSinceStart(batch, useToday());
  const { data: history, isError } = useBatchHistory(batch.id);
  const stage = useMemo(() => history && deriveStage(history), [history]);
  const latestReading = history?.readings.at(-1);
  const volumeL = history && getCurrentVolumeL(history);

  return (
    <Card
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
      style={styles.card}
    >
      {!isTextLarge && (
        <WineTile wineStyle={batch.style}>
          <Vessel wineStyle={batch.style} height={66} isFermenting={stage === 'fermenting'} />
        </WineTile>
      )}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="strong" style={isTextLarge ? styles.fullWidthName : styles.name}>
            {batch.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(batch.status === 'active' ? 'batches.cellar.day' : 'batches.cellar.days', {
              count: dayCount,
            })}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinCaption(t(`common.styles.${batch.style}`), volumeL ? formatVolume(volumeL) : null)}
        </AppText>
        <View style={styles.statusRow}>
          {stage && <StageBadge stage={stage} />}
          <View style={styles.gravity}>
            {history && width / fontScale >= SPARKLINE_MIN_SCREEN_WIDTH && (
              <Sparkline readings={history.readings} color={wineColors[batch.style]} />
            )}
            {latestReading && (
              <AppText variant="section" isTabular>
                {formatGravity(latestReading.sg)}
              </AppText>
            )}
            {(isError || history?.readingCount === 0) && (
              <AppText variant="caption" color={isError ? 'danger' : 'textSecondary'}>
                {t(isError ? 'common.states.loadFailedTitle' : 'batches.cellar.noReadings')}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: spacing.md, paddingRight: spacing.lg },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flex: 1 },
  fullWidthName: { width: '100%' },
  statusRow: {
    minHeight: 34,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: 6,
  },
  gravity: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
});
