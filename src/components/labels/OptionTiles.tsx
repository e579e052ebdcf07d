import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, radius, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { SelectionProps } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

/** The distance from the row's left edge at which the selected tile first appears. */
const SELECTED_TILE_OFFSET = 150;

interface OptionTilesProps<Value> extends SelectionProps<Value> {
  renderTile(value: Value): ReactNode;
}

/** A horizontally scrolling choice of pictures, each above its name. */
export function OptionTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderTile,
}: OptionTilesProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);

  function revealTile({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_TILE_OFFSET);
    scrollView.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onLayout={event => isSelected && revealTile(event)}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selected]}>
                <View aria-hidden style={styles.tile}>
                  {renderTile(option.value)}
                </View>
              </View>
              <AppText
                variant="caption"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.name}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER - spacing.xs },
  option: { alignItems: 'center', gap: spacing.xs },
  name: { paddingHorizontal: spacing.xs },
  ring: { padding: 2, borderRadius: radius.tile, borderWidth: 2, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
  tile: { borderRadius: radius.tile - spacing.xs, overflow: 'hidden' },
});
