import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hueColors } from '../../constants/hueColors';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import { hasDescriptor, toggleDescriptor } from '../../domain/tasting/descriptors';
import { HUES } from '../../domain/tasting/vocabulary';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Touchable } from '../common/Touchable';

interface HueSwatchesProps {
  /** The appearance text, which holds the selected swatch's name. */
  text: string;
  onChange(text: string): void;
}

export function HueSwatches({ text, onChange }: HueSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hueNames = HUES.map(hue => t(`tasting.hues.${hue}`));

  return (
    <View role="radiogroup" aria-label={t('tasting.form.hue')} style={styles.grid}>
      {HUES.map(hue => {
        const name = t(`tasting.hues.${hue}`);
        const isSelected = hasDescriptor(text, name);
        return (
          <Touchable
            key={hue}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggleDescriptor(text, name, hueNames))}
            style={[styles.option, { minWidth: sizes.touchTarget * Math.max(1, fontScale) }]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: hueColors[hue] }]}>
                <Gradient color={colors.white} direction="downRight" opacities={[0.3, 0, 0]} />
              </View>
            </View>
            <AppText variant="micro" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  option: { width: '16.6%', alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radius.pill },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 36, height: 36, borderRadius: radius.pill, overflow: 'hidden' },
});
