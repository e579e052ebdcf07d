import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Gradient } from '../common/Gradient';
import { Vessel } from '../illustrations/Vessel';

const HEIGHT_PER_WINDOW_HEIGHT = 0.18;
const SIDE_VESSEL_SCALE = 0.66;

/** Three batches fermenting side by side. */
export function ProIllustration(): ReactElement {
  const height = Math.round(useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT);
  const sideHeight = Math.round(height * SIDE_VESSEL_SCALE);
  return (
    <View style={styles.row}>
      <Gradient
        color={colors.primary}
        direction="radial"
        opacities={[0.46, 0.22, 0]}
        style={styles.glow}
      />
      <Vessel wineStyle="white" height={sideHeight} isFermenting />
      <Vessel wineStyle="red" height={height} isFermenting />
      <Vessel wineStyle="mead" height={sideHeight} isFermenting />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: spacing.xl },
  glow: { position: 'absolute', top: -spacing.lg, bottom: -spacing.xxxl, left: 0, right: 0 },
});
