import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconName, WineIconName } from '../../constants/icons';
import { colors } from '../../constants/theme';

const DEMIJOHN_PATH =
  'M9.5 2.5h5M10.2 2.5v3.2C10.2 7.6 5 8.6 5 13v6a2.5 2.5 0 0 0 2.5 2.5h9A2.5 2.5 0 0 0 19 19v-6c0-4.4-5.2-5.4-5.2-7.3V2.5z';
const BOTTLE_PATH =
  'M10.7 2h2.6v4.8c0 1.7 2.5 2.2 2.5 5V21a1 1 0 0 1-1 1H9.2a1 1 0 0 1-1-1v-9.2c0-2.8 2.5-3.3 2.5-5z';

const WINE_ICONS: Record<WineIconName, { path: string; isFilled: boolean }> = {
  demijohn: { path: DEMIJOHN_PATH, isFilled: true },
  'demijohn-outline': { path: `${DEMIJOHN_PATH}M5 14h14`, isFilled: false },
  bottle: { path: BOTTLE_PATH, isFilled: true },
  'bottle-outline': { path: `${BOTTLE_PATH}M8.2 13.5h7.6M8.2 18h7.6`, isFilled: false },
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {isWineIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={WINE_ICONS[name].path}
            fill={WINE_ICONS[name].isFilled ? color : 'none'}
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}

function isWineIcon(name: IconName): name is WineIconName {
  return name in WINE_ICONS;
}
