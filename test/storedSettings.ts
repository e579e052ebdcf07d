import { loadSettingsStore } from '../src/services/settingsStore';

/** Reads the persisted settings. A rendered app writes through its own store, not `services.settings`. */
export async function readStoredSettings({ keyValueStore, locale }) {
  return (await loadSettingsStore(keyValueStore, locale.countryCode)).getSettings();
}
