import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, wineColors } from '../../constants/theme';
import { countCalendarDays } from '../../domain/dates';
import type { Batch } from '../../domain/records/batch';
import { useFormatter } from '../../hooks/useFormatter';
import type { CsvPreview } from '../../services/csvImport';
import { GravityChart } from '../chart/GravityChart';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { StatRow } from '../common/StatRow';

/** Replaces each byte that is not UTF-8, such as an accent in Excel's default encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** The counts, date range and chart of a preview that has at least one new record. */
export const PreviewSummary = memo(function PreviewSummary({
  preview: { readings, labTests, skippedRows, duplicateCount },
  batch,
}: {
  preview: CsvPreview;
  batch: Batch;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatGravity } = useFormatter();
  const firstReading = readings[0];
  const lastReading = readings.at(-1);
  const dates = [
    firstReading?.takenAt,
    lastReading?.takenAt,
    labTests[0]?.testedAt,
    labTests.at(-1)?.testedAt,
  ]
    .filter(time => time !== undefined)
    .sort()
    .map(time => formatFullDate(time));
  const [start, end] = [dates[0], dates.at(-1)];

  return (
    <>
      {[...readings, ...labTests].some(({ note }) => note?.includes(REPLACEMENT_CHARACTER)) && (
        <Notice message={t('csv.preview.damagedNotes')} />
      )}
      {duplicateCount > 0 && (
        <Notice tone="accent" message={t('csv.preview.duplicates', { count: duplicateCount })} />
      )}
      {firstReading && countCalendarDays(batch.startDate, firstReading.takenAt) < 0 && (
        <Notice message={t('csv.preview.beforeStart', { date: formatFullDate(batch.startDate) })} />
      )}
      <Card style={styles.card}>
        <StatRow
          statistics={[
            {
              label: t('csv.preview.readings', { count: readings.length }),
              value: String(readings.length),
            },
            {
              label: t('csv.preview.labTests', { count: labTests.length }),
              value: String(labTests.length),
            },
            { label: t('csv.preview.skipped'), value: String(skippedRows.length) },
          ]}
        />
        <Divider />
        <View style={styles.ranges}>
          <AppText variant="label">
            {start === end ? start : t('csv.preview.dateRange', { start, end })}
          </AppText>
          {firstReading && lastReading && firstReading !== lastReading && (
            <AppText variant="caption" color="textSecondary" isTabular>
              {t('csv.preview.gravityRange', {
                start: formatGravity(firstReading.sg),
                end: formatGravity(lastReading.sg),
              })}
            </AppText>
          )}
        </View>
        {firstReading && <GravityChart readings={readings} color={wineColors[batch.style]} />}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  ranges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
