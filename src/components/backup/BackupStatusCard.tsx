import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { sumOverRecordTypes } from '../../domain/backup/format';
import { useBackupStatus, useRecordCounts } from '../../hooks/useBackupStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { StatRow } from '../common/StatRow';
import { Vessel } from '../illustrations/Vessel';

export function BackupStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { lastBackupAt, hasUnsavedChanges, isDue } = useBackupStatus();

  return (
    <Card variant="hero">
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="label" color="accent">
            {t('backup.status.lastBackup')}
          </AppText>
          <AppText variant="heading">
            {lastBackupAt
              ? `${formatRelativeDate(lastBackupAt)}, ${formatTime(lastBackupAt)}`
              : t('backup.status.never')}
          </AppText>
          {hasUnsavedChanges && (
            <Badge label={t('backup.status.unsavedChanges')} tone={isDue ? 'warning' : 'neutral'} />
          )}
          {lastBackupAt && !hasUnsavedChanges && (
            <Badge label={t('backup.status.upToDate')} tone="success" />
          )}
        </View>
        <Vessel wineStyle="red" height={88} />
      </View>
      <Divider />
      <JournalCounts />
    </Card>
  );
}

function JournalCounts(): ReactElement {
  const { t } = useTranslation();
  const { data: counts, isError, refetch } = useRecordCounts();

  if (isError) {
    return (
      <Notice tone="danger" message={t('backup.status.countFailed')}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.actions.retry')}
          onPress={() => void refetch()}
        />
      </Notice>
    );
  }
  const entryCount =
    counts && sumOverRecordTypes(type => counts[type]) - counts.batches - counts.photos;
  return (
    <StatRow
      statistics={[
        { label: t('backup.types.batches'), value: String(counts?.batches ?? '–') },
        { label: t('backup.status.entries'), value: String(entryCount ?? '–') },
        { label: t('backup.types.photos'), value: String(counts?.photos ?? '–') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
