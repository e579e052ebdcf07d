import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ChipRow } from '../common/Chip';
import type { SelectionProps } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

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
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isScrollable>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selected]}>
                <View aria-hidden style={styles.tile}>
                  {renderTile(option.value)}
                </View>
              </View>
              <AppText variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderRadius: radius.tile, borderWidth: 2, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
  tile: { borderRadius: radius.tile - spacing.xs, overflow: 'hidden' },
});
