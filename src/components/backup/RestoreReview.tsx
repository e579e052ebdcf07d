import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { PreparedRestore } from '../../services/backup/prepareRestore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { RestoreCountRows } from './RestoreCountRows';

interface RestoreReviewProps {
  restore: PreparedRestore;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreReview({ restore, onConfirm, onCancel }: RestoreReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useFormatter();
  const { exportedAt } = restore.manifest;
  const { counts, recordTotals, missingImageCount, hasChanges } = restore.summary;
  const invalidCount = recordTotals.invalid + counts.images.invalid;

  function getHeadline(): string {
    if (recordTotals.toAdd > 0) return t('backup.review.records', { count: recordTotals.toAdd });
    if (counts.images.toAdd > 0) return t('backup.review.images', { count: counts.images.toAdd });
    return t(hasChanges ? 'backup.review.suggestions' : 'backup.review.nothing');
  }

  function getExplanation(): string {
    if (hasChanges) return t('backup.review.addsOnly');
    return t(recordTotals.existing > 0 ? 'backup.review.allExisting' : 'backup.review.noRecords');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('backup.restore')} />}
      footer={
        hasChanges ? (
          <>
            <Button label={t('backup.review.confirm')} onPress={onConfirm} />
            <Button variant="neutral" label={t('common.actions.cancel')} onPress={onCancel} />
          </>
        ) : (
          <Button label={t('common.actions.done')} onPress={onCancel} />
        )
      }
    >
      <Card variant="hero">
        <View style={styles.text}>
          {exportedAt && (
            <AppText variant="label" color="accent">
              {t('backup.review.savedAt', {
                date: formatFullDate(exportedAt),
                time: formatTime(exportedAt),
              })}
            </AppText>
          )}
          <AppText variant="heading" role="heading">
            {getHeadline()}
          </AppText>
          <AppText color="textSoft">{getExplanation()}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {restore.fileName}
        </AppText>
      </Card>
      {invalidCount > 0 && <Notice message={t('backup.review.invalid', { count: invalidCount })} />}
      {missingImageCount > 0 && (
        <Notice message={t('backup.review.missingImages', { count: missingImageCount })} />
      )}
      <RestoreCountRows counts={counts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
