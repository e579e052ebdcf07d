import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { colors, spacing, type Tone } from '../../constants/theme';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** For a whole screen: drawn over a violet glow. */
  illustration?: ReactNode;
  /** For a part of a screen. */
  icon?: IconName;
  tone?: Tone;
}

/** On a shorter screen the illustration is half its size, so that the actions stay in view. */
const MIN_REGULAR_SCREEN_HEIGHT = 660;
const ILLUSTRATION_HEIGHT = 240;

/** Says what belongs here. Children are the actions. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useTextRelativeSize();
  const isCompact = height < MIN_REGULAR_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      {illustration && (
        <View style={[styles.illustration, isCompact && styles.compact]}>
          <Gradient color={colors.primary} direction="radial" opacities={[0.5, 0.22, 0]} />
          {illustration}
        </View>
      )}
      {icon && <IconTile name={icon} tone={tone} size={52} />}
      <View style={styles.text}>
        <AppText variant={illustration ? 'heading' : 'section'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
  illustration: {
    width: 260,
    height: ILLUSTRATION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { marginVertical: -ILLUSTRATION_HEIGHT / 4, transform: [{ scale: 0.5 }] },
  text: { maxWidth: 310, gap: spacing.sm },
  actions: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
