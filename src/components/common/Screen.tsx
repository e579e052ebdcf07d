import {
  use,
  useEffect,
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
import { FooterHeightContext } from '../../context/FooterHeightContext';
import { useBottomInset, useKeyboardOffset, useTabBarClearance } from '../../hooks/useBottomInsets';
import { useLayoutSize } from '../../hooks/useLayoutSize';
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
  const keyboardOffset = useKeyboardOffset();
  const tabBarClearance = useTabBarClearance();
  const [focusOrder] = useState(() => new Set<RefObject<TextInput | null>>());
  const contentInset = footer ? spacing.xxl : bottomInset + spacing.lg;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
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
        {footer && <Footer>{footer}</Footer>}
      </FocusOrderContext>
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomInset();
  const registerFooter = use(FooterHeightContext);
  const [height, handleLayout] = useLayoutSize('height');
  useEffect(() => registerFooter?.(height), [registerFooter, height]);

  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      <Gradient color={colors.background} direction="down" opacities={[0, 1]} style={styles.fade} />
      {children}
    </View>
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
