import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { applyAlpha, colors, radius, toneColors, type Tone } from '../../constants/theme';
import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 38 }: IconTileProps): ReactElement {
  const backgroundColor =
    tone === 'accent' ? applyAlpha(colors.primary, 0.24) : applyAlpha(toneColors[tone], 0.14);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={toneColors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
