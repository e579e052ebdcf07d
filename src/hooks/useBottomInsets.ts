import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

/** The distance from the screen's bottom edge to a pinned footer or the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The keyboard covers the home indicator, so this offset lets the bottom inset slide under it. */
export function useKeyboardOffset(): number {
  return spacing.md - useBottomInset();
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + sizes.tabBar + spacing.xxl;
}
