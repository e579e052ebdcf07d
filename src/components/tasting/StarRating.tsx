import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { clampToRange, SCORE_RANGE } from '../../domain/ranges';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getVerdict } from './verdicts';

const SCORES = Array.from({ length: SCORE_RANGE.max }, (_, index) => index + 1);
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StarRatingProps {
  value: number | null;
  onChange(score: number | null): void;
}

/** One adjustable control for a screen reader. Pressing the selected star clears the score. */
export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  const starCount = value ?? 0;
  const verdict = getVerdict(t, value);

  function adjustScore({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const score = starCount + step;
    onChange(score < SCORE_RANGE.min ? null : clampToRange(score, SCORE_RANGE));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('tasting.score.label')}
      aria-valuemin={0}
      aria-valuemax={SCORE_RANGE.max}
      aria-valuenow={starCount}
      aria-valuetext={
        verdict ? t('tasting.score.value', { score: value, verdict }) : t('tasting.score.none')
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustScore}
      style={styles.control}
    >
      <View aria-hidden style={styles.stars}>
        {SCORES.map(score => (
          <Touchable
            key={score}
            testID={`star-${score}`}
            role="none"
            tabIndex={-1}
            onPress={() => onChange(score === value ? null : score)}
            style={styles.star}
          >
            <Icon
              name={score <= starCount ? 'star' : 'star-outline'}
              size={36}
              color={score <= starCount ? colors.warning : colors.textSecondary}
            />
          </Touchable>
        ))}
      </View>
      <AppText variant="bodyStrong" color={verdict ? 'text' : 'textSecondary'} isCentered>
        {verdict ?? t('tasting.score.prompt')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { flex: 1, maxWidth: 54, alignItems: 'center', justifyContent: 'center' },
});
