import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import { isSamePalette, PALETTE_IDS, PALETTES, type Palette } from '../../domain/labels/colors';
import { SegmentedControl } from '../common/SegmentedControl';
import { ColorSliders } from './ColorSliders';
import { OptionTiles } from './OptionTiles';

const COLOR_FIELDS = ['bgColor', 'textColor'] as const;

interface ColorPanelProps {
  palette: Palette;
  onChange(changes: Partial<Palette>): void;
}

export function ColorPanel({ palette, onChange }: ColorPanelProps): ReactElement {
  const { t } = useTranslation();
  const [field, setField] = useState<keyof Palette>('bgColor');

  return (
    <View style={styles.panel}>
      <OptionTiles
        label={t('labels.colors.palettes')}
        options={PALETTE_IDS.map(value => ({ value, label: t(`labels.palettes.${value}`) }))}
        value={PALETTE_IDS.find(id => isSamePalette(PALETTES[id], palette)) ?? null}
        onChange={id => onChange(PALETTES[id])}
        renderTile={id => (
          <View style={[styles.swatch, { backgroundColor: PALETTES[id].bgColor }]}>
            <View style={[styles.dot, { backgroundColor: PALETTES[id].textColor }]} />
          </View>
        )}
      />
      <SegmentedControl
        label={t('labels.colors.adjust')}
        options={COLOR_FIELDS.map(value => ({ value, label: t(`labels.colors.${value}`) }))}
        value={field}
        onChange={setField}
      />
      <ColorSliders
        key={field}
        color={palette[field]}
        onChange={color => onChange({ [field]: color })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  swatch: {
    width: sizes.touchTarget + spacing.sm,
    height: sizes.touchTarget - spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile - spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  dot: { width: spacing.lg, height: spacing.lg, borderRadius: radius.pill },
});
