import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BackupOperation } from '../../hooks/useBackupFlow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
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
        <Button
          variant="neutral"
          isBusy={isCancelling}
          label={t('common.actions.cancel')}
          onPress={onCancel}
        />
      }
    >
      <View style={styles.content}>
        <Card variant="hero">
          <View style={styles.illustration}>
            <Vessel wineStyle="red" height={112} isFermenting />
          </View>
          <AppText variant="section" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSoft" isCentered>
            {t(`backup.progress.${operation}.message`)}
          </AppText>
          <ProgressBar fraction={percent / 100} label={title} />
          <AppText variant="label" color="accent" isCentered isTabular aria-hidden>
            {t('backup.progress.percent', { percent })}
          </AppText>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  illustration: { alignItems: 'center' },
});
