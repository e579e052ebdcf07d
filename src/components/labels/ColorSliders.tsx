import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertHexToHsl, convertHslToHex, type HslColor } from '../../domain/labels/colors';
import { ValueSlider } from './ValueSlider';

const CHANNELS = [
  { name: 'hue', max: 360, unit: '°' },
  { name: 'saturation', max: 100, unit: '%' },
  { name: 'lightness', max: 100, unit: '%' },
] as const;
const TRACK_STOPS = [0, 1, 2, 3, 4, 5, 6].map(index => index / 6);
/** The hue track stays colourful when the colour itself is almost black, white or grey. */
const HUE_TRACK_COLOR: HslColor = { hue: 0, saturation: 70, lightness: 58 };

interface ColorSlidersProps {
  color: string;
  onChange(color: string): void;
}

export function ColorSliders({ color, onChange }: ColorSlidersProps): ReactElement {
  const { t } = useTranslation();
  // A grey has no hue, so the slider positions cannot always be recovered from `color`.
  const [editedHsl, setEditedHsl] = useState<HslColor | null>(null);
  const hsl =
    editedHsl && convertHslToHex(editedHsl) === color ? editedHsl : convertHexToHsl(color);

  return (
    <View>
      {CHANNELS.map(({ name, max, unit }) => (
        <ValueSlider
          key={name}
          label={t(`labels.colors.${name}`)}
          value={Math.round(hsl[name])}
          unit={unit}
          range={{ min: 0, max }}
          trackColors={TRACK_STOPS.map(stop =>
            convertHslToHex({ ...(name === 'hue' ? HUE_TRACK_COLOR : hsl), [name]: stop * max }),
          )}
          onChange={value => {
            const nextHsl = { ...hsl, [name]: value };
            setEditedHsl(nextHsl);
            onChange(convertHslToHex(nextHsl));
          }}
        />
      ))}
    </View>
  );
}
