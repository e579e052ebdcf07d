import type { KeyValueStore } from '../device/keyValueStore';
import { createDefaultSettings, settingsSchema, type Settings } from '../domain/settings';
import { createSerialQueue } from '../utils/serialQueue';

const STORAGE_KEY = 'settings';

export type SettingsUpdate = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export interface SettingsStore {
  getSettings(): Settings;
  /** Stores the change, then publishes it. A failed write rejects and changes nothing. */
  updateSettings(update: SettingsUpdate): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export async function loadSettingsStore(
  keyValueStore: KeyValueStore,
  countryCode: string,
): Promise<SettingsStore> {
  const storedJson = await keyValueStore.getItem(STORAGE_KEY);
  let settings =
    storedJson === null
      ? createDefaultSettings(countryCode)
      : settingsSchema.parse(JSON.parse(storedJson));
  const listeners = new Set<() => void>();
  const enqueueTask = createSerialQueue();

  return {
    getSettings: () => settings,
    updateSettings: update =>
      enqueueTask(async () => {
        const changes = typeof update === 'function' ? update(settings) : update;
        const nextSettings = { ...settings, ...changes };
        await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(nextSettings));
        settings = nextSettings;
        listeners.forEach(listener => listener());
      }),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
