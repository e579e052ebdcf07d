import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  // Fading in keeps a fast load from flashing the skeleton.
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  thumbnail: { width: 56, height: 64, borderRadius: radius.tile, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '75%', height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  shortLine: { width: '45%' },
});
