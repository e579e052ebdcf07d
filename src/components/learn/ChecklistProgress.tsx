import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, toneColors } from '../../constants/theme';
import type { Checklist } from '../../domain/learn/content';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { CHECKLIST_ICONS } from './ChecklistRow';

interface ChecklistProgressProps {
  checklist: Checklist;
  tickedCount: number;
}

export function ChecklistProgress({
  checklist,
  tickedCount,
}: ChecklistProgressProps): ReactElement {
  const { t } = useTranslation();
  const stepCount = checklist.steps.length;
  const isComplete = tickedCount === stepCount;
  const tone = isComplete ? 'success' : 'accent';
  return (
    <Card variant="hero">
      <View style={styles.header}>
        <IconTile name={isComplete ? 'checkmark' : CHECKLIST_ICONS[checklist.id]} tone={tone} />
        <AppText variant="heading" isTabular aria-live="polite" style={styles.fill}>
          {isComplete
            ? t('learn.checklist.complete')
            : t('learn.checklist.progress', { tickedCount, stepCount })}
        </AppText>
      </View>
      <View style={styles.segments}>
        {checklist.steps.map((step, index) => (
          <View key={step.id} style={styles.fill}>
            <ProgressBar fraction={index < tickedCount ? 1 : 0} color={toneColors[tone]} />
          </View>
        ))}
      </View>
      <AppText color="textSoft">{checklist.summary}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segments: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
});
