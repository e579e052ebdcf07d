import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, wineColors } from '../../constants/theme';
import { useNow } from '../../context/ClockContext';
import { MS_PER_DAY } from '../../domain/dates';
import type { BatchHistory } from '../../domain/history/batchHistory';
import {
  alignReadingsByDay,
  createPhSeries,
  createTemperatureSeries,
} from '../../domain/history/chartSeries';
import { forecastBatch, type DryForecast } from '../../domain/history/forecast';
import { useBatchHistory } from '../../hooks/useBatches';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { GravityChart } from './GravityChart';
import { LegendToggle, MarkerLegend } from './LegendItem';

const SERIES_KINDS = ['temperature', 'ph'] as const;
type SeriesKind = (typeof SERIES_KINDS)[number];

interface BatchChartCardProps {
  history: BatchHistory;
  comparedBatchId: string | undefined;
  onStopComparing(): void;
}

export const BatchChartCard = memo(function BatchChartCard({
  history,
  comparedBatchId,
  onStopComparing,
}: BatchChartCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { units } = useFormatter();
  const [seriesKind, setSeriesKind] = useState<SeriesKind | null>(null);
  const { data: comparedHistory, isError: hasComparisonFailed } = useBatchHistory(comparedBatchId);

  const forecast = useMemo(() => forecastBatch(history, now), [history, now]);
  const additionTimes = useMemo(() => history.additions.map(({ addedAt }) => addedAt), [history]);
  const comparedReadings = useMemo(
    () => (comparedHistory ? alignReadingsByDay(comparedHistory, history) : undefined),
    [comparedHistory, history],
  );
  const seriesByKind = useMemo(
    () => ({
      temperature: createTemperatureSeries(history, units.tempUnit),
      ph: createPhSeries(history),
    }),
    [history, units.tempUnit],
  );
  const availableKinds = SERIES_KINDS.filter(kind => seriesByKind[kind].samples.length > 1);
  const hasLegend = availableKinds.length > 0 || additionTimes.length > 0 || comparedHistory;

  return (
    <Card style={[styles.card, hasLegend && styles.withLegend]}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{t(`analysis.chart.title.${units.gravityUnit}`)}</AppText>
        {forecast && <ForecastText forecast={forecast} now={now} />}
      </View>
      <GravityChart
        readings={history.readings}
        readingCount={history.readingCount}
        color={wineColors[history.batch.style]}
        secondSeries={seriesKind ? seriesByKind[seriesKind] : undefined}
        comparedReadings={comparedReadings}
        forecast={forecast}
        additionTimes={additionTimes}
      />
      {hasComparisonFailed && <Notice tone="danger" message={t('common.states.loadFailedTitle')} />}
      {comparedHistory?.readingCount === 0 && (
        <Notice
          tone="neutral"
          message={t('analysis.compare.noReadings', { name: comparedHistory.batch.name })}
        />
      )}
      {hasLegend && (
        <View style={styles.legend}>
          {availableKinds.map(kind => (
            <LegendToggle
              key={kind}
              label={t(`analysis.chart.series.${kind}`)}
              color={colors.success}
              isShown={kind === seriesKind}
              onPress={() => setSeriesKind(kind === seriesKind ? null : kind)}
            />
          ))}
          {comparedHistory && (
            <LegendToggle
              label={comparedHistory.batch.name}
              color={colors.textSoft}
              isShown
              onPress={onStopComparing}
            />
          )}
          {additionTimes.length > 0 && <MarkerLegend label={t('analysis.chart.additions')} />}
        </View>
      )}
    </Card>
  );
});

function ForecastText({ forecast, now }: { forecast: DryForecast; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dayCount = Math.round((Date.parse(forecast.expectedAt) - now.getTime()) / MS_PER_DAY);
  return (
    <View style={styles.forecast}>
      <AppText variant="label" color="accent">
        {dayCount > 0
          ? t('analysis.forecast.days', { count: dayCount })
          : t('analysis.forecast.due')}
      </AppText>
      <AppText variant="micro" color="textSecondary">
        {t('analysis.forecast.range', {
          earliest: formatDate(forecast.earliestAt),
          latest: formatDate(forecast.latestAt),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  withLegend: { paddingBottom: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  forecast: { marginLeft: 'auto', alignItems: 'flex-end' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
});
