import { createDatabase, type Database } from '../database/client';
import { migrateDatabase } from '../database/migrate';
import type { DeviceServices } from '../device/deviceServices';
import { loadSettingsStore, type SettingsStore } from './settingsStore';

/** The device services and the opened stores. Service functions take it as their first parameter. */
export interface AppServices extends DeviceServices {
  database: Database;
  settings: SettingsStore;
}

export async function openAppServices(device: DeviceServices): Promise<AppServices> {
  const driver = await device.openSqlDriver();
  const [settings] = await Promise.all([
    loadSettingsStore(device.keyValueStore, device.locale.countryCode),
    migrateDatabase(driver),
  ]);
  return { ...device, database: createDatabase(driver), settings };
}
