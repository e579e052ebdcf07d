import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('playLightImpact triggers a light impact without overriding system settings', () => {
  nativeHaptics.playLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
