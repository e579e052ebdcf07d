import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { applyAlpha, colors, radius, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, outline: colors.primary, label: 'text' },
  secondary: { fill: colors.primaryTint, outline: colors.primaryOutline, label: 'accent' },
  neutral: { fill: colors.elevated, outline: colors.elevated, label: 'text' },
  danger: {
    fill: applyAlpha(colors.danger, 0.12),
    outline: applyAlpha(colors.danger, 0.3),
    label: 'danger',
  },
  link: { fill: colors.transparent, outline: colors.transparent, label: 'accent' },
  quiet: { fill: colors.transparent, outline: colors.transparent, label: 'textSecondary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` as the accessible name where the label alone is ambiguous. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, outline, label: labelColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[labelColor]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={colors[labelColor]} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'strong'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
