import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** The visible title and the accessible name. */
  title: string;
  /** Called for the backdrop, the close button and Android's back button. */
  onRequestClose(): void;
  /** Called once the overlay is gone. Only then can iOS present a picker or another overlay. */
  onClosed?(): void;
}

/** The modal, backdrop and transition that sheets and dialogs share. */
export function Overlay({
  isVisible,
  title,
  onRequestClose,
  onClosed,
  placement,
  children,
}: OverlayProps & { placement: 'bottom' | 'center' }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) setIsPresented(true);
  // Only iOS dismisses a modal asynchronously, and only iOS reports it.
  const reportsDismissal = Platform.OS === 'ios';

  const progress = useAnimatedNumber(isVisible ? 1 : 0, {
    initialValue: 0,
    onSettled: () => {
      if (isVisible || !isPresented) return;
      setIsPresented(false);
      if (!reportsDismissal) onClosed?.();
    },
  });
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [placement === 'bottom' ? 160 : 16, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isPresented}
      onRequestClose={onRequestClose}
      onDismiss={reportsDismissal ? onClosed : undefined}
    >
      <Animated.View style={[styles.backdrop, { opacity: progress }, !isVisible && styles.closing]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, styles[placement], { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={onRequestClose}
            style={[styles.content, { transform: [{ translateY }] }]}
          >
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
  frame: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xxl, marginBottom: spacing.xxxl },
  content: { flexShrink: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
});
