import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import {
  colors,
  FLOATING_SHADOW,
  radius,
  SCREEN_GUTTER,
  sizes,
  spacing,
} from '../../constants/theme';
import { ToastContext, type ToastOptions } from '../../context/ToastContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset } from '../../hooks/useBottomInsets';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

function Toast({
  message,
  isError,
  action,
  onDismiss,
}: ToastOptions & { onDismiss(): void }): ReactElement {
  const bottom = useBottomInset() + sizes.tabBar + spacing.md;
  const progress = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xl, 0] });

  return (
    <View style={[styles.frame, !action && styles.passive, { bottom }]}>
      <Animated.View
        role="status"
        style={[styles.toast, { opacity: progress, transform: [{ translateY }] }]}
      >
        {isError && <Icon name="alert-circle" color={colors.danger} />}
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Button
            variant="link"
            isCompact
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.lg },
});
