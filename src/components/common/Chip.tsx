import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for any number, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  dotColor?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  dotColor,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <AppText variant="label" color={isSelected ? 'text' : 'textSoft'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps its chips, or scrolls them sideways under the screen's gutters. */
export function ChipRow({
  isScrollable = false,
  children,
}: PropsWithChildren<{ isScrollable?: boolean }>): ReactElement {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollContent: { paddingHorizontal: SCREEN_GUTTER },
});
