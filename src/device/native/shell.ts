import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemShell } from '../deviceServices';

export const nativeShell: SystemShell = {
  hasNativeAnimationDriver: true,
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  openAppSettings: () => Linking.openSettings(),
};
