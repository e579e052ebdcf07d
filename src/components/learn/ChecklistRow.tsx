import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { spacing, toneColors } from '../../constants/theme';
import type { Checklist, ChecklistId } from '../../domain/learn/content';
import { useChecklistTicks } from '../../hooks/useChecklistTicks';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

export const CHECKLIST_ICONS: Record<ChecklistId, IconName> = {
  starting: 'sparkles-outline',
  sampling: 'flask-outline',
  racking: 'water-outline',
  bottling: 'bottle-outline',
  storing: 'cube-outline',
};

export function ChecklistRow({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenContentLink();
  const tickedCount = useChecklistTicks(checklist).tickedStepIds.length;
  const stepCount = checklist.steps.length;
  const tone = tickedCount === stepCount ? 'success' : 'accent';
  return (
    <Touchable
      aria-label={t('learn.checklists.rowName', { title: checklist.title, tickedCount, stepCount })}
      onPress={() => openLink({ type: 'checklist', id: checklist.id })}
      style={styles.row}
    >
      <IconTile name={CHECKLIST_ICONS[checklist.id]} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{checklist.title}</AppText>
        <ProgressBar fraction={tickedCount / stepCount} color={toneColors[tone]} />
      </View>
      <AppText variant="caption" color="textSecondary" isTabular>
        {t('learn.checklists.progress', { tickedCount, stepCount })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 6 },
});
