import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { findUnexplainedRise } from '../../domain/history/sugarRise';
import { useFormatter } from '../../hooks/useFormatter';
import { useReportFailure } from '../../hooks/useReportFailure';
import { useSetting } from '../../hooks/useSetting';
import { setSuggestionDismissed } from '../../services/tasks';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const MS_PER_MINUTE = 60_000;

export function SugarRisePrompt({ history }: { history: BatchHistory }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatGravity } = useFormatter();
  const dismissedKeys = useSetting('dismissedSuggestions');
  const services = useServices();
  const reportFailure = useReportFailure();
  const rise = useMemo(() => findUnexplainedRise(history), [history]);
  if (!rise || dismissedKeys.includes(rise.key)) return null;

  const { key, before, after } = rise;
  // The sugar must lie between the two readings for the adjusted ABV to count it.
  const addedAt = new Date(
    Math.max(Date.parse(before.takenAt) + 1, Date.parse(after.takenAt) - MS_PER_MINUTE),
  ).toISOString();

  return (
    <Notice
      tone="accent"
      title={t('analysis.rise.title')}
      message={t('analysis.rise.message', {
        before: formatGravity(before.sg),
        after: formatGravity(after.sg),
        date: formatDate(after.takenAt),
      })}
    >
      <View style={styles.actions}>
        <Button
          variant="quiet"
          isCompact
          label={t('analysis.rise.dismiss')}
          onPress={() => void setSuggestionDismissed(services, key, true).catch(reportFailure)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('analysis.rise.log')}
          onPress={() =>
            navigation.navigate('AdditionForm', {
              batchId: history.batch.id,
              prefill: { ingredient: t('analysis.rise.ingredient'), category: 'sugar', addedAt },
            })
          }
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
});
