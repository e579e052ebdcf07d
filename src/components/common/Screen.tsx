import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { FocusOrderContext } from '../../context/FocusOrderContext';
import { useBottomInset, useTabBarClearance } from '../../hooks/useBottomInsets';
import { Gradient } from './Gradient';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Reserves room for the floating tab bar. */
  hasTabBar?: boolean;
  /** False when the child is a list that scrolls itself and sets its own padding. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarClearance = useTabBarClearance();
  const [focusOrder] = useState(() => new Set<RefObject<TextInput | null>>());
  const contentInset = footer ? spacing.xxl : bottomInset + spacing.lg;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset slides under it.
      keyboardVerticalOffset={spacing.md - bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FocusOrderContext value={focusOrder}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              hasTabBar && styles.tabContent,
              { paddingBottom: hasTabBar ? tabBarClearance : contentInset },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <Gradient
              color={colors.background}
              direction="down"
              opacities={[0, 1]}
              style={styles.fade}
            />
            {footer}
          </View>
        )}
      </FocusOrderContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.lg,
  },
  tabContent: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
  fade: { position: 'absolute', left: 0, right: 0, top: -spacing.xl, height: spacing.xl },
});
