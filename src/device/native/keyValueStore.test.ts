import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nativeKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('a missing key reads as null', async () => {
  expect(await nativeKeyValueStore.getItem('missing')).toBeNull();
});

test('values are written to the named store', async () => {
  await nativeKeyValueStore.setItem('settings', '{}');

  expect(await createAsyncStorage('demijohn').getItem('settings')).toBe('{}');
});
