import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, radius, wineColors } from '../../constants/theme';
import type { WineStyle } from '../../domain/records/batch';

/** A tile tinted with a wine style's colour, behind a vessel or a bottle about 68 points high. */
export function WineTile({
  wineStyle,
  children,
}: PropsWithChildren<{ wineStyle: WineStyle }>): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: applyAlpha(wineColors[wineStyle], 0.13) }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 68,
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
