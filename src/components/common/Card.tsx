import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** `hero` has a violet glow; `tinted` marks a suggestion or a highlight. */
  variant?: 'plain' | 'hero' | 'tinted';
  onPress?(): void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'plain',
  onPress,
  label,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], style];
  const content = (
    <>
      {variant === 'hero' && (
        <Gradient color={colors.primary} direction="upRight" opacities={[0, 0.1, 0.42]} />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.rowGroup}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {},
  hero: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.hero, overflow: 'hidden' },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryOutline },
  rowGroup: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
