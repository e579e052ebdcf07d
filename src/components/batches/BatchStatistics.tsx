import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useToday } from '../../context/ClockContext';
import { calculateAdjustedAbv } from '../../domain/history/abv';
import { countDaysSinceStart } from '../../domain/history/batchAge';
import { calculateFirstToLatestAbv, type BatchHistory } from '../../domain/history/batchHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../common/Card';
import { StatRow, type Statistic } from '../common/StatRow';
import { AbvSheet } from './AbvSheet';

const MISSING_VALUE = '–';

export function BatchStatistics({ history }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  const { units, formatGravityValue, formatPercent } = useFormatter();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const adjustedAbv = useMemo(() => calculateAdjustedAbv(history), [history]);
  const abv = calculateFirstToLatestAbv(history.readings);
  const latestReading = history.readings.at(-1);
  const openSheet = (): void => setIsSheetVisible(true);

  const statistics: Statistic[] = [
    {
      label: t('batches.detail.latest', { unit: t(`common.gravityUnits.${units.gravityUnit}`) }),
      value: latestReading ? formatGravityValue(latestReading.sg) : MISSING_VALUE,
    },
    {
      label: t(adjustedAbv ? 'analysis.abv.plain' : 'batches.detail.abv'),
      value: abv === null ? MISSING_VALUE : formatPercent(abv),
      onPress: abv !== null || adjustedAbv ? openSheet : undefined,
    },
    ...(adjustedAbv
      ? [
          {
            label: t('analysis.abv.adjustedTile'),
            value: formatPercent(adjustedAbv.abvPercent),
            onPress: openSheet,
          },
        ]
      : []),
    { label: t('batches.detail.days'), value: String(countDaysSinceStart(history.batch, today)) },
  ];

  return (
    <Card style={styles.card}>
      <StatRow statistics={statistics} />
      <AbvSheet
        readings={history.readings}
        adjustedAbv={adjustedAbv}
        isVisible={isSheetVisible}
        onRequestClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: 14 },
});
