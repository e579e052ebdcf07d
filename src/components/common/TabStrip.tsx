import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useMotion } from '../../context/MotionContext';
import { AppText } from './AppText';
import type { SelectionProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** The distance from the strip's left edge at which the selected tab comes to rest. */
const SELECTED_TAB_OFFSET = 130;

/** Underlined tabs that span the screen's width and scroll when they do not fit. */
export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const { isMotionReduced } = useMotion();
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());

  function revealTab(tab: Value): void {
    const x = Math.max(0, (tabOffsets.current.get(tab) ?? 0) - SELECTED_TAB_OFFSET);
    scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="tab"
                aria-label={option.label}
                aria-selected={isSelected}
                onLayout={({ nativeEvent }) => {
                  tabOffsets.current.set(option.value, nativeEvent.layout.x);
                  if (isSelected) revealTab(option.value);
                }}
                onPress={() => {
                  onChange(option.value);
                  revealTab(option.value);
                }}
                style={styles.tab}
              >
                <View style={[styles.underline, isSelected && styles.selected]}>
                  <AppText variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
                    {option.label}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_GUTTER, borderBottomWidth: 1, borderColor: colors.border },
  scrollContent: { flexGrow: 1 },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_GUTTER - spacing.sm,
  },
  tab: { paddingHorizontal: spacing.sm },
  underline: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
