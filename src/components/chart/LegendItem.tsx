import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface LegendToggleProps {
  label: string;
  color: string;
  isShown: boolean;
  onPress(): void;
}

/** Shows or hides one of the chart's extra lines. */
export function LegendToggle({ label, color, isShown, onPress }: LegendToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isShown}
      onPress={onPress}
      style={styles.item}
    >
      {isShown ? (
        <View style={[styles.line, { backgroundColor: color }]} />
      ) : (
        <Icon name="add" size={14} color={colors.textSecondary} />
      )}
      <AppText
        variant="badge"
        color={isShown ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Explains the triangles on the time axis. */
export function MarkerLegend({ label }: { label: string }): ReactElement {
  return (
    <View style={[styles.item, styles.marker]}>
      <Icon name="triangle" size={9} color={colors.accent} />
      <AppText variant="badge" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: { minHeight: 32, marginLeft: 'auto' },
  line: { width: 14, height: 3, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
