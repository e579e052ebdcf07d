import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { colors, spacing, type Tone } from '../../constants/theme';
import { SUGGESTION_LINKS, type Suggestion } from '../../domain/suggestions/suggestion';
import type { SuggestionKind } from '../../domain/suggestions/suggestionKeys';
import { useSuggestionActions, useSuggestionText } from '../../hooks/useSuggestions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const TILES: Record<SuggestionKind, { name: IconName; tone?: Tone }> = {
  reading: { name: 'analytics-outline' },
  notStarted: { name: 'hourglass-outline', tone: 'warning' },
  stuck: { name: 'warning-outline', tone: 'warning' },
  nutrient: { name: 'nutrition-outline' },
  rack: { name: 'swap-vertical' },
  topping: { name: 'water-outline' },
  sulfite: { name: 'flask-outline' },
  stabilise: { name: 'shield-checkmark-outline' },
};

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const { title, reason, actionLabel } = useSuggestionText(suggestion);
  const { addTask, dismiss, openLink, openAction } = useSuggestionActions(suggestion);
  const linkLabel = t(`tasks.suggestions.${SUGGESTION_LINKS[suggestion.kind].type}`);

  function createButtonProps(label: string): { label: string; accessibleName: string } {
    const { name } = suggestion.batch;
    return {
      label,
      accessibleName: t('tasks.suggestions.actionName', { action: label, title, name }),
    };
  }

  return (
    <Card variant="tinted" style={styles.card}>
      <Touchable
        aria-label={`${title}. ${reason} ${actionLabel}`}
        onPress={openAction}
        style={styles.summary}
      >
        <IconTile {...TILES[suggestion.kind]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSoft">
            {reason}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </Touchable>
      <View style={styles.actions}>
        <Button
          {...createButtonProps(linkLabel)}
          variant="link"
          isCompact
          onPress={openLink}
          style={styles.link}
        />
        <View style={styles.decisions}>
          <Button
            {...createButtonProps(t('tasks.suggestions.dismiss'))}
            variant="quiet"
            isCompact
            onPress={dismiss}
            style={styles.dismiss}
          />
          <Button {...createButtonProps(t('tasks.addTask'))} isCompact onPress={addTask} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  link: { paddingHorizontal: 0 },
  decisions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  dismiss: { paddingHorizontal: spacing.md },
});
