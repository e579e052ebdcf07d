import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { applyAlpha, colors, radius, spacing } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Card, Divider } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { StatRow } from '../../common/StatRow';
import { listPresentItems, type Outcome, type Refusal } from './outcome';

const REFUSAL_ICONS = {
  success: 'checkmark-circle',
  warning: 'help-circle',
  danger: 'hand-left',
} as const;

/** Longer values take a smaller variant, so that they fit a narrow screen on one line. */
const MAX_DISPLAY_LENGTH = 9;

interface ResultCardProps {
  /** Null while an input is empty or invalid. */
  outcome: Outcome | null;
  icon: IconName;
  /** Says what the result still needs. */
  prompt: string;
}

export function ResultCard({ outcome, icon, prompt }: ResultCardProps): ReactElement {
  if (!outcome) {
    return (
      <Card variant="hero" style={[styles.card, styles.prompt]}>
        <IconTile name={icon} size={52} />
        <AppText color="textSoft" isCentered>
          {prompt}
        </AppText>
      </Card>
    );
  }
  if (outcome.status === 'refusal') return <RefusalCard refusal={outcome} />;

  const statistics = listPresentItems(outcome.statistics);
  return (
    <Card variant="hero" style={styles.card}>
      <View accessible aria-live="polite">
        <AppText variant="label" color="accent">
          {outcome.label}
        </AppText>
        <AppText
          variant={outcome.value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          isTabular
        >
          {outcome.value}
        </AppText>
        <AppText color="textSoft">{outcome.caption}</AppText>
      </View>
      {statistics.length > 0 && (
        <>
          <Divider />
          <StatRow statistics={statistics} />
        </>
      )}
    </Card>
  );
}

function RefusalCard({ refusal: { tone, title, message } }: { refusal: Refusal }): ReactElement {
  const tint = {
    backgroundColor: applyAlpha(colors[tone], 0.08),
    borderColor: applyAlpha(colors[tone], 0.3),
  };
  return (
    <Card style={[styles.card, styles.refusal, tint]}>
      <View style={styles.refusalHeader}>
        <IconTile name={REFUSAL_ICONS[tone]} tone={tone} />
        <AppText variant="figure" color={tone} style={styles.refusalTitle}>
          {title}
        </AppText>
      </View>
      <AppText role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
        {message}
      </AppText>
    </Card>
  );
}

/** The result in one line, for when the keyboard has pushed the card out of view. */
export function ResultSummary({ outcome }: { outcome: Outcome }): ReactElement {
  return outcome.status === 'refusal' ? (
    <AppText variant="strong" color={outcome.tone} isCentered>
      {outcome.title}
    </AppText>
  ) : (
    <View style={styles.summary}>
      <AppText variant="label" color="accent">
        {outcome.label}
      </AppText>
      <AppText variant="figure" isTabular>
        {outcome.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every state is about as tall as an answer with statistics, so the inputs stay put during typing.
  card: { minHeight: 209, justifyContent: 'center' },
  prompt: { alignItems: 'center' },
  refusal: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.hero },
  refusalHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  refusalTitle: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
