import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useToday } from '../../context/ClockContext';
import { countCalendarDays } from '../../domain/dates';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function BackupNudge({ lastBackupAt }: { lastBackupAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const message = lastBackupAt
    ? t('more.nudge.outdated', { dayCount: countCalendarDays(lastBackupAt, today) })
    : t('more.nudge.never');
  return (
    <Notice title={t('more.nudge.title')} message={message}>
      <Button
        isCompact
        label={t('more.nudge.action')}
        onPress={() => navigation.navigate('Backup')}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
