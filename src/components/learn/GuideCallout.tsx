import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radius, spacing } from '../../constants/theme';
import { bindUnitsToNumbers } from '../../domain/learn/guideText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const APPEARANCES = {
  caution: { icon: 'warning', color: 'warning' },
  tip: { icon: 'bulb', color: 'accent' },
} as const;

interface GuideCalloutProps {
  type: keyof typeof APPEARANCES;
  title: string;
  text: string;
}

/** Unlike `Notice`, it is set at body size and is not a live region. */
export function GuideCallout({ type, title, text }: GuideCalloutProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[type];
  return (
    <View
      accessible
      role="note"
      aria-label={t(`learn.guide.${type}`, { title, text })}
      style={[styles.callout, { backgroundColor: applyAlpha(colors[color], 0.11) }]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={18} color={colors[color]} />
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{bindUnitsToNumbers(text)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
