import { createFakeKeyValueStore } from '../../test/fakes/keyValueStore';
import { loadSettingsStore } from './settingsStore';

test.each([
  ['US', 'F', 'gal'],
  ['GB', 'C', 'L'],
])('first-launch units in %s are %s and %s', async (countryCode, tempUnit, volumeUnit) => {
  const store = await loadSettingsStore(createFakeKeyValueStore(), countryCode);
  expect(store.getSettings()).toMatchObject({ tempUnit, volumeUnit });
});

test('concurrent updates all survive a restart', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await loadSettingsStore(keyValueStore, 'GB');
  await Promise.all([
    store.updateSettings({ tempUnit: 'F' }),
    store.updateSettings({ gravityUnit: 'brix' }),
  ]);
  expect((await loadSettingsStore(keyValueStore, 'GB')).getSettings()).toMatchObject({
    tempUnit: 'F',
    gravityUnit: 'brix',
  });
});

test('a failed write leaves the settings unchanged', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await loadSettingsStore(keyValueStore, 'GB');
  keyValueStore.shouldFailWrites = true;
  await expect(store.updateSettings({ tempUnit: 'F' })).rejects.toThrow();
  expect(store.getSettings().tempUnit).toBe('C');
});
