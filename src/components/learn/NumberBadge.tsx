import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { AppText } from '../common/AppText';

const BADGE_SIZE = 26;

export function NumberBadge({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="accent" isTabular maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    backgroundColor: colors.primaryTint,
  },
});
