import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { BackupOperation } from '../../hooks/useBackupFlow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Vessel } from '../illustrations/Vessel';

interface BackupProgressProps {
  operation: BackupOperation;
  percent: number;
  isCancelling: boolean;
  onCancel(): void;
}

/** It replaces the screen's content, because iOS cannot present a system sheet over a dialog. */
export function BackupProgress({
  operation,
  percent,
  isCancelling,
  onCancel,
}: BackupProgressProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.progress.${operation}.title`);
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        <>
          <View style={styles.progress}>
            <AppText variant="label" color="accent" isCentered isTabular aria-hidden>
              {t('backup.progress.percent', { percent })}
            </AppText>
            <ProgressBar fraction={percent / 100} label={title} />
          </View>
          <Button
            variant="neutral"
            isBusy={isCancelling}
            label={t('common.actions.cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      <EmptyState
        illustration={<Vessel wineStyle="red" height={170} isFermenting />}
        title={title}
        message={t(`backup.progress.${operation}.message`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
});
