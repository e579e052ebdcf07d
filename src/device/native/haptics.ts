import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../deviceServices';

export const nativeHaptics: Haptics = { playLightImpact: () => trigger('impactLight') };
