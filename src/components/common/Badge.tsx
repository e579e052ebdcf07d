import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, radius, spacing, toneColors, type Tone } from '../../constants/theme';
import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: applyAlpha(toneColors[tone], 0.14) }]}>
      <AppText variant="badge" style={{ color: toneColors[tone] }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
