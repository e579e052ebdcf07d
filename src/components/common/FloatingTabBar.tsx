import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { applyAlpha, colors, FLOATING_SHADOW, radius, sizes, spacing } from '../../constants/theme';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset } from '../../hooks/useBottomInsets';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

const ICON_SIZE = 23;

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const bottomInset = useBottomInset();
  const [barWidth, handleLayout] = useLayoutWidth();
  const tabWidth = barWidth / state.routes.length;
  const translateX = useAnimatedNumber(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });

  return (
    <View style={[styles.frame, { paddingBottom: bottomInset }]}>
      <Gradient color={colors.background} direction="down" opacities={[0, 0.85, 1, 1]} />
      <View style={styles.bar}>
        <Gradient color={colors.white} direction="down" opacities={[0.09, 0.02]} />
        <View role="tablist" onLayout={handleLayout} style={styles.tabs}>
          <Animated.View
            style={[styles.highlight, { width: tabWidth, transform: [{ translateX }] }]}
          />
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'textSoft';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={options?.title}
                aria-selected={isSelected}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(route.name);
                }}
                style={styles.tab}
              >
                {options?.tabBarIcon?.({
                  focused: isSelected,
                  color: colors[color],
                  size: ICON_SIZE,
                })}
                <AppText
                  variant="micro"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {options?.title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: applyAlpha(colors.accent, 0.22),
    backgroundColor: applyAlpha(colors.accent, 0.12),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
