import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { WineStyle } from '../../domain/records/batch';
import { Bottle } from '../illustrations/Bottle';

/** A screen-sized illustration: bottles side by side, with the second one in front. */
export function BottleGroup({ wineStyles }: { wineStyles: WineStyle[] }): ReactElement {
  return (
    <View style={styles.group}>
      {wineStyles.map((wineStyle, index) => (
        <Bottle key={index} wineStyle={wineStyle} height={index === 1 ? 188 : 148} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
});
