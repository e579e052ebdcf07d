import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { nativeShell } from './shell';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));

test('hideLaunchScreen fades the launch screen out', async () => {
  await nativeShell.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('openAppSettings rejects when the system cannot open its settings', async () => {
  Linking.openSettings.mockRejectedValue(new Error('No activity'));

  await expect(nativeShell.openAppSettings()).rejects.toThrow('No activity');
});
