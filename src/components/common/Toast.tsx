import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  colors,
  FLOATING_SHADOW,
  radius,
  SCREEN_GUTTER,
  sizes,
  spacing,
} from '../../constants/theme';
import { FooterHeightContext, type RegisterFooter } from '../../context/FooterHeightContext';
import { ToastContext, type ToastOptions } from '../../context/ToastContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset, useKeyboardOffset } from '../../hooks/useBottomInsets';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** With less room than this for the message, the action moves under it. */
const MIN_MESSAGE_WIDTH = 130;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Shows one toast at a time, above the tab bar, every mounted footer and the keyboard. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const keyboardOffset = useKeyboardOffset();
  const tabBarHeight = useBottomInset() + sizes.tabBar;
  const [footers, setFooters] = useState<{ height: number }[]>([]);
  const bottom = Math.max(tabBarHeight, ...footers.map(({ height }) => height)) + spacing.md;

  const registerFooter = useCallback<RegisterFooter>(height => {
    const footer = { height };
    setFooters(current => [...current, footer]);
    return () => setFooters(current => current.filter(other => other !== footer));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={registerFooter}>{children}</FooterHeightContext>
      {/* Always mounted, because it detects only a keyboard that opens after it mounts. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {toast && <Toast {...toast} bottom={bottom} onDismiss={dismissToast} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({
  message,
  isError,
  action,
  bottom,
  onDismiss,
}: ToastOptions & { bottom: number; onDismiss(): void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const progress = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xl, 0] });

  return (
    <View style={[styles.frame, !action && styles.passive, { marginBottom: bottom }]}>
      <Animated.View
        role="status"
        style={[styles.toast, { opacity: progress, transform: [{ translateY }] }]}
      >
        {isError && <Icon name="alert-circle" color={colors.danger} />}
        <AppText style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
          {message}
        </AppText>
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
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { marginHorizontal: SCREEN_GUTTER },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.lg },
});
